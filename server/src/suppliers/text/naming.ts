import type { Subject } from '../port';
import { readReference } from '../wire';
import type { Envelope } from './envelope';

const REFERENCE =
  /(?:\bR(?:EFF)?#|#R(?=\d)|^R(?=\d{4})|\b(?:refid|clientid)=)(\w+)/gi;

/** What follows these is somebody's number. A cut or masked one is nobody's. */
const SOME_DESTINATION =
  /(?:\b(?!rp\b)[A-Z]\w*\. ?(?:\d{1,2}\.)?\d{6,}|\b(?:ke|untuk|tujuan|no|nomor|idpel)\b[ :.=]*\+?\d{6,}|\b(?:0|62)8\d{8,11})(?![\dx*]|\.\.\.)/i;

/** A code that is joined to the destination by a stop, or by "ke". */
const SOME_PRODUCT =
  /\b(?!(?:no|nomor|tujuan|transaksi|trx|ke|hp|id|idpel)\b)(?:([A-Z]\w*)\. ?(?:\d{1,2}\.)?|([A-Z]+\d\w*) (?:ke )?)\+?$/i;

export interface Naming {
  /** Which order the message says that it is about. */
  order: 'ours' | 'another' | 'none';
  /** R#0: no order was made of the request. */
  isUnnumbered: boolean;
  otherReference?: number;
  /** Where the destination, or else the product, ends in the text. 0 without either. */
  subjectEnd: number;
}

function referencesIn(text: string): string[] {
  return [...text.matchAll(REFERENCE)].map((found) => found[1] as string);
}

/** The reference that a callback is about. */
export function namedReference({ reference, text }: Envelope) {
  return readReference(reference ?? referencesIn(text)[0]);
}

function compact(text: string): string {
  return text
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/^62(?=8)/, '0')
    .toUpperCase();
}

/** Finds a code or number as whole words, however they are joined. */
function locate(text: string, sought: string) {
  const wanted = compact(sought);
  const words = [...text.matchAll(/[\p{L}\d]+/gu)];
  for (const [first, { index: start }] of words.entries()) {
    let run = '';
    for (let at = first; at < words.length; at += 1) {
      const word = words[at] as RegExpExecArray;
      run += word[0];
      const end = word.index + word[0].length;
      if (compact(run) === wanted) return { start, end };
      if (!wanted.startsWith(compact(run))) break;
    }
  }
  return undefined;
}

/** An open amount may be glued to a code that ends in a letter. */
function isProduct(written: string, productCode: string): boolean {
  const [code, ours] = [compact(written), compact(productCode)];
  return code === ours || code.replace(/(?<=[A-Z])\d{4,}$/, '') === ours;
}

function findDestination(text: string, { destination, zoneId }: Subject) {
  return (
    (zoneId ? locate(text, destination + zoneId) : undefined) ??
    locate(text, destination)
  );
}

export function isSameDestination(written: string, subject: Subject): boolean {
  return findDestination(written, subject) !== undefined;
}

/** Holds every reference, product and destination in a message against ours. */
export function readNaming(
  envelope: Envelope,
  { head, trailer }: { head: string; trailer: string },
  subject: Subject
): Naming {
  const { reference, productCode } = subject;
  const references = referencesIn(`${head} ${trailer}`).concat(
    envelope.reference ?? []
  );
  const other = references.find((it) => ![0, reference].includes(Number(it)));
  const place = findDestination(head, subject);
  const [, joined, spaced] =
    (place && SOME_PRODUCT.exec(head.slice(0, place.start))) ?? [];
  const isOtherProduct = (text: string, code?: string) =>
    code !== undefined &&
    !isProduct(code, productCode) &&
    !locate(text, productCode);

  const isAnother =
    other !== undefined ||
    (!place && SOME_DESTINATION.test(head)) ||
    (envelope.destination &&
      !isSameDestination(envelope.destination, subject)) ||
    isOtherProduct(head, joined ?? spaced) ||
    isOtherProduct(envelope.product ?? '', envelope.product);
  const isOurs =
    references.includes(String(reference)) || place || envelope.destination;
  return {
    order: isAnother ? 'another' : isOurs ? 'ours' : 'none',
    isUnnumbered: references.includes('0'),
    otherReference: Number(other) || undefined,
    subjectEnd: (place ?? locate(head, productCode))?.end ?? 0,
  };
}
