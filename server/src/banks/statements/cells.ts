import { cleanPasted, DAY_MS, tidyLine } from '@topup/contract';
import { FileError } from '../../sheets/table';
import type { Cell } from '../../sheets/table';
import { accountKey } from '../accountKey';
import { parseSen } from '../money';

const SHOWN_MAX_LENGTH = 40;

/** Without the apostrophe or formula that keeps a spreadsheet from changing it. */
export function textOf(cell: Cell | undefined): string {
  if (cell instanceof Date) {
    // A workbook's times are a fraction of a day, and can fall just short.
    const whole = new Date(Math.round(+cell / 1000) * 1000).toISOString();
    return whole.slice(0, 19).replace('T00:00:00', '');
  }
  const text = tidyLine(cleanPasted(String(cell ?? '')));
  return text.replace(/^'|^="(.*)"$/, '$1');
}

export function cannotRead(place: string, what: string, text: string) {
  return new FileError(
    `${place}: "${text.slice(0, SHOWN_MAX_LENGTH)}" is not ${what}. Use the file as the bank gives it.`
  );
}

/** Signed. An empty cell is nothing. */
export function readSen(place: string, cell: Cell | undefined): number | null {
  if (typeof cell === 'number') return Math.round(cell * 100);
  const text = textOf(cell);
  const figure = text.replace(/^(-?)(?:rp\.?|idr) ?| ?idr$/gi, '$1');
  if (figure === '' || figure === '-') return null;
  // With fewer digits than this, a spreadsheet has rounded it.
  const [, digits, power] = /^\d\.(\d+)E\+?(\d+)$/i.exec(figure) ?? [];
  if (digits && digits.length >= Number(power))
    return Math.round(Number(figure) * 100);
  const negative = /^-(.*)$|^\((.*)\)$/.exec(figure);
  const sen = parseSen(negative ? (negative[1] ?? negative[2] ?? '') : figure);
  if (sen === null) throw cannotRead(place, 'an amount', text);
  return negative ? -sen : sen;
}

export function readAccount(place: string, text: string): string {
  if (/^\d[\d .-]*$/.test(text)) return accountKey(text.replace(/\.00?$/, ''));
  throw cannotRead(place, 'a whole account number', text);
}

const MONTHS = [
  'jan',
  'feb|peb',
  'mar',
  'apr',
  'may|mei',
  'jun',
  'jul',
  'aug|agu|agt|ags',
  'sep',
  'oct|okt',
  'nov|nop',
  'dec|des',
].map((names) => new RegExp(`^(?:${names})`, 'i'));

const CLOCK =
  /(?:,? |T)(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(?:\.\d+)?)?(?: ?([ap])m)?(?: ?WIB|\+07:?00)?$/i;
const DAY_FORMS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)[-/. ](?<month>\d\d?|[a-z]{3,9})(?:[-/. ](?<year>\d{4}|\d\d))?$/i,
  /^(?<month>[a-z]{3,9}) (?<day>\d\d?),? (?<year>\d{4})$/i,
];

const two = (number: number) => String(number).padStart(2, '0');

function dayIfReal(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? `${year}-${two(month)}-${two(day)}`
    : null;
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The last time that this day of this month came, up to `latest`. */
export function lastDayUpTo(latest: string, month: number, day: number) {
  const year = Number(latest.slice(0, 4));
  const thisYear = dayIfReal(year, month, day);
  return thisYear && thisYear <= latest
    ? thisYear
    : dayIfReal(year - 1, month, day);
}

function readClock([, hour, minute, second = '00', half]: RegExpExecArray) {
  const hours = half
    ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)
    : Number(hour);
  const time = `${two(hours)}:${minute}:${second}`;
  return /^([01]\d|2[0-3])(:[0-5]\d){2}$/.test(time) ? time : undefined;
}

/** Day first, as every bank writes it. A date without a year is the last such day up to `latest`. */
export function parseWhen(
  text: string,
  latest: string
): { day: string; time: string | null } | null {
  const clock = CLOCK.exec(text);
  const date = clock ? text.slice(0, clock.index) : text;
  const parts = DAY_FORMS.map((form) => form.exec(date)).find(Boolean)?.groups;
  if (!parts) return null;
  const { year, month: name = '' } = parts;
  const month =
    Number(name) || MONTHS.findIndex((names) => names.test(name)) + 1;
  const day = year
    ? dayIfReal(Number(year.padStart(4, '20')), month, Number(parts.day))
    : lastDayUpTo(latest, month, Number(parts.day));
  const time = clock && readClock(clock);
  if (!day || time === undefined) return null;
  // Midnight is what a bank or a spreadsheet writes for a day with no time.
  return { day, time: time === '00:00:00' ? null : time };
}
