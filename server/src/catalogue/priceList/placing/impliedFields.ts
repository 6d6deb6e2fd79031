import { groupThousands, parseRupiah } from '@topup/contract';
import { USUAL_OPEN_AMOUNT } from '../fields';
import type { Fields } from '../fields';
import type { ListedRow } from '../readRow';
import { anyOf } from './brands';
import { readCallPackage } from './readCallPackage';
import { WORDS } from './readShelf';
import type { Shelf } from './readShelf';

const NUMBERED_ZONE = '^\\d{3,6}$';
const NAMED_ZONE = '^[A-Za-z0-9_-]{1,20}$';
const ZONES: Partial<Record<string, string>> = {
  'Mobile Legends': NUMBERED_ZONE,
  'Magic Chess': NUMBERED_ZONE,
  'Genshin Impact': NAMED_ZONE,
  'Honkai Star Rail': NAMED_ZONE,
  'Zenless Zone Zero': NAMED_ZONE,
};
const ASKS_FOR_ZONE =
  /id ?(?:dan|and|[+&|,]) ?(?:zone|zona|server)|(?:zone|zona|server)[ _]?id|\bid (?:zone|zona|server)/i;
const SERVER_IN_CODE = /asia|america|europe/i;
const POSTPAID_WALLET_STEP = 1000;

export function zoneOf(
  { values }: ListedRow,
  game: string | null
): string | null {
  const zone = ZONES[game ?? ''];
  if (ASKS_FOR_ZONE.test(values.description ?? '')) return zone ?? NAMED_ZONE;
  // Some suppliers have a product for each server.
  return zone === NAMED_ZONE && SERVER_IN_CODE.test(values.code)
    ? null
    : (zone ?? null);
}

const AMOUNT = '(?:rp\\.? ?)?(\\d[\\d.,]*\\d|\\d) ?(rb|ribu|k|jt|juta)?\\b';
const RANGE = new RegExp(`${AMOUNT} ?(?:-|s/?d|sampai|hingga) ?${AMOUNT}`, 'i');
const LEAST = new RegExp(`\\bmin(?:imal|imum)?\\.? ?${AMOUNT}`, 'i');
const MOST = new RegExp(`\\b(?:max|maks(?:imal|imum)?)\\.? ?${AMOUNT}`, 'i');

function amountOf(figure = '', unit = ''): number | undefined {
  const scale = /^j/i.test(unit) ? 1_000_000 : unit ? 1000 : 1;
  const amount = (parseRupiah(figure) ?? 0) * scale;
  return amount >= 1000 ? amount : undefined;
}

export function openAmountFields({ values, fees }: ListedRow): Partial<Fields> {
  const text = `${values.name} ${values.description ?? ''}`;
  const range = RANGE.exec(text)?.slice(1);
  return {
    minAmount:
      amountOf(...(range?.slice(0, 2) ?? LEAST.exec(text)?.slice(1) ?? [])) ??
      USUAL_OPEN_AMOUNT.min,
    maxAmount:
      amountOf(...(range?.slice(2) ?? MOST.exec(text)?.slice(1) ?? [])) ??
      USUAL_OPEN_AMOUNT.max,
    amountStep: fees ? POSTPAID_WALLET_STEP : USUAL_OPEN_AMOUNT.step,
  };
}

/** A list that gives only "35.000" for a name leaves the rest to its brand or title. */
export function nameOf({ values, section }: ListedRow): string | undefined {
  const { name, nominal, description, operator } = values;
  if (name) return name;
  const value = nominal ? parseRupiah(nominal) : null;
  if (nominal && value === null) return nominal;
  if (value === null) return description?.slice(0, 120) || undefined;
  const title = operator ?? (section || values.categoryCode) ?? '';
  return `${title.slice(0, 100)} ${groupThousands(value, 'id')}`.trim();
}

const BLANK_VOUCHER = anyOf('vouchers?|vcr|vocer');

/** What follows from a product's kind and name, for the columns that its list lacks. */
export function impliedFields(
  row: ListedRow,
  shelf: Shelf,
  {
    categoryCode,
    operator,
    name,
  }: Pick<Fields, 'categoryCode' | 'operator' | 'name'>,
  words: string
): Partial<Fields> | null {
  switch (categoryCode) {
    case 'call_sms':
      return readCallPackage(name, row.values.description);
    case 'game_voucher': {
      const zonePattern = zoneOf(row, operator);
      return zonePattern ? { zonePattern } : null;
    }
    case 'voucher_activation': {
      const told = [words, shelf.narrow, shelf.all].find(
        (text) => WORDS.starterPack.test(text) || BLANK_VOUCHER.test(text)
      );
      return told && WORDS.starterPack.test(told)
        ? { destinationKind: 'phone' }
        : null;
    }
    case 'bills':
      return operator === 'Postpaid mobile'
        ? { destinationKind: 'phone' }
        : null;
    default:
      return null;
  }
}
