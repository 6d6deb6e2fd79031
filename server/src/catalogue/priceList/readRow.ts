import { MINUTE_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { Cell } from '../../sheets/table';
import { COLUMN_NAMES } from './fields';
import type { Column, ColumnValues } from './fields';
import { Fault } from './problems';
import {
  CELL_READERS,
  cellText,
  DESCRIPTION_MAX_LENGTH,
  spanOf,
} from './readCells';
import type { Reading } from './readColumns';
import { remembering } from './vocabulary';

/** What one row says. Its category and operator are still as they were written. */
export interface ListedRow {
  place: string;
  values: Partial<ColumnValues> & { code: string };
  /** The title above it. */
  section: string;
  /** Set for a postpaid product, which has these in place of a cost. */
  fees: { admin: Rupiah; commission: Rupiah } | null;
  /** With any, its values are not to be used. */
  problems: string[];
}

const DISTINCT: Column[] = [
  'code',
  'supplierCode',
  'name',
  'cost',
  'basePrice',
];

function cellReader(column: Column, { isPublished }: Reading) {
  const read: (text: string) => unknown = CELL_READERS[column];
  // Nobody can shorten what a supplier's machine wrote.
  if (column === 'description' && isPublished) {
    return (text: string) =>
      read(
        text.slice(0, DESCRIPTION_MAX_LENGTH).replace(/[\ud800-\udbff]$/, '')
      );
  }
  return DISTINCT.includes(column) ? read : remembering(read);
}

/** A spreadsheet keeps a time of day as a date. */
function textFor(column: Column, cell: Cell | undefined): string {
  if (
    !(cell instanceof Date) ||
    (column !== 'closesAt' && column !== 'opensAt')
  )
    return cellText(cell);
  const minute = Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS;
  return new Date(minute).toISOString().slice(11, 16);
}

/** Works out the fields that suppliers spread over several columns. */
function combine(row: ListedRow): void {
  const { values } = row;
  const { stock, unlimitedStock, closesAt, opensAt, adminFee, commission } =
    values;
  if (stock !== undefined || unlimitedStock) {
    values.inStock =
      (values.inStock ?? true) && Boolean(unlimitedStock || stock);
  }
  if (closesAt !== undefined) {
    values.closedHours = closesAt && opensAt ? spanOf(closesAt, opensAt) : null;
  }
  if (!values.cost && (adminFee ?? commission) !== undefined) {
    row.fees = { admin: adminFee ?? 0, commission: commission ?? 0 };
  }
}

export function rowReader(positions: [Column, number][], rules: Reading) {
  const readers = positions.map(([column, at]) => ({
    column,
    at,
    read: cellReader(column, rules),
  }));
  const hasPrices = positions.some(([column]) => column === 'basePrice');

  return (
    place: string,
    cells: (Cell | undefined)[],
    section = ''
  ): ListedRow => {
    const values: ListedRow['values'] = { code: '' };
    const row: ListedRow = { place, values, section, fees: null, problems: [] };
    const fault = (column: Column, cause: string) =>
      row.problems.push(`${place}, ${COLUMN_NAMES[column]}: ${cause}`);
    for (const { column, at, read } of readers) {
      try {
        const value = read(textFor(column, cells[at]));
        if (
          value === undefined ||
          (column === 'inStock' && values.inStock === false)
        )
          continue;
        (values as Record<Column, unknown>)[column] = value;
      } catch (error) {
        if (!(error instanceof Fault)) throw error;
        fault(column, error.message);
      }
    }
    combine(row);
    // An export has neither a cost nor a supplier's code for a product that the supplier does not sell.
    if (values.cost === null && !row.fees && values.supplierCode !== null) {
      fault('cost', 'this cell is empty.');
    }
    const isPriced =
      values.basePrice !== undefined || rules.hasMarkup || values.followsMarkup;
    if (hasPrices && !isPriced && row.problems.length === 0) {
      fault('basePrice', 'this cell is empty.');
    }
    return row;
  };
}
