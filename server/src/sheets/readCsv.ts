import { finished } from 'node:stream/promises';
import { CsvError, Parser } from 'csv-parse';
import { inSlices, piecesOf } from './inSlices';
import { HEADING_SEARCH_ROWS, ROWS_MAX } from './limits';
import { FileError, tooManyRows } from './table';
import type { Table, TableRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];

interface Split {
  rows: TableRow[];
  problem?: string;
}

async function split(
  bytes: Buffer,
  delimiter: string,
  rowsMax: number
): Promise<Split> {
  const rows: TableRow[] = [];
  let nextLine = 1;
  const parser = new Parser({
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  parser.on('data', (cells: string[]) => {
    if (rows.length < rowsMax) rows.push({ place: `Line ${nextLine}`, cells });
    nextLine += 1;
    for (const cell of cells) {
      if (cell.includes('\n')) nextLine += cell.split('\n').length - 1;
    }
  });
  const failure = finished(parser).catch((error: unknown) => error);
  // Once it flows, the parser hands over each row as it is written.
  await new Promise((resolve) => parser.once('resume', resolve));
  const pieces = piecesOf(bytes, (from, to) => bytes.subarray(from, to));
  await inSlices(pieces, (piece) => {
    if (rows.length < rowsMax && parser.writable) parser.write(piece);
  });
  parser.end();
  const error = await failure;
  if (!error || rows.length === rowsMax) return { rows };
  if (!(error instanceof CsvError)) throw error;
  return {
    rows,
    problem: `Line ${nextLine}: a quotation mark (") is opened and not closed.`,
  };
}

/** SQL Server's tools go on with a long row on the next line, after a tab. */
function joinWrapped(rows: TableRow[], text: string): TableRow[] {
  if (!text.includes('|\n\t')) return rows;
  const lines = text.split('\n');
  const joined: TableRow[] = [];
  for (const row of rows) {
    const above = joined.at(-1)?.cells;
    const line = lines[Number(row.place.slice('Line '.length)) - 1];
    if (above?.at(-1) === '' && line?.startsWith('\t')) {
      above.splice(-1, 1, ...row.cells);
    } else {
      joined.push(row);
    }
  }
  return joined;
}

export async function readCsv(
  written: string,
  hasHeadings: (firstRows: TableRow[]) => boolean
): Promise<Table> {
  const text = written.replace(/\r\n?/g, '\n');
  const bytes = Buffer.from(text);
  const table = { name: 'The file', format: 'csv' } as const;
  // The right delimiter is the one under which the headings appear.
  for (const delimiter of DELIMITERS) {
    const first = await split(bytes, delimiter, HEADING_SEARCH_ROWS);
    if (!hasHeadings(joinWrapped(first.rows, text))) continue;
    const { rows, problem } = await split(bytes, delimiter, ROWS_MAX + 1);
    if (problem) throw new FileError(problem);
    if (rows.length > ROWS_MAX) throw tooManyRows();
    return { ...table, delimiter, rows: joinWrapped(rows, text) };
  }
  return { ...table, rows: [] };
}
