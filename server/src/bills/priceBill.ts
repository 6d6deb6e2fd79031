import type { Bill } from '@topup/contract';
import type { QuotedBill } from '../suppliers/port';

/** The supplier's bill with its total, or null when that is in doubt. */
export function priceBill(
  { loneFigure, ...quoted }: QuotedBill,
  rpIncludesFee: boolean | null
): Bill | null {
  const adminFee = quoted.adminFee ?? 0;
  // No setting says whether a figure without the fee holds the penalty.
  const isSettled =
    rpIncludesFee || (rpIncludesFee !== null && !quoted.penalty);
  const total =
    loneFigure && isSettled
      ? loneFigure + (rpIncludesFee ? 0 : adminFee)
      : (quoted.total ?? 0);
  const amount = total - adminFee;
  return amount > 0 && amount >= quoted.penalty
    ? { ...quoted, amount, adminFee, total }
    : null;
}
