import { DEPOSIT_MAX, DEPOSIT_MIN } from '@topup/contract';
import type { Rupiah } from '@topup/contract';

export const QUICK_AMOUNTS = [
  20_000, 50_000, 100_000, 200_000, 500_000, 1_000_000,
];

/** The smallest round deposit that covers a shortfall, as far as one deposit can. */
export function depositCovering(shortfall: Rupiah): Rupiah {
  const round = Math.ceil(shortfall / 1000) * 1000;
  return Math.min(DEPOSIT_MAX, Math.max(DEPOSIT_MIN, round));
}
