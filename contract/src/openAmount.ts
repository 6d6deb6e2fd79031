import type { OpenAmount } from './api/catalogue';
import type { Rupiah } from './api/common';
import { groupThousands } from './rupiah';

/** Why a product does not take this amount, if it does not. */
export function amountFault(
  amount: Rupiah,
  { min, max, step }: OpenAmount
): 'range' | 'step' | null {
  if (amount < min || amount > max) return 'range';
  return amount % step === 0 ? null : 'step';
}

/** What a sale is called in lists and on its receipt. */
export function nameWithAmount(
  productName: string,
  amount?: Rupiah | null
): string {
  return amount
    ? `${productName} ${groupThousands(amount, 'id')}`
    : productName;
}
