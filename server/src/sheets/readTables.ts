import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readCsv } from './readCsv';
import { readHtml } from './readHtml';
import { readJson } from './readJson';
import { readXlsx } from './readXlsx';
import { FileError } from './table';
import type { Table, TableRow } from './table';

const JSON_START = /^\s*(?:\[\s*[[{\]]|\{\s*["}])/;
const HTML_START = /^\s*<[!?a-z]/i;

/** The tables of a CSV, XLSX, JSON or HTML file. */
export async function readTables(
  bytes: Uint8Array,
  hasHeadings: (firstRows: TableRow[]) => boolean
): Promise<Table[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0') {
    throw new FileError({
      en: 'This is an old XLS workbook, or one with a password. Save it as XLSX or CSV.',
      id: 'Ini berkas XLS lama, atau berkas berkata sandi. Simpan sebagai XLSX atau CSV.',
    });
  }
  if (signature === '504b0304') return readXlsx(bytes);
  const text = legacyHookDecode(bytes, 'utf-8');
  if (JSON_START.test(text)) return readJson(text);
  if (HTML_START.test(text)) return [await readHtml(text)];
  return [await readCsv(text, hasHeadings)];
}
