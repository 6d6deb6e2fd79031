import type { SalesReport } from '@topup/contract';
import { sql } from 'kysely';
import type { DbAndClock } from '../db/database';
import { salesOf } from './salesQuery';
import type { Days } from './salesQuery';

export async function salesReport(
  { db }: DbAndClock,
  userId: string,
  days: Days
): Promise<SalesReport> {
  const totals = await salesOf(db, userId, days)
    .where('status', '=', 'success')
    .select([
      sql<number>`count(*)`.as('count'),
      // The shop's cost is the price that it paid.
      sql<number>`coalesce(sum(price), 0)`.as('cost'),
      sql<number>`coalesce(sum(sell_price), 0)`.as('sales'),
    ])
    .executeTakeFirstOrThrow();
  return { ...totals, profit: totals.sales - totals.cost };
}
