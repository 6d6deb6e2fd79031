import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import { useUser } from '../../../hooks/useUser';
import { batchStrings } from '../../../strings/batch';
import { receiptStrings } from '../../../strings/receipt';
import { Button, Notice } from '../../common';
import { useShareText } from '../../receipt';
import { batchSummary } from '../utils/batchSummary';
import type { Batch } from '../../../utils/batchTally';

interface ShareBatchProps {
  batch: Batch;
}

export function ShareBatch({ batch }: ShareBatchProps) {
  const strings = useStrings(batchStrings);
  const { shareFailed } = useStrings(receiptStrings);
  const language = useLanguage();
  const shopName = useUser()?.shopName ?? '';
  const { share, hasFailed } = useShareText();
  return (
    <>
      {hasFailed && <Notice tone="failure" message={shareFailed} />}
      <Button
        compact
        variant="secondary"
        icon="share"
        label={strings.shareSummary}
        onPress={() => share(batchSummary(batch, shopName, language))}
      />
    </>
  );
}
