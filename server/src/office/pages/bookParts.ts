import { html } from '@remix-run/html-template';
import { groupThousands } from '@topup/contract';
import type { Books, Figures } from '../../books/readBooks';
import type { Visit } from '../page';
import { BOOK_STRINGS } from '../strings/books';
import { table } from '../view/parts';
import { categoryChoices } from './products';

export type NamedFigures = Figures & { name: string };

export async function byCategory(
  visit: Visit,
  books: Books
): Promise<NamedFigures[]> {
  const names = await categoryChoices(visit);
  return books.categories.map((row) => ({
    ...row,
    name: names[row.code] ?? row.name,
  }));
}

export function figuresTable(
  visit: Visit,
  heading: string,
  rows: NamedFigures[],
  total: Figures
) {
  const words = BOOK_STRINGS[visit.language];
  const last = { ...total, name: html`<strong>${words.total}</strong>` };
  return table(rows.length > 0 ? [...rows, last] : [], words.noSales, [
    [heading, (row) => row.name],
    [
      words.orders,
      (row) => groupThousands(row.orders, visit.language),
      'figure',
    ],
    [words.sales, (row) => visit.rupiah(row.sales), 'figure'],
    [words.cost, (row) => visit.rupiah(row.cost), 'figure'],
    [words.margin, (row) => visit.rupiah(row.margin), 'figure'],
  ]);
}
