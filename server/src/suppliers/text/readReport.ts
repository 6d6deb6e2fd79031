import type { Evidence, Report, Subject, Verdict } from '../port';
import { beforeClosing, beforeTrailer, cutSn, tidySn } from './cutSn';
import { readFigure, readFigures } from './figures';
import { readBill } from './readBill';
import { readOwner } from './readOwner';
import type { Coding } from './codes';
import type { Envelope } from './envelope';
import { readNaming } from './naming';
import { splitAtSn } from './splitAtSn';
import { agreedVerdict, statedVerdicts, verdictsIn } from './status';
import * as words from './words';

/** Words that no order's own status rests on, in the order that they are believed. */
const NOTICES: [Evidence, RegExp][] = [
  ['partly_delivered', words.PARTLY_DELIVERED],
  ['duplicate', words.DUPLICATE_NOTICE],
  ['not_found', words.NOT_FOUND],
];

/** What the fields around a message say of its order. */
function fieldVerdicts(
  { status, statusText }: Envelope,
  { meaning, hearsay }: Coding,
  stated: Verdict[]
): Verdict[] {
  const signs = [status, statusText].flatMap((word) =>
    word ? verdictsIn(`status ${word}`, []) : []
  );
  if (meaning) signs.push(meaning.verdict);
  if (hearsay && signs.length + stated.length > 0) signs.push(hearsay);
  return signs;
}

/** A message that says nothing of any order. */
export function readAccountReport(
  envelope: Envelope,
  figuresText = envelope.text
): Report {
  const refusal = words.firstMatching(words.REFUSALS, envelope.text);
  const balance =
    readFigure(envelope.balance) ?? readFigures(figuresText).balance;
  const isClosed = balance === undefined && words.MAINTENANCE.test(figuresText);
  return {
    verdict: 'unknown',
    evidence: 'none',
    text: envelope.text || envelope.raw,
    balance,
    fault:
      refusal === 'login_refused'
        ? refusal
        : isClosed
          ? 'error_page'
          : undefined,
  };
}

export function readDelivery(written: string, { expects }: Subject) {
  // Users never see a bill's or a name's text, so none of it need be cut.
  const sn = expects ? tidySn(beforeTrailer(written)) : cutSn(written);
  return {
    sn,
    bill: sn && expects === 'bill' ? readBill(sn) : undefined,
    owner: sn && expects === 'owner' ? readOwner(sn) : undefined,
  };
}

/** "GAGAL. Duplicate refID" turns the request away, and the order may well be alive. */
function failsOnlyAsRepeat(said: string): boolean {
  const noticeAt = said.search(words.DUPLICATE_NOTICE);
  return noticeAt >= 0 && !words.LABELLED_STATUS.test(said.slice(noticeAt));
}

/** A message in words, with whatever codes came around it. */
export function readReport(
  envelope: Envelope,
  coding: Coding,
  subject: Subject
): Report {
  const parts = splitAtSn(envelope.text);
  const withoutSn = `${parts.head} ${parts.trailer}`;
  const naming = readNaming(envelope, parts, subject);
  const clause =
    parts.head.slice(0, naming.subjectEnd) +
    beforeClosing(parts.head.slice(naming.subjectEnd));
  const said = [clause, envelope.statusText, envelope.remark].join('. ');
  const { meaning, isDuplicate } = coding;
  const notice = isDuplicate ? 'duplicate' : words.firstMatching(NOTICES, said);

  const account = readAccountReport(envelope, withoutSn);
  const silent = { ...account, fault: undefined };
  if (naming.order === 'another') {
    const { otherReference: earlierReference } = naming;
    return notice === 'duplicate'
      ? { ...silent, evidence: notice, earlierReference }
      : silent;
  }
  if (notice === 'partly_delivered') return { ...silent, evidence: notice };

  const written = tidySn(envelope.sn ?? '') ?? parts.sn;
  const delivery = readDelivery(written, subject);
  const stated = statedVerdicts(
    clause,
    naming.subjectEnd,
    Boolean(delivery.sn)
  );
  const signs = [...stated, ...fieldVerdicts(envelope, coding, stated)];
  const agreed = agreedVerdict(signs);
  const verdict =
    agreed === 'failed' && failsOnlyAsRepeat(said) ? 'unknown' : agreed;

  const refusal = meaning?.refusal ?? words.firstMatching(words.REFUSALS, said);
  const isAlive = signs.includes('success') || signs.includes('pending');
  if ((refusal || naming.isUnnumbered) && notice !== 'duplicate' && !isAlive) {
    return {
      ...silent,
      verdict: refusal ? 'failed' : verdict,
      evidence: notice && !refusal ? notice : 'refusal',
      reason: refusal
        ? 'unavailable'
        : words.firstMatching(words.REASONS, said),
      fault: refusal === 'other' ? undefined : refusal,
    };
  }
  if (!naming.subjectEnd && words.DEPOSIT_NOTICE.test(clause)) return silent;

  const isNamed = naming.order === 'ours';
  const report: Report = {
    ...silent,
    verdict,
    evidence: notice ?? 'status',
    supplierRef: /\bT#(\d+)|^#(\d+)/.exec(withoutSn)?.[0].replace(/\D/g, ''),
  };
  if (verdict === 'failed') {
    // A duplicate notice gives its cause last.
    const causes = notice === 'duplicate' ? envelope.text : said;
    return {
      ...report,
      // A failure that names no order may be the request's.
      evidence: notice ?? (isNamed ? 'status' : 'refusal'),
      reason: words.firstMatching(words.REASONS, causes) ?? meaning?.reason,
    };
  }
  const isUnfounded =
    verdict === 'success' && !isNamed && !delivery.sn && !meaning;
  if (verdict === 'unknown' || isUnfounded) {
    return { ...(isNamed ? silent : account), evidence: notice ?? 'none' };
  }
  // A price field can be 0 on a success that was charged.
  const cost = readFigures(withoutSn).cost ?? readFigure(envelope.price);
  return { ...report, cost, ...(verdict === 'success' && delivery) };
}
