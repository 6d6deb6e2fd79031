import type { Transaction } from '@topup/contract';
import { useStrings } from '../../../hooks/useStrings';
import { receiptStrings } from '../../../strings/receipt';
import { Button, ButtonRow, Notice } from '../../common';
import { useReceipt } from '../hooks/useReceipt';
import { useShareText } from '../hooks/useShareText';
import { toChatText } from '../utils/chatText';
import { toPrinterText } from '../utils/printerText';

interface ShareButtonsProps {
  sale: Transaction;
}

export function ShareButtons({ sale }: ShareButtonsProps) {
  const strings = useStrings(receiptStrings);
  const receipt = useReceipt(sale);
  const { share, hasFailed } = useShareText();
  // The code is what the customer bought, so a receipt without it is no use.
  const lacksCode = sale.snIsRedeemable && !receipt.serial;
  return (
    <>
      {hasFailed && <Notice tone="failure" message={strings.shareFailed} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="printer"
          label={strings.shareToPrinter}
          accessibleName={strings.shareToPrinterName}
          disabled={lacksCode}
          onPress={() => share(toPrinterText(receipt))}
        />
        <Button
          icon="share"
          label={strings.shareToChat}
          disabled={lacksCode}
          onPress={() => share(toChatText(receipt))}
        />
      </ButtonRow>
    </>
  );
}
