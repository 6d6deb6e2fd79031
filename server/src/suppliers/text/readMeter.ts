import type { Meter } from '@topup/contract';

const TOKEN = /(?<!\d)\d{4}(?:[ -]?\d{4}){4}(?!\d)/;
const TARIFF = /^[A-Z]{1,2}-?\d[A-Z]{0,3}$/i;
const POWER = /^(\d[\d.]*) ?(?:VA)?$/i;
const KWH = /^(?:kwh[: ]*)?(\d+(?:[.,]\d+)?) ?(?:kwh)?\.*$/i;

/** Reads NAME/TARIFF/POWER/KWH. The name may hold slashes, so it goes by the last tariff. */
export function readMeter(details: string): Meter {
  const parts = details.split('/');
  const tariffAt = parts.findLastIndex((part) => TARIFF.test(part.trim()));
  const nameParts = tariffAt < 0 ? parts.slice(0, 1) : parts.slice(0, tariffAt);
  const [tariff, power = '', kwh = ''] =
    tariffAt < 0 ? [] : parts.slice(tariffAt).map((part) => part.trim());
  const watts = POWER.exec(power)?.[1];
  const units = KWH.exec(kwh)?.[1];
  return {
    name: nameParts.join('/').trim() || null,
    tariff: tariff ?? null,
    power: watts ? `${watts}VA` : null,
    kwh: units ? Number(units.replace(',', '.')) : null,
  };
}

/** Only for electricity: other products' SNs can have 20 digits too. */
export function readToken(sn: string): { token: string; meter: Meter } | null {
  const found = TOKEN.exec(sn);
  if (!found) return null;
  const details = sn.slice(found.index + found[0].length).replace(/^\s*\//, '');
  return { token: found[0].replace(/\D/g, ''), meter: readMeter(details) };
}
