import { sql } from 'kysely';
import type { Database } from '../db/database';
import { IS_ALIVE } from '../fulfilment/presence';

export function readSupplierState(db: Database, id: number) {
  const workers = sql<number>`(
    select count(*) from workers where supplier_id = suppliers.id and ${sql.raw(IS_ALIVE)}
  )`;
  return db
    .selectFrom('suppliers')
    .selectAll()
    .select(workers.as('workers'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
