import { randomUUID } from 'node:crypto';
import { emptyIfDeleted, joinPayout } from '../accounts/payouts';
import { lockUserIfOpen } from '../accounts/lockUser';
import type { Trx } from '../db/database';
import type { Row } from '../db/tables';
import { credit } from '../ledger/credit';
import {
  collectDebts,
  lockAccount,
  recordDebt,
  reviveDebts,
  takenFor,
} from '../ledger/debts';
import { holdAfterClosing } from './reservedAmounts';

type Payment = Row<'payments'>;

export interface Beneficiary {
  userId: string;
  /** One of this user's. If it is still unpaid, it becomes paid. */
  depositId: string | null;
}

/** The statement's row has no language of its own. */
const TAKEN_BACK = 'Deposit salah masuk / Deposit credited by mistake';

/** Gives whether the account is open. */
async function lockOwner(trx: Trx, userId: string): Promise<boolean> {
  if (await lockUserIfOpen(trx, userId)) return true;
  await lockAccount(trx, userId);
  return false;
}

/**
 * The one way that a payment reaches a balance, whether matched or credited by
 * staff: once, and for the amount received. The caller holds its amount's lock.
 */
export async function creditPayment(
  trx: Trx,
  { id, amount, paidAt }: Payment,
  { userId, depositId }: Beneficiary,
  now: Date
): Promise<void> {
  const isOpen = await lockOwner(trx, userId);
  const closed = await trx
    .updateTable('deposits')
    .set((eb) => ({
      paidAt: eb.fn<Date>('greatest', ['createdAt', eb.val(paidAt)]),
      creditedAmount: amount,
    }))
    .where('id', '=', depositId)
    .where('paidAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (closed) await holdAfterClosing(trx, closed, now);

  const refId = closed?.id ?? id;
  await trx
    .updateTable('payments')
    .set({
      status: 'credited',
      isDue: false,
      userId,
      depositId,
      creditRef: refId,
      creditedAt: now,
    })
    .where('id', '=', id)
    .where('status', '=', 'unmatched')
    .returning('id')
    .executeTakeFirstOrThrow();
  if (!isOpen) await reviveDebts(trx, userId, now);
  const { repeat } = await takenFor(trx, refId);
  await credit(trx, { userId, type: 'deposit', amount, refId, repeat }, now);
  if (!isOpen) await joinPayout(trx, userId, now);
}

/** Undoes a credit, and leaves the payment for staff. What was already spent is owed. */
export async function takeCreditBack(
  trx: Trx,
  { id: paymentId, amount, ...payment }: Payment,
  now: Date
): Promise<void> {
  const userId = payment.userId as string;
  const creditRef = payment.creditRef as string;
  await lockOwner(trx, userId);
  const id = randomUUID();
  await trx
    .insertInto('creditReversals')
    .values({ id, paymentId, creditRef, userId, amount, createdAt: now })
    .execute();
  await trx
    .insertInto('adjustmentExplanations')
    .values({ refId: id, userId, text: TAKEN_BACK })
    .execute();
  await recordDebt(trx, { userId, reversalId: id }, 'incurred', amount, now);
  await collectDebts(trx, userId, now);
  await emptyIfDeleted(trx, userId, now);

  await trx
    .updateTable('deposits')
    .set({ paidAt: null, creditedAmount: null })
    .where('id', '=', creditRef)
    .execute();
  await trx
    .updateTable('payments')
    .set({
      status: 'unmatched',
      unmatchedReason: 'reopened',
      isOtherMoney: false,
      userId: null,
      depositId: null,
      creditRef: null,
      creditedAt: null,
    })
    .where('id', '=', paymentId)
    .execute();
}
