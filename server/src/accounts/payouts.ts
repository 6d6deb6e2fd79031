import { randomUUID } from 'node:crypto';
import { DAY_MS, formatRupiah, PAYOUT_DAYS } from '@topup/contract';
import type { Payout, Rupiah } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Trx } from '../db/database';
import { lockAccount, takenFor, writeOffDebts } from '../ledger/debts';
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
    await raiseAlert(
      trx,
      { kind: 'debt_written_off', saleId: saleId ?? undefined, detail },
      now
    );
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

/** Adds a deleted account's balance to its unpaid payout, whose reference the user has. */
export async function joinPayout(trx: Trx, userId: string, now: Date) {
  const { balance } = await lockAccount(trx, userId);
  const unpaid = await trx
    .selectFrom('payouts')
    .select('id')
    .where('userId', '=', userId)
    .where('paidAt', 'is', null)
    .orderBy('createdAt')
    .forUpdate()
    .executeTakeFirst();
  if (unpaid && balance > 0) {
    await trx
      .updateTable('payouts')
      .set((eb) => ({ amount: eb('amount', '+', balance) }))
      .where('id', '=', unpaid.id)
      .execute();
    const { repeat } = await takenFor(trx, unpaid.id);
    await postToLedger(
      trx,
      [{ userId, type: 'payout', amount: -balance, refId: unpaid.id, repeat }],
      now
    );
  }
  await emptyIfDeleted(trx, userId, now);
}

/** `amount` is what staff saw, since a late payment can add to a payout. */
export async function markPayoutPaid(
  trx: Trx,
  { reference, amount }: { reference: string; amount: Rupiah | null },
  now: Date
) {
  const payout = await trx
    .updateTable('payouts')
    .set({ paidAt: now })
    .where('reference', '=', reference)
    .where('paidAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new StaffProblem({
          en: 'That payout is already marked as paid.',
          id: 'Pencairan itu sudah ditandai lunas.',
        })
    );
  if (payout.amount === amount) return payout;
  throw new StaffProblem({
    en: `A late payment has brought this payout to ${formatRupiah(payout.amount, 'en')}. Transfer the rest, then mark it as paid.`,
    id: `Pembayaran susulan membuat pencairan ini menjadi ${formatRupiah(payout.amount, 'id')}. Transfer sisanya, lalu tandai lunas.`,
  });
}
