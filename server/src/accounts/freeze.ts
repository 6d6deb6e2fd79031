import type { Trx } from '../db/database';
import { StaffProblem } from '../util/errors';
import { lockForStaff } from './lockUser';

/** `frozenAt` is null to unfreeze. */
export async function setFrozen(
  trx: Trx,
  userId: string,
  frozenAt: Date | null
): Promise<void> {
  await lockForStaff(trx, userId);
  await trx
    .updateTable('users')
    .set({ frozenAt })
    .where('id', '=', userId)
    .where('frozenAt', frozenAt ? 'is' : 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new StaffProblem(
          frozenAt
            ? {
                en: 'This account is already frozen.',
                id: 'Akun ini sudah dibekukan.',
              }
            : {
                en: 'This account is not frozen.',
                id: 'Akun ini tidak sedang dibekukan.',
              }
        )
    );
}
