import { isDeepStrictEqual } from 'node:util';
import type { Trx } from '../../db/database';
import { inSlices } from '../../sheets/inSlices';
import type { Product } from './fields';
import { idOfSupplier } from './listSupplier';
import type { Plan } from './planChanges';
import { saveOffers, saveProductRows } from './saveRows';
import type { SavedOffer } from './saveRows';

interface Rows {
  products: Product[];
  offers: SavedOffer[];
}

/** Writes only what differs, so that a plan with no changes leaves the catalogue's tag alone. */
export async function applyPlan(trx: Trx, plan: Plan): Promise<void> {
  const supplierId = await idOfSupplier(trx, plan.supplier);
  const added: Rows = { products: [], offers: [] };
  const changed: Rows = { products: [], offers: [] };
  await inSlices(
    plan.listed,
    ({ entry: { product, offer }, before, outcome }) => {
      if (outcome === 'unchanged') return;
      const rows = before ? changed : added;
      if (!before || !isDeepStrictEqual(product, before.product))
        rows.products.push(product);
      if (offer && (!before || !isDeepStrictEqual(offer, before.offer))) {
        rows.offers.push({ productCode: product.code, supplierId, ...offer });
      }
    }
  );
  for (const rows of [added, changed]) {
    await saveProductRows(trx, rows.products, { areNew: rows === added });
    await saveOffers(trx, rows.offers, { areNew: rows === added });
  }
  if (plan.lookups.length > 0) {
    await trx
      .insertInto('lookups')
      .values(plan.lookups.map((lookup) => ({ ...lookup, supplierId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (plan.newRule) {
    await trx
      .insertInto('markupRules')
      .values({ categoryCode: null, markup: plan.newRule })
      .execute();
  }
}
