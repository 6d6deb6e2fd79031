import type { Language } from '@topup/contract';
import { formatMonth } from '../../../utils/dates';

/** "202611,202612" reads "Nov 2026, Dec 2026". Any other wording stays the biller's own. */
export function readablePeriods(period: string, language: Language): string {
  return period
    .split(',')
    .map((part) => {
      const [, year, month] =
        /^(20\d\d)(0[1-9]|1[0-2])$/.exec(part.trim()) ?? [];
      return month
        ? formatMonth(new Date(Number(year), Number(month) - 1), language)
        : part.trim();
    })
    .join(', ');
}
