import { Platform } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { printingStrings } from '../../../strings/printing';
import { receiptStrings } from '../../../strings/receipt';
import { toPlainText } from '../../../utils/slip';
import { Button, Dialog, Notice } from '../../common';
import type { ButtonProps } from '../../common/Button';
import { usePrint } from '../hooks/usePrint';
import { useShareText } from '../hooks/useShareText';
import type { SlipContent } from '../utils/layOutSlip';

export type PrintButtonLooks = Partial<Omit<ButtonProps, 'onPress'>>;

interface PrintSlipButtonProps extends PrintButtonLooks {
  content: SlipContent;
}

/** Prints in one tap. A failure is a dialog, so that the button fits any row. */
export function PrintSlipButton({ content, ...looks }: PrintSlipButtonProps) {
  const strings = useStrings(printingStrings);
  const { shareFailed } = useStrings(receiptStrings);
  const { close } = useStrings(commonStrings);
  const { print, unprinted, dismiss, getRawBt } = usePrint();
  const { share, hasFailed } = useShareText();
  const needsRawBt = Platform.OS === 'android';
  return (
    <>
      <Button
        icon="printer"
        label={strings.print}
        {...looks}
        onPress={() => print(content)}
      />
      {unprinted && (
        <Dialog
          title={strings.notPrinted}
          message={needsRawBt ? strings.noPrintingApp : shareFailed}
          onClose={dismiss}
          actions={
            <>
              {needsRawBt && (
                <>
                  <Button label={strings.getRawBt} onPress={getRawBt} />
                  <Button
                    variant="secondary"
                    label={strings.useOtherApp}
                    onPress={() => share(toPlainText(unprinted))}
                  />
                </>
              )}
              <Button compact variant="text" label={close} onPress={dismiss} />
            </>
          }
        >
          {hasFailed && <Notice tone="failure" message={shareFailed} />}
        </Dialog>
      )}
    </>
  );
}
