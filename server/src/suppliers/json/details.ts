import type { Lookup } from '@topup/contract';
import type { QuotedBill } from '../port';
import { splitPeriods } from '../text/readBill';
import { tidyName } from '../text/readOwner';
import type { Data } from './data';

/** An instalment's number names no month. */
const INSTALMENT = /^\d{3}$/;

function powerOf(written: string | undefined): string | null {
  const watts = parseInt(written ?? '', 10);
  return watts > 0 ? `${watts}VA` : null;
}

/** `selling_price` is the customer's total. `price` is what the seller pays. */
export function billIn(data: Data): QuotedBill | undefined {
  const { desc, selling_price: total } = data;
  if (total === undefined) return undefined;
  const months = desc?.detail ?? [];
  const period =
    data.periode ?? months.flatMap(({ periode }) => periode ?? []).join(',');
  const named = splitPeriods(period).filter((it) => !INSTALMENT.test(it));
  const [start, end] = [months[0]?.meter_awal, months.at(-1)?.meter_akhir];
  return {
    customerName: tidyName(data.customer_name ?? null),
    period: named.length > 0 ? period : '',
    months: desc?.lembar_tagihan || named.length || 1,
    penalty: months.reduce((sum, { denda = 0 }) => sum + denda, 0),
    adminFee: data.admin ?? null,
    total,
    loneFigure: null,
    tariff: desc?.tarif ?? null,
    power: powerOf(desc?.daya),
    meterReading: start && end ? `${start}-${end}` : null,
    members: desc?.jumlah_peserta ?? null,
  };
}

export function meterOwnerIn({
  name,
  segment_power = '',
}: Data): Lookup | undefined {
  const [tariff = '', power] = segment_power.split('/');
  return name
    ? {
        customerName: name,
        tariff: tariff.trim() || null,
        power: powerOf(power),
      }
    : undefined;
}
