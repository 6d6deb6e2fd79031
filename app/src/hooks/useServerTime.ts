import { SECOND_MS } from '@topup/contract';
import type { Instant } from '@topup/contract';
import { useSyncExternalStore } from 'react';
import { serverNowMs } from '../services/serverClock';

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function onEachSecond(listener: () => void): () => void {
  listeners.add(listener);
  ticker ??= setInterval(() => listeners.forEach((tell) => tell()), SECOND_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(ticker);
    ticker = undefined;
  };
}

/** Derives a value from the server's time, and re-renders only when that value changes. */
export function useServerTime<Value extends string | number | boolean>(
  derive: (nowMs: number) => Value
): Value {
  return useSyncExternalStore(onEachSecond, () => derive(serverNowMs()));
}

export function useHasPassed(instant: Instant | undefined): boolean {
  return useServerTime(
    (nowMs) => instant !== undefined && nowMs >= Date.parse(instant)
  );
}
