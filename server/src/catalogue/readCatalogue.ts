import type { Catalogue } from '@topup/contract';
import type { Database } from '../db/database';
import { hashToken } from '../util/secrets';
import { liveLookups } from './lookups';
import { readSite } from './site';

type SellerDetails = Omit<
  Catalogue,
  'categories' | 'hiddenCategories' | 'site'
>;

/** Changes whenever either catalogue route's answer does. */
export async function catalogueTag(
  db: Database,
  seller: SellerDetails
): Promise<string> {
  const state = await db
    .selectFrom(['catalogueState', 'site'])
    .select(['tag', 'content'])
    .executeTakeFirstOrThrow();
  return `W/"${hashToken(JSON.stringify([state, seller]))}"`;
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
    site: await readSite(db),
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
