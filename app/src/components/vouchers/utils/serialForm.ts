import { parseDestination } from '@topup/contract';
import type { DestinationRule } from '@topup/contract';
import { LONGEST_SERIAL } from './pasted/findNumbers';
import { readSerialList } from './serialList';
import { expandRange } from './serialRange';
import type { SerialEntry } from './serialRange';

export const ENTRY_MODES = ['one', 'range', 'list'] as const;

/** A single serial is also the start of a range, so changing mode loses nothing. */
export interface SerialForm {
  mode: (typeof ENTRY_MODES)[number];
  first: string;
  last: string;
  list: string;
}

export function readSerialForm(
  { mode, first, last, list }: SerialForm,
  rule: DestinationRule
): SerialEntry {
  if (mode === 'range') return expandRange(first, last, rule);
  const entry = readSerialList(mode === 'one' ? first : list, rule);
  if ('fault' in entry) {
    return mode === 'list' ? entry : { fault: 'firstInvalid' };
  }
  const [only, ...others] = entry.serials;
  if (only === undefined) return { fault: 'empty' };
  const isOneSerial =
    others.length === 0 && parseDestination(only, rule) !== null;
  return mode === 'list' || isOneSerial ? entry : { fault: 'firstInvalid' };
}

/** The fewest and most digits that a rule takes, unless it asks for more than a length. */
export function serialLengths(rule: DestinationRule): [number, number] | null {
  const lengths = Array.from(
    { length: LONGEST_SERIAL },
    (_, index) => index + 1
  ).filter((length) => parseDestination('1'.repeat(length), rule) !== null);
  return lengths.length > 0
    ? [Math.min(...lengths), Math.max(...lengths)]
    : null;
}
