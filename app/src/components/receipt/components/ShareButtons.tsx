import type { Transaction } from '@topup/contract';
import { useStrings } from '../../../hooks/useStrings';
import { receiptStrings } from '../../../strings/receipt';
import { lacksCode } from '../../../utils/saleChanges';
import { Button, ButtonRow, Notice } from '../../common';
import { useReceipt } from '../hooks/useReceipt';
import { useShareText } from '../hooks/useShareText';
import { toChatText } from '../utils/chatText';
import { PrintButton } from './PrintButton';

interface ShareButtonsProps {
  sale: Transaction;
}

export function ShareButtons({ sale }: ShareButtonsProps) {
  const strings = useStrings(receiptStrings);
  const receipt = useReceipt(sale);
  const { share, hasFailed } = useShareText();
  return (
    <>
      {hasFailed && <Notice tone="failure" message={strings.shareFailed} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share"
          label={strings.shareToChat}
          disabled={lacksCode(sale)}
          onPress={() => share(toChatText(receipt))}
        />
        <PrintButton sale={sale} />
      </ButtonRow>
    </>
  );
}
