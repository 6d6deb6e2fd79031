import { html } from '@remix-run/html-template';
import { readPaymentRecord } from '../../books/paymentRecord';
import type { Trx } from '../../db/database';
import type { Row } from '../../db/tables';
import { depositStatus } from '../../deposits/readDeposits';
import { creditByHand, dismissPayment } from '../../payments/byHand';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { requireUuid } from '../readForm';
import { methodName, rupiah } from '../view/format';
import { actionForm } from '../view/forms';
import { facts, hint, identifier, section, userLink } from '../view/parts';
import { paymentBadge, paymentsTable } from './payments';

const CREDITED = 'payment credited';
const DISMISSED = 'payment dismissed';

function decide(
  visit: Visit,
  work: (trx: Trx, id: string) => Promise<Row<'payments'>>
) {
  const id = requireUuid(visit.id);
  return perform(visit, async (trx) => {
    const { userId, amount } = await work(trx, id);
    return { userId, subject: id, detail: { amount } };
  });
}

function decisionForms(visit: Visit, amount: string, likeliest?: string) {
  const beneficiary = {
    name: 'beneficiary',
    label: 'Deposit reference or phone number',
    help: 'Naming the deposit also marks it as paid.',
    value: likeliest,
  };
  return [
    section(
      'Credit it',
      actionForm(visit, {
        action: CREDITED,
        button: `Credit ${amount}`,
        inputs: [beneficiary],
      })
    ),
    section(
      'Dismiss it',
      hint('For money that was returned, reported twice, or not a deposit.'),
      actionForm(visit, { action: DISMISSED, button: 'Dismiss' })
    ),
  ];
}

export const paymentPage: Page = {
  path: '/payments/:id',
  async render(visit) {
    const { db, now } = visit;
    const { payment, deposit, twins } = await readPaymentRecord(
      db,
      requireUuid(visit.id)
    );
    const { userId, name } = payment;
    const amount = rupiah(payment.amount);
    const isOpen = payment.status === 'unmatched';
    const twinsSection = section(
      'Payments like it',
      hint('Check on the statement that this is not the same money again.'),
      paymentsTable(twins, '')
    );
    return {
      title: `Payment of ${amount}`,
      body: html`${[
        facts({
          'Status': paymentBadge(payment),
          'Method': methodName(payment.method),
          'Paid': jakartaTime(payment.paidAt),
          'Reported': jakartaTime(payment.receivedAt),
          'Listener’s id': identifier(payment.listenerId),
          'Reference': identifier(payment.reference),
          'Payer': payment.payer,
          [payment.status === 'credited' ? 'Credited to' : 'Likeliest user']:
            userId && userLink({ userId, name: name ?? '' }),
          'Deposit':
            deposit &&
            `${deposit.reference} for ${rupiah(deposit.payAmount)}, ${depositStatus(deposit, now())}`,
        }),
        isOpen && twins.length > 0 ? twinsSection : null,
        isOpen ? decisionForms(visit, amount, deposit?.reference) : null,
      ]}`,
    };
  },
  actions: {
    [CREDITED]: (visit) =>
      decide(visit, (trx, id) =>
        creditByHand(trx, id, visit.form.beneficiary ?? '', visit.now())
      ),
    [DISMISSED]: (visit) => decide(visit, dismissPayment),
  },
};
