import { DAY_MS } from '@topup/contract';
import { sql } from 'kysely';
import { SESSION_IDLE_MS } from '../accounts/sessions';
import type { Context } from '../context';
import { later } from '../util/time';

/** Removes rows that can no longer affect anything. */
export async function sweepExpired({ db, now }: Context): Promise<void> {
  const dayAgo = later(now(), -DAY_MS);
  const sweeps = [
    db.deleteFrom('rateLimits').where('resetsAt', '<', now()),
    db.deleteFrom('signInCodes').where('expiresAt', '<', now()),
    db.deleteFrom('staffSessions').where('expiresAt', '<', now()),
    db.deleteFrom('supplierQuestions').where('askedAt', '<', dayAgo),
    db
      .deleteFrom('workers')
      .where('seenAt', '<', sql<Date>`now() - interval '1 hour'`),
    db.deleteFrom('reservedAmounts').where('reservedUntil', '<', dayAgo),
    db
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', later(now(), -SESSION_IDLE_MS)),
  ];
  for (const sweep of sweeps) await sweep.execute();
}
