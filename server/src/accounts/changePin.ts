import { DAY_MS } from '@topup/contract';
import type { PinChangeRequest, PinResetRequest, User } from '@topup/contract';
import type { Context } from '../context';
import { commit } from '../db/commit';
import type { Trx } from '../db/database';
import type { Row } from '../db/tables';
import { Refusal } from '../errors';
import { later } from '../util/time';
import { commitWithPin, NO_WRONG_GUESSES } from './pinGate';
import { endSessions } from './sessions';
import type { Session } from './sessions';
import { redeemCode } from './signInCodes';

const APPROVAL_LIFETIME_MS = DAY_MS;

export function pinResetState(
  user: Pick<Row<'users'>, 'pinResetRequestedAt' | 'pinResetApprovedAt'>,
  now: Date
): User['pinReset'] {
  if (!user.pinResetApprovedAt) {
    return user.pinResetRequestedAt ? 'requested' : 'none';
  }
  const isFresh = later(user.pinResetApprovedAt, APPROVAL_LIFETIME_MS) > now;
  return isFresh ? 'approved' : 'none';
}

async function replacePin(
  { pins }: Context,
  trx: Trx,
  session: Session,
  newPin: string
): Promise<void> {
  await trx
    .updateTable('users')
    .set({
      pinHash: await pins.hash(newPin),
      ...NO_WRONG_GUESSES,
      pinResetRequestedAt: null,
      pinResetApprovedAt: null,
    })
    .where('id', '=', session.userId)
    .execute();
  await endSessions(trx, session.userId, session);
}

export function changePin(
  context: Context,
  session: Session,
  { currentPin, newPin }: PinChangeRequest
): Promise<void> {
  return commitWithPin(context, session, currentPin, (trx) =>
    replacePin(context, trx, session, newPin)
  );
}

function lockForReset(trx: Trx, userId: string) {
  return trx
    .selectFrom('users')
    .select(['phone', 'pinResetRequestedAt', 'pinResetApprovedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function requestPinReset({ db, now }: Context, userId: string) {
  return commit(db, async (trx) => {
    if (pinResetState(await lockForReset(trx, userId), now()) !== 'none')
      return;
    await trx
      .updateTable('users')
      .set({ pinResetRequestedAt: now(), pinResetApprovedAt: null })
      .where('id', '=', userId)
      .execute();
  });
}

/** Needs both staff approval and the phone itself, so staff never learn the PIN. */
export function completePinReset(
  context: Context,
  session: Session,
  { code, newPin }: PinResetRequest
): Promise<void> {
  return commit<void>(context.db, async (trx) => {
    const user = await lockForReset(trx, session.userId);
    if (pinResetState(user, context.now()) !== 'approved') {
      return new Refusal('pin_reset_not_approved');
    }
    const refusal = await redeemCode(context, trx, user.phone, code);
    return refusal ?? replacePin(context, trx, session, newPin);
  });
}
