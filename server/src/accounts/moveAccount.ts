import type { Trx } from '../db/database';
import { StaffProblem } from '../util/errors';
import { lockForStaff } from './lockUser';
import { endSessions } from './sessions';

/** `phone` is in E.164. If it signs up meanwhile, the unique index refuses one of the two. */
export async function moveAccount(
  trx: Trx,
  userId: string,
  phone: string
): Promise<void> {
  await lockForStaff(trx, userId);
  const holder = await trx
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (holder?.id === userId) {
    throw new StaffProblem({
      en: 'The account already has that number.',
      id: 'Akun ini sudah memakai nomor itu.',
    });
  }
  if (holder) {
    throw new StaffProblem({
      en: 'Another account has that number. Its holder must delete it in the app first.',
      id: 'Nomor itu dipakai akun lain. Pemegangnya harus menghapus akun itu dulu di aplikasi.',
    });
  }
  await trx
    .updateTable('users')
    .set({ phone })
    .where('id', '=', userId)
    .execute();
  await endSessions(trx, userId);
}
