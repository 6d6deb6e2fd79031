import { useEffect } from 'react';
import { toApiError } from '../services/api/toApiError';
import { useConnection } from '../stores/connection';
import { useLatest } from './useLatest';

/**
 * Runs `poll` at once and then `gapMs` after each run ends, so a slow link
 * never piles up requests. A null gap or the background pauses it, and a
 * reconnect hurries it.
 */
export function usePolling(
  poll: () => Promise<unknown>,
  gapMs: number | null
): void {
  const latestPoll = useLatest(poll);
  const isInForeground = useConnection((state) => state.isInForeground);
  const isOffline = useConnection((state) => state.isOffline);

  useEffect(() => {
    if (gapMs === null || !isInForeground) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const run = async () => {
      await latestPoll.current().catch(toApiError);
      if (!isStopped) timer = setTimeout(run, gapMs);
    };
    void run();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [gapMs, isInForeground, isOffline, latestPoll]);
}
