import type { Transaction, TransactionStatus } from '@topup/contract';

export interface Batch extends Record<TransactionStatus, Transaction[]> {
  /** Stands for the product, price and time, which all share. */
  first: Transaction;
  all: Transaction[];
}

export const BATCH_STATES = ['success', 'pending', 'refunded'] as const;

export function tallyBatch(all: Transaction[]): Batch | undefined {
  const [first] = all;
  const inState = (state: TransactionStatus) =>
    all.filter(({ status }) => status === state);
  return (
    first && {
      first,
      all,
      success: inState('success'),
      pending: inState('pending'),
      refunded: inState('refunded'),
    }
  );
}
