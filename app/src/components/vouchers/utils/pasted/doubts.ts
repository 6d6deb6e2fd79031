import { withoutSeparators } from '@topup/contract';
import type { EntryFault } from '../serialRange';
import { STARTS_RANGE } from './readLine';
import type { ReadLine } from './readLine';
import { EXCEPTION, OTHER_NUMBER } from './vocabulary';

/** Each finds the first line that reads two ways beside the others. */
type Doubt = (lines: ReadLine[]) => ReadLine | undefined;

const PHONE_NUMBER = /^(?:0|62)8\d{8,11}$/;
const LOOSE_DASH = /^ *(?:-|~|\.{2,3}|\u2026|to) *$/;
const RANGE_COLUMNS = /\bfrom\b[^]{0,30}\bto\b/;

const hasSerials = (line?: ReadLine) => !!line && line.serials.length > 0;
const serialsIn = (lines: ReadLine[]) => lines.flatMap((line) => line.serials);
const hasBullet = (line?: ReadLine) => /^ *-/.test(line?.text ?? '');

/** What follows the last serial cannot be inside a range. */
function upToLastSerial(lines: ReadLine[]): ReadLine[] {
  return lines.slice(0, lines.map(hasSerials).lastIndexOf(true) + 1);
}

const leavesSomeOut: Doubt = (lines) =>
  lines.find(({ source }) => EXCEPTION.test(source.text));

const spreadsARange: Doubt = (lines) =>
  upToLastSerial(lines).find((line, index) => {
    const [above, below] = [lines[index - 1], lines[index + 1]];
    if (!hasSerials(line)) {
      const headsSingles = !!below && below.singles.length > 0;
      return (
        (LOOSE_DASH.test(line.text) && hasSerials(above)) ||
        (headsSingles && STARTS_RANGE.test(line.text)) ||
        (headsSingles && RANGE_COLUMNS.test(line.text))
      );
    }
    const isOnlyBullet =
      hasBullet(line) && !hasBullet(above) && !hasBullet(below);
    return (
      (/^ *[-~] *$/.test(line.tail) && hasSerials(below)) ||
      (isOnlyBullet && hasSerials(above))
    );
  });

/** A count beside serials is theirs. On its own line it is the whole list's, or that of the part above or below. */
const miscounts: Doubt = (lines) => {
  const counts = lines.flatMap((line, index) =>
    line.count > 0 && !hasSerials(line) ? index : []
  );
  const total = serialsIn(lines).length;
  return lines.find((line, index) => {
    if (line.count === 0 || line.count === total) return false;
    if (hasSerials(line)) return line.count !== line.serials.length;
    const at = counts.indexOf(index);
    const above = lines.slice(counts[at - 1] ?? 0, index);
    const below = lines.slice(index, counts[at + 1]);
    return ![above, below].some(
      (part) => serialsIn(part).length === line.count
    );
  });
};

/** One product's serials share their length and their first digits. */
function familyOf(serial: string): string {
  const digits = withoutSeparators(serial);
  return `${digits.slice(0, 2)} ${digits.length}`;
}

const holdsAnotherNumber: Doubt = (lines) => {
  const singles = lines.flatMap((line, index) => {
    const above = lines[index - 1];
    const heading = above?.text.endsWith(':') ? above.tail : '';
    return line.singles.map(({ text, gap }, at) => {
      const before = at === 0 ? `${heading} ${gap}` : gap;
      const isInProse = /[a-z]{3}/i.test(before + line.tail);
      return { line, text, before, isInProse };
    });
  });
  const families = serialsIn(lines).map(familyOf);
  const hasKin = (family: string) =>
    families.indexOf(family) !== families.lastIndexOf(family);
  const hasPattern =
    families.some(hasKin) || singles.some(({ isInProse }) => !isInProse);
  const isPhone = (text: string) => PHONE_NUMBER.test(withoutSeparators(text));
  const areAllPhones = serialsIn(lines).every(isPhone);

  return singles.find(({ text, before, isInProse }) => {
    if (/\bsn\W*$/.test(before)) return false;
    if (OTHER_NUMBER.test(before)) return true;
    if (isPhone(text)) return isInProse || !areAllPhones;
    return isInProse && hasPattern && !hasKin(familyOf(text));
  })?.line;
};

export const DOUBTS: [EntryFault, Doubt][] = [
  ['leavesSomeOut', leavesSomeOut],
  ['unclearRange', spreadsARange],
  ['otherNumber', holdsAnotherNumber],
  ['countDiffers', miscounts],
];
