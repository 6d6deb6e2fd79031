import type { Row } from '../../db/tables';
import { jakartaDate, jakartaTime } from '../../util/time';
import type { Visit } from '../page';
import { PAYMENT_STRINGS } from '../strings/payments';
import { methodName } from '../view/format';
import { badge, link, table } from '../view/parts';
import type { Column } from '../view/parts';

type Payment = Row<'payments'>;

export function paymentBadge(
  visit: Visit,
  { status, unmatchedReason, isDue }: Payment
) {
  const words = PAYMENT_STRINGS[visit.language];
  if (status === 'credited') return badge(words.statuses.credited, 'good');
  if (status === 'dismissed') return badge(words.statuses.dismissed, 'bad');
  const reason = words.unmatched[unmatchedReason ?? 'no_deposit'];
  return badge(isDue ? words.beingMatched : reason, 'waiting');
}

export function paidTime(seen: { paidFrom: Date; isDayOnly: boolean }): string {
  return (seen.isDayOnly ? jakartaDate : jakartaTime)(seen.paidFrom);
}

export function paymentsTable(
  visit: Visit,
  payments: Payment[],
  whenEmpty: string,
  ...before: Column<Payment>[]
) {
  const words = PAYMENT_STRINGS[visit.language];
  return table(payments, whenEmpty, [
    ...before,
    [words.paid, (row) => jakartaTime(row.paidAt)],
    [words.method, (row) => methodName(visit, row.method)],
    [
      words.amount,
      (row) => link(`/payments/${row.id}`, visit.rupiah(row.amount)),
      'figure',
    ],
    [words.payer, (row) => row.payer],
    [words.status, (row) => paymentBadge(visit, row)],
  ]);
}

export function effectOf({ id, userId, amount }: Payment) {
  return { userId, subject: id, detail: { amount } };
}
