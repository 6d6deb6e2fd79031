import type { Trx } from '../../../server/src/db/database';
import { MOBILE_PRODUCTS } from './mobileProducts';
import { OTHER_PRODUCTS, QUESTION_PREFIX } from './otherProducts';

export const DEMO_PRODUCTS = [...MOBILE_PRODUCTS, ...OTHER_PRODUCTS];

export const METER_LOOKUP_CODE = `${QUESTION_PREFIX}METER`;

/** Leaves alone any product that is already there. */
export async function loadDemoCatalogue(trx: Trx): Promise<void> {
  await trx
    .insertInto('products')
    .values(DEMO_PRODUCTS)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .updateTable('categories')
    .set({ lookupCode: METER_LOOKUP_CODE })
    .where('code', '=', 'electricity_token')
    .execute();
}
