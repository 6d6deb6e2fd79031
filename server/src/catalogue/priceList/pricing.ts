import type { Rupiah } from '@topup/contract';
import type { Markup, Row } from '../../db/tables';
import type { Product } from './fields';
import { markUp } from './markup';

/** What an offer means for its product's price. */
export interface Bid {
  cost: Rupiah;
  inStock: boolean;
  /** It is not paused, and its supplier is in use. */
  isLive: boolean;
}

export type Rules = readonly Row<'markupRules'>[];

export function savedRule(
  rules: Rules,
  categoryCode: string | null
): Markup | undefined {
  const ruleOf = (code: string | null) =>
    rules.find((rule) => rule.categoryCode === code);
  return (ruleOf(categoryCode) ?? ruleOf(null))?.markup;
}

/** The cost that a price is built on: the least among the offers nearest to being used. */
export function leadingCost(bids: Bid[]): Rupiah | undefined {
  const distance = ({ isLive, inStock }: Bid) =>
    (isLive ? 0 : 2) + (inStock ? 0 : 1);
  return bids.toSorted(
    (a, b) => distance(a) - distance(b) || a.cost - b.cost
  )[0]?.cost;
}

/** Undefined for a product whose price somebody chose, or that no rule covers. */
export function followingPrice(
  product: Product,
  bids: Bid[],
  rules: Rules
): Rupiah | undefined {
  if (!product.followsMarkup) return undefined;
  const markup = product.ownMarkup ?? savedRule(rules, product.categoryCode);
  const cost = leadingCost(bids);
  return markup && cost !== undefined ? markUp(cost, markup) : undefined;
}
