import { html } from '@remix-run/html-template';
import { DAY_MS, startOfJakartaDayMs } from '@topup/contract';
import { later } from '../../util/time';
import type { Page, Visit } from '../page';
import {
  jakartaDate,
  jakartaTime,
  parseJakartaTime,
  rupiah,
} from '../view/format';
import { filterForm } from '../view/forms';
import { badge, facts, hint, message, section, table } from '../view/parts';
import { countWorkload } from '../../books/workload';

async function tiles(visit: Visit) {
  const waiting = await countWorkload(visit);
  const tile = (path: string, name: string, count: number) =>
    html`<a class="tile ${count > 0 ? 'due' : null}" href="/office${path}">
      <strong>${count}</strong> ${name}
    </a>`;
  return html`<div class="tiles">
    ${tile('/orders', 'Flagged orders', waiting.flaggedOrders)}
    ${tile('/payments', 'Unmatched payments', waiting.unmatchedPayments)}
    ${tile('/alerts', 'Open alerts', waiting.openAlerts)}
    ${tile('/users', 'PIN resets', waiting.pinResets)}
    ${tile('/payouts', 'Unpaid payouts', waiting.unpaidPayouts)}
  </div>`;
}

async function supplier({ db, settings }: Visit) {
  const { isDown, balance, checkedAt } = await db
    .selectFrom('supplierState')
    .selectAll()
    .executeTakeFirstOrThrow();
  const { lowBalance } = settings.supplier;
  const warning = `The balance at the supplier is low: under ${rupiah(lowBalance)}. Top it up, or orders will fail.`;
  const state = isDown
    ? badge('Unreachable: orders are refused', 'bad')
    : badge('Answering', 'good');
  return section(
    'Supplier',
    balance !== null && balance < lowBalance ? message('bad', warning) : null,
    facts({
      'State': checkedAt ? state : 'Not checked yet',
      'Balance': balance === null ? 'Not known' : rupiah(balance),
      'Last checked': checkedAt && jakartaTime(checkedAt),
    })
  );
}

async function sales(visit: Visit) {
  const typed = visit.query.day;
  const from = typed
    ? parseJakartaTime(`${typed}T00:00`)
    : new Date(startOfJakartaDayMs(visit.now().getTime()));
  const picker = filterForm(visit, 'Show', [
    {
      name: 'day',
      label: 'Day',
      type: 'date',
      value: jakartaDate(visit.now()),
    },
  ]);
  if (!from) {
    return section('Sales', picker, message('bad', 'Choose a real date.'));
  }
  const rows = await visit.db
    .selectFrom('transactions')
    .leftJoin('categories', 'categories.code', 'categoryCode')
    .select(({ fn }) => [
      fn.coalesce('categories.name', 'categoryCode').as('name'),
      fn.countAll<number>().as('orders'),
      fn.sum<number>('price').as('sales'),
      fn.sum<number>('cost').as('cost'),
    ])
    .where('status', '=', 'success')
    .where('createdAt', '>=', from)
    .where('createdAt', '<', later(from, DAY_MS))
    .groupBy(['categories.name', 'categoryCode'])
    .orderBy('sales', 'desc')
    .execute();
  const sum = (figure: 'orders' | 'sales' | 'cost') =>
    rows.reduce((total, row) => total + row[figure], 0);
  const total = {
    name: html`<strong>Total</strong>`,
    orders: sum('orders'),
    sales: sum('sales'),
    cost: sum('cost'),
  };
  return section(
    'Sales',
    hint('Successful orders, by the day in Jakarta on which they were placed.'),
    picker,
    table(rows.length > 0 ? [...rows, total] : [], 'No sales on this day.', [
      ['Category', (row) => row.name],
      ['Orders', (row) => row.orders, 'figure'],
      ['Sales', (row) => rupiah(row.sales), 'figure'],
      ['Cost', (row) => rupiah(row.cost), 'figure'],
      ['Margin', (row) => rupiah(row.sales - row.cost), 'figure'],
    ])
  );
}

export const todayPage: Page = {
  path: '/',
  render: async (visit) => ({
    title: 'Today',
    body: html`${await tiles(visit)} ${await supplier(visit)}
    ${await sales(visit)}`,
  }),
};
