import type { Rupiah } from './api/common';
import type { SellingRule } from './api/counter';
import { SELL_PRICE_MAX } from './limits';

export interface Markup {
  basisPoints: number;
  amount: Rupiah;
  roundUpTo: Rupiah;
}

/** Both the seller's prices and a shop's are worked out this way. */
export function addMarkup(cost: Rupiah, markup: Markup): Rupiah {
  const price =
    cost + Math.ceil((cost * markup.basisPoints) / 10_000) + markup.amount;
  return Math.ceil(price / markup.roundUpTo) * markup.roundUpTo;
}

/** "2,5" or "2.5%", to two decimals. Null for anything else. */
export function parsePercent(typed: string): number | null {
  const figure = /^(\d{1,3}(?:[.,]\d{1,2})?) ?%?$/.exec(typed.trim())?.[1];
  return figure ? Number(figure.replace(',', '.')) : null;
}

export const toBasisPoints = (percent: number) => Math.round(percent * 100);

/** A bill or an open amount differs each time, so its saved price is a fee. */
export type PriceKind = 'fixed' | 'openAmount' | 'bill';

export function priceKindOf(order: {
  inquiry?: object;
  amount?: Rupiah | null;
}): PriceKind {
  if (order.inquiry) return 'bill';
  return order.amount ? 'openAmount' : 'fixed';
}

/** What a shop has set for one product. The rule is its category's, or else the one for all. */
export interface ShopTerms {
  savedPrice: Rupiah | null;
  rule: Omit<SellingRule, 'scope'> | null;
}

function byTerms(price: Rupiah, kind: PriceKind, terms: ShopTerms): Rupiah {
  const { savedPrice, rule } = terms;
  if (savedPrice !== null) return savedPrice + (kind === 'fixed' ? 0 : price);
  if (!rule) return price;
  return addMarkup(price, {
    amount: rule.amount,
    basisPoints: toBasisPoints(rule.percent),
    roundUpTo: kind === 'bill' ? 1 : rule.roundTo,
  });
}

/** What a new sale's customer is asked for, given the price that the shop pays. */
export function sellingPriceOf(
  price: Rupiah,
  kind: PriceKind,
  terms: ShopTerms
): Rupiah {
  return Math.min(byTerms(price, kind, terms), Math.max(SELL_PRICE_MAX, price));
}
