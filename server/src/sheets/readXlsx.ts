import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import {
  CELLS_MAX,
  ROWS_MAX,
  UNPACKED_MAX_BYTES,
  UNPACKED_MAX_MEGABYTES,
} from './limits';
import { FileError } from './table';
import type { Cell, Table } from './table';

const SPREADSHEET_ROWS_MAX = 2 ** 20;

function columnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0
  );
}

/** The reader fills the rectangle out to the farthest cell, however empty it is. */
function cellsSpanned(sheetXml: string): number {
  let rows = 0;
  let columns = 0;
  const addresses = /\sr=["']([A-Z]*)(\d+)["']([^<>]*)>/g;
  for (const [, letters, row, rest] of sheetXml.matchAll(addresses)) {
    if (Number(row) > SPREADSHEET_ROWS_MAX) return Infinity;
    if (!letters || rest?.endsWith('/')) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows > ROWS_MAX ? Infinity : rows * columns;
}

function refuseOversized(bytes: Uint8Array): void {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > UNPACKED_MAX_BYTES) {
        throw new FileError({
          en: `The workbook unpacks to more than ${UNPACKED_MAX_MEGABYTES} MB. Split it, or save it as CSV.`,
          id: `Isi berkas melebihi ${UNPACKED_MAX_MEGABYTES} MB setelah dibuka. Pecah, atau simpan sebagai CSV.`,
        });
      }
      return name.endsWith('.xml');
    },
  });
  const cells = Object.values(parts).reduce(
    (sum, part) => sum + cellsSpanned(strFromU8(part)),
    0
  );
  if (cells > CELLS_MAX) {
    throw new FileError({
      en: `The workbook spans more than ${ROWS_MAX} rows or ${CELLS_MAX} cells. Delete what lies far below or beside the table.`,
      id: `Berkas mencakup lebih dari ${ROWS_MAX} baris atau ${CELLS_MAX} sel. Hapus isi yang jauh di bawah atau di samping tabel.`,
    });
  }
}

export async function readXlsx(bytes: Uint8Array): Promise<Table[]> {
  try {
    refuseOversized(bytes);
    const sheets = await readWorkbook(new Blob([bytes]));
    return sheets.map(({ sheet, data }) => {
      const name = `Sheet "${sheet}"`;
      const prefix = sheets.length > 1 ? `${name}, row` : 'Row';
      return {
        name,
        format: 'xlsx',
        title: sheet,
        rows: data.map((cells, index) => ({
          place: `${prefix} ${index + 1}`,
          // The library declares its dates as the Date constructor.
          cells: cells as Cell[],
        })),
      };
    });
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError({
      en: 'The file is damaged, or is not an XLSX workbook. Save it again as XLSX or CSV.',
      id: 'Berkas rusak, atau bukan XLSX. Simpan ulang sebagai XLSX atau CSV.',
    });
  }
}
