import { SELL_PRICE_MAX } from '@topup/contract';
import type { Trx } from '../../db/database';
import { lockName } from '../../db/lockName';
import type { Markup } from '../../db/tables';
import { bidsOf } from './currentCatalogue';
import type { Product } from './fields';
import { followingPrice } from './pricing';
import type { Rules } from './pricing';
import { PriceListError } from './problems';
import { saveProductRows } from './saveRows';
import { loadCatalogue } from './storedCatalogue';

/**
 * Saves a category's rule, or with no category the rule for all, or with no
 * mark-up removes it. The prices that follow it move at once. Gives their count.
 */
export async function saveRule(
  trx: Trx,
  categoryCode: string | null,
  markup: Markup | null
): Promise<number> {
  await lockName(trx, 'catalogue');
  await trx
    .deleteFrom('markupRules')
    .where('categoryCode', 'is not distinct from', categoryCode)
    .execute();
  if (markup)
    await trx
      .insertInto('markupRules')
      .values({ categoryCode, markup })
      .execute();

  const isCovered = (code: string, rules: Rules) =>
    categoryCode
      ? code === categoryCode
      : !rules.some((rule) => rule.categoryCode === code);
  return reprice(trx, (product, rules) =>
    markup && isCovered(product.categoryCode, rules) ? null : product.ownMarkup
  );
}

/** Moves the prices that follow a mark-up to their offers as those now stand. Gives their count. */
export async function reprice(
  trx: Trx,
  ownMarkupOf: (product: Product, rules: Rules) => Markup | null = ({
    ownMarkup,
  }) => ownMarkup
): Promise<number> {
  const { products, rules } = await loadCatalogue(trx);
  let repriced = 0;
  const changed = products.flatMap((entry) => {
    const { product: was } = entry;
    if (!was.followsMarkup) return [];
    const product = { ...was, ownMarkup: ownMarkupOf(was, rules) };
    product.basePrice =
      followingPrice(product, bidsOf(entry), rules) ?? was.basePrice;
    if (product.basePrice > SELL_PRICE_MAX) {
      throw new PriceListError({
        en: `That would put the price of ${was.code} over ${SELL_PRICE_MAX}.`,
        id: `Itu membuat harga ${was.code} melebihi ${SELL_PRICE_MAX}.`,
      });
    }
    if (product.basePrice !== was.basePrice) repriced += 1;
    return product.basePrice === was.basePrice &&
      product.ownMarkup === was.ownMarkup
      ? []
      : product;
  });
  await saveProductRows(trx, changed);
  return repriced;
}
