import { HEADING_SEARCH_ROWS } from '../../sheets/limits';
import type { Cell, TableRow } from '../../sheets/table';
import { FIELDS, HEADINGS } from './fields';
import type { Column, Field } from './fields';
import { isCode } from './readCells';
import { spellings, wordKey, yesOrNo } from './vocabulary';

/** What these headings mean depends on the others. */
export type Ambiguous =
  'harga' | 'price' | 'produk' | 'type' | 'productDescription';
export type Meaning = Column | Ambiguous;

const MEANINGS = spellings<Meaning>([
  ...FIELDS.map((field): [Field, string] => [
    field,
    `${field},${HEADINGS[field]}`,
  ]),
  [
    'code',
    'product code, sku, sku code, kode, kode produk, kd, kd produk, kode barang, kode sku, buyer sku code, pulsa code',
  ],
  [
    'categoryCode',
    'kategori, kode kategori, kategori produk, jenis produk, product category, category name, nama kategori, parent kategori, parent category, parent parent kategori, parent parent category, parent parent name, parent parent nama',
  ],
  [
    'operator',
    'provider, brand, merek, merk, penyedia, pulsa op, nama operator, nama provider, parent provider, parent operator, parent brand',
  ],
  ['group', 'grup, kelompok'],
  ['family', 'parent name, parent nama, parent produk'],
  ['name', 'product name, nama, nama produk, nama barang, nama paket'],
  ['produk', 'product, produk'],
  ['nominal', 'nominal, denom, product nominal, pulsa nominal'],
  [
    'description',
    'details, desc, keterangan, ket, deskripsi, product details, pulsa details',
  ],
  ['productDescription', 'product description'],
  ['type', 'type, tipe, jenis, product type, pulsa type'],
  [
    'cost',
    'cost price, buy price, purchase price, supplier price, modal, harga modal, harga beli, harga dasar, harga pokok, hpp, harga supplier',
  ],
  ['basePrice', 'sell price, selling price, sale price, jual, harga jual'],
  ['price', 'price'],
  [
    'harga',
    'harga, hrg, product price, pulsa price, reseller price, harga reseller, harga agen, harga member, harga h2h',
  ],
  [
    'inStock',
    'available, status, status stok, status produk, tersedia, buyer product status, seller product status',
  ],
  ['stock', 'stock, stok'],
  ['unlimitedStock', 'unlimited stock'],
  ['active', 'aktif, dijual'],
  ['destinationKind', 'jenis tujuan'],
  ['destinationPattern', 'pola tujuan'],
  ['zonePattern', 'pola zona'],
  ['closedHours', 'cut off, jam tutup, jam cut off'],
  ['closesAt', 'start cut off, cut off start, mulai cut off'],
  ['opensAt', 'end cut off, cut off end, akhir cut off'],
  ['sameNetworkMinutes', 'menit sesama'],
  ['allNetworkMinutes', 'menit semua operator'],
  ['smsCount', 'sms, jumlah sms'],
  ['validityDays', 'validity, masa aktif, masa berlaku, active period'],
  ['inquiryCode', 'kode cek, kode inquiry'],
  ['minAmount', 'nominal minimum, min nominal'],
  ['maxAmount', 'nominal maksimum, max nominal'],
  ['amountStep', 'kelipatan'],
  ['supplierCode', 'kode supplier'],
  ['adminFee', 'admin, biaya admin, fee'],
  ['commission', 'commission, komisi'],
]);

export function meaningOf(cell: Cell): Meaning | undefined {
  if (typeof cell !== 'string' || cell.length > 80) return undefined;
  return MEANINGS.get(wordKey(cell.replace(/\b(rp|idr|hari|wib)\b/gi, '')));
}

function isAmount(cell: Cell | undefined): boolean {
  return /^\s*(?:rp\.? ?)?-?\d[\d.,]{2,}\s*$/i.test(String(cell));
}

export function isHeadingRow({ cells }: TableRow): boolean {
  // A product may be named like a heading, but its row holds an amount.
  if (cells.some(isAmount)) return false;
  const meanings = new Set(cells.map(meaningOf));
  meanings.delete(undefined);
  return meanings.has('code') && meanings.size > 1;
}

/** A table with no headings is read only if its rows are plainly a code, a name, an amount and perhaps a status. */
export function impliedHeadings(rows: TableRow[]): string[] | null {
  const products = rows
    .slice(0, HEADING_SEARCH_ROWS)
    .map(({ cells }) => cells.map((cell) => String(cell ?? '').trim()))
    .filter((cells) => cells.filter(Boolean).length > 2);
  const isPlain = ([code = '', name, amount, ...rest]: string[]) =>
    isCode(code) &&
    /[a-z]/i.test(code) &&
    name &&
    (isAmount(amount) || amount === '0') &&
    rest.length < 2;
  if (products.length < 2 || !products.every(isPlain)) return null;
  const lasts = products.map((cells) => cells[3] ?? '');
  const headings = ['kode', 'nama', 'harga'];
  if (lasts.every((last) => /^0?$/.test(last))) return [...headings, ''];
  const isStatus = (last: string) =>
    /\D/.test(last) && yesOrNo(last) !== undefined;
  return lasts.every(isStatus) ? [...headings, 'status'] : null;
}

export function hasHeadingRow(rows: TableRow[]): boolean {
  return rows.slice(0, HEADING_SEARCH_ROWS).some(isHeadingRow);
}

export function isReadable(rows: TableRow[]): boolean {
  return hasHeadingRow(rows) || impliedHeadings(rows) !== null;
}
