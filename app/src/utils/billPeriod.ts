import type { Bill } from '@topup/contract';

/** Billers run several months together; spaced, they can wrap. */
export function spacedPeriod({ period }: Pick<Bill, 'period'>): string {
  return period.replace(/,\s*/g, ', ');
}
