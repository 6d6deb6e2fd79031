import { DAY_MS, MINUTE_MS, PIN_TRIES } from '@topup/contract';
import { commit } from '../db/commit';
import type { DbAndClock, Trx } from '../db/database';
import { Refusal } from '../util/errors';
import { later } from '../util/time';
import type { Turns } from '../util/turns';
import { lockUser } from './lockUser';
import type { Standing } from './lockUser';
import type { PinHasher, PinVerdict } from './pinHasher';
import type { Session } from './sessions';

export interface PinKeeping extends DbAndClock {
  pins: PinHasher;
  /** Puts one user's PIN requests in line, so no guess overtakes an earlier one. */
  turns: Turns;
}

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

function afterWrongGuess(user: Standing, now: Date) {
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
 * Call it outside any row lock, and in the same turn as the guess is counted in.
 * There is no verdict when the PIN already looks locked.
 */
export async function verifyPin(
  { now, pins }: PinKeeping,
  { pinHash, pinLockedUntil }: Session,
  pin: string
): Promise<PinVerdict | undefined> {
  if (pinHash === null) throw new Refusal('profile_required');
  if (lockRefusal(pinLockedUntil, now())) return undefined;
  return pins.verify(pinHash, pin);
}

function hasWrongGuesses(user: Standing): boolean {
  return user.pinFailCount > 0 || user.pinLockCount > 0;
}

/** Takes the right PIN when it leaves nothing to count. Any other is for `judgePin`. */
export function acceptUncounted(
  user: Standing,
  verdict: PinVerdict | undefined
): boolean {
  const isRight = verdict?.isRight && verdict.pinHash === user.pinHash;
  if (!isRight || hasWrongGuesses(user) || user.frozenAt) return false;
  verdict.remember();
  return true;
}

/** Counts the guess. The caller commits even when it returns a refusal. */
export async function judgePin(
  trx: Trx,
  user: Standing,
  verdict: PinVerdict | undefined,
  now: Date
): Promise<Refusal | undefined> {
  if (user.frozenAt) return new Refusal('account_frozen');
  const locked = lockRefusal(user.pinLockedUntil, now);
  if (locked) return locked;
  // The PIN changed, or its lock ended, after the request began.
  if (verdict?.pinHash !== user.pinHash) return new Refusal('service_busy');

  const update = () => trx.updateTable('users').where('id', '=', user.id);
  if (verdict.isRight) {
    if (hasWrongGuesses(user)) await update().set(NO_WRONG_GUESSES).execute();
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
  parts: PinKeeping,
  session: Session,
  pin: string,
  work: (trx: Trx, user: Standing) => Promise<Result | Refusal>
): Promise<Result> {
  return parts.turns.take(session.userId, async () => {
    const verdict = await verifyPin(parts, session, pin);
    return commit<Result>(parts.db, async (trx) => {
      const user = await lockUser(trx, session.userId);
      const refusal = await judgePin(trx, user, verdict, parts.now());
      return refusal ?? work(trx, user);
    });
  });
}
