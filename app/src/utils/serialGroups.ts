import { groupInFours } from '@topup/contract';

export interface SerialGroup {
  text: string;
  hasGapAfter: boolean;
}

export const isNumber = (serial: string) => /^\d+$/.test(serial);

/**
 * The pieces between which an SN may wrap. A number is grouped in fours. Any
 * other SN keeps its own spelling, in pieces that fit the narrowest phone.
 */
export function serialGroups(serial: string): SerialGroup[] {
  if (isNumber(serial)) {
    return groupInFours(serial).map((text) => ({ text, hasGapAfter: true }));
  }
  const pieces = serial.match(/(?:[^\s/.-]{1,8}[/.-]?|[/.-])\s*/gu) ?? [];
  return pieces.map((piece) => ({
    text: piece.trimEnd(),
    hasGapAfter: piece !== piece.trimEnd(),
  }));
}
