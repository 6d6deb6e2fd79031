import { stringify } from 'csv-stringify/sync';
import { guardText } from './spreadsheetSafety';

type Cell = string | number | null | undefined;

/** Text stays text in a spreadsheet. The byte-order mark, which only a file's start takes, tells it the encoding. */
export function writeCsv(rows: Cell[][], { isStart = true } = {}): string {
  return stringify(rows, {
    bom: isStart,
    record_delimiter: 'windows',
    cast: { string: guardText },
  });
}
