import type { BankMethod } from '@topup/contract';
import { addDays, lastDayUpTo } from './cells';

/** Money that came in, as a statement shows it. Days and times are Jakarta's. */
export interface CreditRow {
  /** Empty where the statement names none. */
  account: string;
  /** The day that it was booked, or null while it is pending. */
  day: string | null;
  time: string | null;
  /** The day that it was paid, where the bank's part of the text names one. */
  paidOn: string | null;
  sen: number;
  text: string;
  /** The bank's number for it, which need not be unique. */
  id: string;
}

export interface Statement {
  method: BankMethod;
  layout: string;
  credits: CreditRow[];
}

// Payers write part of the text, so each pattern holds on to what the bank writes first.
const NOT_DEPOSITS: [RegExp, string][] = [
  [
    /^(bunga( rekening| tabungan| giro)?|jasa giro( ?\/ ?bunga)?|interest( on account)?)$/i,
    'interest',
  ],
  [/^KR OTOMATIS (TANGGAL ?: ?\d\d\/\d\d )?MID\b/i, 'QRIS settlement'],
];
const BCA_PAID_ON =
  /^(?:TRSF E-BANKING|BI-FAST|SWITCHING) CR (?:(\d\d)\/?(\d\d)\/[A-Z]{4,5}\/|TANGGAL ?: ?(\d\d)\/(\d\d))/i;
const BOOKING_LAG_MAX_DAYS = 14;

export function whyNotDeposit({ text, sen }: CreditRow): string | undefined {
  const known = NOT_DEPOSITS.find(([pattern]) => pattern.test(text))?.[1];
  return known ?? (sen % 100 === 0 ? undefined : 'it has sen');
}

/** `bookedBy` is the row's own day, or the latest that a pending row can have. */
export function paidDayIn(
  method: BankMethod,
  text: string,
  bookedBy: string,
  isPending = false
): string | null {
  const named = method === 'bank_bca' && BCA_PAID_ON.exec(text);
  if (!named) return null;
  const [day, month] = named.slice(1).filter(Boolean).map(Number);
  const paidOn = lastDayUpTo(bookedBy, month ?? 0, day ?? 0);
  const earliest = addDays(bookedBy, -BOOKING_LAG_MAX_DAYS);
  return paidOn && (isPending || paidOn >= earliest) ? paidOn : null;
}
