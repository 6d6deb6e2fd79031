import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse/sync';
import { HEADING_SEARCH_ROWS, ROWS_MAX } from './limits';
import { FileError } from './table';
import type { Table, TableRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];

interface Split {
  rows: TableRow[];
  problem?: string;
}

function split(text: string, delimiter: string, rowsMax: number): Split {
  const rows: TableRow[] = [];
  let nextLine = 1;
  try {
    parse(text, {
      delimiter,
      to: rowsMax,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: string[], { lines }) => {
        rows.push({ place: `Line ${nextLine}`, cells });
        nextLine = lines + 1;
        return [];
      },
    });
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return {
      rows,
      problem: `Line ${nextLine}: a quotation mark (") is opened and not closed.`,
    };
  }
}

export function readCsv(
  bytes: Uint8Array,
  hasHeadings: (firstRows: TableRow[]) => boolean
): Table {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  // The right delimiter is the one under which the headings appear.
  const delimiter = DELIMITERS.find((candidate) =>
    hasHeadings(split(text, candidate, HEADING_SEARCH_ROWS).rows)
  );
  if (!delimiter) return { name: 'The file', rows: [] };

  const { rows, problem } = split(text, delimiter, ROWS_MAX + 1);
  if (problem) throw new FileError(problem);
  if (rows.length > ROWS_MAX) {
    throw new FileError(
      `The file has more than ${ROWS_MAX} lines. Split it into several files.`
    );
  }
  return { name: 'The file', rows };
}
