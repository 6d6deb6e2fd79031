import { sql } from 'kysely';
import type { Database, Trx } from '../db/database';
import { keyOf, TIMINGS } from './causes';
import type { Trouble } from './causes';
import { findTroubles } from './findTroubles';
import type { Looking } from './findTroubles';
import { whileAbsent, whilePresent } from './step';
import type { Alarm, AlarmEvent, Step } from './step';

/** One process keeps the watch until it stops or falls silent. The row stays locked until the commit. */
async function holdWatch(trx: Trx, holder: string): Promise<boolean> {
  const held = await trx
    .updateTable('alarmWatch')
    .set({ holder, heldUntil: sql`now() + interval '15 seconds'` })
    .where((eb) =>
      eb('holder', '=', holder).or('heldUntil', '<=', sql<Date>`now()`)
    )
    .returning('holder')
    .executeTakeFirst();
  return held !== undefined;
}

export async function leaveWatch(db: Database, holder: string): Promise<void> {
  await db
    .updateTable('alarmWatch')
    .set({ heldUntil: sql`now()` })
    .where('holder', '=', holder)
    .execute();
}

export async function storeAlarm(db: Database, alarm: Alarm): Promise<void> {
  await db
    .insertInto('alarms')
    .values(alarm)
    .onConflict((conflict) =>
      conflict.columns(['cause', 'subject']).doUpdateSet(alarm)
    )
    .execute();
}

function stepAll(known: Alarm[], troubles: Trouble[], now: Date) {
  const before = new Map(known.map((alarm) => [keyOf(alarm), alarm]));
  const present = new Set(troubles.map(keyOf));
  const steps = new Map<string, Step>();
  for (const [key, alarm] of before) {
    if (!present.has(key)) steps.set(key, whileAbsent(alarm, now));
  }
  for (const trouble of troubles) {
    const { coveredBy: cause } = TIMINGS[trouble.cause];
    const worse = cause && keyOf({ ...trouble, cause });
    const isCovered = Boolean(
      worse && (present.has(worse) || steps.get(worse)?.alarm?.since)
    );
    const key = keyOf(trouble);
    steps.set(key, whilePresent(before.get(key), trouble, now, isCovered));
  }
  return [...steps].map(([key, step]) => ({ ...step, was: before.get(key) }));
}

/** Looks for trouble, and stores what is to be told. Null while another process has the watch. */
export function keepWatch(
  { db, now, settings }: Looking,
  holder: string
): Promise<AlarmEvent[] | null> {
  return db.transaction().execute(async (trx) => {
    if (!(await holdWatch(trx, holder))) return null;
    const troubles = await findTroubles({ db: trx, now, settings });
    const known = await trx.selectFrom('alarms').selectAll().execute();
    const steps = stepAll(known, troubles, now());
    for (const { alarm, was } of steps) {
      if (alarm) {
        if (alarm !== was) await storeAlarm(trx, alarm);
      } else if (was) {
        await trx
          .deleteFrom('alarms')
          .where((eb) => eb.and({ cause: was.cause, subject: was.subject }))
          .execute();
      }
    }
    const events = steps.flatMap(({ event }) => event ?? []);
    if (events.length > 0)
      await trx.insertInto('alarmEvents').values(events).execute();
    return events;
  });
}
