import { sql } from 'kysely';
import type { Database, Trx } from '../../db/database';
import { lockName } from '../../db/lockName';
import type { ListSupplier } from './currentCatalogue';
import { PriceListError, quote } from './problems';

const UNNAMED = 'main';

/** The first supplier comes first. */
export async function listSuppliers(db: Database) {
  const rows = await db
    .selectFrom('suppliers')
    .select(['id', 'name', 'position'])
    .orderBy(sql`position nulls last`)
    .orderBy('id')
    .execute();
  return rows.map(({ id, name, position }, at) => ({
    id,
    name: name ?? UNNAMED,
    isNamed: name !== null,
    isFirst: at === 0,
    isInUse: position !== null || name === null,
  }));
}

/** With no name, the first supplier. `firstName` is what the settings will call it, if no server has named it yet. */
export async function findSupplier(
  db: Database,
  name?: string,
  firstName = UNNAMED
): Promise<ListSupplier> {
  const known = await listSuppliers(db);
  const named = known.map((it) =>
    it.isNamed ? it : { ...it, name: firstName }
  );
  const wanted = name?.trim();
  const found = wanted
    ? (named.find((it) => it.name === wanted) ??
      named.find((it) => it.name.toLowerCase() === wanted.toLowerCase()))
    : named[0];
  if (found) return found;
  if (!wanted || wanted.length > 40) {
    throw new PriceListError({
      en: `${quote(wanted ?? '')} is not a supplier's name.`,
      id: `${quote(wanted ?? '')} bukan nama supplier.`,
    });
  }
  return { id: null, name: wanted, isFirst: false, isInUse: false };
}

export async function supplierById(db: Database, id: number) {
  return (await listSuppliers(db)).find((supplier) => supplier.id === id);
}

/** Adds a supplier that the database does not know yet. */
export async function idOfSupplier(
  trx: Trx,
  { id, name }: ListSupplier
): Promise<number> {
  if (id !== null) return id;
  await lockName(trx, 'suppliers');
  const added = await trx
    .insertInto('suppliers')
    .values({ name })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return added.id;
}
