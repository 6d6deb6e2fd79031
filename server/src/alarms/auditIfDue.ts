import { DAY_MS, HOUR_MS, MINUTE_MS } from '@topup/contract';
import { auditMoney } from '../books/audit';
import type { OpenDatabase } from '../db/database';
import { later } from '../util/time';
import type { Clock } from '../util/time';

const GAP_MIN_MS = 5 * MINUTE_MS;

/** The audit reads every row, so it rests this many times as long as it ran. */
const REST_FACTOR = 100;

/** After this, a run is taken to have died with its process. */
const RUN_MAX_MS = HOUR_MS;

export async function auditIfDue(
  { db, patiently }: OpenDatabase,
  now: Clock
): Promise<void> {
  const watch = db.updateTable('alarmWatch');
  const claimed = await watch
    .set({ auditDueAt: later(now(), RUN_MAX_MS) })
    .where('auditDueAt', '<=', now())
    .returning('holder')
    .executeTakeFirst();
  if (!claimed) return;

  const startMs = performance.now();
  const nextAt = () => {
    const restMs = REST_FACTOR * (performance.now() - startMs);
    return later(now(), Math.min(Math.max(restMs, GAP_MIN_MS), DAY_MS));
  };
  const findings = await patiently(auditMoney).catch(async (error: unknown) => {
    await watch.set({ hasAuditFailed: true, auditDueAt: nextAt() }).execute();
    throw error;
  });
  const auditBreaches = findings.reduce((sum, it) => sum + it.breaches, 0);
  await watch
    .set({ auditBreaches, hasAuditFailed: false, auditDueAt: nextAt() })
    .execute();
}
