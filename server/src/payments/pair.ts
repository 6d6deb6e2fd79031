import { SECOND_MS } from '@topup/contract';
import type { Row } from '../db/tables';
import { groupBy } from '../util/groupBy';
import type { Meant } from './meantDeposits';
import { BOOKING_LAG_MS, mayBeOneAccount, SAME_MOMENT_MS } from './sighting';
import type { PaidTime, Sighting } from './sighting';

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

/** Pairing widens its reach by half each round, so the nearest pair first with no list of all pairs. */
const REACHES_MS = [0, SAME_MOMENT_MS, BOOKING_LAG_MS];
for (let ms = SECOND_MS; ms < BOOKING_LAG_MS; ms *= 1.5) REACHES_MS.push(ms);
REACHES_MS.sort((a, b) => a - b);

type Timed = { sighting: PaidTime & { account: string } };

/** Runs of sightings that are timed alike, each in order of time. */
function inLanes<Item extends Timed>(items: Item[]): Item[][] {
  const lanes = groupBy(
    items.toSorted((a, b) => +a.sighting.paidFrom - +b.sighting.paidFrom),
    ({ sighting: it }) => [it.isDayOnly, it.isBooking, it.account].join()
  );
  return [...lanes.values()];
}

/** Pairs sightings with payments of the same method and amount: one to one, nearest first. */
export function pair(arrivals: Arrival[], candidates: Candidate[]): void {
  const free = new Set(candidates);
  const doubts: { arrival: Arrival; payment: Candidate }[] = [];
  const seenLanes = inLanes(
    candidates.flatMap((payment) =>
      payment.sightings.map((sighting) => ({ sighting, payment }))
    )
  );

  function sweep(
    fresh: Arrival[],
    seen: (typeof seenLanes)[number],
    reachMs: number
  ) {
    const reachOf = (later?: Timed) =>
      Math.min(
        reachMs,
        later?.sighting.isBooking ? BOOKING_LAG_MS : SAME_MOMENT_MS
      );
    let start = 0;
    for (const arrival of fresh) {
      const { sighting, meant } = arrival;
      const fromMs = +sighting.paidFrom - reachOf(arrival);
      const untilMs = +sighting.paidUntil + reachOf(seen[0]);
      for (let at = start; !arrival.payment; at += 1) {
        const next = seen[at];
        if (!next || +next.sighting.paidFrom > untilMs) break;
        if (!mayBeOneAccount(next.sighting.account, sighting.account)) return;
        const { payment } = next;
        if (!free.has(payment) || +next.sighting.paidUntil < fromMs) {
          if (at === start) start += 1;
        } else if (distanceMs(sighting, payment) <= reachMs) {
          if (!isForAnotherDeposit(meant, payment)) {
            arrival.payment = payment;
            free.delete(payment);
          } else if (mayBeLateBooking(sighting, payment)) {
            doubts.push({ arrival, payment });
          }
        }
      }
    }
  }

  const freshLanes = inLanes(arrivals);
  for (const reachMs of REACHES_MS) {
    for (const fresh of freshLanes) {
      for (const seen of seenLanes) sweep(fresh, seen, reachMs);
    }
  }
  for (const { arrival, payment } of doubts) {
    if (!arrival.payment && free.has(payment)) arrival.isInDoubt = true;
  }
}
