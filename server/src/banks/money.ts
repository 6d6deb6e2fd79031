// Sen have at most two digits, so a mark before three digits groups thousands.
const FIGURE =
  /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}|-))?$/;

/** Sen from a figure in either country's style, or null if it is not one. */
export function parseSen(text: string): number | null {
  const [, whole = '', group, point, sen = ''] = FIGURE.exec(text) ?? [];
  if (!/\d/.test(whole + sen) || (group && group === point)) return null;
  const digits = whole.replace(/\D/g, '') + sen.replace('-', '').padEnd(2, '0');
  return Number.isSafeInteger(Number(digits)) ? Number(digits) : null;
}

/** Null for an amount with sen, which must never be rounded into a match. */
export function wholeRupiah(sen: number | null): number | null {
  return sen !== null && sen > 0 && sen % 100 === 0 ? sen / 100 : null;
}
