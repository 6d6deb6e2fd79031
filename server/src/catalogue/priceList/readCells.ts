import {
  cleanPasted,
  DESTINATION_KINDS,
  parseRupiah,
  SELL_PRICE_MAX,
  tidyLine,
} from '@topup/contract';
import type { ClosedHours, DestinationKind } from '@topup/contract';
import { digitsPattern } from '../digitCounts';
import { unguardText } from '../../sheets/spreadsheetSafety';
import type { Column, ColumnValues } from './fields';
import { Fault, quote } from './problems';
import type { Cell } from '../../sheets/table';
import { yesOrNo } from './vocabulary';

export function cellText(cell: Cell | undefined): string {
  if (cell instanceof Date) {
    throw new Fault(
      'the spreadsheet has turned this into a date. Format the column as text and type it again.'
    );
  }
  if (Number.isSafeInteger(cell)) return String(cell);
  if (typeof cell === 'number') {
    // A formula leaves 10750.000000000002. Four decimals keep 10.125 from reading as thousands.
    const rounded = Number(cell.toPrecision(15));
    return Number.isInteger(rounded) ? String(rounded) : rounded.toFixed(4);
  }
  const text = unguardText(String(cell ?? '').trim());
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new Fault(
      `${quote(text)} is not UTF-8 text. Save the file as "CSV UTF-8" or XLSX.`
    );
  }
  return text;
}

/** A spreadsheet's accounting format writes nothing as a dash. */
function isBlank(text: string): boolean {
  return !/^\w/.test(text) && /^-?$/.test(cleanPasted(text));
}

function optional<Value>(read: (text: string) => Value) {
  return (text: string) => (isBlank(text) ? null : read(text));
}

function unlessBlank<Value>(read: (text: string) => Value) {
  return (text: string) => (isBlank(text) ? undefined : read(text));
}

function required<Value>(read: (text: string) => Value) {
  return (text: string) => {
    if (isBlank(text)) throw new Fault('this cell is empty.');
    return read(text);
  };
}

function line(maxLength: number) {
  return (text: string) => {
    const tidy = /[^ -~]| {2}/.test(text)
      ? tidyLine(text.replace(/[\u200b\ufeff]/g, '')).normalize()
      : text;
    if (tidy.length > maxLength) {
      throw new Fault(`${quote(tidy)} is over ${maxLength} characters long.`);
    }
    return tidy;
  };
}

export function isCode(text: string): boolean {
  return /^[A-Za-z0-9][A-Za-z0-9._-]{0,39}$/.test(text);
}

function code(text: string): string {
  if (isCode(text)) return text;
  const clean = cleanPasted(text).replace(/^="(.*)"$/, '$1');
  if (isCode(clean)) return clean;
  throw new Fault(
    `${quote(text)} is not a code: use up to 40 letters, digits, dots, dashes or underscores.`
  );
}

/** "7.612E+03" is 7612. A spreadsheet's "7.61E+03" has lost a digit, and stays as it is. */
function withoutExponent(text: string): string {
  const [, units, decimals = '', power] =
    /^(\d)(?:[.,](\d+))?E\+?(\d\d?)$/i.exec(text) ?? [];
  if (!power || decimals.length < Number(power)) return text;
  return `${units}${decimals.slice(0, Number(power))}.0000${decimals.slice(Number(power))}`;
}

function rupiah(text: string): number {
  if (/^\d{1,8}$/.test(text)) return Number(text);
  // A database writes money with four decimals.
  const amount = parseRupiah(
    withoutExponent(text)
      .replace(/\s?(?:idr|rp)$/i, '')
      .replace(/([.,]00)00+$/, '$1')
  );
  if (amount === null) {
    throw new Fault(
      `${quote(text)} is not a whole amount of rupiah, such as 10250 or Rp 10.250.`
    );
  }
  if (amount > SELL_PRICE_MAX) {
    throw new Fault(`${quote(text)} is over the limit of ${SELL_PRICE_MAX}.`);
  }
  return amount;
}

/** A commission is written "-1.150", "Rp -1.150" or, by accountants, "(1.150)". */
function signedRupiah(text: string): number {
  if (/^\d/.test(text)) return rupiah(text);
  const negative = /^(?:(?:rp\.? ?)?-(.+)|\((.+)\))$/i.exec(cleanPasted(text));
  const size = negative?.[1] ?? negative?.[2];
  return size ? 0 - rupiah(size) : rupiah(text);
}

