import type { Catalogue, Product } from '@topup/contract';
import type { Database } from '../db/database';
import { notFound } from '../util/errors';
import { hashToken } from '../util/secrets';

type SellerDetails = Omit<Catalogue, 'categories'>;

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
): Promise<Catalogue> {
  const categories = await db
    .selectFrom('categories')
    .select((eb) => [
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
      eb('lookupCode', 'is not', null).$castTo<boolean>().as('hasNameLookup'),
    ])
    .orderBy('position')
    .orderBy('code')
    .execute();
  return { categories, ...seller };
}

export async function readProducts(
  db: Database,
  categoryCode: string
): Promise<Product[]> {
  await db
    .selectFrom('categories')
    .select('code')
    .where('code', '=', categoryCode)
    .executeTakeFirstOrThrow(notFound);
  return db
    .selectFrom('products')
    .select([
      'code',
      'categoryCode',
      'operator',
      'group',
      'name',
      'description',
      'basePrice',
      'active',
      'inStock',
      'destinationKind',
      'destinationPattern',
      'zonePattern',
      'closedHours',
      'callPackage',
    ])
    .where('categoryCode', '=', categoryCode)
    .where('active', '=', true)
    .orderBy('operator')
    .orderBy('basePrice')
    .orderBy('code')
    .execute();
}
