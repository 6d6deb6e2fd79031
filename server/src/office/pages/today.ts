import { html } from '@remix-run/html-template';
import { DAY_MS } from '@topup/contract';
import { readBooks } from '../../books/readBooks';
import { countWorkload } from '../../books/workload';
import { jakartaDate, later, parseJakartaDay } from '../../util/time';
import type { Page, Visit } from '../page';
import { rupiah } from '../view/format';
import { filterForm } from '../view/forms';
import { hint, message, section, table } from '../view/parts';
import { suppliersSection } from './suppliers';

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

async function sales(visit: Visit) {
  const from = parseJakartaDay(visit.query.day || jakartaDate(visit.now()));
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
  const books = await readBooks(visit.db, { from, to: later(from, DAY_MS) });
  const rows = books.categories;
  const total = { ...books, name: html`<strong>Total</strong>` };
  return section(
    'Sales',
    hint(
      'Successful orders, by the day in Jakarta on which they were placed, at the cost that the supplier charged.'
    ),
    picker,
    table(rows.length > 0 ? [...rows, total] : [], 'No sales on this day.', [
      ['Category', (row) => row.name],
      ['Orders', (row) => row.orders, 'figure'],
      ['Sales', (row) => rupiah(row.sales), 'figure'],
      ['Cost', (row) => rupiah(row.cost), 'figure'],
      ['Margin', (row) => rupiah(row.margin), 'figure'],
    ])
  );
}

export const todayPage: Page = {
  path: '/',
  render: async (visit) => ({
    title: 'Today',
    body: html`${await tiles(visit)} ${await suppliersSection(visit)}
    ${await sales(visit)}`,
  }),
};
