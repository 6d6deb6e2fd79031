import type { Rupiah, Transaction } from '@topup/contract';

/**
 * What "from now on" saves. Bills differ each time, so a biller keeps the
 * shop's fee instead, and a loss (null) leaves no fee to keep.
 */
export function priceToKeep(
  sale: Pick<Transaction, 'bill' | 'price'>,
  sellPrice: Rupiah
): Rupiah | null {
  if (!sale.bill) return sellPrice;
  return sellPrice >= sale.price ? sellPrice - sale.price : null;
}
