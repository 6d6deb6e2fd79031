import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { batchSizeResource, serialsOf } from '../stores/batches';
import { restoreResource } from '../stores/resources';
import { useTransactions } from '../stores/transactions';
import { tallyBatch } from '../utils/batchTally';
import type { Batch } from '../utils/batchTally';
import { useKnown } from './useResource';

/** Nothing unless the phone holds it whole: a part would give wrong counts and totals. Asks the server nothing. */
export function useKeptBatch(batchId: string): Batch | undefined {
  const size = useKnown(batchSizeResource(batchId), Number);
  useEffect(() => void restoreResource(batchSizeResource(batchId)), [batchId]);
  const serials = useTransactions(
    useShallow(({ byId }) => serialsOf(byId, batchId))
  );
  return size && serials.length >= size ? tallyBatch(serials) : undefined;
}
