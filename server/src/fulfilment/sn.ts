import type { Row } from '../db/tables';
import { readToken } from '../suppliers/text/readMeter';

type Sale = Row<'sales'>;

const ONE_WORD = /^[\w.-]+$/;

// Without a label it needs ten characters, which are more than any amount of rupiah on a bill.
const BILLER_REFERENCE =
  /^(?:(?:NO[ ._]?)?(?:REF\w*|RESI|SN)\s*[:=]\s*(?=.{6})|(?=.{10}))((?=[A-Z-]*\d)[A-Z\d-]+)$/i;

/** A bill's SN lists what the seller paid, so users get only a reference in its place. */
export function shownSn({
  sn,
  bill,
  destination,
  supplierRef,
  reference,
}: Pick<Sale, 'sn' | 'bill' | 'destination' | 'supplierRef' | 'reference'>) {
  if (!bill || !sn || ONE_WORD.test(sn)) return sn;
  const billersOwn = sn
    .split('/')
    .map((part) => BILLER_REFERENCE.exec(part.trim())?.[1])
    .find((found) => found && found !== destination);
  return billersOwn ?? supplierRef ?? String(reference);
}

/** What the customer needs of an SN. Of an electricity SN, that is its token. */
export function codeOf({ sn, snKind }: Pick<Sale, 'sn' | 'snKind'>) {
  return sn && snKind === 'token' ? (readToken(sn)?.token ?? null) : sn;
}

/** What may follow an SN without making it another: more fields, or a new sentence. */
const TRAILER = /^(?:\W*$|\s*\/|[.,;]*\s+[^\d\s]|[.,;][A-Z]{3})/i;

function leads(short: string, long: string): boolean {
  const wanted = short.replace(/[\s-]/g, '').toUpperCase();
  let seen = '';
  let at = 0;
  for (; at < long.length && seen.length < wanted.length; at += 1) {
    seen += long.charAt(at).replace(/[\s-]/, '').toUpperCase();
  }
  return seen === wanted && TRAILER.test(long.slice(at));
}

/** SNs that differ only in spacing, dashes or a trailer are the same. */
export function isSameSn(
  snKind: Sale['snKind'],
  one: string,
  other: string
): boolean {
  const first = codeOf({ snKind, sn: one }) ?? one;
  const second = codeOf({ snKind, sn: other }) ?? other;
  return leads(first, second) || leads(second, first);
}
