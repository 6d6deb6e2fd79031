import type { Account, Subject } from './port';

export function fullDestination(
  { zoneSeparator }: Account,
  { destination, zoneId }: Subject
): string {
  return zoneId ? destination + zoneSeparator + zoneId : destination;
}

/** Nothing for what can't be a reference of ours. */
export function readReference(written = ''): number | undefined {
  return /^\d{1,15}$/.test(written) ? Number(written) : undefined;
}
