import type { Transaction } from '@topup/contract';
import { fetchBatch } from '../services/api/transactions';
import { setResource } from './resources';
import type { Resource } from './resources';
import {
  newestFirst,
  rememberTransactions,
  useTransactions,
} from './transactions';

/** How many serials make up a batch. The phone may hold only some of them. */
export function batchSizeResource(batchId: string): Resource<number> {
  return {
    key: `batchSize:${batchId}`,
    persist: true,
    async load() {
      const { transactions } = await fetchBatch(batchId);
      rememberTransactions(transactions);
      return transactions.length;
    },
  };
}

/** Those on the phone, retries included, in the order they were placed. */
export function serialsOf(
  byId: ReadonlyMap<string, Transaction>,
  batchId: string
) {
  return [...byId.values()]
    .filter((one) => one.batchId === batchId)
    .sort((a, b) => newestFirst(b, a));
}

/** A batch that was just placed or retried then opens at once, even if the signal has gone. Gives it whole. */
export function rememberBatch(placed: Transaction[]): Transaction[] {
  const batchId = placed[0]?.batchId;
  if (!batchId) return placed;
  const serials = serialsOf(useTransactions.getState().byId, batchId);
  setResource(batchSizeResource(batchId), serials.length);
  return serials;
}
