import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import type { Cause } from '../db/tables';

export interface Timing {
  /** How long it must have been present, in all, before anyone is told. */
  afterMs: number;
  /** How long it must stay away before the all-clear. */
  calmMs: number;
  /** Otherwise it waits for the morning. */
  isUrgent: boolean;
  /** It goes untold while its subject has this worse trouble. */
  coveredBy?: Cause;
}

const HALF_MINUTE_MS = 30 * SECOND_MS;

const OUTAGE = {
  afterMs: HALF_MINUTE_MS,
  calmMs: 5 * MINUTE_MS,
  isUrgent: true,
};
const URGENT = { afterMs: 0, calmMs: MINUTE_MS, isUrgent: true };
/** Staff who are at their desks get to it first. */
const CHORE = { afterMs: 15 * MINUTE_MS, calmMs: HOUR_MS, isUrgent: false };
/** A refill is no chance event, so it needs little watching. */
const FUNDS = { calmMs: 20 * SECOND_MS, isUrgent: true };

export const TIMINGS: Record<Cause, Timing> = {
  database_down: { ...OUTAGE, afterMs: MINUTE_MS },
  no_worker: OUTAGE,
  audit_breach: URGENT,
  audit_failed: CHORE,
  supplier_down: OUTAGE,
  supplier_empty: { ...FUNDS, afterMs: 0 },
  supplier_low: {
    ...FUNDS,
    afterMs: HALF_MINUTE_MS,
    coveredBy: 'supplier_empty',
  },
  sales_flagged: URGENT,
  // A second source often settles it within seconds.
  payments_held: { ...URGENT, afterMs: HALF_MINUTE_MS },
  source_quiet: URGENT,
  feed_held: URGENT,
  sms_budget: URGENT,
  office_alerts: CHORE,
  pin_resets: CHORE,
  payouts: CHORE,
  problems_reported: CHORE,
};

/** Something that needs a person, as seen just now. Nothing in it is personal. */
export interface Trouble {
  cause: Cause;
  subject: string;
  /** A supplier's fault. */
  detail?: string;
  /** A count, a balance or a percentage, as the cause has it. */
  figure?: number | null;
  /** Rises when there is more to tell, such as a newer item in a queue. */
  mark?: number;
  /** Whatever its cause, this one can wait for the morning. */
  canWait?: boolean;
}

export function keyOf({ cause, subject }: Pick<Trouble, 'cause' | 'subject'>) {
  return `${cause} ${subject}`;
}
