import { BATCH_MAX, cleanPasted, parseDestination } from '@topup/contract';
import type { DestinationRule } from '@topup/contract';
import { expandRange } from './serialRange';
import type { SerialEntry } from './serialRange';

/** Room for a full batch with numbering, labels and chat headers. */
const LIST_MAX_LENGTH = BATCH_MAX * 100;
const RANGE_MAX_LENGTH = 100;

const CHAT_HEADER = /^\[[^\]\n]{5,30}\][^:\n]{1,40}:/gm;
const ROW_NUMBER = /^ *\d{1,3}(?:[.:] |\t|[,;](?= ?["']?\d{4}))/gm;
const NUMBERING = /(^|[\s,;])\d{1,3}(?:\)|\.(?= ?\d{10}))/g;
const LABEL = /\b(?:sn|s\/n|seri(?:al)?|no)(?![a-z])[.:#]?/gi;
const DECORATION = /["'`*\u2018\u2019\u201c\u201d\u2022[\]]/g;
const BETWEEN_ITEMS = /[\r\n\t,;|]+/;
const BETWEEN_ENDS = /-|~|\.{2,}|\u2026|s[/.]?d\.?|sampai|hingga|to/gi;

type IsSerial = (text: string) => boolean;

/** The two ends of an item such as "A - B" or "A s/d B". */
function findRangeEnds(item: string, isSerial: IsSerial) {
  if (item.length > RANGE_MAX_LENGTH) return null;
  for (const { 0: joint, index } of item.matchAll(BETWEEN_ENDS)) {
    const first = item.slice(0, index);
    const last = item.slice(index + joint.length);
    // Between groups of digits a dash is only one more separator.
    const isGrouping = joint === '-' && /\d-\d/.test(first) && !isSerial(last);
    if (isSerial(first) && /\d/.test(last) && !isGrouping) {
      return { first, last };
    }
  }
  return null;
}

/** Several serials on one line, each written in groups. Null unless they split one way only. */
function joinGroups(groups: string[], isSerial: IsSerial): string[] | null {
  const serials: string[] = [];
  let serial = '';
  for (const [index, group] of groups.entries()) {
    serial += group;
    if (!isSerial(serial)) continue;
    const next = groups[index + 1];
    if (next !== undefined && isSerial(serial + next)) return null;
    serials.push(serial);
    serial = '';
  }
  return serial === '' ? serials : null;
}

function readItem(item: string, rule: DestinationRule): SerialEntry {
  const isSerial: IsSerial = (text) => parseDestination(text, rule) !== null;
  const ends = findRangeEnds(item, isSerial);
  if (ends) return expandRange(ends.first, ends.last, rule);

  // A word with no digit is a heading or a bullet.
  const words = item.split(' ').filter((word) => /\d/.test(word));
  if (words.length === 0 || words.some(isSerial)) return { serials: words };
  const whole = words.join('');
  if (isSerial(whole)) return { serials: [whole] };
  return { serials: joinGroups(words, isSerial) ?? [whole] };
}

/**
 * The serials in a pasted list, in order. What holds a digit but is no serial
 * is kept, so that it is named to the user and not dropped.
 */
export function readSerialList(
  pasted: string,
  rule: DestinationRule
): SerialEntry {
  if (pasted.length > LIST_MAX_LENGTH) return { fault: 'tooMany' };
  const items = cleanPasted(pasted)
    .replace(CHAT_HEADER, '')
    .replace(ROW_NUMBER, '')
    .replace(NUMBERING, '$1')
    .replace(LABEL, ' ')
    .replace(DECORATION, ' ')
    .split(BETWEEN_ITEMS);

  const serials: string[] = [];
  for (const item of items) {
    const entry = readItem(item, rule);
    if ('fault' in entry) return entry;
    serials.push(...entry.serials);
    if (serials.length > BATCH_MAX) return { fault: 'tooMany' };
  }
  return { serials };
}
