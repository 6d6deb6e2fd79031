import type { Row, Source, UnmatchedReason } from '../../db/tables';
import { jakartaDate, jakartaTime } from '../../util/time';
import { methodName, rupiah } from '../view/format';
import { badge, link, table } from '../view/parts';
import type { Column } from '../view/parts';

type Payment = Row<'payments'>;

export const SOURCE_NAMES: Record<Source, string> = {
  hook: 'Listener',
  notice: 'Notification',
  snap: 'SNAP',
  statement: 'Statement',
  pending_row: 'Statement, pending',
  hand: 'By hand',
};

const UNMATCHED: Record<UnmatchedReason, string> = {
  no_deposit: 'No deposit matches',
  wrong_amount: 'Wrong amount',
  late: 'Paid after expiry',
  maybe_late: 'May have been paid late',
  cancelled: 'Deposit was cancelled',
  already_paid: 'Deposit was already paid',
  maybe_credited: 'May be credited already',
  maybe_reported: 'May be an earlier payment, booked late',
  unconfirmed: 'Over the limit for notifications',
  ambiguous: 'Several deposits match',
  account_closed: 'Account was deleted',
  id_reused: 'The listener reused an id',
  reopened: 'Reopened',
};

export function paymentBadge({ status, unmatchedReason, isDue }: Payment) {
  if (status === 'credited') return badge('Credited', 'good');
  if (status === 'dismissed') return badge('Dismissed', 'bad');
  const reason = UNMATCHED[unmatchedReason ?? 'no_deposit'];
  return badge(isDue ? 'Being matched' : reason, 'waiting');
}

export function paidTime(seen: { paidFrom: Date; isDayOnly: boolean }): string {
  return (seen.isDayOnly ? jakartaDate : jakartaTime)(seen.paidFrom);
}

export function paymentsTable(
  payments: Payment[],
  whenEmpty: string,
  ...before: Column<Payment>[]
) {
  return table(payments, whenEmpty, [
    ...before,
    ['Paid', (row) => jakartaTime(row.paidAt)],
    ['Method', (row) => methodName(row.method)],
    [
      'Amount',
      (row) => link(`/payments/${row.id}`, rupiah(row.amount)),
      'figure',
    ],
    ['Payer', (row) => row.payer],
    ['Status', paymentBadge],
  ]);
}

export function effectOf({ id, userId, amount }: Payment) {
  return { userId, subject: id, detail: { amount } };
}
