import type { Lookup } from '@topup/contract';
import { labelledFields, NAME_LABELS } from './labelledFields';
import { readMeter } from './readMeter';

/** What suppliers and wallets put before a name. */
const PREFIX =
  /^(?:(?:INQUIR[IY] \d+|DNID) |(?:DANA|OVO|GO-?PAY|SHOPEE ?PAY|LINKAJA) ?- ?)/i;

/** A part between slashes that is a number, and so no part of a name. */
const NUMBER_PART = /^\S*\d{5}\S*$/;

export function tidyName(written: string | null): string {
  return (written ?? '')
    .split('/')
    .filter((part) => !NUMBER_PART.test(part.trim()))
    .join('/')
    .trim()
    .replace(PREFIX, '');
}

/** A tariff and power under their own labels, or under one: R1/900 or R1 900. */
export function readSupply(field: ReturnType<typeof labelledFields>) {
  const [tariff = null, joinedPower] =
    field(['TARIFDAYA', 'TD', 'TARIF'])?.split(/[/ ]+/) ?? [];
  const power = field(['DAYA']) ?? joinedPower;
  return {
    tariff,
    power: power?.replace(/^([\d.]+) ?(VA)?$/i, '$1VA') ?? null,
  };
}

/** Whose meter, wallet or account it is. */
export function readOwner(details: string): Lookup | undefined {
  const field = labelledFields(details);
  const meter = readMeter(tidyName(field(NAME_LABELS)));
  if (!meter.name) return undefined;
  const { tariff, power } = readSupply(field);
  return {
    customerName: meter.name,
    tariff: tariff ?? meter.tariff,
    power: power ?? meter.power,
  };
}
