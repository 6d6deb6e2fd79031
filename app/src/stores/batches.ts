import type { Transaction } from '@topup/contract';
import { fetchBatch } from '../services/api/transactions';
import { setResource } from './resources';
import type { Resource } from './resources';
import { rememberTransactions } from './transactions';

const idOf = ({ id }: Transaction) => id;

/** Which transactions make up a batch. History may have seen only some of them. */
export function batchResource(batchId: string): Resource<string[]> {
  return {
    key: `batch:${batchId}`,
    async load() {
      const { transactions } = await fetchBatch(batchId);
      rememberTransactions(transactions);
      return transactions.map(idOf);
    },
  };
}

/** A batch that was just placed then opens at once, even if the signal has gone. */
export function rememberBatch(transactions: Transaction[]): void {
  const batchId = transactions[0]?.batchId;
  if (batchId) setResource(batchResource(batchId), transactions.map(idOf));
}
