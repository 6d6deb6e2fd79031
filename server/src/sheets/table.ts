import { SetupError } from '../util/errors';

/** A file is refused whole, for a cause that its owner can put right. */
export class FileError extends SetupError {}

export type Cell = string | number | boolean | Date | null;

export interface TableRow {
  /** Where the seller finds it, such as "Line 7". */
  place: string;
  cells: Cell[];
}

/** A CSV file, or one sheet of a workbook. */
export interface Table {
  name: string;
  rows: TableRow[];
}
