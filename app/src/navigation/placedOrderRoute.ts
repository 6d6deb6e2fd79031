import type { Transaction } from '@topup/contract';

export function placedOrderRoute({ id, batchId }: Transaction) {
  return batchId
    ? ({ name: 'Batch', params: { batchId } } as const)
    : ({ name: 'Status', params: { transactionId: id } } as const);
}
