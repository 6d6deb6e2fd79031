import { html } from '@remix-run/html-template';
import { DEPOSIT_METHODS, withoutSeparators } from '@topup/contract';
import { queues } from '../../books/workload';
import type { Row, UnmatchedReason } from '../../db/tables';
import { recordByHand } from '../../payments/byHand';
import { StaffProblem } from '../../util/errors';
import { jakartaTime, parseJakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readAmount, readChoice, readOptionalText } from '../readForm';
import { methodName, rupiah } from '../view/format';
import { actionForm } from '../view/forms';
import { badge, hint, link, paged, section, table } from '../view/parts';

type Payment = Row<'payments'>;

const RECORDED = 'payment recorded';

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

function readNotice({ form, now }: Visit) {
  const method = readChoice(form.method, DEPOSIT_METHODS, 'a method');
  const amount = readAmount(form.amount);
  const paidAt = parseJakartaTime(form.paidAt ?? '');
  if (!paidAt || paidAt > now()) {
    throw new StaffProblem(
      'Give the time it was paid, in WIB and in the past.'
    );
  }
  const statementId = withoutSeparators(form.statementId ?? '').toUpperCase();
  if (!/^[!-~]{3,80}$/.test(statementId)) {
    throw new StaffProblem('Give the statement’s id: 3 to 80 characters.');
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
    const mayHaveTwin = visit.form.lookAlike === 'record';
    const { id, userId, amount, status } = await recordByHand(
      trx,
      notice,
      { mayHaveTwin },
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
      queues(visit).unmatchedPayments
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
