import type { Rupiah, SavedPrice } from '@topup/contract';
import type { Context } from '../context';
import { notFound } from '../util/errors';
import { findOffer } from './offers';

function selectSaved({ db }: Context, userId: string) {
  return db
    .selectFrom('savedPrices')
    .innerJoin('products', 'products.code', 'productCode')
    .innerJoin('categories', 'categories.code', 'categoryCode')
    .select([
      'productCode',
      'products.name as productName',
      'categoryCode',
      'sellPrice',
      'needsInquiry as isFee',
      'basePrice',
    ])
    .where('userId', '=', userId);
}

export function listSavedPrices(
  context: Context,
  userId: string
): Promise<SavedPrice[]> {
  return selectSaved(context, userId)
    .orderBy('categories.position')
    .orderBy('products.name')
    .execute();
}

export async function savePrice(
  context: Context,
  userId: string,
  productCode: string,
  sellPrice: Rupiah
): Promise<SavedPrice> {
  await findOffer(context.db, productCode);
  await context.db
    .insertInto('savedPrices')
    .values({ userId, productCode, sellPrice })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'productCode']).doUpdateSet({ sellPrice })
    )
    .execute();
  return selectSaved(context, userId)
    .where('productCode', '=', productCode)
    .executeTakeFirstOrThrow(notFound);
}

export async function removeSavedPrice(
  { db }: Context,
  userId: string,
  productCode: string
): Promise<void> {
  await db
    .deleteFrom('savedPrices')
    .where('userId', '=', userId)
    .where('productCode', '=', productCode)
    .execute();
}
