import { FIELDS, HEADINGS } from './fields';
import type { Field } from './fields';
import { HEADING_SEARCH_ROWS } from '../../sheets/limits';
import { PriceListError, quote } from './problems';
import type { Cell, TableRow } from '../../sheets/table';
import { spellings, wordKey } from './vocabulary';

/** "Harga" is the cost on a supplier's list, and the price on a seller's. */
type Meaning = Field | 'harga';

const MEANINGS = spellings<Meaning>([
  ...FIELDS.map((field): [Field, string] => [
    field,
    `${field},${HEADINGS[field]}`,
  ]),
  ['code', 'product code, sku, kode, kode produk, kd, kd produk, kode barang'],
  ['categoryCode', 'kategori, kode kategori, kategori produk, jenis produk'],
  ['operator', 'provider, brand, merek, penyedia'],
  ['group', 'grup, kelompok'],
  ['name', 'product, product name, nama, nama produk, produk, nama barang'],
  ['description', 'details, keterangan, ket, deskripsi'],
  [
    'cost',
    'cost price, buy price, purchase price, supplier price, modal, harga modal, harga beli, harga dasar, harga pokok, hpp, harga supplier',
  ],
  ['basePrice', 'sell price, selling price, sale price, jual, harga jual'],
  ['harga', 'harga'],
  ['inStock', 'stock, available, status, stok, status stok, tersedia'],
  ['active', 'aktif, dijual'],
  ['destinationKind', 'jenis tujuan'],
  ['destinationPattern', 'pola tujuan'],
  ['zonePattern', 'pola zona'],
  ['closedHours', 'cut off, jam tutup, jam cut off'],
  ['sameNetworkMinutes', 'menit sesama'],
  ['allNetworkMinutes', 'menit semua operator'],
  ['smsCount', 'sms, jumlah sms'],
  ['validityDays', 'validity, masa aktif, masa berlaku'],
  ['inquiryCode', 'kode cek, kode inquiry'],
]);

function meaningOf(cell: Cell): Meaning | undefined {
  if (typeof cell !== 'string' || cell.length > 80) return undefined;
  return MEANINGS.get(wordKey(cell.replace(/\b(rp|idr|hari|wib)\b/gi, '')));
}

export function isHeadingRow({ cells }: TableRow): boolean {
  // A product may be named like a heading, but its row holds an amount.
  if (cells.some((cell) => /^\d{3,}$/.test(String(cell)))) return false;
  const meanings = new Set(cells.map(meaningOf));
  meanings.delete(undefined);
  return meanings.has('code') && meanings.size > 1;
}

export function hasHeadings(rows: TableRow[]): boolean {
  return rows.slice(0, HEADING_SEARCH_ROWS).some(isHeadingRow);
}

export interface Columns {
  positions: Map<Field, number>;
  width: number;
  ignored: string[];
}

function meaningOfHarga(
  { place, cells }: TableRow,
  hasMarkup: boolean
): 'cost' | 'basePrice' {
  const meanings = cells.map(meaningOf);
  if (meanings.includes('cost')) return 'basePrice';
  if (meanings.includes('basePrice') || hasMarkup) return 'cost';
  throw new PriceListError(
    `${place}: "Harga" could be the cost or the price. Rename it "Harga Modal" or "Harga Jual", or give a mark-up to read it as the cost.`
  );
}

export function readHeadings(row: TableRow, hasMarkup: boolean): Columns {
  const positions = new Map<Field, number>();
  const ignored: string[] = [];
  row.cells.forEach((cell, position) => {
    const meaning = meaningOf(cell);
    if (meaning === undefined) {
      if (String(cell ?? '').trim()) ignored.push(String(cell).trim());
      return;
    }
    const field =
      meaning === 'harga' ? meaningOfHarga(row, hasMarkup) : meaning;
    const earlier = positions.get(field);
    if (earlier !== undefined) {
      throw new PriceListError(
        `${row.place}: the columns ${quote(String(row.cells[earlier]))} and ${quote(String(cell))} both give the ${HEADINGS[field]}. Remove or rename one.`
      );
    }
    positions.set(field, position);
  });
  if (hasMarkup && !positions.has('cost')) {
    throw new PriceListError(
      `${row.place}: a mark-up needs a column headed "cost" or "Harga Modal".`
    );
  }
  return { positions, width: row.cells.length, ignored };
}
