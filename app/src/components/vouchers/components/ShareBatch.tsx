import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import { useUser } from '../../../hooks/useUser';
import { batchStrings } from '../../../strings/batch';
import { receiptStrings } from '../../../strings/receipt';
import { Button, ButtonRow, Notice } from '../../common';
import { PrintSlipButton, useShareText } from '../../receipt';
import { batchSlip, batchSummary } from '../utils/batchSummary';
import type { Batch } from '../../../utils/batchTally';

interface ShareBatchProps {
  batch: Batch;
}

export function ShareBatch({ batch }: ShareBatchProps) {
  const strings = useStrings(batchStrings);
  const { shareFailed } = useStrings(receiptStrings);
  const language = useLanguage();
  const shop = useUser() ?? { shopName: '', receiptFooter: '' };
  const { share, hasFailed } = useShareText();
  return (
    <>
      {hasFailed && <Notice tone="failure" message={shareFailed} />}
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon="share"
          label={strings.shareSummary}
          onPress={() => share(batchSummary(batch, shop, language))}
        />
        <PrintSlipButton
          compact
          variant="secondary"
          content={batchSlip(batch, shop, language)}
        />
      </ButtonRow>
    </>
  );
}
