import { sql } from 'kysely';
import type { Database } from '../db/database';

const GAP = 1_000_000;

/**
 * Notes that the database is in use, so that a later silence can be told. After a
 * restore, customers hold receipts that it has forgotten, so their numbers are skipped.
 */
export async function followLineage(db: Database): Promise<void> {
  await sql`update installation set era = current_era(installation), heard_at = now()`.execute(
    db
  );
  await sql`
    with changed as (
      update installation set lineage = database_lineage()
      where lineage is distinct from database_lineage() returning 1
    )
    select setval('receipt_numbers', nextval('receipt_numbers') + ${GAP}::bigint)
    from changed, installation where lineage is not null
  `.execute(db);
}
