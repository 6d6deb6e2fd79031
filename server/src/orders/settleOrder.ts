import { searchText } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import { readBill } from '../bills/readBill';
import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';
import type { AlertKind, MessageSource, Row } from '../db/tables';
import { postToLedger } from '../ledger/post';
import type { Report } from '../supplier/readReply';
import { NEVER } from './checkSchedule';
import { shownSn } from './shownSn';

type OrderRow = Row<'transactions'>;

type Progress = Pick<
  OrderRow,
  'status' | 'sn' | 'supplierRef' | 'failReason' | 'dueAt' | 'settledAt'
>;

/** About the seller's account, whichever order revealed them. */
const ACCOUNT_ALERTS: AlertKind[] = [
  'supplier_balance_empty',
  'supplier_refused',
];

const lockOrder = prepared<[number], OrderRow>(
  'select * from transactions where reference = $1 for no key update'
);

const keepMessage = prepared<[string, string, string, string, string, Date]>(`
  insert into supplier_messages (user_id, transaction_id, source, text, outcome, created_at)
  values ($1, $2, $3, $4, $5, $6)
`);

const saveProgress = prepared<unknown[]>(`
  update transactions
  set status = $2, sn = $3, supplier_ref = $4, fail_reason = $5, due_at = $6,
    settled_at = $7, search_text = $8, updated_at = $9
  where id = $1
`);

/** Drops the finality of a report that cannot be trusted to describe this order. */
function asTrusted(
  order: OrderRow,
  report: Report,
  source: MessageSource
): Report {
  const doubted = { text: report.text, outcome: 'pending' } as const;
  if (source === 'callback' && order.attempts === 0) {
    return { ...doubted, alert: 'reference_reused' };
  }
  // A later check may have reached the supplier as a resend.
  const isOvertaken =
    source === 'send' && report.outcome === 'failed' && order.attempts > 1;
  return isOvertaken ? doubted : report;
}

function progressOf(order: OrderRow, report: Report, now: Date) {
  const { outcome, sn = null } = report;
  const supplierRef = report.supplierRef ?? order.supplierRef;
  if (order.status === 'success' && outcome === 'success' && !order.sn && sn) {
    return { sn, dueAt: null } satisfies Partial<Progress>;
  }
  if (order.status !== 'pending') return undefined;
  if (outcome === 'pending') {
    // Asking again would only bring back the earlier order's result.
    const isReused = report.alert === 'reference_reused' && order.attempts > 0;
    return isReused ? { dueAt: NEVER } : undefined;
  }
  const settled = { supplierRef, settledAt: now, dueAt: null };
  if (outcome === 'failed') {
    const failReason = report.reason ?? 'rejected';
    return {
      ...settled,
      status: 'refunded',
      failReason,
    } satisfies Partial<Progress>;
  }
  // An order that was sent stays due until its SN has come.
  const awaitsSn = !sn && order.attempts > 0;
  const dueAt = awaitsSn ? order.dueAt : null;
  return {
    ...settled,
    status: 'success',
    sn,
    dueAt,
  } satisfies Partial<Progress>;
}

function alertFor(order: OrderRow, report: Report): AlertKind | undefined {
  const { outcome, sn } = report;
  const contradicts =
    order.status === 'refunded'
      ? outcome === 'success'
      : order.status === 'success' &&
        (outcome === 'failed' || Boolean(sn && order.sn && sn !== order.sn));
  if (contradicts) return 'contradiction';
  // A bill's payment carries no amount, so the supplier may charge other than it quoted.
  const charged =
    order.bill && !order.sn && sn ? readBill(sn)?.total : undefined;
  if (charged && charged !== order.cost) return 'bill_amount_differs';
  return report.alert;
}

/**
 * The one way that an order is settled, whether by a reply, a callback, a check
 * or staff. Only a pending order moves money. Returns the order as it was before.
 */
export async function settleOrder(
  trx: Trx,
  reference: number,
  received: Report,
  source: MessageSource,
  now: Date
): Promise<OrderRow | undefined> {
  const [order] = await lockOrder(trx, reference);
  if (!order) return undefined;
  const { id, userId } = order;
  const report = asTrusted(order, received, source);

  const kind = alertFor(order, report);
  if (kind) {
    const transactionId = ACCOUNT_ALERTS.includes(kind) ? undefined : id;
    await raiseAlert(trx, { kind, transactionId }, now);
  }
  const isErased = order.destination === '';
  if (isErased) return order;
  await keepMessage(trx, userId, id, source, report.text, report.outcome, now);

  const progress = progressOf(order, report, now);
  if (!progress) return order;
  const next = { ...order, ...progress };
  await saveProgress(
    trx,
    id,
    next.status,
    next.sn,
    next.supplierRef,
    next.failReason,
    next.dueAt,
    next.settledAt,
    searchText(order.destination, shownSn(next)),
    now
  );
  if (next.status === 'refunded') {
    await postToLedger(
      trx,
      [{ userId, type: 'refund', amount: order.price, refId: id }],
      now
    );
  }
  return order;
}
