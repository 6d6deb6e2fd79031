import type { Bill, Rupiah } from '@topup/contract';

export interface BillCharge {
  kind: 'bill' | 'penalty' | 'adminFee' | 'discount';
  amount: Rupiah;
}

/**
 * What the customer is charged, adding up to the selling price. The shop's fee
 * and the real admin fee are one line, because apart they would give away the cost.
 */
export function billCharges(
  bill: Pick<Bill, 'amount' | 'penalty'>,
  sellPrice: Rupiah
): BillCharge[] {
  const extra = sellPrice - bill.amount;
  const charges: BillCharge[] = [
    { kind: 'bill', amount: bill.amount - bill.penalty },
    { kind: 'penalty', amount: bill.penalty },
    { kind: extra < 0 ? 'discount' : 'adminFee', amount: extra },
  ];
  return charges.filter(({ kind, amount }) => kind !== 'penalty' || amount > 0);
}
