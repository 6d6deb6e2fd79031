import { lockUserIfOpen } from '../accounts/lockUser';
import type { Trx } from '../db/database';
import { credit } from '../ledger/credit';
import { holdAfterClosing } from './reservedAmounts';

export interface Beneficiary {
  userId: string;
  /** If it is this user's and still unpaid, it becomes paid. */
  depositId?: string | null;
}

/**
 * The one way that a payment reaches a balance, whether matched or credited by
 * staff: once, and for the amount received.
 */
export async function creditPayment(
  trx: Trx,
  paymentId: string,
  { userId, depositId }: Beneficiary,
  now: Date
): Promise<'credited' | 'already_handled' | 'account_closed'> {
  const user = await lockUserIfOpen(trx, userId);
  if (!user) return 'account_closed';
  const payment = await trx
    .selectFrom('payments')
    .select(['amount', 'paidAt'])
    .where('id', '=', paymentId)
    .where('status', '=', 'unmatched')
    .forUpdate()
    .executeTakeFirst();
  if (!payment) return 'already_handled';

  const { amount, paidAt } = payment;
  const deposit = await trx
    .updateTable('deposits')
    .set({ paidAt, creditedAmount: amount })
    .where('id', '=', depositId ?? null)
    .where('userId', '=', userId)
    .where('paidAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (deposit) await holdAfterClosing(trx, deposit, now);

  const refId = deposit?.id ?? paymentId;
  await trx
    .updateTable('payments')
    .set({
      status: 'credited',
      userId,
      depositId: deposit?.id ?? null,
      creditRef: refId,
    })
    .where('id', '=', paymentId)
    .execute();
  await credit(trx, { userId, type: 'deposit', amount, refId }, now);
  return 'credited';
}
