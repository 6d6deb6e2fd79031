import type { Database } from '../db/database';
import { depositsOf } from '../deposits/readDeposits';
import { usersWithDebts } from '../ledger/debts';
import { notFound } from '../util/errors';

/** A user, with queries for their rows, newest first. */
export async function readUserRecord(db: Database, userId: string) {
  return {
    user: await usersWithDebts(db)
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(notFound),
    entries: db
      .selectFrom('ledgerEntries')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('position', 'desc'),
    sales: db
      .selectFrom('sales')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .orderBy('reference', 'desc'),
    deposits: depositsOf(db, userId).orderBy('serial', 'desc'),
  };
}

export type UserRecord = Awaited<ReturnType<typeof readUserRecord>>;
