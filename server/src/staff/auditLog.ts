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

/** What a form did, if it has taken effect. */
export async function actionOfForm(db: Database, formId: string) {
  const entry = await db
    .selectFrom('auditLog')
    .select('action')
    .where('formId', '=', formId)
    .executeTakeFirst();
  return entry?.action;
}

export function auditEntries(db: Database, userId?: string) {
  const entries = db.selectFrom('auditLog').selectAll().orderBy('id', 'desc');
  return userId ? entries.where('userId', '=', userId) : entries;
}

export function latestOfAction(db: Database, action: string, limit: number) {
  return auditEntries(db).where('action', '=', action).limit(limit).execute();
}
