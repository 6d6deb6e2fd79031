import { readTables } from '../../sheets/readTables';
import type { Cell, Table, TableRow } from '../../sheets/table';
import { hasHeadings, isHeadingRow, readHeadings } from './headings';
import type { Columns } from './headings';
import { FILE_MAX_BYTES, PRODUCTS_MAX } from './limits';
import type { Markup } from './markup';
import { fileTooLarge, PriceListError, quote } from './problems';
import { isCode } from './readCells';
import { readRow } from './readRow';
import type { ListedRow } from './readRow';

export interface PriceList {
  rows: ListedRow[];
  /** Rows that could not be read. Any of them refuses the list. */
  problems: string[];
  /** What was passed over, so that nothing is dropped unseen. */
  notes: string[];
}

const textOf = (cell: Cell | undefined) => String(cell ?? '').trim();
const filledTexts = (cells: Cell[]) => cells.map(textOf).filter(Boolean);

/** A section heading, a footer or a total, as opposed to a product that lacks cells. */
function isRemark({ cells }: TableRow, { positions }: Columns): boolean {
  const [first = '', ...rest] = filledTexts(cells);
  if (/^(?:(?:sub|grand) ?)?(?:total|jumlah):?$/i.test(first)) {
    return rest.every((text) => /^(?:rp\.?)?[\d\s.,]+$/i.test(text));
  }
  const isLoneCode = isCode(first) && /\d/.test(first);
  const isUnsplitRow = first.split(/[,;\t|]/).length >= positions.size;
  return rest.length === 0 && !isLoneCode && !isUnsplitRow;
}

function readTable(table: Table, markup: Markup | null, list: PriceList) {
  let columns: Columns | null = null;
  for (const row of table.rows) {
    const { place, cells } = row;
    const filled = filledTexts(cells);
    if (filled.length === 0) continue;
    if (isHeadingRow(row)) {
      columns = readHeadings(row, markup !== null);
      for (const heading of columns.ignored) {
        list.notes.push(`The column ${quote(heading)} is not used.`);
      }
    } else if (!columns || isRemark(row, columns)) {
      list.notes.push(`${place} is not a product: ${quote(filled.join(' '))}`);
    } else if (filledTexts(cells.slice(columns.width)).length > 0) {
      list.problems.push(
        `${place}: there are more cells than headings. Put text that holds a comma or semicolon in quotation marks.`
      );
    } else {
      const listed = readRow(
        place,
        [...columns.positions].map(([field, at]) => [field, cells[at]]),
        markup,
        list.problems
      );
      if (listed) list.rows.push(listed);
    }
    if (list.rows.length > PRODUCTS_MAX) {
      throw new PriceListError(
        `The list has more than ${PRODUCTS_MAX} products. Split it into several lists.`
      );
    }
  }
}

/** Reads a CSV file, or every sheet of an XLSX workbook that has headings. */
export async function readPriceList(
  bytes: Uint8Array,
  markup: Markup | null = null
): Promise<PriceList> {
  if (bytes.length === 0) throw new PriceListError('The file is empty.');
  if (bytes.length > FILE_MAX_BYTES) throw fileTooLarge();
  const tables = await readTables(bytes, hasHeadings);
  if (!tables.some(({ rows }) => hasHeadings(rows))) {
    throw new PriceListError(
      'No headings were found. A CSV (UTF-8) or XLSX list needs a row such as "code, category, name, cost, price" or "Kode, Kategori, Nama, Harga Modal, Harga Jual".'
    );
  }
  const list: PriceList = { rows: [], problems: [], notes: [] };
  for (const table of tables) {
    if (hasHeadings(table.rows)) readTable(table, markup, list);
    else if (table.rows.length > 0) {
      list.notes.push(`${table.name} has no headings and is not used.`);
    }
  }
  if (list.rows.length + list.problems.length === 0) {
    throw new PriceListError('The list is empty: it holds no products.');
  }
  return { ...list, notes: [...new Set(list.notes)] };
}
