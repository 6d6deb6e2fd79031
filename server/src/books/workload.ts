import { sql } from 'kysely';
import { salesWithProblems } from '../counter/problems';
import type { Database, DbAndClock } from '../db/database';
import { flaggedSales } from '../fulfilment/flags';

export function openAlerts(db: Database) {
  return db
    .selectFrom('alerts')
    .leftJoin('sales', 'sales.id', 'saleId')
    .selectAll('alerts')
    .select('reference')
    .where('resolvedAt', 'is', null)
    .orderBy('alerts.id');
}

/** The rows that wait for staff, oldest first. */
export function queues({ db, now }: DbAndClock) {
  return {
    flaggedOrders: flaggedSales(db, now())
      .selectAll()
      .select((eb) =>
        eb
          .selectFrom('attempts')
          .select(({ fn }) => fn.max('attempts.reference').as('latest'))
          .whereRef('saleId', '=', 'sales.id')
          .as('attemptReference')
      )
      .orderBy('flagAt')
      .orderBy('reference'),
    unmatchedPayments: db
      .selectFrom('payments')
      .selectAll()
      .where('status', '=', 'unmatched')
      .orderBy('receivedAt')
      .orderBy('paidAt')
      .orderBy('id'),
    openAlerts: openAlerts(db),
    problems: salesWithProblems(db),
    pinResets: db
      .selectFrom('users')
      .selectAll()
      .where('pinResetRequestedAt', 'is not', null)
      .where('pinResetApprovedAt', 'is', null)
      .orderBy('pinResetRequestedAt'),
    unpaidPayouts: db
      .selectFrom('payouts')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('payouts')
      .select(['name', 'phone'])
      .where('paidAt', 'is', null)
      .orderBy('payouts.createdAt'),
  };
}

export type Workload = Record<keyof ReturnType<typeof queues>, number>;

export function countWorkload(parts: DbAndClock): Promise<Workload> {
  const counts = Object.entries(queues(parts)).map(([name, rows]) =>
    sql`(select count(*) from ${rows.clearOrderBy()} waiting)`.as(name)
  );
  return parts.db
    .selectNoFrom(counts)
    .$castTo<Workload>()
    .executeTakeFirstOrThrow();
}

export async function countPendingSales(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('sales')
    .select(db.fn.countAll<number>().as('count'))
    // Every pending sale has this time, and that column has a small index.
    .where('flagAt', 'is not', null)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return count;
}
