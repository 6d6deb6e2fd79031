import type { ClosedHours } from './api/catalogue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './limits';

const WIB_OFFSET_MS = 7 * HOUR_MS;

function msIntoJakartaDay(atMs: number): number {
  return (atMs + WIB_OFFSET_MS) % DAY_MS;
}

export function startOfJakartaDayMs(atMs: number): number {
  return atMs - msIntoJakartaDay(atMs);
}

export function nextJakartaMidnightMs(atMs: number): number {
  return startOfJakartaDayMs(atMs) + DAY_MS;
}

function timeOfDayMs(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

export function isClosedAt(hours: ClosedHours | null, atMs: number): boolean {
  if (!hours) return false;
  const now = msIntoJakartaDay(atMs);
  const from = timeOfDayMs(hours.from);
  const until = timeOfDayMs(hours.until);
  return from <= until
    ? now >= from && now < until
    : now >= from || now < until;
}
