import { sql } from 'kysely';
import type { Database } from '../db/database';
import { IS_ALIVE } from '../fulfilment/presence';

/** Those in the settings first, in their order. */
export function readSupplierStates(db: Database) {
  const workers = sql<number>`(
    select count(*) from workers where supplier_id = suppliers.id and ${sql.raw(IS_ALIVE)}
  )`;
  return db
    .selectFrom('suppliers')
    .selectAll()
    .select(workers.as('workers'))
    .orderBy('position')
    .orderBy('id')
    .execute();
}

export type SupplierState = Awaited<
  ReturnType<typeof readSupplierStates>
>[number];
