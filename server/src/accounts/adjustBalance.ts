import { randomUUID } from 'node:crypto';
import { formatRupiah } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { Database, Trx } from '../db/database';
import { credit } from '../ledger/credit';
import { StaffProblem } from '../util/errors';
import { lockForStaff } from './lockUser';

/** The audit pairs each adjustment with a row of this action. */
export const ADJUSTED = 'balance adjusted';

interface Adjustment {
  userId: string;
  /** Signed. */
  amount: Rupiah;
  /** For the user's statement. */
  explanation: string;
  /** How many adjustments there were when staff looked. */
  seenCount: number | null;
}

export async function countAdjustments(db: Database, userId: string) {
  const { count } = await db
    .selectFrom('auditLog')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('action', '=', ADJUSTED)
    .executeTakeFirstOrThrow();
  return count;
}

/** Gives the refId of its ledger row. */
export async function adjustBalance(
  trx: Trx,
  { userId, amount, explanation: text, seenCount }: Adjustment,
  now: Date
): Promise<string> {
  const user = await lockForStaff(trx, userId);
  // Two people, or two tabs, may be putting the same thing right.
  if (seenCount !== (await countAdjustments(trx, userId))) {
    throw new StaffProblem({
      en: 'This balance was adjusted after you opened the page, so yours was not applied. Check the ledger before sending it again.',
      id: 'Saldo ini disesuaikan setelah Anda membuka halaman, jadi penyesuaian Anda tidak diterapkan. Periksa mutasi saldo sebelum mengirim lagi.',
    });
  }
  if (user.balance + amount < 0) {
    throw new StaffProblem({
      en: `The balance is only ${formatRupiah(user.balance, 'en')}.`,
      id: `Saldonya hanya ${formatRupiah(user.balance, 'id')}.`,
    });
  }
  const refId = randomUUID();
  await credit(trx, { userId, type: 'adjustment', amount, refId }, now);
  if (text) {
    await trx
      .insertInto('adjustmentExplanations')
      .values({ refId, userId, text })
      .execute();
  }
  return refId;
}
