import {
  FLAG_AFTER_MS,
  MINUTE_MS,
  nextJakartaMidnightMs,
} from '@topup/contract';
import type { Row } from '../db/tables';
import { later } from '../util/time';

/** A pending order that is left to the callback and to staff. */
export const NEVER = new Date('9999-01-01T00:00:00Z');

/** Suppliers want a minute between checks. */
export const FIRST_CHECK_MS = MINUTE_MS;
const LONGEST_GAP_MS = 3 * MINUTE_MS;
const FLAGGED_GAP_MS = 10 * MINUTE_MS;
const CHECKS_FOR_SN = 12;

/** Allows for the supplier's clock and for the request's own time. */
const MIDNIGHT_MARGIN_MS = 2 * MINUTE_MS;

type Schedule = Pick<
  Row<'transactions'>,
  'status' | 'attempts' | 'createdAt' | 'firstSentAt'
>;

/** After midnight in Jakarta, a supplier may take a check for a new purchase. */
export function mayCheck(order: Schedule, now: Date): boolean {
  const sentMs = (order.firstSentAt ?? now).getTime();
  const isSameDay =
    now.getTime() < nextJakartaMidnightMs(sentMs) - MIDNIGHT_MARGIN_MS;
  return (
    isSameDay && (order.status === 'pending' || order.attempts <= CHECKS_FOR_SN)
  );
}

export function nextCheckAt(order: Schedule, now: Date): Date | null {
  if (!mayCheck(order, now)) return order.status === 'pending' ? NEVER : null;
  const isFlagged = later(order.createdAt, FLAG_AFTER_MS) <= now;
  const gapMs = Math.min(order.attempts * FIRST_CHECK_MS, LONGEST_GAP_MS);
  return later(now, isFlagged ? FLAGGED_GAP_MS : gapMs);
}
