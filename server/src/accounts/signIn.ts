import type { SignIn } from '@topup/contract';
import { commit } from '../db/commit';
import { startSession } from './sessions';
import { redeemCode } from './signInCodes';
import type { CodeKeeping } from './signInCodes';

export function signIn(
  parts: CodeKeeping,
  phone: string,
  code: string
): Promise<SignIn> {
  return commit(parts.db, async (trx) => {
    const refusal = await redeemCode(parts, trx, phone, code);
    if (refusal) return refusal;
    const user = await trx
      .insertInto('users')
      .values({ phone, createdAt: parts.now() })
      .onConflict((conflict) =>
        conflict
          .column('phone')
          .where('deletionRequestedAt', 'is', null)
          .doUpdateSet({ phone })
      )
      .returning(['id', 'pinHash'])
      .executeTakeFirstOrThrow();
    const token = await startSession(trx, user.id, parts.now());
    return { token, isNewUser: user.pinHash === null };
  });
}
