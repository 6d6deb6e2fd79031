import { BALANCE_LABEL, COST_LABEL, SUM } from './figures';

const withAmount = (labels: string) =>
  String.raw`(?<![A-Z])(?:${labels})[\s:=.]*(?:(?:Rp|IDR)\.? ?)?-?\d`;

/** The seller's balance and the supplier's adverts, which end a status too. */
const CLOSINGS = [
  // "SAL 2/R1" is a customer's name and tariff, and "7BAL4X" part of a code.
  withAmount(
    String.raw`(?!sal \d+/|[A-Z]{3}\d+(?![\d.,]*[.,]\d))(?:${BALANCE_LABEL})`
  ),
  String.raw`\btrx ke-? ?\d`,
  String.raw`~|#\*|\*{3} `,
];

/** These can stand before a status, but never inside an SN. */
const OTHER_TRAILERS = [
  withAmount(`${COST_LABEL}|komisi|modal`),
  String.raw`(?<![A-Z])(?:sisa ?)?saldo(?: [A-Z]+){1,4}[\s:=.]*(?:Rp\.? ?)?-?\d[^/]*$`,
  String.raw`\b(?:trx ?id|id ?trx|kode_reseller|memberid)\s*[:=#]|\btrx[=#]`,
  String.raw`\btrx ?id\s+\w`,
  String.raw`(?<=\s)[A-Z-]+[\s:=.]*(?=${SUM.source})|${SUM.source}`,
  String.raw`@\d{1,4}[-/:.]\d`,
  String.raw`(?<!\S)(?:[A-Z]{0,2}#\w|\|)`,
  String.raw`&\w+=|["\r\n]`,
];

const CLOSING = new RegExp(CLOSINGS.join('|'), 'i');
const TRAILER = new RegExp([...CLOSINGS, ...OTHER_TRAILERS].join('|'), 'i');

const ABBREVIATION = String.raw`(?<![A-Z\d])(?:[A-Z]|HJ|PT|CV|UD|DRS?|IR|NY|TN|BPK|MOC?H|MUH|ABD|JL|NO|RP)`;
const PART_OF_A_CODE = String.raw`(?:ref ?(?:id|f)?|token|pin|pass\w*|kode|code|voucher|nama|nick\w*)\b`;
const MORE_OF_THE_SN = String.raw`${PART_OF_A_CODE} ?[:=]|[A-Z][A-Z .,']*/[^\d\s]`;

/** A trailer that no table knows: a new sentence, a label with an amount, or words after a long code. */
const UNKNOWN_TRAILER = new RegExp(
  [
    String.raw`(?<!${ABBREVIATION})[.!;]\s+(?!\s|${MORE_OF_THE_SN})`,
    String.raw`(?<=[\s,;|])[A-Z][A-Z-]*[\s:=.]*(?:Rp\.? ?)?-?\d{1,3}(?:[.,]\d{3})+(?![^/]*/[^\d\s])`,
    String.raw`(?<=[\w-]{6}\d)[,;]?\s+(?:- )?(?!${PART_OF_A_CODE})[A-Z]{2,}\b(?![^/]*[A-Z]\w*/)`,
  ].join('|'),
  'i'
);

const PLACEHOLDER =
  /^(?:n\/?a|null|none|pending|update|(?:sn )?menyusul|sukses|[-.0]*)$/i;

function before(text: string, end: RegExp): string {
  const at = text.search(end);
  return at < 0 ? text : text.slice(0, at);
}

export function beforeClosing(text: string): string {
  return before(text, CLOSING);
}

/** All that follows an SN's label, up to the first trailer that is known. */
export function beforeTrailer(text: string): string {
  return before(text, TRAILER);
}

export function tidySn(text: string): string | undefined {
  const sn = text.replace(/^[\s.:=]+|(?<![\s.,:;|(/-])[\s.,:;|(/-]+$/g, '');
  return PLACEHOLDER.test(sn) ? undefined : sn;
}

/** Users see it, so where its end is in doubt it is cut early. */
export function cutSn(text: string): string | undefined {
  return tidySn(before(beforeTrailer(text).trimStart(), UNKNOWN_TRAILER));
}
