import { SECOND_MS } from '@topup/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { Refusal } from '../util/errors';
import { later } from '../util/time';

export interface RateLimit {
  /** Never personal: hash a phone number or an address first. */
  key: string;
  allowed: number;
  windowMs: number;
}

/** Uses up one try, or refuses with the time until the window ends. */
export async function spendTry(
  db: Database,
  { key, allowed, windowMs }: RateLimit,
  now: Date
): Promise<void> {
  const isOver = sql`(rate_limits.resets_at <= ${now} or rate_limits.used = 0)`;
  const { used, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ key, used: 1, resetsAt: later(now, windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${isOver} then 1 else rate_limits.used + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      })
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used <= allowed) return;
  throw new Refusal('rate_limited', {
    retryAfterSeconds: Math.ceil(
      (resetsAt.getTime() - now.getTime()) / SECOND_MS
    ),
  });
}

export async function returnTry(db: Database, { key }: RateLimit) {
  await db
    .updateTable('rateLimits')
    .set((eb) => ({ used: eb('used', '-', 1) }))
    .where('key', '=', key)
    .where('used', '>', 0)
    .execute();
}
