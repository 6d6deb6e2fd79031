import { CORRECTION_IS_NEWS_MS, RECENT_SALES } from '@topup/contract';
import type { Overview, RecentSale } from '@topup/contract';
import { sql } from 'kysely';
import { readUser } from '../accounts/profile';
import type { Database, DbAndClock } from '../db/database';
import { waitingDeposits } from '../deposits/readDeposits';
import { showDeposits } from '../deposits/showDeposits';
import { toTransaction } from '../orders/toTransaction';
import { later } from '../util/time';
import { newestFirst, salesOf } from './listTransactions';

const CORRECTIONS_MAX = 20;

export async function countPending(
  db: Database,
  userId: string
): Promise<number> {
  const { count } = await salesOf(db, userId, {})
    .where('status', '=', 'pending')
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

function countBatch(db: Database, batchId: string) {
  const count = <Status extends string>(status: Status) =>
    sql<number>`count(*) filter (where status = ${status})`.as(status);
  return db
    .selectFrom('sales')
    .where('batchId', '=', batchId)
    .select([count('pending'), count('success'), count('refunded')])
    .executeTakeFirstOrThrow();
}

async function recentSales({ db, now }: DbAndClock, userId: string) {
  const rows = await newestFirst(salesOf(db, userId, {}), RECENT_SALES)
    .where('position', '=', 0)
    .execute();
  return Promise.all(
    rows.map(async (row): Promise<RecentSale> => ({
      transaction: toTransaction(row, now()),
      batch: row.batchId ? await countBatch(db, row.batchId) : null,
    }))
  );
}

async function correctedSales({ db, now }: DbAndClock, userId: string) {
  const rows = await salesOf(db, userId, {})
    .selectAll()
    .where('correctedAt', '>', later(now(), -CORRECTION_IS_NEWS_MS))
    .orderBy('correctedAt', 'desc')
    .limit(CORRECTIONS_MAX)
    .execute();
  return rows.map((row) => toTransaction(row, now()));
}

export async function readOverview(
  parts: DbAndClock,
  userId: string
): Promise<Overview> {
  const { db, now } = parts;
  // Counted first: the app stops polling at zero, so the rest must not be older.
  const pendingCount = await countPending(db, userId);
  const [recent, corrected, deposits] = await Promise.all([
    recentSales(parts, userId),
    correctedSales(parts, userId),
    waitingDeposits(db, userId, now()),
  ]);
  return {
    recent,
    corrected,
    pendingCount,
    waitingDeposits: await showDeposits(parts, deposits),
    user: await readUser(parts, userId),
  };
}
