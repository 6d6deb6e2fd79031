import type { DepositStatus } from '@topup/contract';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { notFound } from '../util/errors';

/** Worked out on each read, so expiry never waits for a worker. */
export function depositStatus(row: Row<'deposits'>, now: Date): DepositStatus {
  if (row.paidAt) return 'paid';
  if (row.cancelledAt) return 'cancelled';
  return row.expiresAt <= now ? 'expired' : 'waiting';
}

export function depositsOf(db: Database, userId: string) {
  return db.selectFrom('deposits').selectAll().where('userId', '=', userId);
}

export function findDeposit(db: Database, userId: string, id: string) {
  return depositsOf(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export function waitingDeposits(db: Database, userId: string, now: Date) {
  return depositsOf(db, userId)
    .where('paidAt', 'is', null)
    .where('cancelledAt', 'is', null)
    .where('expiresAt', '>', now)
    .orderBy('serial', 'desc')
    .execute();
}
