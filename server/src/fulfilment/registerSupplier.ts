import type { Database } from '../db/database';
import { lockName } from '../db/lockName';
import { SetupError } from '../util/errors';

/** The id of the supplier with this name. The first to be named takes over the earliest sales. */
export function registerSupplier(db: Database, name: string): Promise<number> {
  return db.transaction().execute(async (trx) => {
    await lockName(trx, 'suppliers');
    await trx
      .updateTable('suppliers')
      .set({ name })
      .where('name', 'is', null)
      .execute();
    const abandoned = await trx
      .selectFrom('attempts')
      .innerJoin('suppliers', 'id', 'supplierId')
      .select('name')
      .where('name', '<>', name)
      .where('dueAt', 'is not', null)
      // Always true, but it names the two partial indexes that hold the due rows.
      .where((eb) => eb('step', '=', 'send').or('step', '=', 'check'))
      .limit(1)
      .executeTakeFirst();
    if (abandoned) {
      throw new SetupError(
        `Orders are still under way at the supplier "${abandoned.name}". Keep that SUPPLIER_NAME until they are settled.`
      );
    }
    const { id } = await trx
      .insertInto('suppliers')
      .values({ name, position: 1 })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}
