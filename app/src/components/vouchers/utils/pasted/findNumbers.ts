import { LEADING_UNIT } from './vocabulary';

export type IsSerial = (text: string) => boolean;

export interface FoundNumber {
  text: string;
  /** What stands between it and the number before, or the line's start. */
  gap: string;
}

export const LONGEST_SERIAL = 30;

const WORD = '[a-z]*\\d[a-z\\d+]*';
const RUN = new RegExp(`(?<![a-z])(${WORD}(?:(?: +|[.-])${WORD})*)`, 'i');

/** "4G" or "TSEL10". O, I and l may be mistyped digits, and E+ is a spreadsheet's rounding. */
function isProductCode(word: string, isSerial: IsSerial): boolean {
  const digits = word.replace(/\D/g, '');
  return (
    digits.length < 5 &&
    /[^\doil+]/i.test(word.replace(/e\+/i, '')) &&
    !isSerial(word)
  );
}

/** Groups that are uneven, where one at either end could be a row number or a count. */
function hasDoubtfulEnd(run: string, isSerial: IsSerial): boolean {
  const groups = run.split(/[ .-]+/);
  const isEven =
    new Set(groups.map(({ length }) => length)).size === 1 &&
    new Set(run.match(/[ .-]/g)).size <= 1;
  const shorter = [groups.slice(1), groups.slice(0, -1)];
  return !isEven && shorter.some((rest) => isSerial(rest.join('')));
}

/** Several serials on one line, each written in groups. Null unless they split one way only. */
function joinGroups(groups: string[], isSerial: IsSerial): string[] | null {
  const serials: string[] = [];
  let serial = '';
  for (const [index, group] of groups.entries()) {
    serial += group;
    if (serial.length > LONGEST_SERIAL) return null;
    if (!isSerial(serial)) continue;
    const next = groups[index + 1];
    if (next !== undefined && isSerial(serial + next)) return null;
    serials.push(serial);
    serial = '';
  }
  return serial === '' ? serials : null;
}

/** The numbers in a run of digits, spaces, dots and dashes. A null is one that reads two ways. */
function splitRun(run: string, isSerial: IsSerial): (string | null)[] {
  const words = run.split(/ +/);
  const whole = words.join('');
  const isSeveral = words.length > 1 && words.every(isSerial);
  if (!isSeveral && isSerial(whole)) {
    return [hasDoubtfulEnd(run, isSerial) ? null : whole];
  }
  if (words.some(isSerial)) {
    return words.flatMap((word) => splitRun(word, isSerial));
  }
  return joinGroups(words, isSerial) ?? [whole];
}

/** A line's numbers and what follows the last. Null when its digits can be parted in two ways. */
export function findNumbers(line: string, isSerial: IsSerial) {
  const parts = line
    .replace(/[a-z\d+]+/gi, (word) =>
      isProductCode(word, isSerial) ? word.replace(/\d/g, 'x') : word
    )
    // Here a dash joins a range's ends. Elsewhere it only parts groups.
    .replace(/\b(\d+)-(?=\d)/g, (all, end) =>
      isSerial(end) ? `${end} -` : all
    )
    .replace(/\b(\d{3,5}[ .]\d{3,5})-(?=\d{3,5}[ .]\d)/g, '$1 -')
    .split(RUN);

  const numbers: FoundNumber[] = [];
  for (let at = 1; at < parts.length; at += 2) {
    let gap = parts[at - 1] ?? '';
    const run = parts[at] ?? '';
    const lessLastGroup = run
      .split(/[ .-]+/)
      .slice(0, -1)
      .join('');
    if (LEADING_UNIT.test(parts[at + 1] ?? '') && isSerial(lessLastGroup))
      return null;
    for (const text of splitRun(run, isSerial)) {
      if (text === null) return null;
      numbers.push({ text, gap });
      gap = ' ';
    }
  }
  return { numbers, tail: parts[parts.length - 1] ?? '' };
}
