import type { Database } from '../../server/src/db/database';
import type { Clock } from '../../server/src/util/time';
import { readState } from './store';
import type { Store } from './store';

/** The real time plus an offset that only grows, and that every process shares. */
export function sandboxClock(store: Store, realNowMs: () => number) {
  let offsetMs = 0;
  const follow = (state: { clockOffsetMs: number }) => {
    offsetMs = Math.max(offsetMs, state.clockOffsetMs);
  };
  return {
    now: () => new Date(realNowMs() + offsetMs),
    follow,
    async advance(byMs: number): Promise<void> {
      follow(
        await store
          .updateTable('sandboxState')
          .set((eb) => ({ clockOffsetMs: eb('clockOffsetMs', '+', byMs) }))
          .returning('clockOffsetMs')
          .executeTakeFirstOrThrow()
      );
    },
  };
}

/** For a command: the real time, or the sandbox's where the database is one. */
export async function storedClock(db: Database): Promise<Clock> {
  const marked = await db
    .selectFrom('installation')
    .select('mode')
    .executeTakeFirst();
  const store = db as unknown as Store;
  const clock = sandboxClock(store, Date.now);
  if (marked?.mode === 'sandbox') clock.follow(await readState(store));
  return clock.now;
}
