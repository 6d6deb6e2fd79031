import { searchText } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Trx } from '../db/database';
import { list, prepared } from '../db/prepared';
import type { AlertKind, MessageSource, Row } from '../db/tables';
import { postToLedger } from '../ledger/post';
import type { Report } from '../suppliers/h2h/readReport';
import { judgeReport } from './judge';
import type { JudgedOrder } from './judge';
import { shownSn } from './sn';

/** A report on the order with this reference. */
export interface News {
  reference: number;
  report: Report;
  source: MessageSource;
}

type LockedOrder = JudgedOrder &
  Pick<
    Row<'transactions'>,
    'id' | 'userId' | 'reference' | 'destination' | 'price'
  >;

/** About the seller's account, whichever order revealed them. */
const ACCOUNT_ALERTS: AlertKind[] = [
  'supplier_balance_empty',
  'supplier_refused',
];

const LOCK_ORDERS = `
  select id, user_id, reference, destination, price, cost, bill, attempts,
    status, sn, supplier_ref, fail_reason, due_at, settled_at
  from transactions where reference = any(${list(1, 'bigint')}) for no key update`;
const lockOrders = prepared<[number[]], LockedOrder>(LOCK_ORDERS);
const lockFreeOrders = prepared<[number[]], LockedOrder>(
  `${LOCK_ORDERS} skip locked`
);

const save = prepared<[string, string, string[], Date]>(`
  with kept as (
    insert into supplier_messages (user_id, transaction_id, source, text, outcome, created_at)
    select m.*, $4 from json_to_recordset($1)
      as m ("userId" uuid, id uuid, source text, text text, outcome text)
  )
  update transactions t
  set status = n.status, sn = n.sn, supplier_ref = "supplierRef", fail_reason = "failReason",
    due_at = "dueAt", settled_at = "settledAt", search_text = "searchText", updated_at = $4
  from json_to_recordset($2) as n (
    id uuid, status text, sn text, "supplierRef" text, "failReason" text,
    "dueAt" timestamptz, "settledAt" timestamptz, "searchText" text
  )
  where t.id = n.id and t.id = any(${list(3, 'uuid')})
`);

/**
 * The one way that an order is settled, whether by a reply, a callback, a check
 * or staff. Only a pending order moves money. Tells which news was taken in.
 */
async function settleLocked(
  trx: Trx,
  lock: typeof lockOrders,
  news: News[],
  now: Date
): Promise<boolean[]> {
  const orders = await lock(
    trx,
    news.map(({ reference }) => reference)
  );
  const isTaken = news.map(() => false);
  const messages = [];
  const changed = [];
  for (const order of orders) {
    const { id, userId, destination, price } = order;
    const place = news.findIndex((one) => one.reference === order.reference);
    const { report: received, source } = news[place] as News;
    const { report, alert, progress } = judgeReport(
      order,
      received,
      source,
      now
    );
    isTaken[place] = true;

    if (alert) {
      const transactionId = ACCOUNT_ALERTS.includes(alert) ? undefined : id;
      await raiseAlert(trx, { kind: alert, transactionId }, now);
    }
    const isErased = destination === '';
    if (isErased) continue;
    messages.push({
      userId,
      id,
      source,
      text: report.text,
      outcome: report.outcome,
    });
    if (!progress) continue;
    const next = Object.assign(order, progress);
    changed.push({
      searchText: searchText(destination, shownSn(next)),
      ...next,
    });
    if (next.status === 'refunded') {
      await postToLedger(
        trx,
        [{ userId, type: 'refund', amount: price, refId: id }],
        now
      );
    }
  }
  const ids = changed.map(({ id }) => id);
  await save(trx, JSON.stringify(messages), JSON.stringify(changed), ids, now);
  return isTaken;
}

/** False when no order has that reference. */
export async function settleOrder(
  trx: Trx,
  news: News,
  now: Date
): Promise<boolean> {
  return (await settleLocked(trx, lockOrders, [news], now)).includes(true);
}

/** Waits for no order: it leaves one that is locked, and any second news of one. */
export function settleFreeOrders(
  trx: Trx,
  news: News[],
  now: Date
): Promise<boolean[]> {
  return settleLocked(trx, lockFreeOrders, news, now);
}
