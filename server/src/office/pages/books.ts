import { html } from '@remix-run/html-template';
import { groupThousands } from '@topup/contract';
import { writeCsv } from '../../sheets/writeCsv';
import { StaffProblem } from '../../util/errors';
import type { Download, Page, Visit } from '../page';
import { BOOK_STRINGS } from '../strings/books';
import { filterForm } from '../view/forms';
import { facts, hint, link, message, section } from '../view/parts';
import { figuresTable } from './bookParts';
import type { NamedFigures } from './bookParts';
import { salesChart } from './booksChart';
import { readReport } from './booksReport';
import type { AmountList } from './booksReport';

type Report = Awaited<ReturnType<typeof readReport>>;

function picker(visit: Visit, days?: Report['days']) {
  const words = BOOK_STRINGS[visit.language];
  return filterForm(visit, words.show, [
    { name: 'from', label: words.from, type: 'date', value: days?.from },
    { name: 'to', label: words.to, type: 'date', value: days?.to },
  ]);
}

function totals(visit: Visit, { books }: Report) {
  const words = BOOK_STRINGS[visit.language];
  const tile = (name: string, figure: string) =>
    html`<div class="tile figures"><strong>${figure}</strong> ${name}</div>`;
  return html`<div class="tiles">
    ${tile(words.orders, groupThousands(books.orders, visit.language))}
    ${tile(words.sales, visit.rupiah(books.sales))}
    ${tile(words.cost, visit.rupiah(books.cost))}
    ${tile(words.margin, visit.rupiah(books.margin))}
  </div>`;
}

function amountsSection(visit: Visit, { heading, lines }: AmountList) {
  const words = BOOK_STRINGS[visit.language];
  const amounts = lines.map(([name, amount]) => [
    name,
    amount === null ? words.notKnown : visit.rupiah(amount),
  ]);
  return section(
    heading,
    html`<div class="amounts">${facts(Object.fromEntries(amounts))}</div>`
  );
}

function show(visit: Visit, report: Report) {
  const words = BOOK_STRINGS[visit.language];
  const { days, books, breakdowns, lists } = report;
  const atListedCost =
    books.ordersAtListedCost > 0
      ? words.atListedCost(books.ordersAtListedCost)
      : null;
  return [
    picker(visit, days),
    hint([words.hint, ' ', atListedCost]),
    html`<p>
      ${link(`/books.csv?${new URLSearchParams(days)}`, words.download)}
    </p>`,
    totals(visit, report),
    salesChart(visit, books.days),
    lists.map((list) => amountsSection(visit, list)),
    breakdowns.map(({ heading, column, rows }) =>
      section(heading, figuresTable(visit, column, rows, books))
    ),
  ];
}

export const booksPage: Page = {
  path: '/books',
  async render(visit) {
    const words = BOOK_STRINGS[visit.language];
    const body = await readReport(visit).then(
      (report) => show(visit, report),
      (error: unknown) => {
        if (!(error instanceof StaffProblem)) throw error;
        return [message('bad', error.phrase[visit.language]), picker(visit)];
      }
    );
    return { title: words.title, body: html`${body}` };
  },
};

export const booksDownload: Download = {
  path: '/books.csv',
  async write(visit) {
    const words = BOOK_STRINGS[visit.language];
    const { days, books, breakdowns, lists } = await readReport(visit);
    const figures = (heading: string, row: NamedFigures) => [
      heading,
      row.name,
      row.orders,
      row.sales,
      row.cost,
      row.margin,
      null,
    ];
    const rows = [
      [
        words.section,
        words.name,
        words.orders,
        words.sales,
        words.cost,
        words.margin,
        words.amount,
      ],
      figures(words.total, { ...books, name: `${days.from} / ${days.to}` }),
      ...breakdowns.flatMap(({ heading, rows }) =>
        rows.map((row) => figures(heading, row))
      ),
      ...lists.flatMap(({ heading, lines }) =>
        lines.map(([name, amount]) => [
          heading,
          name,
          null,
          null,
          null,
          null,
          amount,
        ])
      ),
    ];
    return {
      fileName: `books-${days.from}-${days.to}.csv`,
      csv: writeCsv(rows),
    };
  },
};
