import { html } from '@remix-run/html-template';
import { DEPOSIT_METHODS, withoutSeparators } from '@topup/contract';
import { matchingPayments } from '../../books/paymentRecord';
import { queues } from '../../books/workload';
import { dismissPayments, recordByHand } from '../../payments/byHand';
import { StaffProblem } from '../../util/errors';
import { isUuid } from '../../util/identifiers';
import { parseJakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readAmount, readChoice, readOptionalText } from '../readForm';
import { methodName } from '../view/format';
import { actionForm, filterForm, tickBox, tickedIn } from '../view/forms';
import { hint, link, paged, section } from '../view/parts';
import { effectOf, paymentsTable } from './paymentParts';

const RECORDED = 'payment recorded';
const DISMISSED = 'payments dismissed';

const STATUSES = {
  '': 'Unmatched',
  'credited': 'Credited',
  'dismissed': 'Dismissed',
  'any': 'Any',
};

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
    key: `by hand: ${method} ${statementId}`,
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

function listed(visit: Visit) {
  const { status = '', q = '' } = visit.query;
  if (!status && !q.trim()) return queues(visit).unmatchedPayments;
  const wanted =
    status === 'credited' || status === 'dismissed' ? status : 'unmatched';
  return matchingPayments(
    visit.db,
    status === 'any' ? undefined : wanted,
    q.trim()
  );
}

async function listSection(visit: Visit) {
  const { items, pager } = await paged(visit, listed(visit));
  const filter = filterForm(visit, 'Find', [
    { name: 'q', label: 'Amount, payer, reference or phone', type: 'search' },
    { name: 'status', label: 'Status', choices: STATUSES },
  ]);
  if (visit.query.status || items.length === 0) {
    const isQueue = !visit.query.status && !visit.query.q;
    const whenEmpty = isQueue
      ? 'No payment is waiting.'
      : 'No payment matches.';
    return [filter, paymentsTable(items, whenEmpty), pager];
  }
  const dismissForm = actionForm(visit, {
    action: DISMISSED,
    button: 'Dismiss the ticked payments',
    above: [
      paymentsTable(items, '', ['Tick', (row) => tickBox(visit, row.id)]),
      pager,
    ],
  });
  return [filter, dismissForm];
}

function dismissTicked(visit: Visit) {
  const ids = tickedIn(visit.form).filter(isUuid);
  if (ids.length === 0) throw new StaffProblem('Tick at least one payment.');
  return perform(visit, async (trx) =>
    (await dismissPayments(trx, ids)).map(effectOf)
  );
}

export const paymentsPage: Page = {
  path: '/payments',
  render: async (visit) => ({
    title: 'Payments',
    body: html`${[
      hint(
        link('/payments/sources', 'Payment sources, and setting up a phone')
      ),
      await listSection(visit),
      section(
        'Record a payment by hand',
        hint(
          'For money that no source has reported. An exact match is credited at once.'
        ),
        recordForm(visit)
      ),
    ]}`,
  }),
  actions: { [RECORDED]: recordPayment, [DISMISSED]: dismissTicked },
};
