import { SetupError } from '../util/errors';
import type { Phrase } from '../util/errors';
import { ROWS_MAX } from './limits';

/** A file is refused whole, for a cause that its owner can put right. */
export class FileError extends SetupError {
  /** Where the cause is in both languages. That of one row is in English alone. */
  readonly phrase?: Phrase;

  constructor(cause: Phrase | string) {
    super(typeof cause === 'string' ? cause : cause.en);
    if (typeof cause !== 'string') this.phrase = cause;
  }
}

export function tooManyRows(): FileError {
  return new FileError({
    en: `The file has more than ${ROWS_MAX} lines. Split it into several files.`,
    id: `Berkas berisi lebih dari ${ROWS_MAX} baris. Pecah menjadi beberapa berkas.`,
  });
}

export type Cell = string | number | boolean | Date | null;

export interface TableRow {
  /** Where the seller finds it, such as "Line 7". */
  place: string;
  cells: Cell[];
}

/** A CSV file, a web page, one sheet of a workbook, or a run of like JSON records. */
export interface Table {
  name: string;
  format: 'csv' | 'xlsx' | 'json' | 'html';
  /** The sheet's name, or the key that the records are under. */
  title?: string;
  delimiter?: string;
  rows: TableRow[];
}
