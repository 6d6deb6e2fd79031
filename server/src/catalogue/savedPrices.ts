import type { Rupiah, SavedPrice } from '@topup/contract';
import type { DbAndClock } from '../db/database';
import { notFound } from '../util/errors';
import { findListing } from './listings';

function selectSaved({ db }: DbAndClock, userId: string) {
  return db
    .selectFrom('savedPrices')
    .innerJoin('products', 'products.code', 'productCode')
    .innerJoin('categories', 'categories.code', 'categoryCode')
    .select((eb) => [
      'productCode',
      'products.name as productName',
      'categoryCode',
      'sellPrice',
      eb('needsInquiry', '=', true)
        .or('openAmount', 'is not', null)
        .$castTo<boolean>()
        .as('isFee'),
      'basePrice',
    ])
    .where('userId', '=', userId);
}

export function listSavedPrices(
  parts: DbAndClock,
  userId: string
): Promise<SavedPrice[]> {
  return selectSaved(parts, userId)
    .orderBy('categories.position')
    .orderBy('products.name')
    .execute();
}

export async function savePrice(
  parts: DbAndClock,
  userId: string,
  productCode: string,
  sellPrice: Rupiah
): Promise<SavedPrice> {
  await findListing(parts.db, productCode);
  await parts.db
    .insertInto('savedPrices')
    .values({ userId, productCode, sellPrice })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'productCode']).doUpdateSet({ sellPrice })
    )
    .execute();
  return selectSaved(parts, userId)
    .where('productCode', '=', productCode)
    .executeTakeFirstOrThrow(notFound);
}

export async function removeSavedPrice(
  { db }: DbAndClock,
  userId: string,
  productCode: string
): Promise<void> {
  await db
    .deleteFrom('savedPrices')
    .where('userId', '=', userId)
    .where('productCode', '=', productCode)
    .execute();
}
