import { HOUR_MS, isClosedAt, MINUTE_MS } from '@topup/contract';
import type { Row } from '../db/tables';
import { TIMINGS } from './causes';
import type { Trouble } from './causes';

export type Alarm = Row<'alarms'>;
export type AlarmEvent = Omit<Row<'alarmEvents'>, 'serial' | 'id'>;

export interface Step {
  /** The same object if nothing has changed, and none once it is forgotten. */
  alarm?: Alarm;
  event?: AlarmEvent;
}

const NIGHT = { from: '21:00', until: '07:00' };
const TELL_AGAIN_AFTER_MS = HOUR_MS;
const RELAPSE_WITHIN_MS = HOUR_MS;
const CALM_AFTER_RELAPSE_MS = 15 * MINUTE_MS;

const mayTell = (isUrgent: boolean, now: Date) =>
  isUrgent || !isClosedAt(NIGHT, +now);

/** A trouble that has come back must next stay away twice as long as it just did. */
function appear(known: Alarm | undefined, trouble: Trouble, now: Date): Alarm {
  const { cause, subject } = trouble;
  const { calmMs, isUrgent } = TIMINGS[cause];
  const twiceMs = known ? 2 * (+now - +known.changedAt) : 0;
  const atLeast = (leastMs: number) =>
    Math.max(leastMs, Math.min(twiceMs, RELAPSE_WITHIN_MS));
  const back = { isPresent: true, changedAt: now };
  if (known?.since) return { ...known, ...back, calmMs: atLeast(known.calmMs) };
  return {
    ...back,
    cause,
    subject,
    since: now,
    lastedMs: 0,
    calmMs: known ? atLeast(Math.max(calmMs, CALM_AFTER_RELAPSE_MS)) : calmMs,
    isUrgent,
    toldAt: null,
    toldMark: 0,
  };
}

function eventOf(
  type: AlarmEvent['type'],
  { cause, subject, since }: Alarm,
  now: Date,
  { detail, figure }: Partial<Trouble> = {}
): AlarmEvent {
  return {
    type,
    cause,
    subject,
    detail: detail ?? null,
    figure: figure ?? null,
    since: since ?? now,
    createdAt: now,
  };
}

export function whilePresent(
  known: Alarm | undefined,
  trouble: Trouble,
  now: Date,
  isCovered = false
): Step {
  const alarm = known?.isPresent ? known : appear(known, trouble, now);
  const { toldAt, toldMark, lastedMs, changedAt } = alarm;
  const { mark = 0, canWait } = trouble;
  const timing = TIMINGS[trouble.cause];
  const isUrgent = timing.isUrgent && !canWait;
  const isDue = toldAt
    ? mark > toldMark && +now - +toldAt >= TELL_AGAIN_AFTER_MS
    : lastedMs + (+now - +changedAt) >= timing.afterMs;
  if (isDue && !isCovered && mayTell(isUrgent, now)) {
    return {
      alarm: { ...alarm, isUrgent, toldAt: now, toldMark: mark },
      event: eventOf(toldAt ? 'worsened' : 'raised', alarm, now, trouble),
    };
  }
  // Better is not told, but worse after better is.
  return { alarm: mark < toldMark ? { ...alarm, toldMark: mark } : alarm };
}

export function whileAbsent(alarm: Alarm, now: Date): Step {
  const unchangedMs = +now - +alarm.changedAt;
  if (alarm.isPresent) {
    const lastedMs = alarm.lastedMs + unchangedMs;
    return { alarm: { ...alarm, isPresent: false, changedAt: now, lastedMs } };
  }
  if (!alarm.since) return unchangedMs < RELAPSE_WITHIN_MS ? { alarm } : {};
  if (unchangedMs < alarm.calmMs) return { alarm };
  if (!alarm.toldAt) return {};
  if (!mayTell(alarm.isUrgent, now)) return { alarm };
  return {
    alarm: { ...alarm, since: null, toldAt: null },
    event: eventOf('cleared', alarm, now),
  };
}
