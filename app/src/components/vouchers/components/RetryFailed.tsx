import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { batchStrings } from '../../../strings/batch';
import { Button, ErrorNotice } from '../../common';
import { useSerialOrder } from '../hooks/useSerialOrder';
import type { Batch } from '../../../utils/batchTally';
import { SerialProblems } from './SerialProblems';

interface RetryFailedProps {
  batchId: string;
  batch: Batch;
}

/** A new order with its own PIN, which joins the batch. Serials that were activated meanwhile are named, not ordered. */
export function RetryFailed({
  batchId,
  batch: { first, refunded },
}: RetryFailedProps) {
  const strings = useStrings(batchStrings);
  const isOffline = useIsOffline();
  const { price, sellPrice } = refunded[0] ?? first;
  const serialOrder = useSerialOrder(
    {
      code: first.productCode,
      categoryCode: first.categoryCode,
      basePrice: price,
    },
    { batchId, sellPrice: sellPrice === price ? undefined : sellPrice }
  );
  const { run, isRunning, error } = serialOrder.check;
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="refresh"
        label={strings.retry(refunded.length)}
        busy={isRunning}
        disabled={isOffline}
        onPress={() =>
          run({
            valid: refunded.map(({ destination }) => destination),
            problems: [],
          })
        }
      />
      <SerialProblems serialOrder={serialOrder} />
    </>
  );
}
