import { randomUUID } from 'node:crypto';
import { DAY_MS, formatRupiah, PAYOUT_DAYS } from '@topup/contract';
import type { Payout } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Trx } from '../db/database';
import { lockAccount, writeOffDebts } from '../ledger/debts';
import { postToLedger } from '../ledger/post';
import { StaffProblem } from '../util/errors';
import { newReference } from '../util/secrets';
import { later } from '../util/time';

export function payoutDueAt(createdAt: Date): Date {
  return later(createdAt, PAYOUT_DAYS * DAY_MS);
}

/** A deleted account keeps nothing: its balance becomes a payout, and its debt a loss. */
export async function emptyIfDeleted(
  trx: Trx,
  userId: string,
  now: Date
): Promise<Payout | null> {
  const { balance: amount, deletionRequestedAt } = await lockAccount(
    trx,
    userId
  );
  if (!deletionRequestedAt) return null;
  for (const { saleId, owed } of await writeOffDebts(trx, userId, now)) {
    const detail = formatRupiah(owed, 'en');
    await raiseAlert(trx, { kind: 'debt_written_off', saleId, detail }, now);
  }
  if (amount === 0) return null;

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

export function markPayoutPaid(trx: Trx, reference: string, now: Date) {
  return trx
    .updateTable('payouts')
    .set({ paidAt: now })
    .where('reference', '=', reference)
    .where('paidAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new StaffProblem('That payout is already marked as paid.')
    );
}
