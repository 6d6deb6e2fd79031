import { containing } from '../db/containing';
import type { Database, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import { notFound } from '../util/errors';
import { listedProducts } from './priceList/storedCatalogue';

export function findProduct(db: Database, code: string) {
  return listedProducts(db)
    .where('code', '=', code)
    .executeTakeFirstOrThrow(notFound);
}

export function matchingProducts(
  db: Database,
  text: string,
  category?: string
) {
  const pattern = containing(text);
  const products = listedProducts(db)
    .where((eb) =>
      eb.or(
        (['code', 'name', 'operator'] as const).map((column) =>
          eb(column, 'ilike', pattern)
        )
      )
    )
    .orderBy('categoryCode')
    .orderBy('operator')
    .orderBy('basePrice')
    .orderBy('code');
  return category ? products.where('categoryCode', '=', category) : products;
}

export async function setStock(trx: Trx, codes: string[], inStock: boolean) {
  await lockName(trx, 'catalogue');
  await trx
    .updateTable('offers')
    .set({ inStock })
    .where('productCode', 'in', codes)
    .execute();
}
