import { parseRupiah } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { QuotedBill } from '../port';
import { labelledFields, NAME_LABELS } from './labelledFields';
import { readSupply, tidyName } from './readOwner';

/** Letters only, and the surest first. */
const LABELS = {
  billed: ['DATATAG', 'TAG', 'RPTAG', 'TAGIHAN', 'RPTAGIHAN'],
  fee: ['ADMIN', 'ADM', 'BIAYAADMIN', 'ADMINBANK', 'RPADM', 'RPADMIN'],
  penalty: ['DENDA'],
  total: [
    'TOTALBAYAR',
    'TTAG',
    'TOTALTAG',
    'TTLTAG',
    'TTLTAGIHAN',
    'TOTALTAGIHAN',
    'TOTAL',
  ],
  /** With the fee at some billers, and without it at others. */
  figure: ['RP'],
  period: ['PERIODE', 'PTAG', 'BLTH'],
  months: ['JMLBLN', 'JBLN', 'LBR', 'LEMBAR'],
  meter: ['STAND', 'MET', 'SM', 'STMTR', 'STANDMETER'],
  members: ['PST', 'PESERTA', 'JMLPESERTA'],
};

/** BPJS gives the number of months where others name them. */
export const COUNT_PERIOD = '^\\d{1,2}$';

/** The months that a period names. A count names none. */
export function splitPeriods(period: string): string[] {
  if (new RegExp(COUNT_PERIOD).test(period)) return [];
  return period
    .split(',')
    .map((month) => month.trim().toUpperCase())
    .filter(Boolean);
}

type Figures = Record<'billed' | 'fee' | 'total' | 'figure', Rupiah | null> & {
  penalty: Rupiah;
};

/** Null unless the figures prove one. An unreadable figure is NaN, and fails each test. */
function totalOf({ billed, fee, penalty, total, figure }: Figures) {
  const least = (billed ?? 0) + (fee ?? 0);
  if (total !== null) return total >= least && total > penalty ? total : null;
  if (billed === null) return null;
  if (figure === least + penalty || figure === least) return figure;
  // Without a second figure, nothing says whether the bill already holds the penalty.
  const isPlain = penalty === 0 && (figure ?? billed) === billed;
  return isPlain && least > 0 ? least : null;
}

/** Reads NAME/TAG:85200/ADMIN:3000/TTAG:88200/… */
export function readBill(details: string): QuotedBill {
  const field = labelledFields(details);
  const amount = (labels: string[]) => {
    const written = field(labels);
    if (written === null) return null;
    return (
      parseRupiah(
        written.replace(/(?<=\d)(?:[/)]|[,.\s]+(?:[A-Z]{3}|$)).*/is, '')
      ) ?? NaN
    );
  };
  const count = (labels: string[]) => parseInt(field(labels) ?? '', 10) || null;

  const figures: Figures = {
    billed: amount(LABELS.billed),
    fee: amount(LABELS.fee),
    total: amount(LABELS.total),
    figure: amount(LABELS.figure),
    penalty: amount(LABELS.penalty) ?? 0,
  };
  const isReadable = !Object.values(figures).includes(NaN);
  const isLone = figures.billed === null && figures.total === null;
  const period = field(LABELS.period) ?? '';
  const named = splitPeriods(period).length;
  return {
    customerName: tidyName(field(NAME_LABELS)),
    period: named > 0 ? period : '',
    months: count(LABELS.months) ?? (named || (count(LABELS.period) ?? 1)),
    penalty: figures.penalty || 0,
    adminFee: isReadable ? figures.fee : null,
    total: isReadable ? totalOf(figures) : null,
    loneFigure: isReadable && isLone ? figures.figure : null,
    ...readSupply(field),
    meterReading: field(LABELS.meter),
    members: count(LABELS.members),
  };
}
