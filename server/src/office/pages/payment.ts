import { html } from '@remix-run/html-template';
import type { Miss } from '../../books/nearMisses';
import { readPaymentRecord } from '../../books/paymentRecord';
import type { PaymentRecord } from '../../books/paymentRecord';
import { depositStatus } from '../../deposits/readDeposits';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { requireUuid } from '../readForm';
import { methodName, rupiah } from '../view/format';
import {
  facts,
  hint,
  identifier,
  link,
  section,
  table,
  userLink,
} from '../view/parts';
import { paymentActions, paymentForms } from './paymentActions';
import {
  paidTime,
  paymentBadge,
  paymentsTable,
  SOURCE_NAMES,
} from './paymentParts';

const MISSES: Record<Miss, string> = {
  rounded: 'The total was rounded or mistyped',
  elsewhere: 'The same total, at another bank or account',
  other_time: 'The same total, at another time',
  same_total: 'The same total',
};

function suggestionsSection(
  visit: Visit,
  { payment, suggestions }: PaymentRecord
) {
  if (suggestions.length === 0) return null;
  return section(
    'Suggested deposits',
    hint(
      'Near misses, likeliest first. Check the payer, or ask for proof, before you choose one.'
    ),
    table(suggestions, '', [
      ['User', (row) => userLink(visit, row)],
      ['Deposit', (row) => identifier(row.reference)],
      ['To pay', (row) => rupiah(row.payAmount), 'figure'],
      ['Method', (row) => methodName(row.method)],
      [
        'Created',
        (row) =>
          `${jakartaTime(row.createdAt)}, ${depositStatus(row, visit.now())}`,
      ],
      [
        'Why',
        (row) =>
          MISSES[row.miss] +
          (row.isNamed ? ', and the payment names it or its user' : ''),
      ],
      [
        'Action',
        (row) => link(`/payments/${payment.id}?to=${row.reference}`, 'Choose'),
      ],
    ])
  );
}

function sightingsSection({ sightings }: PaymentRecord) {
  return section(
    'Seen by',
    table(sightings, '', [
      ['Source', (row) => SOURCE_NAMES[row.source]],
      ['Paid', paidTime],
      ['Reported', (row) => jakartaTime(row.seenAt)],
      ['Account', (row) => identifier(row.account)],
      // Other sources' keys are digests.
      [
        'Id',
        (row) =>
          ['hook', 'hand'].includes(row.source) ? identifier(row.key) : null,
      ],
      ['Reference', (row) => identifier(row.reference)],
      ['Text', (row) => row.payer],
    ])
  );
}

function twinsSection({ twins }: PaymentRecord) {
  if (twins.length === 0) return null;
  return section(
    'Payments like it',
    hint('Check on the statement that this is not the same money again.'),
    paymentsTable(twins, '')
  );
}

export const paymentPage: Page = {
  path: '/payments/:id',
  async render(visit) {
    const record = await readPaymentRecord(visit.db, requireUuid(visit.id));
    const { payment, deposit } = record;
    const { userId, name, status } = payment;
    return {
      title: `Payment of ${rupiah(payment.amount)}`,
      body: html`${[
        facts({
          Status: paymentBadge(payment),
          Method: methodName(payment.method),
          Payer: payment.payer,
          [status === 'credited' ? 'Credited to' : 'Likeliest user']:
            userId && userLink(visit, { userId, name: name ?? '' }),
          Deposit:
            deposit &&
            `${deposit.reference} for ${rupiah(deposit.payAmount)}, ${depositStatus(deposit, visit.now())}`,
        }),
        sightingsSection(record),
        twinsSection(record),
        status === 'unmatched' ? suggestionsSection(visit, record) : null,
        await paymentForms(visit, record),
      ]}`,
    };
  },
  actions: paymentActions,
};
