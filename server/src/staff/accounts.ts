import { randomBytes } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { ARGON2_COST } from '../accounts/pinHasher';
import type { Database } from '../db/database';
import type { Role, Row } from '../db/tables';
import { SetupError } from '../util/errors';
import { COMMAND_LINE, recordAudit } from './auditLog';
import type { AuditEntry } from './auditLog';

export function normaliseUsername(typed: string): string {
  return typed.trim().toLowerCase();
}

/** Staff never choose a password, so none is weak or used elsewhere. */
export function newPassword(): string {
  return randomBytes(12).toString('hex');
}

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_COST);
}

function auditEntry(action: string, username: string, role?: Role): AuditEntry {
  return {
    actor: COMMAND_LINE,
    action,
    subject: username,
    reason: 'topup staff',
    detail: role ? { role } : {},
  };
}

/** False when the name is taken. */
export async function addStaff(
  db: Database,
  typedName: string,
  password: string,
  now: Date,
  role: Role = 'owner'
): Promise<boolean> {
  const username = normaliseUsername(typedName);
  if (!/^[a-z0-9][a-z0-9._@-]{1,59}$/.test(username)) {
    throw new SetupError(
      'A username is 2 to 60 letters, digits, dots or dashes, with no spaces.'
    );
  }
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const added = await trx
      .insertInto('staff')
      .values({ username, passwordHash, role, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added)
      await recordAudit(trx, auditEntry('staff added', username, role), now);
    return added !== undefined;
  });
}

function changeAndSignOut(
  db: Database,
  typedName: string,
  action: string,
  changes: Partial<Row<'staff'>>,
  now: Date
): Promise<void> {
  const username = normaliseUsername(typedName);
  return db.transaction().execute(async (trx) => {
    const { id } = await trx
      .updateTable('staff')
      .set(changes)
      .where('username', '=', username)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new SetupError(`There is no staff member named ${username}.`)
      );
    await trx.deleteFrom('staffSessions').where('staffId', '=', id).execute();
    await recordAudit(trx, auditEntry(action, username, changes.role), now);
  });
}

/** Also lets a disabled member back in. */
export async function resetStaff(
  db: Database,
  username: string,
  password: string,
  now: Date
): Promise<void> {
  const changes = {
    passwordHash: await hashPassword(password),
    disabledAt: null,
  };
  return changeAndSignOut(db, username, 'staff password reset', changes, now);
}

export function disableStaff(db: Database, username: string, now: Date) {
  const changes = { disabledAt: now };
  return changeAndSignOut(db, username, 'staff disabled', changes, now);
}

/** Whoever signs in next enrols, so the old password goes too. */
export async function resetFactor(
  db: Database,
  username: string,
  password: string,
  now: Date
) {
  const changes = {
    factorSeed: null,
    factorStep: 0,
    passwordHash: await hashPassword(password),
  };
  return changeAndSignOut(db, username, 'staff factor reset', changes, now);
}

export function changeRole(
  db: Database,
  username: string,
  role: Role,
  now: Date
) {
  return changeAndSignOut(db, username, 'staff role changed', { role }, now);
}

export function listStaff(db: Database) {
  return db
    .selectFrom('staff')
    .select(['username', 'role', 'disabledAt'])
    .orderBy('username')
    .execute();
}
