import type { Offer } from '../catalogue/offers';
import type { AlertKind, MessageSource, Row } from '../db/tables';
import type { CheckTerms, Report, Verdict } from '../suppliers/port';
import type { CaseFile } from './caseFile';
import { isSameSn } from './sn';

/** Another sale that was sent that day, of the same product for the same destination. */
export type Twin = Pick<Row<'sales'>, 'sn'> &
  Pick<Row<'attempts'>, 'reference' | 'status'>;

/** A report, with how it came. */
export interface Hearing extends CaseFile {
  report: Report;
  source: MessageSource;
  /** Which of the attempt's calls it answers. */
  call?: number;
  /** Given with `call`. */
  terms?: CheckTerms | null;
  /** Where the sale could go next. Read only for a failure. */
  nextOffer?: Offer;
  /** Of an abandoned attempt: the one that took its place, if that has not left yet. */
  unsentNext?: number;
  /** Read only for a duplicate notice. */
  twins: Twin[];
}

/** What a report proves about this attempt. */
export interface Finding {
  verdict: Verdict;
  alert?: AlertKind;
  /** Checks would only tell of an earlier order. */
  drewDuplicate?: true;
}

const NOTHING: Finding = { verdict: 'unknown' };
const FOR_STAFF: Finding = {
  ...NOTHING,
  alert: 'duplicate_notice',
  drewDuplicate: true,
};

/** No check or resend has gone since, which a supplier could have taken for the order. */
function answersFirstSend({ source, attempt }: Hearing): boolean {
  return attempt.calls === 1 && (source === 'send' || source === 'callback');
}

function sharesSn({ sale, report }: Hearing, { sn }: Twin): boolean {
  return Boolean(sn && report.sn && isSameSn(sale.snKind, sn, report.sn));
}

function isPlainlyOf(hearing: Hearing, twin: Twin): boolean {
  const { earlierReference, sn, verdict } = hearing.report;
  if (earlierReference) return earlierReference === twin.reference;
  if (sn) return sharesSn(hearing, twin);
  if (verdict === 'unknown') return twin.status !== 'failed';
  return twin.status === (verdict === 'pending' ? 'sent' : verdict);
}

function weighDuplicate(hearing: Hearing): Finding {
  const { attempt, report, twins } = hearing;
  const isAlive = attempt.status === 'sent';
  if (answersFirstSend(hearing)) {
    if (!isAlive) return NOTHING;
    return twins.some((twin) => isPlainlyOf(hearing, twin))
      ? { verdict: 'failed', drewDuplicate: true }
      : FOR_STAFF;
  }
  // Checks are answered in these words too, but the first send's own notice may have been lost.
  if (twins.some((twin) => sharesSn(hearing, twin))) {
    return isAlive ? FOR_STAFF : NOTHING;
  }
  const mayBeTwins =
    !attempt.isAcknowledged &&
    attempt.repeatNumber === null &&
    twins.some(({ status, sn }) => status !== 'failed' && !(sn && report.sn));
  const isInDoubt = report.verdict === 'success' && mayBeTwins;
  return isInDoubt || attempt.drewDuplicate ? NOTHING : report;
}

function weighEvidence(hearing: Hearing): Finding {
  const { attempt, report, source } = hearing;
  const failure = report.verdict === 'failed' ? report : NOTHING;
  switch (report.evidence) {
    case 'status': {
      if (source === 'callback') return report;
      const isOvertaken = source === 'send' && !answersFirstSend(hearing);
      const isStale = isOvertaken && report.verdict === 'failed';
      return isStale || attempt.drewDuplicate ? NOTHING : report;
    }
    case 'duplicate':
      return weighDuplicate(hearing);
    case 'refusal': {
      // A supplier that has queued an order can still find the deposit short.
      const isOfOrder = source === 'send' || report.fault === 'deposit_empty';
      return isOfOrder && answersFirstSend(hearing) ? failure : NOTHING;
    }
    case 'not_found':
      return answersFirstSend(hearing) ? failure : NOTHING;
    case 'partly_delivered':
      return { ...NOTHING, alert: 'partly_delivered' };
    case 'never_sent':
      return attempt.status === 'unsent' ? failure : NOTHING;
    case 'throttled':
    case 'none':
      return NOTHING;
  }
}

export function weigh(hearing: Hearing): Finding {
  if (hearing.source === 'staff') return hearing.report;
  const finding = weighEvidence(hearing);
  const isUnsafe =
    hearing.attempt.isInherited &&
    hearing.sale.status === 'pending' &&
    finding.verdict === 'failed';
  return isUnsafe ? NOTHING : finding;
}
