import { DAY_MS } from '@topup/contract';
import type { Database } from '../db/database';
import { hashToken, newToken } from '../util/secrets';

export const SESSION_IDLE_MS = 30 * DAY_MS;

export interface Session {
  tokenHash: string;
  userId: string;
  lastUsedAt: Date;
  /** Null until the profile is set. Both are only a glance: decide under the row lock. */
  pinHash: string | null;
  pinLockedUntil: Date | null;
}

export async function startSession(
  db: Database,
  userId: string,
  now: Date
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function endSession(db: Database, session: Session) {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', session.tokenHash)
    .execute();
}

export async function endSessions(
  db: Database,
  userId: string,
  keep?: Session
) {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', keep?.tokenHash ?? '')
    .execute();
}
