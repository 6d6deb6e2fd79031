import { html } from '@remix-run/html-template';
import { FAIL_REASONS } from '@topup/contract';
import type { Database } from '../../db/database';
import { notFound } from '../../util/errors';
import { readToken } from '../../suppliers/text/readMeter';
import { settleOrder } from '../../fulfilment/settle';
import type { Report } from '../../suppliers/h2h/readReport';
import { FormProblem } from '../page';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { parseSerial, readChoice, readOptionalText } from '../readForm';
import { jakartaTime, rupiah, sentence } from '../view/format';
import { actionForm } from '../view/forms';
import {
  facts,
  hint,
  identifier,
  paged,
  section,
  table,
  userLink,
} from '../view/parts';
import { queues } from '../../books/workload';
import { alertActions, alertSection } from './alerts';
import { isFlagged, orderBadge } from './orders';

const SUCCEEDED = 'order settled as successful';
const FAILED = 'order refunded';
const SN_ADDED = 'SN added';

const reasonText = (reason: string) => sentence(reason.replaceAll('_', ' '));

function selectOrder(db: Database, id: string) {
  return db
    .selectFrom('transactions')
    .selectAll('transactions')
    .where('reference', '=', parseSerial(id) ?? 0);
}

function report(visit: Visit, finding: Omit<Report, 'text'>) {
  const { action = '' } = visit.form;
  return perform(visit, async (trx) => {
    const order = await selectOrder(trx, visit.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const mayReport =
      action === SN_ADDED
        ? order.status === 'success' && !order.sn && order.destination
        : isFlagged(order, visit.now());
    if (!mayReport) {
      throw new FormProblem(
        order.status === 'pending'
          ? 'The supplier may still answer. An order is settled by hand only once it is flagged.'
          : 'This order has already been settled. Nothing was changed.'
      );
    }
    const { sn } = finding;
    if (sn && order.snKind === 'token' && !readToken(sn)?.token) {
      throw new FormProblem('An electricity SN holds a token of 20 digits.');
    }
    const text = `${sentence(action)} by ${visit.staff.username}`;
    const { reference, userId, price } = order;
    await settleOrder(
      trx,
      { reference, report: { ...finding, text }, source: 'staff' },
      visit.now()
    );
    return { userId, subject: String(reference), detail: { price } };
  });
}

function readSn({ form }: Visit): string | undefined {
  return readOptionalText(form.sn, 'an SN', 300) || undefined;
}

function settleForms(visit: Visit) {
  const sn = { name: 'sn', label: 'SN', isOptional: true };
  const causes = FAIL_REASONS.map((reason) => [reason, reasonText(reason)]);
  const cause = {
    name: 'cause',
    label: 'Cause shown to the user',
    value: 'rejected',
    choices: Object.fromEntries(causes),
  };
  return [
    section(
      'The supplier delivered it',
      actionForm(visit, {
        action: SUCCEEDED,
        button: 'Settle as successful',
        inputs: [sn],
      })
    ),
    section(
      'The supplier did not deliver it',
      hint('Refund only when the supplier has confirmed the failure.'),
      actionForm(visit, { action: FAILED, button: 'Refund', inputs: [cause] })
    ),
  ];
}

async function messages(visit: Visit, transactionId: string) {
  const { items, pager } = await paged(
    visit,
    visit.db
      .selectFrom('supplierMessages')
      .selectAll()
      .where('transactionId', '=', transactionId)
      .orderBy('id', 'desc')
  );
  return section(
    'Supplier’s messages',
    table(items, 'The supplier has said nothing.', [
      ['Time', (row) => jakartaTime(row.createdAt)],
      ['From', (row) => row.source],
      ['Read as', (row) => row.outcome],
      ['Text', (row) => identifier(row.text)],
    ]),
    pager
  );
}

export const orderPage: Page = {
  path: '/orders/:id',
  async render(visit) {
    const order = await selectOrder(visit.db, visit.id)
      .innerJoin('users', 'users.id', 'userId')
      .select('users.name')
      .executeTakeFirstOrThrow(notFound);
    const alerts = await queues(visit)
      .openAlerts.selectAll()
      .where('transactionId', '=', order.id)
      .execute();
    const lacksSn = order.status === 'success' && !order.sn;
    const snForm = actionForm(visit, {
      action: SN_ADDED,
      button: 'Add the SN',
      inputs: [{ name: 'sn', label: 'SN' }],
    });
    return {
      title: `Order ${order.reference}`,
      body: html`${[
        facts({
          'Status': orderBadge(order, visit.now()),
          'User': userLink(order),
          'Product': `${order.productName} (${order.productCode})`,
          'Destination': identifier(order.destination),
          'Zone': identifier(order.zoneId),
          'Price': rupiah(order.price),
          'Cost': rupiah(order.cost),
          'SN': identifier(order.sn),
          'Cause': order.failReason && reasonText(order.failReason),
          'Supplier’s reference': identifier(order.supplierRef),
          'Placed': jakartaTime(order.createdAt),
          'Sent': order.firstSentAt ? jakartaTime(order.firstSentAt) : 'Never',
          'Settled': order.settledAt && jakartaTime(order.settledAt),
        }),
        await messages(visit, order.id),
        alerts.map((alert) => alertSection(visit, alert)),
        isFlagged(order, visit.now()) ? settleForms(visit) : null,
        lacksSn && order.destination ? section('No SN yet', snForm) : null,
      ]}`,
    };
  },
  actions: {
    ...alertActions,
    [SUCCEEDED]: (visit) =>
      report(visit, { outcome: 'success', sn: readSn(visit) }),
    [FAILED]: (visit) =>
      report(visit, {
        outcome: 'failed',
        reason: readChoice(visit.form.cause, FAIL_REASONS, 'a cause'),
      }),
    [SN_ADDED](visit) {
      const sn = readSn(visit);
      if (!sn) throw new FormProblem('Give an SN.');
      return report(visit, { outcome: 'success', sn });
    },
  },
};
