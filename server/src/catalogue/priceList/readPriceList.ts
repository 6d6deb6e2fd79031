import { inSlices } from '../../sheets/inSlices';
import { HEADING_SEARCH_ROWS } from '../../sheets/limits';
import { readTables } from '../../sheets/readTables';
import type { Cell, Table, TableRow } from '../../sheets/table';
import {
  hasHeadingRow,
  impliedHeadings,
  isHeadingRow,
  isReadable,
} from './headings';
import { FILE_MAX_BYTES, PRODUCTS_MAX } from './limits';
import { fileTooLarge, PriceListError, quote } from './problems';
import { isCode } from './readCells';
import { readColumns } from './readColumns';
import type { Columns, Reading } from './readColumns';
import { rowReader } from './readRow';
import type { ListedRow } from './readRow';
import { splitAmount } from './splitAmounts';

export interface PriceList {
  rows: ListedRow[];
  /** What was passed over, so that nothing is dropped unseen. */
  notes: string[];
  /** A supplier's machine wrote it: JSON, a web page or a feed. */
  isPublished: boolean;
}

// Programs give these names to sheets and keys, whatever the products are.
const STOCK_TITLE =
  /^(?:(?:sheet|lembar) ?\d*|data|items|results?|products|produk|pricelist|pasca|message)$/i;

const textOf = (cell: Cell | undefined) => String(cell ?? '').trim();
const filledTexts = (cells: Cell[]) => cells.map(textOf).filter(Boolean);

/** A section's title, a footer or a total, as opposed to a product that lacks cells. */
function isRemark(
  [first = '', ...rest]: string[],
  { positions }: Columns
): boolean {
  if (/^(?:(?:sub|grand) ?)?(?:total|jumlah):?$/i.test(first)) {
    return rest.every((text) => /^(?:rp\.?)?[\d\s.,]+$/i.test(text));
  }
  if (rest.length > 0) return false;
  const isLoneCode = isCode(first) && /\d/.test(first);
  const isUnsplitRow = first.split(/[,;\t|]/).length >= positions.length;
  return !isLoneCode && !isUnsplitRow;
}

function misalignment(
  { cells }: TableRow,
  columns: Columns,
  { delimiter }: Table
) {
  const amount = delimiter === ',' && splitAmount(cells, columns);
  if (amount) {
    return `${amount} is split in two by its comma. Write it without the comma, or in quotation marks. If these are two amounts, write the second with Rp.`;
  }
  if (
    cells.length > columns.width &&
    filledTexts(cells.slice(columns.width)).length > 0
  ) {
    return 'there are more cells than headings. Put text that holds a comma or semicolon in quotation marks.';
  }
  return null;
}

async function readTable(table: Table, reading: Reading, list: PriceList) {
  function useHeadings(row: TableRow, at: number) {
    const below = table.rows.slice(at + 1, at + HEADING_SEARCH_ROWS);
    const columns = readColumns(row, below, reading);
    for (const heading of columns.ignored) {
      list.notes.push(`The column ${quote(heading)} is not used.`);
    }
    return { columns, read: rowReader(columns.positions, reading) };
  }
  const implied = hasHeadingRow(table.rows)
    ? null
    : impliedHeadings(table.rows);
  let layout =
    implied && useHeadings({ place: table.name, cells: implied }, -1);
  if (implied) {
    list.notes.push(
      `${table.name} has no headings, and is read as code, name and cost.`
    );
  }
  let section = STOCK_TITLE.test(table.title ?? '') ? '' : (table.title ?? '');

  await inSlices(table.rows.entries(), ([at, row]) => {
    const { place, cells } = row;
    const filled = filledTexts(cells);
    if (filled.length === 0) return;
    if (isHeadingRow(row)) {
      layout = useHeadings(row, at);
    } else if (!layout || isRemark(filled, layout.columns)) {
      list.notes.push(`${place} is not a product: ${quote(filled.join(' '))}`);
      section = filled.length === 1 ? filled.join('').slice(0, 120) : '';
    } else {
      const listed = layout.read(place, cells, section);
      const cause = misalignment(row, layout.columns, table);
      if (cause) listed.problems = [`${place}: ${cause}`];
      if (list.rows.push(listed) > PRODUCTS_MAX) {
        throw new PriceListError({
          en: `The list has more than ${PRODUCTS_MAX} products. Split it into several lists.`,
          id: `Daftar berisi lebih dari ${PRODUCTS_MAX} produk. Pecah menjadi beberapa daftar.`,
        });
      }
    }
  });
}

/** Reads every table of the file that has headings. It may find no rows. */
export async function readPriceList(
  bytes: Uint8Array,
  { hasMarkup = false, isFeed = false } = {}
): Promise<PriceList> {
  if (bytes.length === 0)
    throw new PriceListError({
      en: 'The file is empty.',
      id: 'Berkas kosong.',
    });
  if (bytes.length > FILE_MAX_BYTES) throw fileTooLarge();
  const tables = await readTables(bytes, isReadable);
  if (tables.length > 0 && !tables.some(({ rows }) => isReadable(rows))) {
    throw new PriceListError({
      en: 'No headings were found. A list in CSV (UTF-8), XLSX, JSON or HTML needs headings such as "code, category, name, cost, price" or "Kode, Kategori, Nama, Harga Modal, Harga Jual".',
      id: 'Judul kolom tidak ditemukan. Daftar dalam CSV (UTF-8), XLSX, JSON atau HTML memerlukan judul seperti "Kode, Kategori, Nama, Harga Modal, Harga Jual".',
    });
  }
  const isPublished =
    isFeed ||
    tables.some(({ format }) => format === 'json' || format === 'html');
  const list: PriceList = { rows: [], notes: [], isPublished };
  const reading = { hasMarkup, isPublished };
  for (const table of tables) {
    if (isReadable(table.rows)) await readTable(table, reading, list);
    else if (table.rows.length > 0) {
      list.notes.push(`${table.name} has no headings and is not used.`);
    }
  }
  return { ...list, notes: [...new Set(list.notes)] };
}
