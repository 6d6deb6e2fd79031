import type { Rupiah } from '@topup/contract';
import { SetupError } from '../util/errors';

type Tags = Map<string, string>;

const INITIATION = '01';
const CURRENCY = '53';
const AMOUNT = '54';
const TIP_AND_FEES = ['55', '56', '57'];
const MERCHANT_NAME = '59';
const ADDITIONAL_DATA = '62';
const REFERENCE_LABEL = '05';
const CRC = '63';

const DYNAMIC = '12';
const RUPIAH = '360';
const VALUE_MAX_LENGTH = 99;

function broken(problem: string): SetupError {
  return new SetupError(`The static QRIS code is not valid: ${problem}.`);
}

function crc16(text: string): string {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

function readTags(text: string): Tags {
  const tags: Tags = new Map();
  for (let rest = text; rest !== '';) {
    const [, tag, length] = /^(\d\d)(\d\d)/.exec(rest) ?? [];
    const end = 4 + Number(length);
    if (!tag || end > rest.length) throw broken('a tag is cut short');
    if (tags.has(tag)) throw broken(`tag ${tag} is repeated`);
    tags.set(tag, rest.slice(4, end));
    rest = rest.slice(end);
  }
  return tags;
}

function writeTags(tags: Tags): string {
  return [...tags]
    .sort(([first], [second]) => Number(first) - Number(second))
    .map(([tag, value]) => {
      if (value.length > VALUE_MAX_LENGTH) {
        throw broken(`tag ${tag} has no room for a reference`);
      }
      return tag + String(value.length).padStart(2, '0') + value;
    })
    .join('');
}

function readStatic(code: string): Tags {
  const tags = readTags(code);
  if (tags.get(CRC)?.toUpperCase() !== crc16(code.slice(0, -4))) {
    throw broken('its CRC does not match');
  }
  if (tags.get(CURRENCY) !== RUPIAH) throw broken('it is not in rupiah');
  if (!tags.get(MERCHANT_NAME)) throw broken('it names no merchant');
  return tags;
}

/** Null for a code that cannot be read, which a bank's app may still take. */
export function qrisMerchantName(code: string): string | null {
  try {
    return readTags(code).get(MERCHANT_NAME) ?? null;
  } catch {
    return null;
  }
}

/** The seller's static code, made into one that carries an amount and a reference. */
export function dynamicQris(
  staticCode: string,
  amount: Rupiah,
  reference?: string
): string {
  const tags = readStatic(staticCode);
  // A tip or fee would change the amount that arrives.
  for (const tag of [CRC, ...TIP_AND_FEES]) tags.delete(tag);
  tags.set(INITIATION, DYNAMIC).set(AMOUNT, String(amount));
  if (reference) {
    const data = readTags(tags.get(ADDITIONAL_DATA) ?? '');
    tags.set(ADDITIONAL_DATA, writeTags(data.set(REFERENCE_LABEL, reference)));
  }
  const body = `${writeTags(tags)}${CRC}04`;
  return body + crc16(body);
}
