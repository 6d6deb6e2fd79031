import {
  BATCH_MAX,
  normaliseDestination,
  parseDestination,
} from '@topup/contract';
import type { DestinationRule } from '@topup/contract';

/** Why a whole entry was refused, before its serials are judged one by one. */
export type EntryFault =
  | 'empty'
  | 'firstInvalid'
  | 'lastInvalid'
  | 'lengthsDiffer'
  | 'reversed'
  | 'tooMany'
  | 'unclearDigits'
  | 'unclearRange'
  | 'countDiffers'
  | 'leavesSomeOut'
  | 'otherNumber';

export interface SourceLine {
  number: number;
  text: string;
}

export interface EntryRefusal {
  fault: EntryFault;
  /** Of a pasted list, the line to mend. */
  line?: SourceLine;
}

export type SerialEntry = { serials: string[] } | EntryRefusal;

const DIGITS = /^\d+$/;

/** Every serial from first to last. Twenty digits overflow a number, hence BigInt. */
export function expandRange(
  typedFirst: string,
  typedLast: string,
  rule: DestinationRule
): SerialEntry {
  const first = normaliseDestination(typedFirst, rule.kind);
  const last = normaliseDestination(typedLast, rule.kind);
  if (!DIGITS.test(first) || parseDestination(first, rule) === null) {
    return { fault: 'firstInvalid' };
  }
  if (!DIGITS.test(last)) return { fault: 'lastInvalid' };
  if (first.length !== last.length) return { fault: 'lengthsDiffer' };

  const start = BigInt(first);
  const count = Number(BigInt(last) - start) + 1;
  if (count < 1) return { fault: 'reversed' };
  if (count > BATCH_MAX) return { fault: 'tooMany' };
  return {
    serials: Array.from({ length: count }, (_, step) =>
      String(start + BigInt(step)).padStart(first.length, '0')
    ),
  };
}
