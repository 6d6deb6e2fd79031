import { DAY_MS } from '@topup/contract';
import type { PinChangeRequest, PinResetRequest, User } from '@topup/contract';
import { commit } from '../db/commit';
import type { DbAndClock, Trx } from '../db/database';
import type { Row } from '../db/tables';
import { Refusal, StaffProblem } from '../util/errors';
import { later } from '../util/time';
import { commitWithPin, NO_WRONG_GUESSES } from './pinGate';
import type { PinKeeping } from './pinGate';
import { endSessions } from './sessions';
import type { Session } from './sessions';
import { redeemCode } from './signInCodes';
import type { CodeKeeping } from './signInCodes';

const APPROVAL_LIFETIME_MS = DAY_MS;

export const NO_PIN_RESET = {
  pinResetRequestedAt: null,
  pinResetApprovedAt: null,
  pinResetDeclinedAt: null,
};

export function pinResetState(
  user: Pick<Row<'users'>, keyof typeof NO_PIN_RESET>,
  now: Date
): User['pinReset'] {
  if (user.pinResetDeclinedAt) return 'declined';
  if (!user.pinResetApprovedAt) {
    return user.pinResetRequestedAt ? 'requested' : 'none';
  }
  const isFresh = later(user.pinResetApprovedAt, APPROVAL_LIFETIME_MS) > now;
  return isFresh ? 'approved' : 'none';
}

async function replacePin(
  { pins }: PinKeeping,
  trx: Trx,
  session: Session,
  newPin: string
): Promise<void> {
  await trx
    .updateTable('users')
    .set({
      pinHash: await pins.hash(newPin),
      ...NO_WRONG_GUESSES,
      ...NO_PIN_RESET,
    })
    .where('id', '=', session.userId)
    .execute();
  await endSessions(trx, session.userId, session);
}

export function changePin(
  parts: PinKeeping,
  session: Session,
  { currentPin, newPin }: PinChangeRequest
): Promise<void> {
  return commitWithPin(parts, session, currentPin, async (trx) =>
    newPin === currentPin
      ? new Refusal('pin_unchanged')
      : replacePin(parts, trx, session, newPin)
  );
}

function lockForReset(trx: Trx, userId: string) {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function requestPinReset({ db, now }: DbAndClock, userId: string) {
  return commit(db, async (trx) => {
    const state = pinResetState(await lockForReset(trx, userId), now());
    if (state === 'requested' || state === 'approved') return;
    await trx
      .updateTable('users')
      .set({ ...NO_PIN_RESET, pinResetRequestedAt: now() })
      .where('id', '=', userId)
      .execute();
  });
}

export function answerPinReset(
  trx: Trx,
  userId: string,
  answer: 'approved' | 'declined',
  now: Date
) {
  return trx
    .updateTable('users')
    .set(
      answer === 'approved'
        ? { pinResetApprovedAt: now }
        : { pinResetRequestedAt: null, pinResetDeclinedAt: now }
    )
    .where('id', '=', userId)
    .where('pinResetRequestedAt', 'is not', null)
    .where('pinResetApprovedAt', 'is', null)
    .returning('id as userId')
    .executeTakeFirstOrThrow(
      () =>
        new StaffProblem({
          en: 'This user is not waiting for a PIN reset.',
          id: 'Pengguna ini tidak sedang menunggu reset PIN.',
        })
    );
}

/** Needs both staff approval and the phone itself, so staff never learn the PIN. */
export function completePinReset(
  parts: PinKeeping & CodeKeeping,
  session: Session,
  { code, newPin }: PinResetRequest
): Promise<void> {
  return commit<void>(parts.db, async (trx) => {
    const user = await lockForReset(trx, session.userId);
    if (!user.pinHash || pinResetState(user, parts.now()) !== 'approved') {
      return new Refusal('pin_reset_not_approved');
    }
    const refusal = await redeemCode(parts, trx, user.phone, code);
    if (refusal) return refusal;
    // Thrown, so that the rollback leaves the code good for another PIN.
    if ((await parts.pins.verify(user.pinHash, newPin)).isRight) {
      throw new Refusal('pin_unchanged');
    }
    return replacePin(parts, trx, session, newPin);
  });
}
