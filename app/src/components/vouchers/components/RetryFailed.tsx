import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { batchStrings } from '../../../strings/batch';
import { Button, ErrorNotice } from '../../common';
import { useSerialOrder } from '../hooks/useSerialOrder';
import type { Batch } from '../../../utils/batchTally';
import { SerialProblems } from './SerialProblems';

interface RetryFailedProps {
  batch: Batch;
}

/** A new order with its own PIN. Serials that an earlier retry took care of are named, not ordered. */
export function RetryFailed({ batch: { first, refunded } }: RetryFailedProps) {
  const strings = useStrings(batchStrings);
  const isOffline = useIsOffline();
  const serialOrder = useSerialOrder({
    code: first.productCode,
    categoryCode: first.categoryCode,
    basePrice: first.price,
  });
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
