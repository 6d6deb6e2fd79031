import { useShallow } from 'zustand/react/shallow';
import { useResource } from '../../../hooks/useResource';
import type { ResourceView } from '../../../hooks/useResource';
import { batchSizeResource } from '../../../stores/batches';
import { useTransactions } from '../../../stores/transactions';
import { tallyBatch } from '../../../utils/batchTally';
import type { Batch } from '../../../utils/batchTally';

/** Stays live through the app's one poller, which asks once for a whole batch. */
export function useBatch(batchId: string): ResourceView<Batch> {
  const size = useResource(batchSizeResource(batchId));
  const serials = useTransactions(
    useShallow(({ byId }) =>
      [...byId.values()]
        .filter((one) => one.batchId === batchId)
        .sort((a, b) => Number(a.reference) - Number(b.reference))
    )
  );
  // Part of a batch would give wrong counts and totals.
  const isWhole = serials.length === size.data;
  return { ...size, data: isWhole ? tallyBatch(serials) : undefined };
}
