import type { DayClose, LedgerType, Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import type { Database, DbAndClock } from '../db/database';
import { salesOf } from '../history/salesQuery';
import type { Days } from '../history/salesQuery';
import { salesReport } from '../history/salesReport';

type Period = Required<Days>;

/** Ledger rows are in the order of their times, give or take the processes' clocks. */
const CLOCKS_AGREE_WITHIN = sql`interval '1 hour'`;

/** Reads back from the newest row, so today costs the same however long the history. */
function movements(db: Database, userId: string, { from, to }: Period) {
  const inPeriod = (...types: LedgerType[]) =>
    sql<Rupiah>`coalesce(sum(amount) filter (
      where type = any(${types}::text[]) and created_at >= ${from} and created_at < ${to}
    ), 0)`;
  const balanceAt = (time: Date) =>
    sql<Rupiah>`(select balance from users where id = ${userId})
      - coalesce(sum(amount) filter (where created_at >= ${time}), 0)`;
  const entries = db.selectFrom('ledgerEntries').where('userId', '=', userId);
  const lastEarlier = entries
    .select('position')
    .where(
      'createdAt',
      '<',
      sql<Date>`${from}::timestamptz - ${CLOCKS_AGREE_WITHIN}`
    )
    .orderBy('position', 'desc')
    .limit(1);
  return entries
    .where('position', '>', sql<number>`coalesce(${lastEarlier}, 0)`)
    .select([
      balanceAt(from).as('openingBalance'),
      inPeriod('deposit').as('deposits'),
      inPeriod('adjustment', 'payout').as('adjustments'),
      inPeriod('purchase', 'refund').as('bySales'),
      balanceAt(to).as('closingBalance'),
    ])
    .executeTakeFirstOrThrow();
}

function unsettled(db: Database, userId: string, period: Period) {
  return salesOf(db, userId, period)
    .select([
      sql<Rupiah>`coalesce(sum(price) filter (where status = 'pending'), 0)`.as(
        'pendingCost'
      ),
      sql<Rupiah>`coalesce(sum(sell_price) filter (where status = 'success' and is_unpaid), 0)`.as(
        'unpaid'
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** All of one instant, so that the figures add up while sales go on. */
export function closeDay(
  { db, now }: DbAndClock,
  userId: string,
  period: Period
): Promise<DayClose> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const { bySales, ...balance } = await movements(trx, userId, period);
      const sold = await salesReport({ db: trx, now }, userId, period);
      const open = await unsettled(trx, userId, period);
      const carried = bySales + sold.cost + open.pendingCost;
      return { ...balance, ...sold, ...open, carried };
    });
}
