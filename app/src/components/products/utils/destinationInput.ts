import { cleanPasted } from '@topup/contract';
import type { DestinationKind } from '@topup/contract';

export const INPUT_MODES = {
  phone: 'tel',
  digits: 'numeric',
  serial: 'numeric',
  text: 'text',
} as const satisfies Record<DestinationKind, string>;

/** Games show, and people paste, "12345678 (1234)". */
export function splitUserAndZone(
  typed: string
): { destination: string; zoneId: string } | null {
  const [, destination, zoneId] =
    /^([^\s()]+)\s*\(\s*([^\s()]+)\s*\)$/.exec(cleanPasted(typed)) ?? [];
  return destination && zoneId ? { destination, zoneId } : null;
}
