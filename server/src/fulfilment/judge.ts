import { readBill } from '../suppliers/text/readBill';
import type { AlertKind, MessageSource, Row } from '../db/tables';
import type { Report } from '../suppliers/h2h/readReport';
import { NEVER } from './schedule';

type Progress = Pick<
  Row<'transactions'>,
  'status' | 'sn' | 'supplierRef' | 'failReason' | 'dueAt' | 'settledAt'
>;

export type JudgedOrder = Progress &
  Pick<Row<'transactions'>, 'attempts' | 'bill' | 'cost'>;

/** Drops the finality of a report that cannot be trusted to describe this order. */
function asTrusted(
  order: JudgedOrder,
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

function progressOf(order: JudgedOrder, report: Report, now: Date) {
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

function alertFor(order: JudgedOrder, report: Report): AlertKind | undefined {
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

/** What a report changes in an order, and what staff must hear of it. */
export function judgeReport(
  order: JudgedOrder,
  received: Report,
  source: MessageSource,
  now: Date
) {
  const report = asTrusted(order, received, source);
  return {
    report,
    alert: alertFor(order, report),
    progress: progressOf(order, report, now),
  };
}
