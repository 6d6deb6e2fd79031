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
