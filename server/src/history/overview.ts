import { RECENT_SALES } from '@topup/contract';
import type { Overview, RecentSale } from '@topup/contract';
import { sql } from 'kysely';
import { readUser } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { toDeposit, waitingDeposits } from '../deposits/readDeposits';
import { toTransaction } from '../orders/toTransaction';
import { newestFirst, transactionsIn } from './listTransactions';

export async function countPending(
  db: Database,
  userId: string
): Promise<number> {
  const { count } = await transactionsIn(db, userId, {})
    .where('status', '=', 'pending')
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

function countBatch(db: Database, batchId: string) {
  const count = <Status extends string>(status: Status) =>
    sql<number>`count(*) filter (where status = ${status})`.as(status);
  return db
    .selectFrom('transactions')
    .where('batchId', '=', batchId)
    .select([count('pending'), count('success'), count('refunded')])
    .executeTakeFirstOrThrow();
}

async function recentSales({ db, now }: Context, userId: string) {
  const rows = await newestFirst(transactionsIn(db, userId, {}), RECENT_SALES)
    .where('position', '=', 0)
    .execute();
  return Promise.all(
    rows.map(async (row): Promise<RecentSale> => ({
      transaction: toTransaction(row, now()),
      batch: row.batchId ? await countBatch(db, row.batchId) : null,
    }))
  );
}

export async function readOverview(
  context: Context,
  userId: string
): Promise<Overview> {
  const { db, now } = context;
  // Counted first: the app stops polling at zero, so the rest must not be older.
  const pendingCount = await countPending(db, userId);
  const [recent, deposits] = await Promise.all([
    recentSales(context, userId),
    waitingDeposits(db, userId, now()),
  ]);
  return {
    recent,
    pendingCount,
    waitingDeposits: deposits.map((row) => toDeposit(row, now())),
    user: await readUser(context, userId),
  };
}
