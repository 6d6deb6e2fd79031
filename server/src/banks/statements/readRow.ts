import { FileError } from '../../sheets/table';
import type { Cell, TableRow } from '../../sheets/table';
import { cannotRead, parseWhen, readAccount, readSen, textOf } from './cells';
import type { Movement } from './checkTotals';
import { paidDayIn } from './creditRow';
import type { CreditRow } from './creditRow';
import type { Column, Layout } from './layouts';

/** A layout, and where its columns are in this file. */
export interface Heading {
  layout: Layout;
  places: Partial<Record<Column, number[]>>;
}

export interface RowSetting extends Heading {
  /** From the rows above the table. */
  account: string;
  /** No row is of a later day. */
  latestDay: string;
}

const MARK = /^(CR|DB)$/i;
const MARKED = /^(.*?) ?(CR|DB)$/i;

export function checkCurrency(place: string, currency: string): void {
  if (/^(idr|rp\.?|rupiah|)$/i.test(currency)) return;
  throw new FileError(`${place}: this account is not in rupiah.`);
}

/** Joins the text that its own commas have split. The real mark is the last, whatever the text imitates. */
function rejoined(cells: Cell[], { layout, places }: Heading): Cell[] {
  const [textAt = 0] = places.text ?? [];
  const [amountAt = 0] = places.amount ?? [];
  if (!layout.hasMarkColumn || textAt > amountAt) return cells;
  const markAt = cells.findLastIndex((cell) => MARK.test(textOf(cell)));
  const end = textAt + Math.max(markAt - amountAt, 1);
  const text = cells.slice(textAt, end).map(textOf).join(', ');
  return [...cells.slice(0, textAt), text, ...cells.slice(end)];
}

function readAmounts(
  place: string,
  cells: Cell[],
  { layout, places }: Heading
) {
  const [amountAt] = places.amount ?? [];
  if (amountAt === undefined) {
    const [credit, debit] = [places.credit, places.debit].map(([at = 0] = []) =>
      readSen(place, cells[at])
    );
    if (!credit && !debit && (credit === null || debit === null)) {
      throw new FileError(`${place}: the row has no amount.`);
    }
    return { credit: credit ?? 0, debit: Math.abs(debit ?? 0) };
  }
  const text = textOf(cells[amountAt]);
  const [, figure, mark] = layout.hasMarkColumn
    ? [text, cells[amountAt], cells.map(textOf).findLast((it) => MARK.test(it))]
    : (MARKED.exec(text) ?? []);
  const sen = mark ? readSen(place, figure) : null;
  if (sen === null) throw cannotRead(place, 'an amount with CR or DB', text);
  return mark?.toUpperCase() === 'CR'
    ? { credit: sen, debit: 0 }
    : { credit: 0, debit: Math.abs(sen) };
}

/** Null for a row that is no movement, such as a note below the table. */
export function readRow(
  { place, cells: split }: TableRow,
  setting: RowSetting
): { movement: Movement; credit: CreditRow } | null {
  const cells = rejoined(split, setting);
  const all = (column: Column) =>
    (setting.places[column] ?? []).map((at) => cells[at]);
  const first = (column: Column) => all(column)[0];

  const date = textOf(first('date'));
  const isPending = /^pend(ing)?$/i.test(date);
  const when = isPending ? null : parseWhen(date, setting.latestDay);
  if (!isPending && !when) {
    const figures = [first('amount'), first('credit'), first('debit')];
    const label = cells.map(textOf).find(Boolean) ?? '';
    const isSum = /^(grand |sub ?)?total\b|^jumlah\b/i.test(label);
    if (isSum || !figures.some((it) => /\d/.test(textOf(it)))) return null;
    throw cannotRead(place, 'a date with the day first', date);
  }
  if (first('date') instanceof Date && (when?.day ?? '') > setting.latestDay) {
    throw new FileError(
      `${place}: ${when?.day} is in the future, so a spreadsheet has probably swapped its day and month. Use the file as the bank gives it.`
    );
  }

  checkCurrency(place, textOf(first('currency')));
  const named = textOf(first('account'));
  const account = setting.places.account
    ? readAccount(place, named)
    : setting.account;
  const amounts = readAmounts(place, cells, setting);
  const text = [...new Set(all('text').map(textOf))].join(' ').trim();
  const { method } = setting.layout;
  return {
    movement: {
      place,
      account,
      ...amounts,
      opening: readSen(place, first('opening')),
      balance: readSen(place, first('balance')),
    },
    credit: {
      account,
      day: when?.day ?? null,
      time: when?.time ?? null,
      paidOn: paidDayIn(
        method,
        text,
        when?.day ?? setting.latestDay,
        isPending
      ),
      sen: amounts.credit,
      text,
      id: textOf(first('id')).replace(/^0+/, ''),
    },
  };
}
