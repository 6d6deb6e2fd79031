/**
 * Drops the invisible marks that contact lists and chats wrap around pasted
 * text, and turns full-width digits and odd spaces into plain ones.
 */
export function cleanPasted(typed: string): string {
  return typed
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - 0xfee0)
    )
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^\S\r\n\t]/g, ' ')
    .trim();
}

/** Removes what people put between digits to make them readable. */
export function withoutSeparators(typed: string): string {
  return cleanPasted(typed).replace(/[\s.()-]/g, '');
}

/** A PIN or sign-in code as typed or pasted, or null unless it is `length` digits. */
export function parseDigitCode(typed: string, length: number): string | null {
  const digits = withoutSeparators(typed);
  return digits.length === length && /^\d+$/.test(digits) ? digits : null;
}

/** A name on one line, with single spaces. */
export function tidyLine(typed: string): string {
  // eslint-disable-next-line no-control-regex
  return typed.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}

/** A footer: each line tidied, and empty ones dropped. */
export function tidyLines(typed: string): string {
  return typed
    .split(/[\r\n\u2028\u2029]/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n');
}

export function groupInFours(digits: string): string[] {
  return digits.match(/.{1,4}/g) ?? [];
}
