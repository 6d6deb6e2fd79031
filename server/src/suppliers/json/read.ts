import { MINUTE_MS } from '@topup/contract';
import { storable } from '../../util/storable';
import type { Report, Subject, Verdict } from '../port';
import { UNKNOWN } from '../text/codes';
import { isSameDestination } from '../text/naming';
import { readDelivery } from '../text/readReport';
import { firstMatching, REASONS } from '../text/words';
import { CODES, NOT_FOUND, ORDERS_THROTTLED, REFERENCE_TAKEN } from './codes';
import { dataIn } from './data';
import type { Data } from './data';
import { billIn, meterOwnerIn } from './details';
import { isMeterLookup, isPostpaid } from './encode';

const STATUSES: Partial<Record<string, Verdict>> = {
  sukses: 'success',
  pending: 'pending',
  gagal: 'failed',
};

const NO_DATA = /data belum ada/i;

function meaningOf({ rc }: Data) {
  return CODES[rc ?? NaN] ?? UNKNOWN;
}

function isAboutAnother(data: Data, subject: Subject): boolean {
  const { ref_id: reference, buyer_sku_code: code, customer_no: number } = data;
  return Boolean(
    (reference && reference !== String(subject.reference)) ||
    (code && code.toUpperCase() !== subject.productCode.toUpperCase()) ||
    (number && !isSameDestination(number, subject))
  );
}

/** A message that says nothing of any order. With an error's code, no figure is a balance. */
export function readAccount(body: string, data = dataIn(body)): Report {
  const { refusal } = meaningOf(data ?? {});
  return {
    verdict: 'unknown',
    evidence: 'none',
    text: storable(body),
    balance: refusal ? undefined : (data?.buyer_last_saldo ?? data?.deposit),
    fault: refusal === 'login_refused' ? refusal : undefined,
  };
}

function readSuccess(data: Data, subject: Subject): Partial<Report> {
  if (isMeterLookup(subject)) return { owner: meterOwnerIn(data) };
  const { sn, owner } = readDelivery(data.sn ?? '', subject);
  const bill = subject.expects === 'bill' ? billIn(data) : undefined;
  const isQuote = subject.isQuestion && isPostpaid(subject);
  return { sn, owner, bill, [isQuote ? 'comingCost' : 'cost']: data.price };
}

/** `isOwnReply`: it answers the very request that `subject` describes. */
export function readOrder(
  body: string,
  subject: Subject,
  isOwnReply: boolean
): Report {
  const data = dataIn(body);
  const silent: Report = { ...readAccount(body, data), fault: undefined };
  if (!data || isAboutAnother(data, subject)) return silent;
  const { rc, message = '' } = data;
  if (rc === REFERENCE_TAKEN) {
    return {
      ...silent,
      evidence: 'duplicate',
      earlierReference: subject.reference,
    };
  }

  const { verdict, refusal, reason } = meaningOf(data);
  const stated = STATUSES[data.status?.toLowerCase() ?? ''];
  if (refusal && (stated ?? verdict) === verdict) {
    return {
      ...silent,
      verdict,
      evidence: 'refusal',
      reason: reason ?? 'unavailable',
      fault: refusal === 'other' ? undefined : refusal,
      restMs: rc === ORDERS_THROTTLED ? MINUTE_MS : undefined,
    };
  }
  if (rc === NOT_FOUND || NO_DATA.test(message)) {
    return {
      ...silent,
      verdict: stated === 'failed' ? stated : 'unknown',
      evidence: 'not_found',
    };
  }
  const isNamed = data.ref_id ?? data.customer_no;
  if (stated !== verdict || !isNamed) return silent;

  const report: Report = { ...silent, verdict, evidence: 'status' };
  if (verdict === 'pending') return { ...report, cost: data.price };
  if (verdict === 'failed') {
    const worded = firstMatching(REASONS, message);
    const isSurer = worded === 'bill_already_paid' || reason === 'rejected';
    return { ...report, reason: (isSurer && worded) || reason };
  }
  const success = { ...report, ...readSuccess(data, subject) };
  // An inquiry succeeds in the same words under the same reference, but has no SN.
  const mayBeInquiry =
    isPostpaid(subject) && !subject.isQuestion && !isOwnReply && !success.sn;
  return mayBeInquiry ? silent : success;
}
