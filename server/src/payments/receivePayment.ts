import { isBankMethod, MINUTE_MS, withoutSeparators } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';
import { lockUserIfOpen } from '../accounts/lockUser';
import type { Trx } from '../db/database';
import type { Row, UnmatchedReason } from '../db/tables';
import { later } from '../util/time';
import { creditPayment } from './creditPayment';

export interface PaymentNotice {
  /** The listener's own, and the same in every repeat. */
  id: string;
  method: DepositMethod;
  amount: Rupiah;
  paidAt: Date;
  reference?: string | null;
  payer?: string | null;
}

type Payment = Row<'payments'>;

/** Bank statements round their times, and clocks differ. */
const EARLY_TOLERANCE_MS = 5 * MINUTE_MS;

async function findLikelyDeposit(trx: Trx, payment: Payment) {
  const deposits = trx
    .selectFrom('deposits')
    .select(['id', 'userId'])
    .where('method', '=', payment.method);
  // A transfer's reference is the bank's own, or whatever the payer typed.
  const reference = isBankMethod(payment.method) ? null : payment.reference;
  const referenced = reference
    ? await deposits
        .where('reference', '=', withoutSeparators(reference).toUpperCase())
        .executeTakeFirst()
    : undefined;
  // By when it was paid, since the amount may have passed to another deposit since.
  return (
    referenced ??
    deposits
      .where('payAmount', '=', payment.amount)
      .where('uniqueCode', '>', (eb) => eb.lit(0))
      .where('createdAt', '<=', later(payment.paidAt, EARLY_TOLERANCE_MS))
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst()
  );
}

/** Staff may have credited this same money, recorded by hand, without naming its deposit. */
async function wasCreditedByStaff(
  trx: Trx,
  { userId, method, payAmount, createdAt }: Row<'deposits'>
) {
  const twin = await trx
    .selectFrom('payments')
    .select('id')
    .where((eb) =>
      eb.and({ userId, method, amount: payAmount, status: 'credited' })
    )
    .where('unmatchedReason', 'is not', null)
    .where('paidAt', '>=', later(createdAt, -EARLY_TOLERANCE_MS))
    .executeTakeFirst();
  return twin !== undefined;
}

async function mismatch(
  trx: Trx,
  { amount, paidAt }: Payment,
  depositId: string
): Promise<UnmatchedReason | undefined> {
  const deposit = await trx
    .selectFrom('deposits')
    .selectAll()
    .where('id', '=', depositId)
    .executeTakeFirstOrThrow();
  if (deposit.paidAt) return 'already_paid';
  if (amount !== deposit.payAmount) return 'wrong_amount';
  if (deposit.cancelledAt && paidAt >= deposit.cancelledAt) return 'cancelled';
  if (paidAt > deposit.expiresAt) return 'late';
  return (await wasCreditedByStaff(trx, deposit)) ? 'already_paid' : undefined;
}

async function match(trx: Trx, payment: Payment, now: Date): Promise<void> {
  const likely = await findLikelyDeposit(trx, payment);
  if (!likely) return;
  const beneficiary = { userId: likely.userId, depositId: likely.id };
  const user = await lockUserIfOpen(trx, likely.userId);
  const unmatchedReason = user
    ? await mismatch(trx, payment, likely.id)
    : 'account_closed';
  await trx
    .updateTable('payments')
    .set({ ...beneficiary, unmatchedReason: unmatchedReason ?? null })
    .where('id', '=', payment.id)
    .execute();
  if (!unmatchedReason) await creditPayment(trx, payment.id, beneficiary, now);
}

function record(
  trx: Trx,
  { id, ...notice }: PaymentNotice,
  unmatchedReason: UnmatchedReason,
  now: Date
) {
  return trx
    .insertInto('payments')
    .values({
      ...notice,
      listenerId: id,
      receivedAt: now,
      status: 'unmatched',
      unmatchedReason,
    })
    .onConflict((conflict) => conflict.column('listenerId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Records a payment once, and credits it only if it matches a deposit exactly. */
export async function receivePayment(
  trx: Trx,
  notice: PaymentNotice,
  now: Date
): Promise<Payment> {
  const fresh = await record(trx, notice, 'no_deposit', now);
  if (fresh) await match(trx, fresh, now);
  const stored = (listenerId: string) =>
    trx
      .selectFrom('payments')
      .selectAll()
      .where('listenerId', '=', listenerId)
      .executeTakeFirstOrThrow();

  const payment = await stored(notice.id);
  if (payment.method === notice.method && payment.amount === notice.amount) {
    return payment;
  }
  // Other money under a known id is no repeat, and must not be dropped as one.
  const id = `${notice.id} (${notice.method} ${notice.amount})`;
  await record(trx, { ...notice, id }, 'id_reused', now);
  return stored(id);
}
