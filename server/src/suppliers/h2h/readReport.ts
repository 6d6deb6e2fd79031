import type { Evidence, Reading, Report, Verdict } from '../port';
import { beforeClosing, beforeTrailer, cutSn, tidySn } from '../text/cutSn';
import { readFigure, readFigures } from '../text/figures';
import { readBill } from '../text/readBill';
import { readOwner } from '../text/readOwner';
import type { Envelope } from './envelope';
import { readNaming } from './naming';
import { splitAtSn } from './splitAtSn';
import { agreedVerdict, statedVerdicts, verdictsIn } from './status';
import * as words from './words';

function firstMatching<Key>(table: [Key, RegExp][], text: string) {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Words that no order's own status rests on, in the order that they are believed. */
const NOTICES: [Evidence, RegExp][] = [
  ['partly_delivered', words.PARTLY_DELIVERED],
  ['duplicate', words.DUPLICATE_NOTICE],
  ['not_found', words.NOT_FOUND],
];

function codeOf({ status = '' }: Envelope): number | undefined {
  return /^\d+$/.test(status) ? Number(status) : undefined;
}

/** What the fields around a message say of its order. */
function fieldVerdicts(envelope: Envelope, stated: Verdict[]): Verdict[] {
  const { status, statusText, foreignCode } = envelope;
  const code = codeOf(envelope);
  const signs = [status, statusText].flatMap((word) =>
    word ? verdictsIn(`status ${word}`, []) : []
  );
  if (code !== undefined) {
    signs.push(words.STATUS_CODES[code]?.verdict ?? 'unknown');
  }
  // Those numbers mean other things here, so they can only cast doubt.
  if (foreignCode && signs.length + stated.length > 0) {
    signs.push(words.FOREIGN_CODES[foreignCode] ?? 'unknown');
  }
  return signs;
}

/** A message that says nothing of any order. */
export function readAccountReport(
  envelope: Envelope,
  figuresText = envelope.text
): Report {
  const refusal = firstMatching(words.REFUSALS, envelope.text);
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

function readDelivery(written: string, { expects }: Reading) {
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

export function readReport(envelope: Envelope, reading: Reading): Report {
  const parts = splitAtSn(envelope.text);
  const withoutSn = `${parts.head} ${parts.trailer}`;
  const naming = readNaming(envelope, parts, reading);
  const clause =
    parts.head.slice(0, naming.subjectEnd) +
    beforeClosing(parts.head.slice(naming.subjectEnd));
  const said = [clause, envelope.statusText, envelope.remark].join('. ');
  const code = codeOf(envelope);
  const meaning = words.STATUS_CODES[code ?? NaN];
  const isDouble = code === words.DUPLICATE_CODE || envelope.double === 'true';
  const notice = isDouble ? 'duplicate' : firstMatching(NOTICES, said);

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
  const delivery = readDelivery(written, reading);
  const stated = statedVerdicts(
    clause,
    naming.subjectEnd,
    Boolean(delivery.sn)
  );
  const signs = [...stated, ...fieldVerdicts(envelope, stated)];
  const agreed = agreedVerdict(signs);
  const verdict =
    agreed === 'failed' && failsOnlyAsRepeat(said) ? 'unknown' : agreed;

  const refusal = meaning?.refusal ?? firstMatching(words.REFUSALS, said);
  const isAlive = signs.includes('success') || signs.includes('pending');
  if ((refusal || naming.isUnnumbered) && notice !== 'duplicate' && !isAlive) {
    return {
      ...silent,
      verdict: refusal ? 'failed' : verdict,
      evidence: notice && !refusal ? notice : 'refusal',
      reason: refusal ? 'unavailable' : firstMatching(words.REASONS, said),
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
      reason: firstMatching(words.REASONS, causes) ?? meaning?.reason,
    };
  }
  const isUnfounded =
    verdict === 'success' && !isNamed && !delivery.sn && !code;
  if (verdict === 'unknown' || isUnfounded) {
    return { ...(isNamed ? silent : account), evidence: notice ?? 'none' };
  }
  // A price field can be 0 on a success that was charged.
  const cost = readFigures(withoutSn).cost ?? readFigure(envelope.price);
  return { ...report, cost, ...(verdict === 'success' && delivery) };
}
