import { DAY_MS, HOUR_MS } from '@topup/contract';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { list, prepared } from '../db/prepared';
import { Refusal } from '../errors';
import { gather } from '../util/gather';
import { hashToken, newToken } from '../util/secrets';
import { later } from '../util/time';

export const SESSION_IDLE_MS = 30 * DAY_MS;

/** Coarse, so that an ordinary request writes nothing. */
const TOUCH_EVERY_MS = HOUR_MS;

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

const selectSessions = prepared<[string[]], Session>(`
  select token_hash, user_id, last_used_at, pin_hash, pin_locked_until
  from sessions join users on users.id = user_id
  where token_hash = any(${list(1, 'text')})
`);

export function sessionReader({ db, now }: Context) {
  const find = gather(
    { groupSize: 256, groupsAtOnce: 1 },
    async (tokenHashes: string[]) => {
      const rows = await selectSessions(db, tokenHashes);
      const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
    }
  );

  return async (token: string): Promise<Session> => {
    const session = await find(hashToken(token));
    if (!session || later(session.lastUsedAt, SESSION_IDLE_MS) <= now()) {
      throw new Refusal('session_invalid');
    }
    if (later(session.lastUsedAt, TOUCH_EVERY_MS) <= now()) {
      await db
        .updateTable('sessions')
        .set({ lastUsedAt: now() })
        .where('tokenHash', '=', session.tokenHash)
        .execute();
    }
    return session;
  };
}
