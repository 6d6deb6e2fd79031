import {
  addMarkup,
  cleanPasted,
  parsePercent,
  parseRupiah,
  toBasisPoints,
} from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { Markup } from '../../db/tables';
import { PriceListError, quote } from './problems';

/** Reads "500", "2,5%" or "2% + Rp300". Null when no rule is given. */
export function parseMarkup(rule = '', roundUpTo = ''): Markup | null {
  if (!rule.trim()) {
    if (!roundUpTo.trim()) return null;
    throw new PriceListError({
      en: 'Rounding needs a mark-up.',
      id: 'Pembulatan memerlukan markup.',
    });
  }
  const step = roundUpTo.trim() ? parseRupiah(roundUpTo) : 1;
  if (!step) {
    throw new PriceListError({
      en: `The rounding ${quote(roundUpTo)} is not an amount such as 50 or 100.`,
      id: `Pembulatan ${quote(roundUpTo)} bukan jumlah seperti 50 atau 100.`,
    });
  }
  const markup = { basisPoints: 0, amount: 0, roundUpTo: step };
  for (const term of cleanPasted(rule).replace(/^\+/, '').split('+')) {
    const percent = term.includes('%') ? parsePercent(term) : null;
    const amount = parseRupiah(term);
    if (percent !== null) {
      markup.basisPoints += toBasisPoints(percent);
    } else if (amount !== null) {
      markup.amount += amount;
    } else {
      throw new PriceListError({
        en: `The mark-up ${quote(rule)} is not a rule such as 500, 2.5% or 2%+300.`,
        id: `Markup ${quote(rule)} bukan aturan seperti 500, 2,5% atau 2%+300.`,
      });
    }
  }
  return markup;
}

export function markupText({ basisPoints, amount, roundUpTo }: Markup): string {
  const terms = [basisPoints && `${basisPoints / 100}%`, amount].filter(
    Boolean
  );
  const rounding = roundUpTo > 1 ? `, rounded up to ${roundUpTo}` : '';
  return `${terms.join('+') || 0}${rounding}`;
}

/** A commission is the seller's to keep, so it lowers no price. */
export function markUp(costOrCommission: Rupiah, markup: Markup): Rupiah {
  return addMarkup(Math.max(costOrCommission, 0), markup);
}
