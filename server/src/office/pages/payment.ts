import { html } from '@remix-run/html-template';
import { readPaymentRecord } from '../../books/paymentRecord';
import type { PaymentRecord } from '../../books/paymentRecord';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { requireUuid } from '../readForm';
import { PAYMENT_RECORD_STRINGS } from '../strings/payment';
import { PAYMENT_STRINGS } from '../strings/payments';
import { depositStatusText, methodName } from '../view/format';
import {
  facts,
  hint,
  identifier,
  link,
  section,
  table,
  userLink,
} from '../view/parts';
import {
  ownersPaymentActions,
  paymentActions,
  paymentForms,
} from './paymentActions';
import { paidTime, paymentBadge, paymentsTable } from './paymentParts';

function suggestionsSection(
  visit: Visit,
  { payment, suggestions }: PaymentRecord
) {
  const words = PAYMENT_RECORD_STRINGS[visit.language];
  if (suggestions.length === 0) return null;
  return section(
    words.suggestions,
    hint(words.suggestionsHint),
    table(suggestions, '', [
      [words.user, (row) => userLink(visit, row)],
      [words.deposit, (row) => identifier(row.reference)],
      [words.toPay, (row) => visit.rupiah(row.payAmount), 'figure'],
      [words.method, (row) => methodName(visit, row.method)],
      [
        words.created,
        (row) =>
          `${jakartaTime(row.createdAt)}, ${depositStatusText(visit, row).toLowerCase()}`,
      ],
      [
        words.why,
        (row) =>
          row.isNamed
            ? words.andNamed(words.misses[row.miss])
            : words.misses[row.miss],
      ],
      [
        words.action,
        (row) =>
          link(`/payments/${payment.id}?to=${row.reference}`, words.choose),
      ],
    ])
  );
}

function sightingsSection(visit: Visit, { sightings }: PaymentRecord) {
  const words = PAYMENT_RECORD_STRINGS[visit.language];
  const { sources, paid } = PAYMENT_STRINGS[visit.language];
  return section(
    words.seenBy,
    table(sightings, '', [
      [words.source, (row) => sources[row.source]],
      [paid, paidTime],
      [words.reported, (row) => jakartaTime(row.seenAt)],
      [words.bankAccount, (row) => identifier(row.account)],
      // Other sources' keys are digests.
      [
        'Id',
        (row) =>
          ['hook', 'hand'].includes(row.source) ? identifier(row.key) : null,
      ],
      [words.reference, (row) => identifier(row.reference)],
      [words.text, (row) => row.payer],
    ])
  );
}

function twinsSection(visit: Visit, { twins }: PaymentRecord) {
  const words = PAYMENT_RECORD_STRINGS[visit.language];
  if (twins.length === 0) return null;
  return section(
    words.twins,
    hint(words.twinsHint),
    paymentsTable(visit, twins, '')
  );
}

export const paymentPage: Page = {
  path: '/payments/:id',
  isOpenToSupport: true,
  async render(visit) {
    const words = PAYMENT_RECORD_STRINGS[visit.language];
    const record = await readPaymentRecord(visit.db, requireUuid(visit.id));
    const { payment, deposit } = record;
    const { userId, name, status } = payment;
    return {
      title: words.titleOf(visit.rupiah(payment.amount)),
      body: html`${[
        facts({
          [words.status]: paymentBadge(visit, payment),
          [words.method]: methodName(visit, payment.method),
          [PAYMENT_STRINGS[visit.language].payer]: payment.payer,
          [status === 'credited' ? words.creditedTo : words.likeliestUser]:
            userId && userLink(visit, { userId, name: name ?? '' }),
          [words.deposit]:
            deposit &&
            words.depositFor(
              deposit.reference,
              visit.rupiah(deposit.payAmount),
              depositStatusText(visit, deposit).toLowerCase()
            ),
        }),
        sightingsSection(visit, record),
        twinsSection(visit, record),
        status === 'unmatched' ? suggestionsSection(visit, record) : null,
        await paymentForms(visit, record),
      ]}`,
    };
  },
  supportActions: paymentActions,
  actions: ownersPaymentActions,
};
