import type { Deletion, DeletionRequest } from '@topup/contract';
import { NO_PIN_RESET } from '../accounts/changePin';
import { emptyIfDeleted } from '../accounts/payouts';
import { commitWithPin } from '../accounts/pinGate';
import type { PinKeeping } from '../accounts/pinGate';
import { endSessions } from '../accounts/sessions';
import type { Session } from '../accounts/sessions';
import { cancelWaitingDeposits } from '../deposits/cancelDeposit';
import { countPending } from '../history/overview';
import { Refusal } from '../util/errors';

export function deleteAccount(
  parts: PinKeeping,
  session: Session,
  { pin, acknowledgedBalance = 0 }: DeletionRequest
): Promise<Deletion> {
  return commitWithPin(parts, session, pin, async (trx, { id, balance }) => {
    if ((await countPending(trx, id)) > 0) {
      return new Refusal('transactions_pending');
    }
    if (balance > 0 && balance !== acknowledgedBalance) {
      return new Refusal('balance_remaining', { balance });
    }
    const now = parts.now();
    await cancelWaitingDeposits(trx, id, now);
    await endSessions(trx, id);
    await trx
      .updateTable('users')
      .set({ ...NO_PIN_RESET, deletionRequestedAt: now })
      .where('id', '=', id)
      .execute();
    return { payout: await emptyIfDeleted(trx, id, now) };
  });
}
