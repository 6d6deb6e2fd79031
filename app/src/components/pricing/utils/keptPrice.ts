import type { Rupiah, Transaction } from '@topup/contract';

/**
 * What "from now on" saves. Bills and open amounts differ each time, so they
 * keep the shop's fee instead, and a loss (null) leaves no fee to keep.
 */
export function priceToKeep(
  sale: Pick<Transaction, 'bill' | 'amount' | 'price'>,
  sellPrice: Rupiah
): Rupiah | null {
  if (!isPricedByFee(sale)) return sellPrice;
  return sellPrice >= sale.price ? sellPrice - sale.price : null;
}

/** Its price differs from sale to sale. */
export function isPricedByFee({
  bill,
  amount,
}: Pick<Transaction, 'bill' | 'amount'>): boolean {
  return Boolean(bill ?? amount);
}
