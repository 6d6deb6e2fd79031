import { beforeTrailer } from './cutSn';
import { SUCCESS_WORDS } from './words';

const SN_LABEL =
  /\b(?:V?SN(?: ?\/ ?(?:Ref|Token|Kode))?|S\/N)(?: ?[:=]|[ .#]+(?=[\w-]*\d))/i;

/** Before the status, these label a product or a reference instead. */
const LOOSE_LABEL =
  /\b(?:DETAIL|Data Cust|(?:Kode|Code)(?: Voucher| Token)?|Voucher|Token|Serial(?: Number)?|No\.? ?(?:Seri|Ref)|Reff?) ?[:=]|\bNo\.? ?(?:Seri|Ref) (?=\w*\d)/i;

function findLabel(text: string) {
  const label = SN_LABEL.exec(text);
  if (label) return { start: label.index, length: label[0].length };
  const statusAt = text.search(SUCCESS_WORDS);
  const loose = statusAt < 0 ? null : LOOSE_LABEL.exec(text.slice(statusAt));
  return loose && { start: statusAt + loose.index, length: loose[0].length };
}

/** An SN can hold any word or figure, so the rest is read without it. */
export function splitAtSn(text: string) {
  const label = findLabel(text);
  if (!label) return { head: text, sn: '', trailer: '' };
  const rest = text.slice(label.start + label.length);
  const sn = beforeTrailer(rest);
  return {
    head: text.slice(0, label.start),
    sn,
    trailer: rest.slice(sn.length),
  };
}
