import { BATCH_MAX, parseDestination } from '@topup/contract';
import type { DestinationRule } from '@topup/contract';
import { expandRange } from '../serialRange';
import type { EntryFault } from '../serialRange';
import { findNumbers } from './findNumbers';
import type { FoundNumber } from './findNumbers';
import type { PastedLine } from './splitLines';
import { AND_SO_ON } from './vocabulary';

export interface ReadLine extends PastedLine {
  /** With ranges expanded, and whatever holds a digit but is no serial. */
  serials: string[];
  /** The serials that are no part of a range. */
  singles: FoundNumber[];
  tail: string;
}

const DASH = /^ *(?:-+|~|\.{2,}|\u2026) *$/;
const RANGE_WORD = /^\W*(?:sn\W+)?to(?:\W+sn)?\W*$/;
const RANGE_SIGN = /[-~>\u2026\u2192]|\.\.|\bto\b/;
const LIST_SIGN = /[\t,;|/&+]|^[ .()]*(?:sn\W*)?$/;
export const STARTS_RANGE = /\bfrom(?:\W+sn)?\W*$/;
const ENDS_RANGE = /\bto(?:\W+sn)?\W*$/;

const joinsEnds = (gap: string) => DASH.test(gap) || RANGE_WORD.test(gap);
const partsList = (gap: string) => LIST_SIGN.test(gap) && !RANGE_SIGN.test(gap);

/** A spreadsheet's row of first serial, last serial and how many. */
function isRangeWithCount(line: ReadLine, rule: DestinationRule): boolean {
  const [first, last, third] = line.singles;
  if (!first || !last || third) return false;
  const range = expandRange(first.text, last.text, rule);
  return 'serials' in range && line.serials.includes(`${range.serials.length}`);
}

export function readLine(
  pasted: PastedLine,
  rule: DestinationRule
): ReadLine | { fault: EntryFault } {
  const isSerial = (text: string) => parseDestination(text, rule) !== null;
  const found = findNumbers(pasted.text, isSerial);
  if (!found) return { fault: 'unclearDigits' };
  const { numbers, tail } = found;
  const line: ReadLine = { ...pasted, serials: [], singles: [], tail };

  for (let at = 0; at < numbers.length; at += 1) {
    const number = numbers[at] as FoundNumber;
    const [before, after] = [numbers[at - 1], numbers[at + 1]];
    const { text, gap } = number;
    if (!isSerial(text)) {
      line.serials.push(text);
      continue;
    }
    const isTiedToBefore =
      before && (isSerial(before.text) ? !partsList(gap) : joinsEnds(gap));
    if (isTiedToBefore || ENDS_RANGE.test(gap)) {
      return { fault: 'unclearRange' };
    }
    if (after && joinsEnds(after.gap)) {
      const range = expandRange(text, after.text, rule);
      if ('fault' in range) return range;
      line.serials.push(...range.serials);
      at += 1;
    } else if (STARTS_RANGE.test(gap)) {
      return { fault: 'unclearRange' };
    } else {
      line.serials.push(text);
      line.singles.push(number);
    }
    if (line.serials.length > BATCH_MAX) return { fault: 'tooMany' };
  }

  const isOpenEnded =
    AND_SO_ON.test(tail) || (numbers.length > 0 && RANGE_WORD.test(tail));
  return isOpenEnded || isRangeWithCount(line, rule)
    ? { fault: 'unclearRange' }
    : line;
}
