import { BATCH_MAX } from '@topup/contract';
import type { DestinationRule } from '@topup/contract';
import { DOUBTS } from './pasted/doubts';
import { readLine } from './pasted/readLine';
import type { ReadLine } from './pasted/readLine';
import { splitLines } from './pasted/splitLines';
import type { SerialEntry } from './serialRange';

/** Room for a full batch with numbering, labels and chat headers. */
const LIST_MAX_LENGTH = BATCH_MAX * 100;

/**
 * The serials in a pasted list, in order. A number that is no serial is kept, so
 * that it is named to the user. A line that reads two ways refuses the list.
 */
export function readSerialList(
  pasted: string,
  rule: DestinationRule
): SerialEntry {
  if (pasted.length > LIST_MAX_LENGTH) return { fault: 'tooMany' };
  const lines: ReadLine[] = [];
  const serials: string[] = [];
  for (const line of splitLines(pasted)) {
    const read = readLine(line, rule);
    if ('fault' in read) return { fault: read.fault, line: line.source };
    lines.push(read);
    serials.push(...read.serials);
    if (serials.length > BATCH_MAX) return { fault: 'tooMany' };
  }
  for (const [fault, findLine] of DOUBTS) {
    const line = findLine(lines);
    if (line) return { fault, line: line.source };
  }
  return { serials };
}
