import { offerMeterLookup } from '../catalogue/lookups';
import type { DbAndClock, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import { SUPPLIER_DEFAULTS } from '../suppliers/settings';
import type { SupplierSettings } from '../suppliers/settings';
import { Supplier } from '../suppliers/supplier';
import { SetupError } from '../util/errors';

/** The earliest sales and offers were stored before any supplier had a name. */
async function nameTheFirst(trx: Trx, name: string): Promise<void> {
  await trx
    .updateTable('suppliers')
    .set({ name })
    .where('name', 'is', null)
    .where(({ not, exists }) =>
      not(
        exists(
          trx.selectFrom('suppliers').select('id').where('name', '=', name)
        )
      )
    )
    .execute();
}

async function refuseToAbandon(trx: Trx, names: string[]): Promise<void> {
  const abandoned = await trx
    .selectFrom('attempts')
    .innerJoin('suppliers', 'id', 'supplierId')
    .select('name')
    .where((eb) => eb('name', 'not in', names).or('name', 'is', null))
    .where('dueAt', 'is not', null)
    // Always true, but it names the two partial indexes that hold the due rows.
    .where((eb) => eb('step', '=', 'send').or('step', '=', 'check'))
    .limit(1)
    .executeTakeFirst();
  if (abandoned) {
    throw new SetupError(
      `Orders are still under way at the supplier "${abandoned.name ?? SUPPLIER_DEFAULTS.name}". Keep it in the settings, under that name, until they are settled.`
    );
  }
}

async function storeInOrder(trx: Trx, names: string[]) {
  await trx
    .insertInto('suppliers')
    .values(names.map((name) => ({ name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await trx.selectFrom('suppliers').selectAll().execute();
  for (const { id, name, position } of stored) {
    const wanted = names.indexOf(name ?? '') + 1 || null;
    // Any update would make every phone download the catalogue again.
    if (wanted === position) continue;
    await trx
      .updateTable('suppliers')
      .set({ position: wanted })
      .where('id', '=', id)
      .execute();
  }
  return new Map(stored.map(({ name, id }) => [name, id]));
}

/** Makes these the suppliers in use, and opens a line to each. */
export function registerSuppliers(
  { db, now }: DbAndClock,
  all: SupplierSettings[]
): Promise<Supplier[]> {
  const names = all.map(({ name }) => name);
  return db.transaction().execute(async (trx) => {
    await lockName(trx, 'catalogue');
    await nameTheFirst(trx, names[0] as string);
    await refuseToAbandon(trx, names);
    const ids = await storeInOrder(trx, names);
    const suppliers = all.map(
      (settings) =>
        new Supplier(ids.get(settings.name) as number, settings, now)
    );
    for (const { id, dialect } of suppliers) {
      if (dialect.meterLookupCode)
        await offerMeterLookup(trx, id, dialect.meterLookupCode);
    }
    return suppliers;
  });
}
