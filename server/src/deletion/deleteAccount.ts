import { randomUUID } from 'node:crypto';
import { DAY_MS, PAYOUT_DAYS } from '@topup/contract';
import type { Deletion, DeletionRequest, Rupiah } from '@topup/contract';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { cancelWaitingDeposits } from '../deposits/cancelDeposit';
import { Refusal } from '../util/errors';
import { countPending } from '../history/overview';
import { postToLedger } from '../ledger/post';
import { newReference } from '../util/secrets';
import { later } from '../util/time';
import { NO_PIN_RESET } from '../accounts/changePin';
import { commitWithPin } from '../accounts/pinGate';
import { endSessions } from '../accounts/sessions';
import type { Session } from '../accounts/sessions';

export function payoutDueAt(createdAt: Date): Date {
  return later(createdAt, PAYOUT_DAYS * DAY_MS);
}

async function payOut(trx: Trx, userId: string, amount: Rupiah, now: Date) {
  const id = randomUUID();
  const reference = newReference('P');
  await trx
    .insertInto('payouts')
    .values({ id, userId, reference, amount, createdAt: now })
    .execute();
  await postToLedger(
    trx,
    [{ userId, type: 'payout', amount: -amount, refId: id }],
    now
  );
  return { reference, amount, dueAt: payoutDueAt(now).toISOString() };
}

export function deleteAccount(
  context: Context,
  session: Session,
  { pin, acknowledgedBalance = 0 }: DeletionRequest
): Promise<Deletion> {
  return commitWithPin(context, session, pin, async (trx, { id, balance }) => {
    if ((await countPending(trx, id)) > 0) {
      return new Refusal('transactions_pending');
    }
    if (balance > 0 && balance !== acknowledgedBalance) {
      return new Refusal('balance_remaining', { balance });
    }
    const now = context.now();
    await cancelWaitingDeposits(trx, id, now);
    await endSessions(trx, id);
    await trx
      .updateTable('users')
      .set({ ...NO_PIN_RESET, deletionRequestedAt: now })
      .where('id', '=', id)
      .execute();
    return { payout: balance > 0 ? await payOut(trx, id, balance, now) : null };
  });
}
