import { isDeepStrictEqual } from 'node:util';
import type { Trx } from '../../db/database';
import { changesOf } from './describePlan';
import { idOfSupplier } from './listSupplier';
import type { Plan } from './planChanges';
import { saveOffers, saveProductRows } from './saveRows';

/** Writes only what differs, so that a plan with no changes leaves the catalogue's tag alone. */
export async function applyPlan(trx: Trx, plan: Plan): Promise<void> {
  const supplierId = await idOfSupplier(trx, plan.supplier);
  const changes = changesOf(plan);
  for (const areNew of [true, false]) {
    const some = changes.filter(({ before }) => !before === areNew);
    const differing = (part: 'product' | 'offer') =>
      some
        .filter(
          ({ entry, before }) =>
            !before || !isDeepStrictEqual(entry[part], before[part])
        )
        .map(({ entry }) => entry);
    await saveProductRows(
      trx,
      differing('product').map(({ product }) => product),
      { areNew }
    );
    const offers = differing('offer').flatMap(({ product, offer }) =>
      offer ? { productCode: product.code, supplierId, ...offer } : []
    );
    await saveOffers(trx, offers, { areNew });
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
