import { DAY_MS, HOUR_MS } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import type { Trx } from '../db/database';
import type { Row, Source } from '../db/tables';

/** Two sources' clocks and delays differ by no more. */
export const SAME_MOMENT_MS = HOUR_MS;
export const BOOKING_LAG_MS = 5 * DAY_MS;

export type Sighting = Omit<
  Row<'sightings'>,
  'id' | 'paymentId' | 'depositId' | 'seenAt'
> & { method: DepositMethod; amount: Rupiah };

export type PaidTime = Pick<
  Sighting,
  'paidFrom' | 'paidUntil' | 'isDayOnly' | 'isBooking'
>;

/** What a source says that knows the moment of a payment. */
export interface PaymentReport {
  key: string;
  method: DepositMethod;
  amount: Rupiah;
  paidAt: Date;
  account?: string;
  reference?: string | null;
  payer?: string | null;
}

export function sightingOf(source: Source, report: PaymentReport): Sighting {
  return {
    source,
    layout: '',
    key: report.key,
    method: report.method,
    account: report.account ?? '',
    amount: report.amount,
    paidFrom: report.paidAt,
    paidUntil: report.paidAt,
    isDayOnly: false,
    isBooking: false,
    reference: report.reference ?? null,
    payer: report.payer ?? null,
  };
}

export function mayBeOneAccount(first: string, second: string): boolean {
  return !first || !second || first === second;
}

/** The money had come by the earliest time that is named. People mistype, so a hand record counts last. */
export function bestTimed<Seen extends PaidTime & { source: Source }>(
  sightings: Seen[]
): Seen {
  const byHand = (seen: Seen) => Number(seen.source === 'hand');
  return sightings.toSorted(
    (a, b) => byHand(a) - byHand(b) || +a.paidUntil - +b.paidUntil
  )[0] as Seen;
}

/**
 * Whatever pairs, credits or dismisses a payment holds its amount's lock, taken
 * before any user's. So two sightings of one payment are never weighed at once.
 */
export async function lockAmounts(trx: Trx, amounts: Rupiah[]): Promise<void> {
  const inOrder = [...new Set(amounts)].sort((a, b) => a - b);
  await sql`
    select pg_advisory_xact_lock(hashtextextended('payments of ' || amount, 0))
    from unnest(${inOrder}::bigint[]) amount
  `.execute(trx);
}
