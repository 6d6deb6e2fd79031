import type {
  BatchFigures,
  Transaction,
  TransactionStatus,
} from '@topup/contract';

export interface Batch extends Record<TransactionStatus, Transaction[]> {
  /** Stands for the product and the time. */
  first: Transaction;
  all: Transaction[];
}

export const BATCH_STATES = ['success', 'pending', 'refunded'] as const;

export const sumOf = (sales: Transaction[], figure: 'price' | 'sellPrice') =>
  sales.reduce((sum, sale) => sum + sale[figure], 0);

/** Takes the serials in the order they were placed. A retry stands in for the refund before it. */
export function tallyBatch(placed: Transaction[]): Batch | undefined {
  const [first] = placed;
  const latest = new Map(placed.map((sale) => [sale.destination, sale]));
  const all = placed.filter(
    (sale) =>
      sale.status !== 'refunded' || latest.get(sale.destination) === sale
  );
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

export function figuresOf({ pending, success, refunded }: Batch): BatchFigures {
  return {
    batch: {
      pending: pending.length,
      success: success.length,
      refunded: refunded.length,
    },
    batchSales: sumOf([...pending, ...success], 'sellPrice'),
  };
}
