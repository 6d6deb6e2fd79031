import { sql } from 'kysely';
import type { Database } from '../db/database';

const GAP = 1_000_000;

/** After a restore, customers hold receipts that the database has forgotten. */
export async function skipLostReceiptNumbers(db: Database): Promise<void> {
  await sql`
    with changed as (
      update installation set lineage = database_lineage()
      where lineage is distinct from database_lineage() returning 1
    )
    select setval('receipt_numbers', nextval('receipt_numbers') + ${GAP}::bigint)
    from changed, installation where lineage is not null
  `.execute(db);
}
