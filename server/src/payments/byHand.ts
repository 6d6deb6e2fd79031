import {
  DAY_MS,
  formatRupiah,
  parseMobile,
  toE164,
  withoutSeparators,
} from '@topup/contract';
import type { Database, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import { StaffProblem } from '../util/errors';
import { jakartaTime, later } from '../util/time';
import { creditPayment } from './creditPayment';
import type { Beneficiary } from './creditPayment';
import { receivePayment } from './receivePayment';
import type { PaymentNotice } from './receivePayment';

const LOOK_ALIKE_WITHIN_MS = DAY_MS;

/** The same money can be reported twice: by the listener, and by hand. */
export function lookAlikes(
  db: Database,
  {
    method,
    amount,
    paidAt,
  }: Pick<PaymentNotice, 'method' | 'amount' | 'paidAt'>
) {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('method', '=', method)
    .where('amount', '=', amount)
    .where('paidAt', '>', later(paidAt, -LOOK_ALIKE_WITHIN_MS))
    .where('paidAt', '<', later(paidAt, LOOK_ALIKE_WITHIN_MS))
    .orderBy('paidAt');
}

export async function recordByHand(
  trx: Trx,
  notice: PaymentNotice,
  { mayHaveTwin }: { mayHaveTwin: boolean },
  now: Date
) {
  await lockName(trx, 'payments by hand');
  const known = await trx
    .selectFrom('payments')
    .select('id')
    .where('listenerId', '=', notice.id)
    .executeTakeFirst();
  if (known) throw new StaffProblem('That statement id is already recorded.');
  const twin = await lookAlikes(trx, notice).limit(1).executeTakeFirst();
  if (twin && !mayHaveTwin) {
    throw new StaffProblem(
      `A payment of ${formatRupiah(twin.amount, 'en')} by that method at ${jakartaTime(twin.paidAt)} is already recorded (${twin.status}). If the statement shows both, choose “Record it too”.`
    );
  }
  return receivePayment(trx, notice, now);
}

function alreadyHandled() {
  return new StaffProblem(
    'This payment has already been dealt with. Nothing was changed.'
  );
}

async function findBeneficiary(
  db: Database,
  typed: string
): Promise<Beneficiary> {
  const deposit = await db
    .selectFrom('deposits')
    .select(['userId', 'id as depositId'])
    .where('reference', '=', withoutSeparators(typed).toUpperCase())
    .executeTakeFirst();
  if (deposit) return deposit;
  const phone = parseMobile(typed);
  return db
    .selectFrom('users')
    .select('id as userId')
    .where('phone', '=', phone && toE164(phone))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () => new StaffProblem('No deposit or open account matches that.')
    );
}

/** To the owner of a deposit's reference, or of a phone number. */
export async function creditByHand(
  trx: Trx,
  id: string,
  to: string,
  now: Date
) {
  const beneficiary = await findBeneficiary(trx, to);
  const outcome = await creditPayment(trx, id, beneficiary, now);
  if (outcome === 'already_handled') throw alreadyHandled();
  if (outcome === 'account_closed') {
    throw new StaffProblem(
      'That account has been deleted. Credit the owner’s new account by phone number, or return the money and dismiss the payment.'
    );
  }
  // Earlier notes on this payment are about this user, and are erased with them.
  await trx
    .updateTable('auditLog')
    .set({ userId: beneficiary.userId })
    .where('subject', '=', id)
    .where('userId', 'is', null)
    .execute();
  return trx
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function dismissPayment(trx: Trx, id: string) {
  return trx
    .updateTable('payments')
    .set({ status: 'dismissed' })
    .where('id', '=', id)
    .where('status', '=', 'unmatched')
    .returningAll()
    .executeTakeFirstOrThrow(alreadyHandled);
}
