import { HOUR_MS } from '@topup/contract';
import { LRUCache } from 'lru-cache';
import { orBusy } from '../db/commit';
import type { Database } from '../db/database';
import { list, prepared } from '../db/prepared';
import { Refusal } from '../util/errors';
import { gather } from '../util/gather';
import { later } from '../util/time';
import type { Clock } from '../util/time';
import { SESSION_IDLE_MS } from './sessions';
import type { Session } from './sessions';

/** Coarse, so that an ordinary request writes nothing. */
const TOUCH_EVERY_MS = HOUR_MS;

const REMEMBERED_MAX = 20_000;

const selectSessions = prepared<[string[]], Session>(`
  select token_hash, user_id, last_used_at, pin_hash, pin_locked_until
  from sessions join users on users.id = user_id
  where token_hash = any(${list(1, 'text')})
`);

export type SessionReader = ReturnType<typeof sessionReader>;

export function sessionReader(db: Database, now: Clock) {
  const remembered = new LRUCache<string, Session>({ max: REMEMBERED_MAX });
  const find = gather(
    { groupSize: 256, groupsAtOnce: 1 },
    async (tokenHashes: string[]) => {
      const rows = await selectSessions(db, tokenHashes);
      const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
    }
  );
  const isIdleFor = ({ lastUsedAt }: Session, ms: number) =>
    later(lastUsedAt, ms) <= now();

  async function read(tokenHash: string): Promise<Session> {
    const session = await orBusy(find(tokenHash));
    if (!session || isIdleFor(session, SESSION_IDLE_MS)) {
      throw new Refusal('session_invalid');
    }
    if (isIdleFor(session, TOUCH_EVERY_MS)) {
      await orBusy(
        db
          .updateTable('sessions')
          .set({ lastUsedAt: now() })
          .where('tokenHash', '=', tokenHash)
          .execute()
      );
    }
    return session;
  }

  return {
    read,

    /** Saves a trip, but the session may have ended: the caller must confirm it. */
    async recall(tokenHash: string): Promise<Session> {
      const known = remembered.get(tokenHash);
      if (known && !isIdleFor(known, TOUCH_EVERY_MS)) return known;
      const session = await read(tokenHash);
      if (session.pinHash !== null) remembered.set(tokenHash, session);
      return session;
    },

    /** Reads it afresh, as the next `recall` then will. */
    confirm({ tokenHash }: Session): Promise<Session> {
      remembered.delete(tokenHash);
      return read(tokenHash);
    },
  };
}
