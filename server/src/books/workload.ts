import { FLAG_AFTER_MS } from '@topup/contract';
import type { Context } from '../context';
import { later } from '../util/time';

/** The rows that wait for staff. Each caller chooses what to select. */
export function queues({ db, now }: Pick<Context, 'db' | 'now'>) {
  return {
    flaggedOrders: db
      .selectFrom('transactions')
      // Every pending order is due, and that column has a small index.
      .where('dueAt', 'is not', null)
      .where('status', '=', 'pending')
      .where('transactions.createdAt', '<=', later(now(), -FLAG_AFTER_MS)),
    unmatchedPayments: db
      .selectFrom('payments')
      .where('status', '=', 'unmatched'),
    openAlerts: db.selectFrom('alerts').where('resolvedAt', 'is', null),
    pinResets: db
      .selectFrom('users')
      .where('pinResetRequestedAt', 'is not', null)
      .where('pinResetApprovedAt', 'is', null),
    unpaidPayouts: db.selectFrom('payouts').where('paidAt', 'is', null),
  };
}

export type Workload = Record<keyof ReturnType<typeof queues>, number>;

export function countWorkload(
  context: Pick<Context, 'db' | 'now'>
): Promise<Workload> {
  const { db } = context;
  const waiting = queues(context);
  const count = db.fn.countAll<number>().as('count');
  return db
    .selectNoFrom([
      waiting.flaggedOrders.select(count).as('flaggedOrders'),
      waiting.unmatchedPayments.select(count).as('unmatchedPayments'),
      waiting.openAlerts.select(count).as('openAlerts'),
      waiting.pinResets.select(count).as('pinResets'),
      waiting.unpaidPayouts.select(count).as('unpaidPayouts'),
    ])
    .$castTo<Workload>()
    .executeTakeFirstOrThrow();
}
