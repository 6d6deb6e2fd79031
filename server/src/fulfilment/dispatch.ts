import { startOfJakartaDayMs } from '@topup/contract';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Lane, Row } from '../db/tables';
import { recordSupplierState } from '../suppliers/health';
import { readReply } from '../suppliers/h2h/readReport';
import type { Report } from '../suppliers/h2h/readReport';
import { later } from '../util/time';
import { FIRST_CHECK_MS, mayCheck, nextCheckAt } from './schedule';

type DueOrder = Pick<
  Row<'transactions'>,
  | 'id'
  | 'reference'
  | 'productCode'
  | 'destination'
  | 'zoneId'
  | 'bill'
  | 'status'
  | 'attempts'
  | 'dueAt'
  | 'createdAt'
  | 'firstSentAt'
>;

const claim = prepared<[Lane, Date, number, Date], DueOrder>(`
  update transactions
  set lane = 'check', attempts = attempts + 1, due_at = $4,
    first_sent_at = coalesce(first_sent_at, $2)
  where id = any(array(
    select id from transactions where lane = $1 and due_at <= $2
    order by due_at limit $3 for no key update skip locked
  ))
  returning id, reference, product_code, destination, zone_id, bill,
    status, attempts, due_at, created_at, first_sent_at
`);

/**
 * The attempt is committed before the supplier is called, so whatever happens to
 * this process, the order is only ever asked about afterwards, never sent again.
 */
export function claimDueOrders(
  { db, now }: Context,
  lane: Lane,
  limit: number
): Promise<DueOrder[]> {
  return claim(db, lane, now(), limit, later(now(), FIRST_CHECK_MS));
}

async function send(context: Context, order: DueOrder): Promise<Report> {
  const unsent = { outcome: 'failed', reason: 'unavailable' } as const;
  const checkedAt = context.now();
  const today = startOfJakartaDayMs(checkedAt.getTime());
  if (order.bill && order.createdAt.getTime() < today) {
    return { ...unsent, text: 'Not sent: the date of its inquiry has passed' };
  }
  const exchange = await context.supplier.call({ isCheck: false, ...order });
  if (exchange.kind === 'answered') {
    return readReply(exchange.body, 'send', order.reference);
  }
  if (exchange.kind === 'unanswered') {
    return { outcome: 'pending', text: 'Sent, with no answer' };
  }
  await recordSupplierState(context, { isDown: true, checkedAt });
  return { ...unsent, text: 'Not sent: no connection to the supplier' };
}

async function check(
  { db, now, supplier }: Context,
  order: DueOrder
): Promise<Report | undefined> {
  await db
    .updateTable('transactions')
    .set({ dueAt: nextCheckAt(order, now()) })
    .where('id', '=', order.id)
    .where('status', '=', order.status)
    .where('dueAt', '=', order.dueAt)
    .execute();
  if (!mayCheck(order, now())) return undefined;
  const exchange = await supplier.call({ isCheck: true, ...order });
  return exchange.kind === 'answered'
    ? readReply(exchange.body, 'check', order.reference)
    : undefined;
}

export async function dispatchOrder(
  context: Context,
  order: DueOrder
): Promise<void> {
  const source = order.attempts === 1 ? 'send' : 'check';
  const report = await (source === 'send' ? send : check)(context, order);
  if (report)
    await context.settle({ reference: order.reference, report, source });
}
