import type { Instant } from '@topup/contract';

let offsetMs = 0;

/** The phone's own clock may be hours wrong. */
export function serverNowMs(): number {
  return Date.now() + offsetMs;
}

export function noteServerTime(serverTime: Instant, sentAtMs: number): void {
  const receivedAtMs = Date.now();
  const earliestOffsetMs = Date.parse(serverTime) - receivedAtMs;
  const latestOffsetMs = earliestOffsetMs + (receivedAtMs - sentAtMs);
  // An offset that the reply agrees with is kept, so a slow reply never turns a countdown back.
  if (offsetMs < earliestOffsetMs || offsetMs > latestOffsetMs) {
    offsetMs = earliestOffsetMs;
  }
}
