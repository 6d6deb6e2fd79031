import { productSearchWords, PRODUCTS_FOUND_MAX } from '@topup/contract';
import type { Product } from '@topup/contract';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { containing } from '../db/containing';
import type { Database } from '../db/database';
import { notFound } from '../util/errors';
import { availability, LIVE_OFFERS, withinPrice } from './offers';
import type { Offer } from './offers';

/** As `productSearchText` writes it. */
const SEARCH_TEXT = sql`regexp_replace(
  lower(concat_ws(' ', name, description, "group", operator, code, base_price)),
  '(\\d)[.,](?=\\d{3})', '\\1', 'g'
)`;

function shownCategories(db: Database) {
  return db
    .selectFrom('categories')
    .select('code')
    .where('isHidden', '=', false);
}

function onSale(db: Database) {
  return db
    .selectFrom('products as p')
    .select([
      'code',
      'categoryCode',
      'operator',
      'group',
      'name',
      'description',
      'basePrice',
      'active',
      'destinationKind',
      'destinationPattern',
      'zonePattern',
      'callPackage',
      'openAmount',
      sql.raw<Offer[]>(LIVE_OFFERS).as('offers'),
    ])
    .where('active', '=', true)
    .orderBy('operator')
    .orderBy('basePrice')
    .orderBy('code');
}

async function toProducts(
  query: ReturnType<typeof onSale>
): Promise<Product[]> {
  return (await query.execute()).map(({ offers, ...product }) => ({
    ...product,
    ...availability(withinPrice(offers, product.basePrice)),
  }));
}

export async function readProducts(db: Database, categoryCode: string) {
  await shownCategories(db)
    .where('code', '=', categoryCode)
    .executeTakeFirstOrThrow(notFound);
  return toProducts(onSale(db).where('categoryCode', '=', categoryCode));
}

/** Across categories. */
export function searchProducts(db: Database, typed: string) {
  const words = productSearchWords(typed).map(containing);
  return toProducts(
    onSale(db)
      .where('categoryCode', 'in', shownCategories(db))
      .where(sql<SqlBool>`${SEARCH_TEXT} like all(${words}::text[])`)
      .limit(PRODUCTS_FOUND_MAX)
  );
}
