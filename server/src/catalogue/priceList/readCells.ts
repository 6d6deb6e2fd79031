import {
  cleanPasted,
  DESTINATION_KINDS,
  parseRupiah,
  SELL_PRICE_MAX,
  tidyLine,
} from '@topup/contract';
import type { ClosedHours, DestinationKind } from '@topup/contract';
import type { Field, Fields } from './fields';
import { Fault, quote } from './problems';
import { unguardText } from './spreadsheetSafety';
import type { Cell } from '../../sheets/table';
import { standardOperator, yesOrNo } from './vocabulary';

export function cellText(cell: Cell | undefined): string {
  if (cell instanceof Date) {
    throw new Fault(
      'the spreadsheet has turned this into a date. Format the column as text and type it again.'
    );
  }
  if (typeof cell === 'number') {
    // A formula leaves 10750.000000000002. Four decimals keep 10.125 from reading as thousands.
    const rounded = Number(cell.toPrecision(15));
    return Number.isInteger(rounded) ? String(rounded) : rounded.toFixed(4);
  }
  const text = unguardText(String(cell ?? '').trim());
  if (text.includes('\ufffd')) {
    throw new Fault(
      `${quote(text)} is not UTF-8 text. Save the file as "CSV UTF-8" or XLSX.`
    );
  }
  return text;
}

/** A spreadsheet's accounting format writes nothing as a dash. */
function isBlank(text: string): boolean {
  return /^-?$/.test(cleanPasted(text));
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
    const tidy = tidyLine(text.replace(/[\u200b\ufeff]/g, '')).normalize();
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
  const clean = cleanPasted(text).replace(/^="(.*)"$/, '$1');
  if (isCode(clean)) return clean;
  throw new Fault(
    `${quote(text)} is not a code: use up to 40 letters, digits, dots, dashes or underscores.`
  );
}

function rupiah(text: string): number {
  const amount = parseRupiah(text.replace(/\s*(?:idr|rp)$/i, ''));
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
  try {
    new RegExp(text);
    return text;
  } catch {
    throw new Fault(`${quote(text)} is not a regular expression.`);
  }
}

const TIME = '([01]?\\d|2[0-3])[:.]([0-5]\\d)';
const SPAN = new RegExp(`^${TIME} ?(?:-|to|s/?d) ?${TIME}(?: WIB)?$`, 'i');

function closedHours(text: string): ClosedHours {
  const parts = SPAN.exec(cleanPasted(text))?.map((part) =>
    part.padStart(2, '0')
  );
  if (!parts) {
    throw new Fault(`${quote(text)} is not a span such as 23:30-00:30.`);
  }
  return { from: `${parts[1]}:${parts[2]}`, until: `${parts[3]}:${parts[4]}` };
}

/** Undefined means that the cell says nothing, so the field stays as it is. */
export const CELL_READERS: {
  [Name in Field]: (text: string) => Fields[Name] | undefined;
} = {
  code: required(code),
  categoryCode: required(line(60)),
  operator: optional((text) => standardOperator(line(60)(text))),
  group: optional(line(60)),
  name: required(line(120)),
  description: line(500),
  cost: required(rupiah),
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
};
