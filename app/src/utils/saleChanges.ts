import { CORRECTION_IS_NEWS_MS } from '@topup/contract';
import type { Transaction } from '@topup/contract';

export type Standing =
  Transaction['status'] | 'flagged' | 'codeLate' | 'reversed';

/**
 * What the user has yet to see of a sale, least weighty first. After `changed`
 * or a correction, the sale's own standing tells the rest.
 */
export const NEWS = [
  'answered',
  'changed',
  'placed',
  'corrected',
  'newSn',
  'chargedAgain',
] as const;

export type News = (typeof NEWS)[number];

export const isPending = ({ status }: Transaction) => status === 'pending';

/** It has no result yet, or its token or voucher code has not come. */
export const isOpen = (sale: Transaction) => isPending(sale) || sale.awaitsCode;

/** Its token or SN. An electricity SN that holds no token is neither. */
export const shownSerial = (sale: Transaction) =>
  sale.awaitsCode ? null : (sale.token ?? sale.sn);

/** The token or voucher code is what the customer bought, so a receipt without it is no use. */
export const lacksCode = (sale: Transaction) =>
  sale.awaitsCode || (sale.snIsRedeemable && sale.sn === null);

/** A copy that an earlier release stored may carry the flag of a wait that has ended. */
export const isFlagged = (sale: Transaction) =>
  sale.flaggedAt !== null && isOpen(sale);

export function standingOf(sale: Transaction): Standing {
  if (isFlagged(sale)) return isPending(sale) ? 'flagged' : 'codeLate';
  return sale.status === 'refunded' && sale.correctedAt
    ? 'reversed'
    : sale.status;
}

/** Replies can overtake each other, so a sale's later copy is not always its newer one. */
export function supersedes(incoming: Transaction, known: Transaction): boolean {
  if (isPending(incoming) !== isPending(known)) return isPending(known);
  if (incoming.updatedAt !== known.updatedAt) {
    return incoming.updatedAt > known.updatedAt;
  }
  // A flag comes with time alone, and the phone's copy of a sale lacks its voucher code.
  const losesFlag = isFlagged(known) && !isFlagged(incoming);
  return !losesFlag && JSON.stringify(incoming) !== JSON.stringify(known);
}

export const isNewlyCorrected = ({ correctedAt }: Transaction, nowMs: number) =>
  !!correctedAt && nowMs < Date.parse(correctedAt) + CORRECTION_IS_NEWS_MS;

const hasCodeForCustomer = ({ sn, token, snIsRedeemable }: Transaction) =>
  token !== null || (snIsRedeemable && sn !== null);

const answersTo = ({ problems = [] }: Transaction) =>
  problems.filter(({ answer }) => answer).length;

function correctionOf(before: Transaction, after: Transaction): News {
  if (after.status === 'refunded' || isPending(before)) return 'corrected';
  return before.status === 'refunded' ? 'chargedAgain' : 'newSn';
}

/** What the user must be told, if anything. An ordinary success is what they already expect. */
export function newsOf(
  before: Transaction | undefined,
  after: Transaction,
  nowMs: number
): News | undefined {
  if (!before) return isNewlyCorrected(after, nowMs) ? 'corrected' : undefined;
  if (after.correctedAt && after.correctedAt !== before.correctedAt) {
    return correctionOf(before, after);
  }
  const was = standingOf(before);
  const is = standingOf(after);
  const isExpected = was === is || (was === 'pending' && is === 'success');
  const bringsCode =
    after.updatedAt !== before.updatedAt &&
    hasCodeForCustomer(after) &&
    !hasCodeForCustomer(before);
  if (!isExpected || bringsCode) return 'changed';
  return answersTo(after) > answersTo(before) ? 'answered' : undefined;
}
