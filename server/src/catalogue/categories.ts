import type { Database, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import type { Row } from '../db/tables';
import { notFound, StaffProblem } from '../util/errors';
import { loadCategories } from './priceList/storedCatalogue';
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

function namesOf(category: Category): string[] {
  return [category, ...Object.values(category.translations)].map(
    ({ name }) => name
  );
}

/** Users could not tell two such tiles apart, and a price list could not either. */
function requireOwnNames(category: Category, all: Category[]): void {
  const stored = all.find(({ code }) => code === category.code);
  const kept = stored ? namesOf(stored) : [];
  const key = (name: string) => wordKey(name) || name;
  for (const name of namesOf(category).filter((it) => !kept.includes(it))) {
    const twin = all.find(
      (other) =>
        other !== stored &&
        [other.code, ...namesOf(other)].some((it) => key(it) === key(name))
    );
    if (twin) {
      throw new StaffProblem({
        en: `The category ${twin.code} already has the name ${name}.`,
        id: `Kategori ${twin.code} sudah bernama ${name}.`,
      });
    }
  }
}

async function lockCategories(trx: Trx): Promise<Category[]> {
  await lockName(trx, 'catalogue');
  return loadCategories(trx);
}

export async function addCategory(trx: Trx, category: Category): Promise<void> {
  const categories = await lockCategories(trx);
  // A price list could not tell e_money from emoney.
  const twin = categories.find((other) =>
    [other.code, ...namesOf(other)].some(
      (it) => wordKey(it) === wordKey(category.code)
    )
  );
  if (twin)
    throw new StaffProblem({
      en: `There is already a category ${twin.code}.`,
      id: `Kategori ${twin.code} sudah ada.`,
    });
  requireOwnNames(category, categories);
  await trx.insertInto('categories').values(category).execute();
}

/** `approve` sees the category as it is stored, and may refuse. */
export async function changeCategory(
  trx: Trx,
  { code, ...changes }: Category,
  approve: (stored: Category) => void
): Promise<void> {
  const categories = await lockCategories(trx);
  const stored = categories.find((category) => category.code === code);
  if (!stored) throw notFound();
  approve(stored);
  requireOwnNames({ code, ...changes }, categories);
  const hasProducts = await trx
    .selectFrom('products')
    .select('code')
    .where('categoryCode', '=', code)
    .limit(1)
    .executeTakeFirst();
  if (hasProducts && stored.needsInquiry !== changes.needsInquiry) {
    throw new StaffProblem({
      en: 'A biller’s price is only a fee, so a category that has products cannot change to or from billers.',
      id: 'Harga tagihan hanyalah biaya admin, jadi kategori yang sudah berisi produk tidak bisa diubah menjadi atau dari tagihan.',
    });
  }
  await trx
    .updateTable('categories')
    .set(changes)
    .where('code', '=', code)
    .execute();
}
