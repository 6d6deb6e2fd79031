import { html } from '@remix-run/html-template';
import { parseMobile, toE164, withoutSeparators } from '@topup/contract';
import type { Database } from '../../db/database';
import { creditPayment } from '../../payments/creditPayment';
import type { Beneficiary } from '../../payments/creditPayment';
import { depositStatus } from '../../deposits/readDeposits';
import { notFound } from '../../util/errors';
import { FormProblem } from '../page';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { requireUuid } from '../readForm';
import { jakartaTime, methodName, rupiah } from '../view/format';
import { actionForm } from '../view/forms';
import {
  facts,
  hint,
  identifier,
  ROWS_PER_PAGE,
  section,
  userLink,
} from '../view/parts';
import { lookAlikes, paymentBadge, paymentsTable } from './payments';

const CREDITED = 'payment credited';
const DISMISSED = 'payment dismissed';

function alreadyHandled() {
  return new FormProblem(
    'This payment has already been dealt with. Nothing was changed.'
  );
}

async function findBeneficiary(db: Database, typed = ''): Promise<Beneficiary> {
  const deposit = await db
    .selectFrom('deposits')
    .select(['userId', 'id as depositId'])
    .where('reference', '=', withoutSeparators(typed).toUpperCase())
    .executeTakeFirst();
  if (deposit) return deposit;
  const phone = parseMobile(typed);
  return db
    .selectFrom('users')
    .select('id as userId')
    .where('phone', '=', phone && toE164(phone))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () => new FormProblem('No deposit or open account matches that.')
    );
}

function credit(visit: Visit) {
  const id = requireUuid(visit.id);
  return perform(visit, async (trx) => {
    const beneficiary = await findBeneficiary(trx, visit.form.beneficiary);
    const outcome = await creditPayment(trx, id, beneficiary, visit.now());
    if (outcome === 'already_handled') throw alreadyHandled();
    if (outcome === 'account_closed') {
      throw new FormProblem(
        'That account has been deleted. Credit the owner’s new account by phone number, or return the money and dismiss the payment.'
      );
    }
    const { userId } = beneficiary;
    // Earlier notes on this payment are about this user, and are erased with them.
    await trx
      .updateTable('auditLog')
      .set({ userId })
      .where('subject', '=', id)
      .where('userId', 'is', null)
      .execute();
    const { amount } = await trx
      .selectFrom('payments')
      .select('amount')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return { userId, subject: id, detail: { amount } };
  });
}

function dismiss(visit: Visit) {
  const id = requireUuid(visit.id);
  return perform(visit, async (trx) => {
    const { userId, amount } = await trx
      .updateTable('payments')
      .set({ status: 'dismissed' })
      .where('id', '=', id)
      .where('status', '=', 'unmatched')
      .returningAll()
      .executeTakeFirstOrThrow(alreadyHandled);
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
    const payment = await db
      .selectFrom('payments')
      .leftJoin('users', 'users.id', 'userId')
      .selectAll('payments')
      .select('name')
      .where('payments.id', '=', requireUuid(visit.id))
      .executeTakeFirstOrThrow(notFound);
    const deposit = await db
      .selectFrom('deposits')
      .selectAll()
      .where('id', '=', payment.depositId)
      .executeTakeFirst();
    const { userId, name } = payment;
    const amount = rupiah(payment.amount);
    const isOpen = payment.status === 'unmatched';
    const twins = await lookAlikes(db, payment)
      .where('id', '<>', payment.id)
      .limit(ROWS_PER_PAGE)
      .execute();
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
  actions: { [CREDITED]: credit, [DISMISSED]: dismiss },
};
