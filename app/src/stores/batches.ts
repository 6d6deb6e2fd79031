import type { Transaction } from '@topup/contract';
import { fetchBatch } from '../services/api/transactions';
import { setResource } from './resources';
import type { Resource } from './resources';
import { rememberTransactions } from './transactions';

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

/** A batch that was just placed then opens at once, even if the signal has gone. */
export function rememberBatch(transactions: Transaction[]): void {
  const batchId = transactions[0]?.batchId;
  if (batchId) setResource(batchSizeResource(batchId), transactions.length);
}
