import { lockUser } from '../accounts/lockUser';
import { commit } from '../db/commit';
import type { DbAndClock, Trx } from '../db/database';
import type { Row } from '../db/tables';
import { holdAfterClosing } from '../payments/reservedAmounts';
import { Refusal } from '../util/errors';
import { depositStatus, findDeposit, waitingDeposits } from './readDeposits';

async function markCancelled(trx: Trx, deposit: Row<'deposits'>, now: Date) {
  await holdAfterClosing(trx, deposit, now);
  return trx
    .updateTable('deposits')
    .set({ cancelledAt: now })
    .where('id', '=', deposit.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function cancelDeposit(
  { db, now }: DbAndClock,
  userId: string,
  id: string
): Promise<Row<'deposits'>> {
  return commit(db, async (trx) => {
    await lockUser(trx, userId);
    const deposit = await findDeposit(trx, userId, id);
    const status = depositStatus(deposit, now());
    if (status === 'cancelled') return deposit;
    if (status !== 'waiting') throw new Refusal('not_cancellable');
    return markCancelled(trx, deposit, now());
  });
}

/** The caller holds the user's row lock. */
export async function cancelWaitingDeposits(
  trx: Trx,
  userId: string,
  now: Date
) {
  for (const deposit of await waitingDeposits(trx, userId, now)) {
    await markCancelled(trx, deposit, now);
  }
}
