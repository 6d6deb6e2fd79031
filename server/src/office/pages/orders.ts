import { html } from '@remix-run/html-template';
import { withoutSeparators } from '@topup/contract';
import type { Row } from '../../db/tables';
import { toTransaction } from '../../orders/toTransaction';
import type { Page, Visit } from '../page';
import { parseSerial } from '../readForm';
import { jakartaTime, rupiah } from '../view/format';
import { filterForm } from '../view/forms';
import {
  badge,
  hint,
  identifier,
  orderLink,
  paged,
  section,
  table,
} from '../view/parts';
import { queues } from '../../books/workload';

type Order = Row<'transactions'>;

export function isFlagged(order: Order, now: Date): boolean {
  const { status, flaggedAt } = toTransaction(order, now);
  return status === 'pending' && flaggedAt !== null;
}

export function orderBadge(order: Order, now: Date) {
  if (order.status === 'success') return badge('Success', 'good');
  if (order.status === 'refunded') return badge('Failed, refunded', 'bad');
  return badge(isFlagged(order, now) ? 'Flagged' : 'Pending', 'waiting');
}

export function ordersTable({ now }: Visit, orders: Order[], empty: string) {
  return table(orders, empty, [
    ['Reference', (order) => orderLink(order.reference)],
    ['Placed', (order) => jakartaTime(order.createdAt)],
    ['Product', (order) => order.productName],
    ['Destination', (order) => identifier(order.destination)],
    ['Price', (order) => rupiah(order.price), 'figure'],
    ['Status', (order) => orderBadge(order, now())],
  ]);
}

async function found(visit: Visit) {
  if (!visit.query.reference) return null;
  const typed = withoutSeparators(visit.query.reference).replace(/^R?#/i, '');
  const orders = await visit.db
    .selectFrom('transactions')
    .selectAll()
    .where('reference', '=', parseSerial(typed) ?? 0)
    .execute();
  return ordersTable(visit, orders, 'No order has that reference.');
}

export const ordersPage: Page = {
  path: '/orders',
  async render(visit) {
    const { flaggedOrders, openAlerts } = queues(visit);
    const flagged = await paged(
      visit,
      flaggedOrders.selectAll().orderBy('reference')
    );
    const contradicted = await paged(
      visit,
      visit.db
        .selectFrom('transactions')
        .selectAll()
        .where(
          'id',
          'in',
          openAlerts.select('transactionId').where('kind', '=', 'contradiction')
        )
        .orderBy('reference'),
      'contradicted'
    );
    return {
      title: 'Orders',
      body: html`${[
        filterForm(visit, 'Find', [
          { name: 'reference', label: 'Order reference', type: 'search' },
        ]),
        await found(visit),
        section(
          'Flagged',
          hint('Pending for over 30 minutes. Ask the supplier, then settle.'),
          ordersTable(visit, flagged.items, 'No order is flagged.'),
          flagged.pager
        ),
        section(
          'Contradicted',
          hint('Settled, and then the supplier reported otherwise.'),
          ordersTable(visit, contradicted.items, 'No order is contradicted.'),
          contradicted.pager
        ),
      ]}`,
    };
  },
};
