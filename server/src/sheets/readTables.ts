import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import { FileError } from './table';
import type { Table, TableRow } from './table';

/** A CSV file's one table, or each sheet of a workbook. */
export async function readTables(
  bytes: Uint8Array,
  hasHeadings: (firstRows: TableRow[]) => boolean
): Promise<Table[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0') {
    throw new FileError(
      'This is an old XLS workbook, or one with a password. Save it as XLSX or CSV.'
    );
  }
  return signature === '504b0304'
    ? readXlsx(bytes)
    : [readCsv(bytes, hasHeadings)];
}
