import { saveProducts } from '../../../server/src/catalogue/priceList/storedCatalogue';
import type { Trx } from '../../../server/src/db/database';
import { MOBILE_PRODUCTS } from './mobileProducts';
import {
  METER_CODE,
  OTHER_PRODUCTS,
  QUESTION_PREFIX,
  WALLET_NAMES,
} from './otherProducts';

export const DEMO_PRODUCTS = [...MOBILE_PRODUCTS, ...OTHER_PRODUCTS];

const LOOKUPS = [
  { categoryCode: 'electricity_token', operator: null, code: METER_CODE },
  ...Object.entries(WALLET_NAMES).map(([code, operator]) => ({
    categoryCode: 'e_wallet',
    operator,
    code,
  })),
];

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
    .values(
      LOOKUPS.map(({ code, ...lookup }) => ({
        ...lookup,
        supplierId: trx
          .selectFrom('suppliers')
          .select('id')
          .where('position', '=', 1),
        supplierCode: QUESTION_PREFIX + code,
      }))
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
