import { DAY_MS, parseMobile, toE164 } from '@topup/contract';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { StaffProblem } from '../util/errors';
import { later } from '../util/time';
import type { Beneficiary } from './creditPayment';
import { asReference } from './meantDeposits';

const DEPOSITS_WITHIN_MS = 7 * DAY_MS;
const DEPOSITS_MAX = 20;

/** Whom staff mean. */
export interface Naming {
  /** A deposit's reference or a phone number. */
  typed: string;
  /** With a phone number: the user whose name they were shown, and the deposit that they chose. */
  confirmedUserId?: string;
  depositReference?: string;
}

export function userByPhone(db: Database, typed: string) {
  const phone = parseMobile(typed);
  return db
    .selectFrom('users')
    .select(['id', 'name', 'shopName'])
    .where('phone', '=', phone && toE164(phone))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
}

/** The user's unpaid deposits that a payment may be for, nearest in amount first. */
export async function depositsToClose(
  db: Database,
  userId: string,
  { amount, paidAt, receivedAt }: Row<'payments'>
) {
  const deposits = await db
    .selectFrom('deposits')
    .selectAll()
    .where('userId', '=', userId)
    .where('paidAt', 'is', null)
    .where('createdAt', '>', later(paidAt, -DEPOSITS_WITHIN_MS))
    .where('createdAt', '<=', receivedAt)
    .orderBy('serial', 'desc')
    .limit(DEPOSITS_MAX)
    .execute();
  const distance = ({ payAmount }: Row<'deposits'>) =>
    Math.abs(payAmount - amount);
  return deposits.sort((a, b) => distance(a) - distance(b));
}

export async function findBeneficiary(
  db: Database,
  { typed, confirmedUserId, depositReference }: Naming
): Promise<Beneficiary> {
  const named = (reference: string) =>
    db
      .selectFrom('deposits')
      .select(['userId', 'id as depositId'])
      .where('reference', '=', asReference(reference))
      .executeTakeFirst();
  const deposit = await named(typed);
  if (deposit) return deposit;

  const user = await userByPhone(db, typed);
  if (!user)
    throw new StaffProblem({
      en: 'No deposit or open account matches that.',
      id: 'Tidak ada deposit atau akun aktif yang cocok.',
    });
  // One wrong digit is somebody else's number.
  if (user.id !== confirmedUserId) {
    throw new StaffProblem({
      en: `That number belongs to ${user.name || 'a user with no name'}. Nothing was changed yet: check the name and the deposit below, and send the form again.`,
      id: `Nomor itu milik ${user.name || 'pengguna tanpa nama'}. Belum ada yang diubah: periksa nama dan deposit di bawah, lalu kirim lagi formulirnya.`,
    });
  }
  const chosen = await named(depositReference ?? '');
  return chosen?.userId === user.id
    ? chosen
    : { userId: user.id, depositId: null };
}
