import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@topup/contract';
import { auditIfDue } from '../alarms/auditIfDue';
import { DatabaseAlarm } from '../alarms/databaseAlarm';
import { deliver, enrol } from '../alarms/deliver';
import { keepWatch, leaveWatch } from '../alarms/keepWatch';
import { recipientsOf } from '../alarms/recipients';
import type { Recipient } from '../alarms/recipients';
import type { Context } from '../context';
import type { OpenDatabase } from '../db/database';
import { repeating } from './pump';
import type { Workers } from './startWorkers';

const EVERY_MS = 2 * SECOND_MS;
const AUDIT_POLL_MS = 10 * SECOND_MS;

/** An audit only reads, so a stop need not see a long one out. */
const AUDIT_GRACE_MS = 10 * SECOND_MS;

function watcher(context: Context, id: string, recipients: Recipient[]) {
  const databaseAlarm = new DatabaseAlarm(context, recipients);
  let hasWatch = false;
  return async () => {
    try {
      const events = await databaseAlarm.tryDatabase(() =>
        keepWatch(context, id)
      );
      hasWatch = events !== null;
      for (const { type, cause, subject } of events ?? [])
        context.log.warn({ type, cause, subject }, 'alert');
    } catch (error) {
      // The others are as blind, but one voice is enough.
      if (hasWatch) await databaseAlarm.noteDown();
      throw error;
    }
  };
}

/** Every process takes part, with workers or without, so that their absence is told too. */
export async function withAlarms(
  context: Context,
  database: OpenDatabase,
  start: () => Promise<Workers> | Workers
): Promise<Workers> {
  const { db, now, log, settings } = context;
  if (!settings.alarms) return start();
  const id = randomUUID();
  const recipients = recipientsOf(settings, settings.alarms);
  for (const recipient of recipients) await enrol(context, recipient);
  const workers = await start();

  const audit = repeating(() => auditIfDue(database, now), AUDIT_POLL_MS, log);
  const watch = repeating(watcher(context, id, recipients), EVERY_MS, log);
  const couriers = recipients.map((recipient) =>
    repeating(() => deliver(context, recipient), EVERY_MS, log)
  );
  const pumps = [audit, watch, ...couriers];
  for (const pump of pumps) pump.wake();

  return {
    wake: workers.wake,
    async runDue() {
      await workers.runDue();
      for (const pump of pumps) await pump.drain();
    },
    async stop() {
      const left = watch
        .stop()
        .then(() => leaveWatch(db, id))
        .catch((err: unknown) =>
          log.warn({ err }, 'could not leave the watch')
        );
      await Promise.all([
        left,
        workers.stop(),
        Promise.race([audit.stop(), sleep(AUDIT_GRACE_MS, 0, { ref: false })]),
        ...couriers.map((courier) => courier.stop()),
      ]);
    },
  };
}
