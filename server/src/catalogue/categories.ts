import type { Database, Trx } from '../db/database';
import type { Row } from '../db/tables';
import { notFound, StaffProblem } from '../util/errors';
import { lockCatalogue } from './priceList/storedCatalogue';
import { wordKey } from './priceList/vocabulary';

type Category = Row<'categories'>;

export function findCategory(db: Database, code: string): Promise<Category> {
  return db
    .selectFrom('categories')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirstOrThrow(notFound);
}

export function countProductsByCategory(db: Database) {
  return db
    .selectFrom('categories')
    .leftJoin('products', 'categoryCode', 'categories.code')
    .selectAll('categories')
    .select((eb) => eb.fn.count<number>('products.code').as('products'))
    .groupBy('categories.code')
    .orderBy('position')
    .orderBy('categories.code')
    .execute();
}

export async function addCategory(trx: Trx, category: Category): Promise<void> {
  const { categories } = await lockCatalogue(trx);
  // A price list could not tell e_money from emoney.
  const twin = categories.find(
    ({ code }) => wordKey(code) === wordKey(category.code)
  );
  if (twin) throw new StaffProblem(`There is already a category ${twin.code}.`);
  await trx.insertInto('categories').values(category).execute();
}

/** `approve` sees the category as it is stored, and may refuse. */
export async function changeCategory(
  trx: Trx,
  { code, ...changes }: Category,
  approve: (stored: Category) => void
): Promise<void> {
  const { categories, products } = await lockCatalogue(trx);
  const stored = categories.find((category) => category.code === code);
  if (!stored) throw notFound();
  approve(stored);
  const hasProducts = products.some((it) => it.categoryCode === code);
  if (hasProducts && stored.needsInquiry !== changes.needsInquiry) {
    throw new StaffProblem(
      'A biller’s price is only a fee, so a category that has products cannot change to or from billers.'
    );
  }
  await trx
    .updateTable('categories')
    .set(changes)
    .where('code', '=', code)
    .execute();
}
