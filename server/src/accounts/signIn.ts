import type { SignIn } from '@topup/contract';
import type { Context } from '../context';
import { commit } from '../db/commit';
import { startSession } from './sessions';
import { redeemCode } from './signInCodes';

export function signIn(
  context: Context,
  phone: string,
  code: string
): Promise<SignIn> {
  return commit(context.db, async (trx) => {
    const refusal = await redeemCode(context, trx, phone, code);
    if (refusal) return refusal;
    const user = await trx
      .insertInto('users')
      .values({ phone, createdAt: context.now() })
      .onConflict((conflict) =>
        conflict
          .column('phone')
          .where('deletionRequestedAt', 'is', null)
          .doUpdateSet({ phone })
      )
      .returning(['id', 'pinHash'])
      .executeTakeFirstOrThrow();
    const token = await startSession(trx, user.id, context.now());
    return { token, isNewUser: user.pinHash === null };
  });
}
