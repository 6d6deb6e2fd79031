import { sql } from 'kysely';
import type { Trx } from './database';

/** Takes turns on something that has no row to lock. Held until the commit. */
export async function lockName(trx: Trx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    trx
  );
}
