import { isDeepStrictEqual } from 'node:util';
import type { Markup, Row } from '../../db/tables';
import { bidsOf } from './currentCatalogue';
import type { CurrentCatalogue, StoredEntry } from './currentCatalogue';
import type { rowMatcher } from './matchRow';
import type { rowPlacer } from './placing/placeRow';
import { followingPrice, savedRule } from './pricing';
import type { ListedRow } from './readRow';

export interface Planning {
  current: CurrentCatalogue;
  markup: Markup | null;
  isFeed: boolean;
  /** The seller wrote the list, so a row that lacks something is a slip to put right. */
  isStrict: boolean;
  matcher: Awaited<ReturnType<typeof rowMatcher>>;
  placer: ReturnType<typeof rowPlacer>;
}

export interface PlannedRow {
  entry: StoredEntry;
  before?: StoredEntry;
  warning?: string;
}

export const NO_SELLING_COST = 'a cost of 0 or less is no selling cost';

/** A bill's admin fee is part of what its inquiry quotes. A wallet's is ours to pay. */
export function costOf(
  { values, fees }: ListedRow,
  { needsInquiry }: Row<'categories'>
) {
  if (!fees) return values.cost;
  return (needsInquiry ? 0 : fees.admin) - fees.commission;
}

/** False when no rule prices the product. With `takesMarkup`, it comes under the list's own. */
export function followMarkup(
  entry: StoredEntry,
  { current, markup }: Planning,
  takesMarkup: boolean
): boolean {
  const { product } = entry;
  if (takesMarkup && markup) {
    product.followsMarkup = true;
    const saved = savedRule(current.rules, product.categoryCode);
    product.ownMarkup =
      saved === markup || isDeepStrictEqual(saved, markup) ? null : markup;
  }
  const price = followingPrice(product, bidsOf(entry), current.rules);
  product.basePrice = price ?? product.basePrice;
  return price !== undefined;
}
