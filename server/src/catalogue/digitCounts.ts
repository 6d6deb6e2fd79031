import { cleanPasted } from '@topup/contract';

const COUNTS =
  /^([1-9]\d?)(?: ?(-|to|sampai|s\/?d|or|atau|,) ?([1-9]\d?))?(?: ?(?:digits?|angka))?$/i;

/** The pattern for "12 digits", "11 to 12" or "13 or 16". Null for any other text. */
export function digitsPattern(typed: string): string | null {
  const [, first, joint = '', second] = COUNTS.exec(cleanPasted(typed)) ?? [];
  if (!first) return null;
  if (!second) return `^\\d{${first}}$`;
  const least = Math.min(Number(first), Number(second));
  const most = Math.max(Number(first), Number(second));
  return /or|atau|,/i.test(joint) && most > least + 1
    ? `^(\\d{${least}}|\\d{${most}})$`
    : `^\\d{${least},${most}}$`;
}

const WORDS = {
  en: { or: ' or ', to: ' to ', digits: 'digits' },
  id: { or: ' atau ', to: ' sampai ', digits: 'angka' },
};

/** Says a pattern that `digitsPattern` made in words. Null for any other. */
export function digitsText(
  pattern: string,
  language: keyof typeof WORDS = 'en'
): string | null {
  const { or, to, digits } = WORDS[language];
  const counts = pattern.match(/\d+/g)?.join(pattern.includes('|') ? or : to);
  const text = `${counts} ${digits}`;
  return digitsPattern(text) === pattern ? text : null;
}
