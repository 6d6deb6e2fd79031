import { html } from '@remix-run/html-template';
import { DAY_MS } from '@topup/contract';
import { countAlertsFor } from '../../books/alertsFor';
import { readBooks } from '../../books/readBooks';
import { countWorkload } from '../../books/workload';
import { readSpending } from '../../staff/dailyLimit';
import { jakartaDate, later, parseJakartaDay } from '../../util/time';
import type { Page, Visit } from '../page';
import { BOOK_STRINGS } from '../strings/books';
import { TODAY_STRINGS } from '../strings/today';
import { filterForm } from '../view/forms';
import { hint, message, section } from '../view/parts';
import { byCategory, figuresTable } from './bookParts';
import { suppliersSection } from './suppliers';

async function tiles(visit: Visit) {
  const words = TODAY_STRINGS[visit.language];
  const waiting = await countWorkload(visit);
  const tile = (path: string, name: string, count: number) =>
    html`<a class="tile ${count > 0 ? 'due' : null}" href="/office${path}">
      <strong>${count}</strong> ${name}
    </a>`;
  return html`<div class="tiles">
    ${tile('/orders', words.flaggedOrders, waiting.flaggedOrders)}
    ${tile('/payments', words.unmatchedPayments, waiting.unmatchedPayments)}
    ${tile('/alerts', words.openAlerts, await countAlertsFor(visit.db, visit.staff.role))}
    ${tile('/problems', words.problems, waiting.problems)}
    ${tile('/users', words.pinResets, waiting.pinResets)}
    ${tile('/payouts', words.unpaidPayouts, waiting.unpaidPayouts)}
  </div>`;
}

async function sales(visit: Visit) {
  const words = TODAY_STRINGS[visit.language];
  const bookWords = BOOK_STRINGS[visit.language];
  const from = parseJakartaDay(visit.query.day || jakartaDate(visit.now()));
  const picker = filterForm(visit, words.show, [
    {
      name: 'day',
      label: words.day,
      type: 'date',
      value: jakartaDate(visit.now()),
    },
  ]);
  if (!from) {
    return section(words.sales, picker, message('bad', bookWords.badDate));
  }
  const books = await readBooks(visit.db, { from, to: later(from, DAY_MS) });
  return section(
    words.sales,
    hint(bookWords.hint),
    picker,
    books.orders > 0
      ? figuresTable(
          visit,
          words.category,
          await byCategory(visit, books),
          books
        )
      : hint(words.noSales)
  );
}

async function limitSection(visit: Visit) {
  const words = TODAY_STRINGS[visit.language];
  const { movedToday, dailyLimit } = await readSpending(
    visit.db,
    visit.staff.username,
    visit.now()
  );
  return section(
    words.yourLimit,
    hint(words.limitLeft(visit.rupiah(movedToday), visit.rupiah(dailyLimit)))
  );
}

export const todayPage: Page = {
  path: '/',
  isOpenToSupport: true,
  render: async (visit) => ({
    title: TODAY_STRINGS[visit.language].title,
    body: html`${[await tiles(visit), await suppliersSection(visit), await (visit.isOwner ? sales(visit) : limitSection(visit))]}`,
  }),
};