function count(text: string): number {
  const figure = parseRupiah(
    text.replace(/\s*(?:hari|hr|days?|menit|mnt|min(?:utes?|s)?|sms)$/i, '')
  );
  if (figure !== null && figure <= 1_000_000) return figure;
  throw new Fault(`${quote(text)} is not a whole number up to 1000000.`);
}

function flag(text: string): boolean {
  const answer = yesOrNo(text);
  if (answer !== undefined) return answer;
  // A stock column may hold how many are left.
  const left = parseRupiah(text);
  if (left !== null) return left > 0;
  throw new Fault(
    `${quote(text)} is neither yes (ya, tersedia) nor no (tidak, kosong).`
  );
}

function destinationKind(text: string): DestinationKind {
  const kind = DESTINATION_KINDS.find((each) => each === text.toLowerCase());
  if (kind) return kind;
  throw new Fault(
    `${quote(text)} is not one of ${DESTINATION_KINDS.join(', ')}.`
  );
}

export function readPattern(text: string): string {
  if (text.length > 200) throw new Fault('it is over 200 characters long.');
  const counted = digitsPattern(text);
  if (counted) return counted;
  try {
    new RegExp(text);
    return text;
  } catch {
    throw new Fault(`${quote(text)} is not a regular expression.`);
  }
}

const TIME = /^([01]?\d|2[0-4])[:.]([0-5]?\d)(?::\d\d)?(?: WIB)?$/i;

/** Feeds drop leading zeros, so "0:8" is eight minutes past midnight. */
function timeOfDay(text: string): string {
  const [, hour, minute] = TIME.exec(cleanPasted(text)) ?? [];
  if (!hour || !minute) {
    throw new Fault(`${quote(text)} is not a time such as 23:30.`);
  }
  return `${String(Number(hour) % 24).padStart(2, '0')}:${minute.padStart(2, '0')}`;
}

export function spanOf(from: string, until: string): ClosedHours | null {
  return from === until ? null : { from, until };
}

function closedHours(text: string): ClosedHours | null {
  const times = cleanPasted(text).split(/ ?(?:-|to|s\/?d) ?/i);
  const [from = '', until = ''] = times;
  if (times.length !== 2 || !TIME.test(from) || !TIME.test(until)) {
    throw new Fault(`${quote(text)} is not a span such as 23:30-00:30.`);
  }
  return spanOf(timeOfDay(from), timeOfDay(until));
}

export const DESCRIPTION_MAX_LENGTH = 500;

/** Undefined means that the cell says nothing, so the field stays as it is. */
export const CELL_READERS: {
  [Name in Column]: (text: string) => ColumnValues[Name] | undefined;
} = {
  code: required(code),
  categoryCode: unlessBlank(line(60)),
  operator: optional(line(60)),
  group: optional(line(60)),
  name: required(line(120)),
  description: (text) => optional(line(DESCRIPTION_MAX_LENGTH))(text) ?? '',
  cost: optional(signedRupiah),
  basePrice: unlessBlank(rupiah),
  inStock: unlessBlank(flag),
  active: unlessBlank(flag),
  destinationKind: optional(destinationKind),
  destinationPattern: optional(readPattern),
  zonePattern: optional(readPattern),
  closedHours: optional(closedHours),
  sameNetworkMinutes: optional(count),
  allNetworkMinutes: optional(count),
  smsCount: optional(count),
  validityDays: optional(count),
  inquiryCode: optional(code),
  rpIncludesFee: optional(flag),
  minAmount: optional(rupiah),
  maxAmount: optional(rupiah),
  amountStep: optional(rupiah),
  supplierCode: optional(code),
  followsMarkup: unlessBlank(flag),
  family: unlessBlank(line(120)),
  nominal: required(line(120)),
  stock: unlessBlank(flag),
  unlimitedStock: unlessBlank(flag),
  closesAt: optional(timeOfDay),
  opensAt: optional(timeOfDay),
  adminFee: unlessBlank(rupiah),
  commission: unlessBlank(rupiah),
};
