import { DAY_MS, MINUTE_MS, PIN_TRIES } from '@topup/contract';
import type { Context } from '../context';
import { commit } from '../db/commit';
import type { Trx } from '../db/database';
import { Refusal } from '../errors';
import { later } from '../util/time';
import { lockUser } from './lockUser';
import type { LockedUser } from './lockUser';
import type { PinVerdict } from './pinHasher';
import type { Session } from './sessions';

const FIRST_LOCK_MS = 15 * MINUTE_MS;
const LONGEST_LOCK_MS = DAY_MS;

export const NO_WRONG_GUESSES = {
  pinFailCount: 0,
  pinLockCount: 0,
  pinLockedUntil: null,
};

function lockRefusal(until: Date | null, now: Date): Refusal | undefined {
  if (!until || until <= now) return undefined;
  const minutesLeft = Math.ceil((until.getTime() - now.getTime()) / MINUTE_MS);
  return new Refusal('pin_locked', { minutesLeft });
}

function afterWrongGuess(user: LockedUser, now: Date) {
  const pinFailCount = user.pinFailCount + 1;
  if (pinFailCount < PIN_TRIES) return { pinFailCount, pinLockedUntil: null };
  const lockMs = Math.min(
    FIRST_LOCK_MS * 2 ** user.pinLockCount,
    LONGEST_LOCK_MS
  );
  return {
    pinFailCount: 0,
    pinLockCount: user.pinLockCount + 1,
    pinLockedUntil: later(now, lockMs),
  };
}

/**
 * Hashes the PIN in the user's turn and outside any row lock. There is no
 * verdict when the PIN already looks locked.
 */
export function withPinVerdict<Result>(
  { now, pins, turns }: Context,
  { userId, pinHash, pinLockedUntil }: Session,
  pin: string,
  work: (verdict: PinVerdict | undefined) => Promise<Result>
): Promise<Result> {
  return turns.take(userId, async () => {
    if (pinHash === null) throw new Refusal('profile_required');
    const looksLocked = lockRefusal(pinLockedUntil, now());
    return work(looksLocked ? undefined : await pins.verify(pinHash, pin));
  });
}

/** Counts the guess. The caller commits even when it returns a refusal. */
export async function judgePin(
  trx: Trx,
  user: LockedUser,
  verdict: PinVerdict | undefined,
  now: Date
): Promise<Refusal | undefined> {
  const locked = lockRefusal(user.pinLockedUntil, now);
  if (locked) return locked;
  // The PIN changed, or its lock ended, after the request began.
  if (verdict?.pinHash !== user.pinHash) return new Refusal('service_busy');

  const update = () => trx.updateTable('users').where('id', '=', user.id);
  if (verdict.isRight) {
    if (user.pinFailCount > 0 || user.pinLockCount > 0) {
      await update().set(NO_WRONG_GUESSES).execute();
    }
    verdict.remember();
    return undefined;
  }
  const counts = afterWrongGuess(user, now);
  await update().set(counts).execute();
  return (
    lockRefusal(counts.pinLockedUntil, now) ??
    new Refusal('pin_wrong', { triesLeft: PIN_TRIES - counts.pinFailCount })
  );
}

/** Runs `work` under the user's row lock, if the PIN is right. */
export function commitWithPin<Result>(
  context: Context,
  session: Session,
  pin: string,
  work: (trx: Trx, user: LockedUser) => Promise<Result | Refusal>
): Promise<Result> {
  return withPinVerdict(context, session, pin, (verdict) =>
    commit<Result>(context.db, async (trx) => {
      const user = await lockUser(trx, session.userId);
      const refusal = await judgePin(trx, user, verdict, context.now());
      return refusal ?? work(trx, user);
    })
  );
}
