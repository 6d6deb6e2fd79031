import { inSlices } from '../../sheets/inSlices';
import { HEADING_SEARCH_ROWS } from '../../sheets/limits';
import { readTables } from '../../sheets/readTables';
import { FileError } from '../../sheets/table';
import type { TableRow } from '../../sheets/table';
import { jakartaDate } from '../../util/time';
import { addDays, parseWhen, readAccount, readSen, textOf } from './cells';
import { checkTotals } from './checkTotals';
import type { Movement, Totals } from './checkTotals';
import type { CreditRow, Statement } from './creditRow';
import { LABELS, LAYOUTS, wordOf } from './layouts';
import type { Label } from './layouts';
import { checkCurrency, readRow } from './readRow';
import type { Heading, RowSetting } from './readRow';

export const STATEMENT_MAX_MEGABYTES = 60;
export const STATEMENT_MAX_BYTES = STATEMENT_MAX_MEGABYTES * 1024 * 1024;

/** A bank books a weekend's payments to the next working day. */
const BOOKED_AHEAD_DAYS = 7;

function asHeading({ cells }: TableRow): Heading | undefined {
  const words = cells.map((cell) => wordOf(textOf(cell)));
  return LAYOUTS.map((layout): Heading => {
    const found = Object.entries(layout.columns).map(([column, names]) => [
      column,
      words.flatMap((word, at) => (names.includes(word) ? [at] : [])),
    ]);
    const present = found.filter(([, places]) => places?.length);
    return { layout, places: Object.fromEntries(present) };
  }).find(({ layout, places }) => layout.required.every((it) => places[it]));
}

function headingIndex(rows: TableRow[]): number {
  return rows.slice(0, HEADING_SEARCH_ROWS).findIndex(asHeading);
}

/** `Label,=,value` or `Label : value`, and then perhaps a count. */
function asLabelled({ cells }: TableRow) {
  const start = cells.findIndex((cell) => textOf(cell) !== '');
  const [name = '', inline] = textOf(cells[start]).split(/ ?[:=] ?/);
  const label: Label | undefined = Object.hasOwn(LABELS, wordOf(name))
    ? LABELS[wordOf(name)]
    : undefined;
  if (!label) return undefined;
  const rest = cells
    .slice(start + 1)
    .filter((cell) => !/^([:=]?|#.*)$/.test(textOf(cell)));
  const [value, count] = inline ? [inline, ...rest] : rest;
  return { label, value, count: textOf(count) };
}

/** Only a day past the 12th shows which way round a spreadsheet wrote its dates. */
function checkDayOrder(rows: TableRow[], { layout, places }: Heading): void {
  if (!layout.hasPlainDates) return;
  const dates = rows.flatMap(({ place, cells }) => {
    const text = textOf(cells[places.date?.[0] ?? 0]);
    const [, first, second] = /^(\d\d?)[-/.](\d\d?)\b/.exec(text) ?? [];
    return first
      ? [{ place, text, day: Number(first), month: Number(second) }]
      : [];
  });
  const doubt = dates.find(({ day, month }) => day !== month);
  if (!doubt || dates.some(({ day }) => day > 12)) return;
  throw new FileError(
    `${doubt.place}: a spreadsheet has rewritten the date "${doubt.text}", and its day cannot be told from its month. Use the file as the bank gives it.`
  );
}

async function readTable(rows: TableRow[], today: string): Promise<Statement> {
  const headingAt = headingIndex(rows);
  const heading = asHeading(rows[headingAt] as TableRow) as Heading;
  checkDayOrder(rows, heading);
  const latestDay = addDays(today, BOOKED_AHEAD_DAYS);
  const setting: RowSetting = { ...heading, account: '', latestDay };
  const credits: CreditRow[] = [];
  let movements: Movement[] = [];
  let totals: Totals = {};

  await inSlices(rows.entries(), ([at, row]) => {
    const { place } = row;
    const said = asLabelled(row);
    const text = textOf(said?.value);
    if (!said || asHeading(row)) {
      const read = at > headingAt ? readRow(row, setting) : null;
      if (read) movements.push(read.movement);
      if (read && read.credit.sen > 0) credits.push(read.credit);
    } else if (said.label === 'account') {
      // Another statement follows in the same file.
      checkTotals(movements, movements.length > 0 ? totals : {});
      [movements, totals] = [[], {}];
      setting.account = readAccount(place, text);
    } else if (said.label === 'currency') {
      checkCurrency(place, text);
    } else if (said.label === 'period') {
      const end = parseWhen(text.split(' - ').at(-1) ?? '', latestDay);
      if (end) setting.latestDay = addDays(end.day, BOOKED_AHEAD_DAYS);
    } else {
      totals[said.label] = {
        place,
        sen: readSen(place, said.value) ?? 0,
        count: /^\d+$/.test(said.count) ? Number(said.count) : undefined,
      };
    }
  });
  checkTotals(movements, totals);
  return {
    method: heading.layout.method,
    layout: heading.layout.name,
    credits,
  };
}

/** A bank's export, known by its headings. Throws a FileError that names the cause. */
export async function readStatement(
  bytes: Uint8Array,
  now: Date
): Promise<Statement> {
  if (bytes.length > STATEMENT_MAX_BYTES) {
    throw new FileError({
      en: `The file is over ${STATEMENT_MAX_MEGABYTES} MB. Export fewer days.`,
      id: `Berkas melebihi ${STATEMENT_MAX_MEGABYTES} MB. Ekspor lebih sedikit hari.`,
    });
  }
  const hasHeadings = (rows: TableRow[]) => headingIndex(rows) >= 0;
  const tables = await readTables(bytes, hasHeadings);
  const [table, another] = tables.filter(({ rows }) => hasHeadings(rows));
  if (!table) {
    throw new FileError({
      en: 'This is not a statement in a known layout. Export it from BCA, Mandiri, BNI or BRI as CSV or XLSX, with its headings.',
      id: 'Ini bukan mutasi dengan format yang dikenal. Ekspor dari BCA, Mandiri, BNI atau BRI sebagai CSV atau XLSX, beserta judul kolomnya.',
    });
  }
  if (another) {
    throw new FileError({
      en: `${table.name} and ${another.name} both hold a statement. Save each as a file of its own.`,
      id: `${table.name} dan ${another.name} sama-sama berisi mutasi. Simpan masing-masing sebagai berkas sendiri.`,
    });
  }
  return readTable(table.rows, jakartaDate(now));
}
