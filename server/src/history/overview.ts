import { CORRECTION_IS_NEWS_MS, RECENT_SALES } from '@topup/contract';
import type { Overview, RecentSale } from '@topup/contract';
import { sql } from 'kysely';
import { readUser } from '../accounts/profile';
import type { Database, DbAndClock } from '../db/database';
import { waitingDeposits } from '../deposits/readDeposits';
import { showDeposits } from '../deposits/showDeposits';
import { toTransaction } from '../orders/toTransaction';
import { later } from '../util/time';
import { figuresOfBatches, oncePerBatch } from './batchRows';
import { newestFirst, salesOf } from './salesQuery';

const NEWS_MAX = 20;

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

async function recentSales({ db, now }: DbAndClock, userId: string) {
  const rows = await newestFirst(
    oncePerBatch(salesOf(db, userId, {})),
    RECENT_SALES
  ).execute();
  const figuresOf = await figuresOfBatches(db, rows);
  return rows.map((row): RecentSale => ({
    transaction: toTransaction(row, now()),
    ...figuresOf(row),
  }));
}

/** The sales that staff have lately corrected, or answered about. */
async function touchedByStaff(
  { db, now }: DbAndClock,
  userId: string,
  when: 'correctedAt' | 'answeredAt'
) {
  const rows = await salesOf(db, userId, {})
    .selectAll()
    .where(when, '>', later(now(), -CORRECTION_IS_NEWS_MS))
    .orderBy(when, 'desc')
    .limit(NEWS_MAX)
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
  const [recent, corrected, answered, deposits] = await Promise.all([
    recentSales(parts, userId),
    touchedByStaff(parts, userId, 'correctedAt'),
    touchedByStaff(parts, userId, 'answeredAt'),
    waitingDeposits(db, userId, now()),
  ]);
  return {
    recent,
    corrected,
    answered,
    pendingCount,
    waitingDeposits: await showDeposits(parts, deposits),
    user: await readUser(parts, userId),
  };
}
