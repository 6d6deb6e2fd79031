import type { Transaction } from '@topup/contract';

export const isPending = ({ status }: Transaction) => status === 'pending';

export function standingOf(sale: Transaction) {
  return isPending(sale) && sale.flaggedAt ? 'flagged' : sale.status;
}

export type Standing = ReturnType<typeof standingOf>;

/** Replies can overtake each other, so a sale's later copy is not always its newer one. */
export function supersedes(incoming: Transaction, known: Transaction): boolean {
  if (isPending(incoming) !== isPending(known)) return isPending(known);
  if (incoming.updatedAt !== known.updatedAt) {
    return incoming.updatedAt > known.updatedAt;
  }
  // A flag comes with time alone, and the phone's copy of a sale lacks its voucher code.
  const losesFlag = known.flaggedAt !== null && incoming.flaggedAt === null;
  return !losesFlag && JSON.stringify(incoming) !== JSON.stringify(known);
}

const hasCodeForCustomer = ({ sn, token, snIsRedeemable }: Transaction) =>
  token !== null || (snIsRedeemable && sn !== null);

/** Whether the user must be told. An ordinary success is what they already expect. */
export function isNews(before: Transaction, after: Transaction): boolean {
  const was = standingOf(before);
  const is = standingOf(after);
  const isExpected = was === is || (was === 'pending' && is === 'success');
  const bringsCode =
    after.updatedAt !== before.updatedAt &&
    hasCodeForCustomer(after) &&
    !hasCodeForCustomer(before);
  return !isExpected || bringsCode;
}
