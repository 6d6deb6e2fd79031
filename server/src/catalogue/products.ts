import { sql } from 'kysely';
import { containing } from '../db/containing';
import type { Database, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import { notFound } from '../util/errors';
import type { StoredEntry } from './priceList/currentCatalogue';
import { findSupplier } from './priceList/listSupplier';
import { loadEntries } from './priceList/storedCatalogue';

/** With the first supplier's offer, if it has one. */
export async function findProduct(
  db: Database,
  code: string
): Promise<StoredEntry> {
  const [entry] = await loadEntries(db, await findSupplier(db), code);
  if (!entry) throw notFound();
  return entry;
}

export function matchingProducts(
  db: Database,
  text: string,
  category?: string
) {
  const pattern = containing(text);
  const offers = db
    .selectFrom('offers')
    .where('productCode', '=', sql.ref<string>('products.code'));
  const products = db
    .selectFrom('products')
    .selectAll()
    .select((eb) => [
      offers
        .select('cost')
        .orderBy('inStock', 'desc')
        .orderBy('cost')
        .limit(1)
        .as('cost'),
      eb
        .exists(offers.select('cost').where('inStock', '=', true))
        .as('inStock'),
    ])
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

/** By hand, at one supplier or at all. */
export async function setStock(
  trx: Trx,
  codes: string[],
  inStock: boolean,
  supplierId?: number | null
) {
  await lockName(trx, 'catalogue');
  const offers = trx
    .updateTable('offers')
    .set({ inStock, isHeldOut: !inStock })
    .where('productCode', 'in', codes);
  await (
    supplierId ? offers.where('supplierId', '=', supplierId) : offers
  ).execute();
}
