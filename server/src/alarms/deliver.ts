import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { DbAndClock } from '../db/database';
import { later } from '../util/time';
import type { Failure, Recipient } from './recipients';

/** Troubles that begin together share an SMS. */
const GATHER_MS = 5 * SECOND_MS;
const KEEP_EVENTS_MS = 30 * DAY_MS;

const IS_OF_OPEN_ALARM = sql<boolean>`(cause, subject, since) in (
  select cause, subject, since from alarms where since is not null
)`;

/** A try that may have arrived is repeated ever more seldom, since each may be one more copy. */
export function retryGapMs(
  { mayHaveGone }: Pick<Failure, 'mayHaveGone'>,
  { failures, doubts }: { failures: number; doubts: number }
): number {
  return mayHaveGone
    ? Math.min(2 * MINUTE_MS * 4 ** doubts, 4 * HOUR_MS)
    : Math.min(5 * SECOND_MS * 2 ** failures, MINUTE_MS);
}

export async function enrol({ db, now }: DbAndClock, { key }: Recipient) {
  const joinedSerial = sql<number>`(select coalesce(max(serial), 0) from alarm_events)`;
  await db
    .insertInto('alarmRecipients')
    .values({ key, joinedSerial, dueAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The try is committed before it is made, and counts as in doubt until its answer is known. */
function claimTry({ db, now }: DbAndClock, recipient: Recipient) {
  return db.transaction().execute(async (trx) => {
    const state = await trx
      .selectFrom('alarmRecipients')
      .selectAll()
      .where('key', '=', recipient.key)
      .where('dueAt', '<=', now())
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!state) return undefined;
    const untold = await trx
      .selectFrom('alarmEvents')
      .selectAll()
      .where('serial', '>', state.toldSerial)
      // A new recipient hears of what is still open, and not of the past.
      .where((eb) => eb('serial', '>', state.joinedSerial).or(IS_OF_OPEN_ALARM))
      .orderBy('serial')
      .execute();
    const [oldest] = untold;
    if (!oldest || later(oldest.createdAt, GATHER_MS) > now()) return undefined;
    const dueAt = later(now(), retryGapMs({ mayHaveGone: true }, state));
    await trx
      .updateTable('alarmRecipients')
      .set({ dueAt, doubts: state.doubts + 1 })
      .where('key', '=', recipient.key)
      .execute();
    return { state, events: recipient.choose(untold) };
  });
}

/** Tells a recipient all that it has not heard. Any number of processes may try at once. */
export async function deliver(
  parts: DbAndClock & { log: Logger },
  recipient: Recipient
): Promise<void> {
  const { db, now, log } = parts;
  const { key, channel } = recipient;
  const own = db.updateTable('alarmRecipients').where('key', '=', key);
  const claimed = await claimTry(parts, recipient);
  if (!claimed) return;
  const { state, events } = claimed;
  const failure = await recipient.tell(events);
  if (!failure) {
    const toldSerial = events.at(-1)?.serial;
    await own
      .set({ toldSerial, failures: 0, doubts: 0, dueAt: now() })
      .execute();
    return;
  }
  log.warn({ err: failure.cause, channel }, 'could not send an alert');
  if (failure.mayHaveGone) return;
  await own
    .set({
      failures: state.failures + 1,
      doubts: state.doubts,
      dueAt: later(now(), retryGapMs(failure, state)),
    })
    .execute();
}

export async function forgetOldEvents({ db, now }: DbAndClock): Promise<void> {
  await db
    .deleteFrom('alarmEvents')
    .where('createdAt', '<', later(now(), -KEEP_EVENTS_MS))
    .where((eb) => eb.not(IS_OF_OPEN_ALARM))
    .execute();
}
