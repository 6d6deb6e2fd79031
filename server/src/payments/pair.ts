import { DAY_MS } from '@topup/contract';
import type { Row } from '../db/tables';
import { groupBy } from '../util/groupBy';
import type { Meant } from './meantDeposits';
import { BOOKING_LAG_MS, mayBeOneAccount, SAME_MOMENT_MS } from './sighting';
import type { Sighting } from './sighting';

/** A payment that this source has not yet reported. */
export type Candidate = Row<'payments'> & { sightings: Row<'sightings'>[] };

/** A sighting that is new, and what becomes of it. */
export interface Arrival {
  sighting: Sighting;
  meant: Meant;
  /** The payment that it is one more sighting of. */
  payment?: Candidate;
  /** It may be new money, or the late booking of another deposit's. */
  isInDoubt?: boolean;
}

function gapMs(fresh: Sighting, seen: Row<'sightings'>): number {
  const [earlier, later] =
    fresh.paidFrom < seen.paidFrom ? [fresh, seen] : [seen, fresh];
  const gap = Math.max(+later.paidFrom - +earlier.paidUntil, 0);
  if (fresh.source === seen.source) {
    // Two layouts of one statement agree on the day.
    const slackMs = fresh.isDayOnly || seen.isDayOnly ? 0 : SAME_MOMENT_MS;
    return gap <= slackMs ? gap : Infinity;
  }
  const reachMs = later.isBooking ? BOOKING_LAG_MS : SAME_MOMENT_MS;
  return gap <= reachMs ? gap : Infinity;
}

function distanceMs(fresh: Sighting, { sightings }: Candidate): number {
  return sightings.every(({ account }) =>
    mayBeOneAccount(account, fresh.account)
  )
    ? Math.min(...sightings.map((seen) => gapMs(fresh, seen)))
    : Infinity;
}

function isForAnotherDeposit(
  { deposits, isByReference }: Meant,
  payment: Candidate
): boolean {
  if (deposits.length === 0) return false;
  // Where staff put a transfer does not change which total its sightings show.
  const own =
    payment.sightings.find(({ depositId }) => depositId)?.depositId ??
    (isByReference ? payment.depositId : null);
  return own
    ? deposits.every(({ id }) => id !== own)
    : deposits.every(({ createdAt }) => payment.receivedAt < createdAt);
}

function mayBeLateBooking(fresh: Sighting, { sightings }: Candidate): boolean {
  const isVague = (it: Pick<Sighting, 'isDayOnly' | 'isBooking'>) =>
    it.isDayOnly && it.isBooking;
  return isVague(fresh) || sightings.every(isVague);
}

const dayOf = (at: Date) => Math.floor(+at / DAY_MS);

/** Every pair within reach, nearest first. */
function pairsWithin(
  reachMs: number,
  arrivals: Arrival[],
  candidates: Candidate[]
) {
  const byDay = groupBy(candidates, ({ paidAt }) => dayOf(paidAt));
  const days = Math.ceil(reachMs / DAY_MS) + 1;
  const pairs = [];
  for (const arrival of arrivals) {
    const day = dayOf(arrival.sighting.paidUntil);
    for (let near = day - days; near <= day + days; near += 1) {
      for (const payment of byDay.get(near) ?? []) {
        const ms = distanceMs(arrival.sighting, payment);
        if (ms <= reachMs) pairs.push({ arrival, payment, ms });
      }
    }
  }
  return pairs.sort(
    (a, b) => a.ms - b.ms || +a.payment.paidAt - +b.payment.paidAt
  );
}

/** Pairs sightings with payments of the same method and amount: one to one, nearest first. */
export function pair(arrivals: Arrival[], candidates: Candidate[]): void {
  const free = new Set(candidates);
  const doubts = [];
  // Most pair within the hour, which leaves few for the wider search.
  for (const reachMs of [SAME_MOMENT_MS, BOOKING_LAG_MS]) {
    const single = arrivals.filter(({ payment }) => !payment);
    for (const found of pairsWithin(reachMs, single, [...free])) {
      const { arrival, payment } = found;
      if (arrival.payment || !free.has(payment)) continue;
      if (!isForAnotherDeposit(arrival.meant, payment)) {
        arrival.payment = payment;
        free.delete(payment);
      } else if (mayBeLateBooking(arrival.sighting, payment)) {
        doubts.push(found);
      }
    }
  }
  for (const { arrival, payment } of doubts) {
    if (!arrival.payment && free.has(payment)) arrival.isInDoubt = true;
  }
}
