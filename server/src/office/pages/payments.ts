import { html } from '@remix-run/html-template';
import { DAY_MS, DEPOSIT_METHODS, withoutSeparators } from '@topup/contract';
import type { Database } from '../../db/database';
import { lockName } from '../../db/lockName';
import type { Row, UnmatchedReason } from '../../db/tables';
import { receivePayment } from '../../payments/receivePayment';
import { later } from '../../util/time';
import { FormProblem } from '../page';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readAmount, readChoice, readOptionalText } from '../readForm';
import {
  jakartaTime,
  methodName,
  parseJakartaTime,
  rupiah,
} from '../view/format';
import { actionForm } from '../view/forms';
import { badge, hint, link, paged, section, table } from '../view/parts';
import { queues } from '../../books/workload';

type Payment = Row<'payments'>;

const RECORDED = 'payment recorded';
const LOOK_ALIKE_WITHIN_MS = DAY_MS;

const UNMATCHED: Record<UnmatchedReason, string> = {
  no_deposit: 'No deposit matches',
  wrong_amount: 'Wrong amount',
  late: 'Paid after expiry',
  cancelled: 'Deposit was cancelled',
  already_paid: 'Deposit was already paid',
  account_closed: 'Account was deleted',
  id_reused: 'The listener reused an id',
};

export function paymentBadge({ status, unmatchedReason }: Payment) {
  if (status === 'credited') return badge('Credited', 'good');
  if (status === 'dismissed') return badge('Dismissed', 'bad');
  return badge(UNMATCHED[unmatchedReason ?? 'no_deposit'], 'waiting');
}

export function paymentsTable(payments: Payment[], whenEmpty: string) {
  return table(payments, whenEmpty, [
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

/** The same money can be reported twice: by the listener, and by hand. */
export function lookAlikes(
  db: Database,
  { method, amount, paidAt }: Pick<Payment, 'method' | 'amount' | 'paidAt'>
) {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('method', '=', method)
    .where('amount', '=', amount)
    .where('paidAt', '>', later(paidAt, -LOOK_ALIKE_WITHIN_MS))
    .where('paidAt', '<', later(paidAt, LOOK_ALIKE_WITHIN_MS))
    .orderBy('paidAt');
}

function readNotice({ form, now }: Visit) {
  const method = readChoice(form.method, DEPOSIT_METHODS, 'a method');
  const amount = readAmount(form.amount);
  const paidAt = parseJakartaTime(form.paidAt ?? '');
  if (!paidAt || paidAt > now()) {
    throw new FormProblem('Give the time it was paid, in WIB and in the past.');
  }
  const statementId = withoutSeparators(form.statementId ?? '').toUpperCase();
  if (!/^[!-~]{3,80}$/.test(statementId)) {
    throw new FormProblem('Give the statement’s id: 3 to 80 characters.');
  }
  return {
    id: `by hand: ${method} ${statementId}`,
    method,
    amount,
    paidAt,
    reference: readOptionalText(form.reference, 'a reference', 60) || null,
    payer: readOptionalText(form.payer, 'a payer', 100) || null,
  };
}

async function recordPayment(visit: Visit) {
  const notice = readNotice(visit);
  let paymentId = '';
  await perform(visit, async (trx) => {
    await lockName(trx, 'payments by hand');
    const known = await trx
      .selectFrom('payments')
      .select('id')
      .where('listenerId', '=', notice.id)
      .executeTakeFirst();
    if (known) throw new FormProblem('That statement id is already recorded.');
    const twin = await lookAlikes(trx, notice).limit(1).executeTakeFirst();
    if (twin && visit.form.lookAlike !== 'record') {
      throw new FormProblem(
        `A ${methodName(twin.method)} payment of ${rupiah(twin.amount)} at ${jakartaTime(twin.paidAt)} is already recorded (${twin.status}). If the statement shows both, choose “Record it too”.`
      );
    }
    const { id, userId, amount, status } = await receivePayment(
      trx,
      notice,
      visit.now()
    );
    paymentId = id;
    return { userId, subject: id, detail: { amount, status } };
  });
  return `/payments/${paymentId}`;
}

function recordForm(visit: Visit) {
  const methods = DEPOSIT_METHODS.map((it) => [it, methodName(it)]);
  return actionForm(visit, {
    action: RECORDED,
    button: 'Record the payment',
    inputs: [
      {
        name: 'method',
        label: 'Method',
        choices: { '': 'Choose', ...Object.fromEntries(methods) },
      },
      { name: 'amount', label: 'Amount received' },
      { name: 'paidAt', label: 'Paid at (WIB)', type: 'datetime-local' },
      {
        name: 'statementId',
        label: 'Statement id',
        help: 'The bank’s own number for it.',
      },
      {
        name: 'reference',
        label: 'Deposit reference',
        help: 'For QRIS and store cash.',
        isOptional: true,
      },
      { name: 'payer', label: 'Payer', isOptional: true },
      {
        name: 'lookAlike',
        label: 'If a like payment is recorded',
        choices: { stop: 'Stop and tell me', record: 'Record it too' },
      },
    ],
  });
}

export const paymentsPage: Page = {
  path: '/payments',
  async render(visit) {
    const { items, pager } = await paged(
      visit,
      queues(visit).unmatchedPayments.selectAll().orderBy('receivedAt')
    );
    return {
      title: 'Payments',
      body: html`${[
        section(
          'Unmatched',
          paymentsTable(items, 'No payment is waiting.'),
          pager
        ),
        section(
          'Record a payment by hand',
          hint(
            'For money on the statement that the listener missed. An exact match is credited at once.'
          ),
          recordForm(visit)
        ),
      ]}`,
    };
  },
  actions: { [RECORDED]: recordPayment },
};
