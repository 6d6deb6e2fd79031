import type { Deposit, DepositStatus, Page } from '@topup/contract';
import type { Database, DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { notFound } from '../util/errors';
import { toPage } from '../util/paging';
import type { PageRequest } from '../util/paging';
import { instantOrNull } from '../util/time';

/** Worked out on each read, so expiry never waits for a worker. */
export function depositStatus(row: Row<'deposits'>, now: Date): DepositStatus {
  if (row.paidAt) return 'paid';
  if (row.cancelledAt) return 'cancelled';
  return row.expiresAt <= now ? 'expired' : 'waiting';
}

export function toDeposit(row: Row<'deposits'>, now: Date): Deposit {
  const status = depositStatus(row, now);
  return {
    id: row.id,
    userId: row.userId,
    method: row.method,
    reference: row.reference,
    requestedAmount: row.requestedAmount,
    uniqueCode: row.uniqueCode,
    payAmount: row.payAmount,
    creditedAmount: row.creditedAmount,
    accountNumber: null,
    accountHolder: null,
    payCode: null,
    qrString: null,
    payeeName: null,
    ...(status === 'waiting' && row.instructions),
    status,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    paidAt: instantOrNull(row.paidAt),
  };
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

export async function listDeposits(
  { db, now }: DbAndClock,
  userId: string,
  { cursor, limit }: PageRequest
): Promise<Page<Deposit>> {
  const rows = await depositsOf(db, userId)
    .where('serial', '<', cursor?.[0] ?? Number.MAX_SAFE_INTEGER)
    .orderBy('serial', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.serial],
    (row) => toDeposit(row, now())
  );
}
