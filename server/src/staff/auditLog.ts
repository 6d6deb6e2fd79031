import type { Insertable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type AuditEntry = Omit<Insertable<Tables['auditLog']>, 'createdAt'>;

/** The actor of what is done with the `topup` command. No username has a space. */
export const COMMAND_LINE = 'command line';

export async function recordAudit(
  db: Database,
  entry: AuditEntry,
  at: Date
): Promise<void> {
  await db
    .insertInto('auditLog')
    .values({ ...entry, createdAt: at })
    .execute();
}
