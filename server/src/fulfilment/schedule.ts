import {
  FLAG_AFTER_MS,
  MINUTE_MS,
  nextJakartaMidnightMs,
  SECOND_MS,
} from '@topup/contract';
import type { Lane } from '../db/tables';
import type { CheckTerms } from '../suppliers/port';
import { later } from '../util/time';
import type { AttemptChanges } from './caseFile';
import { isFlagged } from './flags';
import { codeOf } from './sn';
import type { Hearing } from './weigh';

/** After this the customer has left, so a sale that was never sent is refunded. */
export const SEND_WITHIN_MS: Record<Lane, number> = {
  single: 2 * MINUTE_MS,
  batch: 30 * MINUTE_MS,
};

const SEND_AGAIN_MS = SECOND_MS;
const THROTTLED_CHECK_MS = 5 * SECOND_MS;
const RESENDS_MAX = 2;

/** Closer than this, a supplier may process two calls about one order twice. */
export const FIRST_CHECK_MS = MINUTE_MS;
const LONGEST_GAP_MS = 3 * MINUTE_MS;
const FLAGGED_GAP_MS = 10 * MINUTE_MS;
const CHECKS_FOR_SN = 12;

/** Allows for the supplier's clock and for the request's own time. */
const MIDNIGHT_MARGIN_MS = 30 * SECOND_MS;
const LAST_CHECK_BEFORE_MIDNIGHT_MS = MINUTE_MS;

/** A bill is paid only on the date of its inquiry. */
export function expiryOf(lane: Lane, isBill: boolean, now: Date): Date {
  const limitMs = isBill ? nextJakartaMidnightMs(now.getTime()) : Infinity;
  return new Date(Math.min(now.getTime() + SEND_WITHIN_MS[lane], limitMs));
}

/** After midnight in Jakarta, a supplier may take a known reference for a new purchase. */
function isSameDay(firstSentAt: Date, now: Date): boolean {
  const midnightMs = nextJakartaMidnightMs(firstSentAt.getTime());
  return now.getTime() < midnightMs - MIDNIGHT_MARGIN_MS;
}

export function mayCheck(
  terms: CheckTerms | null,
  firstSentAt: Date,
  now: Date
): boolean {
  if (!terms) return false;
  return terms.knownForMs === null
    ? isSameDay(firstSentAt, now)
    : now < later(firstSentAt, terms.knownForMs);
}

/** Never once staff may be settling it. */
export function mayResend(createdAt: Date, firstSentAt: Date, now: Date) {
  return now < later(createdAt, FLAG_AFTER_MS) && isSameDay(firstSentAt, now);
}

/** After the gap, or sooner if that is the day's last chance. */
export function checkTime(
  terms: CheckTerms | null,
  now: Date,
  gapMs: number
): Date {
  if (terms?.gapMs) return later(now, Math.max(gapMs, terms.gapMs));
  const lastChanceInMs =
    nextJakartaMidnightMs(now.getTime()) -
    LAST_CHECK_BEFORE_MIDNIGHT_MS -
    now.getTime();
  return later(
    now,
    lastChanceInMs > 0 ? Math.min(gapMs, lastChanceInMs) : gapMs
  );
}

function nextCheck(
  { sale, attempt, report, source, terms = null }: Hearing,
  now: Date
) {
  const isThrottled = report.evidence === 'throttled';
  const isAnswered = source === 'check' && !report.fault && !isThrottled;
  const checks = attempt.checks + (isAnswered ? 1 : 0);
  const gapMs = isThrottled
    ? THROTTLED_CHECK_MS
    : Math.min((checks + 1) * FIRST_CHECK_MS, LONGEST_GAP_MS);
  return {
    checks,
    dueAt: checkTime(terms, now, isFlagged(sale, now) ? FLAGGED_GAP_MS : gapMs),
  };
}

export const NO_STEP = { step: 'check', dueAt: null } as const;

/** An attempt's next call, given the case as the report has left it. */
export function nextStep(hearing: Hearing, now: Date): AttemptChanges {
  const { sale, attempt, report, source, call, terms = null } = hearing;
  const awaitsSn =
    sale.status === 'success' &&
    !codeOf(sale) &&
    attempt.checks < CHECKS_FOR_SN;
  if (attempt.drewDuplicate || !(sale.status === 'pending' || awaitsSn)) {
    return NO_STEP;
  }
  // Only the answer to the latest call sets the next one.
  if (call !== attempt.calls) return awaitsSn ? { step: 'check' } : {};

  const { evidence } = report;
  const isPending = sale.status === 'pending';
  const sendIn = (waitMs: number) =>
    ({ step: 'send', dueAt: later(now, waitMs) }) as const;
  if (isPending && source === 'send' && evidence === 'never_sent') {
    const unsent = { calls: 0, firstSentAt: null, repeatNumber: null };
    return { ...sendIn(SEND_AGAIN_MS), ...unsent, status: 'unsent' };
  }
  const firstSentAt = attempt.firstSentAt ?? now;
  const gapMs = terms?.gapMs ?? 0;
  const checkBuys = terms?.isResend === true && !attempt.isAcknowledged;
  const maySend =
    isPending &&
    !attempt.isInherited &&
    mayResend(sale.createdAt, firstSentAt, now);
  if (maySend && source !== 'check') {
    if (evidence === 'never_sent') return sendIn(SEND_AGAIN_MS);
    if (evidence === 'throttled') return sendIn(Math.max(SEND_AGAIN_MS, gapMs));
  }
  const isLost = checkBuys || (source === 'check' && evidence === 'not_found');
  if (maySend && isLost && attempt.resends < RESENDS_MAX) {
    const waitMs = evidence === 'never_sent' ? 0 : gapMs;
    return { ...sendIn(waitMs), resends: attempt.resends + 1 };
  }
  const next = nextCheck(hearing, now);
  return !checkBuys && mayCheck(terms, firstSentAt, next.dueAt)
    ? next
    : NO_STEP;
}
