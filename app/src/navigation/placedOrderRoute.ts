export function placedOrderRoute(order: {
  transactionId: string;
  batchId: string | null;
}) {
  const { transactionId, batchId } = order;
  return batchId
    ? ({ name: 'Batch', params: { batchId } } as const)
    : ({ name: 'Status', params: { transactionId } } as const);
}
