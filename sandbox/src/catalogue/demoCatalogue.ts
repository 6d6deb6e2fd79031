import { saveProducts } from '../../../server/src/catalogue/priceList/storedCatalogue';
import type { Trx } from '../../../server/src/db/database';
import { MOBILE_PRODUCTS } from './mobileProducts';
import { OTHER_PRODUCTS, QUESTION_PREFIX } from './otherProducts';

export const DEMO_PRODUCTS = [...MOBILE_PRODUCTS, ...OTHER_PRODUCTS];

export const METER_LOOKUP_CODE = `${QUESTION_PREFIX}METER`;

/** Leaves alone any product that is already there. */
export async function loadDemoCatalogue(trx: Trx): Promise<void> {
  const stored = await trx.selectFrom('products').select('code').execute();
  const codes = new Set(stored.map(({ code }) => code));
  await saveProducts(
    trx,
    DEMO_PRODUCTS.filter(({ code }) => !codes.has(code))
  );
  await trx
    .insertInto('lookups')
    .values({
      categoryCode: 'electricity_token',
      supplierId: trx
        .selectFrom('suppliers')
        .select('id')
        .where('position', '=', 1),
      supplierCode: METER_LOOKUP_CODE,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
