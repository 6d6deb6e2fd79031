import { parseRupiah } from '@topup/contract';
import type { Bill } from '@topup/contract';

export function splitPeriods(period: string): string[] {
  return period
    .split(',')
    .map((month) => month.trim().toUpperCase())
    .filter(Boolean);
}

/** Reads NAME/TAG:85200/ADMIN:3000/TTAG:88200/…, or null when the amounts are in doubt. */
export function readBill(sn: string): Bill | null {
  const parts = sn.split(/\/\s*(?=[A-Z]{2,10} ?:)/i);
  const fields = new Map<string, string>();
  for (const part of parts) {
    const [, label, value] = /^\s*([A-Z]{2,10}) ?:(.*)$/is.exec(part) ?? [];
    fields.set(label?.toUpperCase() ?? 'NAMA', (value ?? part).trim());
  }
  const text = (...labels: string[]) =>
    labels.map((label) => fields.get(label)).find(Boolean) ?? null;
  const figure = (...labels: string[]) => {
    const written = text(...labels);
    return written === null ? undefined : (parseRupiah(written) ?? NaN);
  };

  const adminFee = figure('ADMIN', 'ADM') ?? 0;
  const penalty = figure('DENDA') ?? 0;
  const billed = figure('TAG');
  // Without a total, nothing says whether TAG already holds the penalty.
  const total =
    figure('TTAG') ?? (penalty === 0 ? (billed ?? NaN) + adminFee : NaN);
  const amount = total - adminFee;
  if (!(amount > 0 && amount >= penalty && amount >= (billed ?? 0)))
    return null;

  const period = text('PERIODE', 'PTAG', 'BLTH') ?? '';
  return {
    customerName: text('NAMA') ?? '',
    period,
    months: figure('JMLBLN', 'JBLN') || splitPeriods(period).length || 1,
    amount,
    penalty,
    adminFee,
    total,
    tariff: text('TARIF'),
    power: text('DAYA')?.replace(/^([\d.]+) ?(VA)?$/i, '$1VA') ?? null,
    meterReading: text('MET', 'SM'),
    members: figure('PST') || null,
  };
}
