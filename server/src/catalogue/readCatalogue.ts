import type { Catalogue, Product } from '@topup/contract';
import type { Context } from '../context';
import { offeredMethods } from '../deposits/methods';
import { notFound } from '../util/errors';
import { hashToken } from '../util/secrets';

function sellerDetails({ settings }: Context) {
  return {
    depositMethods: offeredMethods(settings.deposits),
    sellerName: settings.sellerName,
    supportContact: settings.supportContact,
  };
}

/** Changes whenever either catalogue route's answer does. */
export async function catalogueTag(context: Context): Promise<string> {
  const { tag } = await context.db
    .selectFrom('catalogueState')
    .select('tag')
    .executeTakeFirstOrThrow();
  return `W/"${hashToken(tag + JSON.stringify(sellerDetails(context)))}"`;
}

export async function readCatalogue(context: Context): Promise<Catalogue> {
  const categories = await context.db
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
  return { categories, ...sellerDetails(context) };
}

export async function readProducts(
  { db }: Context,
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
