import { html } from '@remix-run/html-template';
import type { AlertKind, Row } from '../../db/tables';
import { FormProblem } from '../page';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { parseSerial } from '../readForm';
import { jakartaTime } from '../view/format';
import { actionForm } from '../view/forms';
import { facts, hint, orderLink, paged, section } from '../view/parts';
import { queues } from '../../books/workload';

const CLOSED = 'alert closed';

const ADVICE: Record<AlertKind, [heading: string, advice: string]> = {
  contradiction: [
    'The supplier contradicted a settled order',
    'No money moved. Ask the supplier which report is true, and if need be adjust the balance on the user’s page.',
  ],
  reference_reused: [
    'The supplier has seen this reference before',
    'Its answer is about an earlier order, which happens after a restore. Ask the supplier whether this order was delivered.',
  ],
  bill_amount_differs: [
    'A bill cost other than its quote',
    'The user paid the quote. Compare the SN with the order’s cost.',
  ],
  supplier_balance_empty: [
    'The balance at the supplier ran out',
    'Orders fail and are refunded until it is topped up.',
  ],
  supplier_refused: [
    'The supplier refused our credentials',
    'Check the member ID, PIN and password, and that this server’s address is allowed.',
  ],
  payment_unreadable: [
    'A payment notice could not be read',
    'Find the payment on the statement, and record it by hand under Payments.',
  ],
};

export function alertSection(
  visit: Visit,
  alert: Row<'alerts'> & { reference?: number | null }
) {
  const [heading, advice] = ADVICE[alert.kind];
  return section(
    heading,
    hint(advice),
    facts({
      Raised: jakartaTime(alert.createdAt),
      Order: alert.reference ? orderLink(alert.reference) : null,
      Detail: alert.detail,
    }),
    actionForm(visit, {
      action: CLOSED,
      button: 'Close alert',
      target: String(alert.id),
    })
  );
}

export const alertActions: Page['actions'] = {
  [CLOSED]: (visit) =>
    perform(visit, async (trx) => {
      const { kind, transactionId } = await trx
        .updateTable('alerts')
        .set({ resolvedAt: visit.now() })
        .where('id', '=', parseSerial(visit.form.target) ?? 0)
        .where('resolvedAt', 'is', null)
        .returning(['kind', 'transactionId'])
        .executeTakeFirstOrThrow(
          () => new FormProblem('That alert has already been closed.')
        );
      const order = await trx
        .selectFrom('transactions')
        .select(['userId', 'reference'])
        .where('id', '=', transactionId)
        .executeTakeFirst();
      const subject = order && String(order.reference);
      return { userId: order?.userId, subject, detail: { kind } };
    }),
};

export const alertsPage: Page = {
  path: '/alerts',
  async render(visit) {
    const { items, pager } = await paged(
      visit,
      queues(visit)
        .openAlerts.leftJoin('transactions', 'transactions.id', 'transactionId')
        .selectAll('alerts')
        .select('reference')
        .orderBy('alerts.id')
    );
    const alerts = items.map((alert) => alertSection(visit, alert));
    return {
      title: 'Alerts',
      body: html`${alerts.length > 0 ? alerts : hint('No alert is open.')}
      ${pager}`,
    };
  },
  actions: alertActions,
};
