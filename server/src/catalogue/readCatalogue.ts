import type { Catalogue, Product } from '@topup/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { notFound } from '../util/errors';
import { hashToken } from '../util/secrets';
import { liveLookups } from './lookups';
import { availability, LIVE_OFFERS, withinPrice } from './offers';
import type { Offer } from './offers';

type SellerDetails = Omit<Catalogue, 'categories' | 'hiddenCategories'>;

/** Changes whenever either catalogue route's answer does. */
export async function catalogueTag(
  db: Database,
  seller: SellerDetails
): Promise<string> {
  const { tag } = await db
    .selectFrom('catalogueState')
    .select('tag')
    .executeTakeFirstOrThrow();
  return `W/"${hashToken(tag + JSON.stringify(seller))}"`;
}

export async function readCatalogue(
  db: Database,
  seller: SellerDetails
): Promise<Required<Catalogue>> {
  const categories = await db
    .selectFrom('categories')
    .select([
      'code',
      'name',
      'destinationLabel',
      'destinationHint',
      'notice',
      'translations',
      'needsInquiry',
      'destinationKind',
      'destinationPattern',
      'detectsOperator',
      'isHidden',
    ])
    .orderBy('position')
    .orderBy('code')
    .execute();
  const lookups = await liveLookups(db).execute();
  const answer: Required<Catalogue> = {
    categories: [],
    hiddenCategories: [],
    ...seller,
  };
  for (const { isHidden, ...category } of categories) {
    const operators = lookups
      .filter(({ categoryCode }) => categoryCode === category.code)
      .map(({ operator }) => operator);
    const isForSome =
      operators.length > 0 && operators.every((it) => it !== null);
    answer[isHidden ? 'hiddenCategories' : 'categories'].push({
      ...category,
      hasNameLookup: operators.length > 0,
      lookupOperators: isForSome ? [...new Set(operators)].sort() : null,
    });
  }
  return answer;
}

export async function readProducts(
  db: Database,
  categoryCode: string
): Promise<Product[]> {
  await db
    .selectFrom('categories')
    .select('code')
    .where('code', '=', categoryCode)
    .where('isHidden', '=', false)
    .executeTakeFirstOrThrow(notFound);
  const products = await db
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
    .where('categoryCode', '=', categoryCode)
    .where('active', '=', true)
    .orderBy('operator')
    .orderBy('basePrice')
    .orderBy('code')
    .execute();
  return products.map(({ offers, ...product }) => ({
    ...product,
    ...availability(withinPrice(offers, product.basePrice)),
  }));
}
