import { useKeptBatch } from '../../../hooks/useKeptBatch';
import { useResource } from '../../../hooks/useResource';
import type { ResourceView } from '../../../hooks/useResource';
import { batchSizeResource } from '../../../stores/batches';
import type { Batch } from '../../../utils/batchTally';

/** Stays live through the app's one poller, which asks once for a whole batch. */
export function useBatch(batchId: string): ResourceView<Batch> {
  return {
    ...useResource(batchSizeResource(batchId)),
    data: useKeptBatch(batchId),
  };
}
