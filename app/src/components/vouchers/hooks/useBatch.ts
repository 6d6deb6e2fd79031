import { useShallow } from 'zustand/react/shallow';
import { useResource } from '../../../hooks/useResource';
import type { ResourceView } from '../../../hooks/useResource';
import { batchResource } from '../../../stores/batches';
import { useTransactions } from '../../../stores/transactions';
import { tallyBatch } from '../utils/batchTally';
import type { Batch } from '../utils/batchTally';

/** Stays live through the app's one poller, which asks once for a whole batch. */
export function useBatch(batchId: string): ResourceView<Batch> {
  const view = useResource(batchResource(batchId));
  const serials = useTransactions(
    useShallow(
      ({ byId }) => view.data?.flatMap((id) => byId.get(id) ?? []) ?? []
    )
  );
  return { ...view, data: tallyBatch(serials) };
}
