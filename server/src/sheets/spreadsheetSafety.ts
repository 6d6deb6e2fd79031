// An Indonesian spreadsheet splits lines at semicolons, so a cell can also start after one.
const FORMULA_START = /(^|;)([\s"]*)(?=[=+\-@＝＋－＠'])/g;
const GUARDED_START = /(^|;)([\s"]*)'(?=[=+\-@＝＋－＠'])/g;
// A spreadsheet would drop the zeros of "007" and read "1E5" as 100000.
const NUMBER_LIKE = /^\d[\d.,]*(?:e\d+)?$/i;

/** Adds the apostrophe that makes a spreadsheet keep text as text. */
export function guardText(text: string): string {
  return NUMBER_LIKE.test(text)
    ? `'${text}`
    : text.replace(FORMULA_START, "$1$2'");
}

export function unguardText(text: string): string {
  if (!text.includes("'")) return text;
  return text.startsWith("'") && NUMBER_LIKE.test(text.slice(1))
    ? text.slice(1)
    : text.replace(GUARDED_START, '$1$2');
}
