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

// Ten characters are more than any amount of rupiah on a bill.
const BILLER_REFERENCE =
  /^(?:(?:NO[ ._]?)?(?:REF\w*|RESI|SN)\s*[:=]\s*)?((?=[A-Z-]*\d)[A-Z\d-]{10,})$/i;

/**
 * A bill's SN lists the admin fee and total that the shop paid. Only the
 * biller's own reference may be passed on to the customer.
 */
export function billerReference(sn: string): string | null {
  for (const part of sn.split('/')) {
    const reference = BILLER_REFERENCE.exec(part.trim())?.[1];
    if (reference) return reference;
  }
  return null;
}
