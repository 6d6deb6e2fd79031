import { DAY_MS, MINUTE_MS, parseDigitCode } from '@topup/contract';
import { Secret, TOTP } from 'otpauth';
import { returnTry, spendTry } from '../accounts/rateLimit';
import type { RateLimit } from '../accounts/rateLimit';
import type { DbAndClock } from '../db/database';
import { hashToken, keyedHash } from '../util/secrets';
import { recordAudit } from './auditLog';
import type { StaffSession } from './sessions';

const CODE_LENGTH = 6;
const KEY_BYTES = 20;

interface Parts extends DbAndClock {
  settings: { secret: string; sellerName: string };
}

/** Until a member has enrolled, each session is shown a key of its own. */
function seedOf({ factorSeed, tokenHash }: StaffSession): string {
  return factorSeed ?? tokenHash;
}

/** The key is worked out from the seed and the server's secret, so the database alone does not give it. */
export function authenticatorOf(
  { settings }: Parts,
  session: StaffSession
): TOTP {
  const digest = keyedHash(settings.secret, 'staff factor', seedOf(session));
  const key = Buffer.from(digest, 'base64url').toString('hex', 0, KEY_BYTES);
  return new TOTP({
    // A colon would part the issuer from the label.
    issuer: settings.sellerName.replaceAll(':', ''),
    label: session.username,
    digits: CODE_LENGTH,
    secret: Secret.fromHex(key),
  });
}

/** By the key and not the address, since whoever guesses here has the password. A reset starts them afresh. */
function guessLimits(session: StaffSession): RateLimit[] {
  const key = `staff code:${hashToken(seedOf(session))}`;
  return [
    { key, allowed: 5, windowMs: 15 * MINUTE_MS },
    { key: `${key}:day`, allowed: 20, windowMs: DAY_MS },
  ];
}

/** The 30-second step that the code is of: this one, or one beside it. */
function stepOf(authenticator: TOTP, typed: string): number | null {
  const token = parseDigitCode(typed, CODE_LENGTH);
  // The real clock, as on the member's phone.
  const timestamp = Date.now();
  const drift =
    token === null
      ? null
      : authenticator.validate({ token, timestamp, window: 1 });
  return drift === null ? null : authenticator.counter({ timestamp }) + drift;
}

function takeStep({ db, now }: Parts, session: StaffSession, step: number) {
  const { username, factorSeed, tokenHash } = session;
  return db.transaction().execute(async (trx) => {
    const isTaken = await trx
      .updateTable('staff')
      .set({ factorSeed: seedOf(session), factorStep: step })
      .where('username', '=', username)
      .where('factorSeed', 'is not distinct from', factorSeed)
      .where('factorStep', '<', step)
      .returning('id')
      .executeTakeFirst();
    if (!isTaken) return false;
    await trx
      .updateTable('staffSessions')
      .set({ hasGivenCode: true })
      .where('tokenHash', '=', tokenHash)
      .execute();
    if (factorSeed === null) {
      const entry = {
        actor: username,
        action: 'staff factor enrolled',
        subject: username,
        reason: 'TOTP',
      };
      await recordAudit(trx, entry, now());
    }
    return true;
  });
}

/** Ends signing in, and enrols a member who has not. False for a code that is wrong or has been used. */
export async function acceptCode(
  parts: Parts,
  session: StaffSession,
  typed: string
): Promise<boolean> {
  const limits = guessLimits(session);
  for (const limit of limits) await spendTry(parts.db, limit, parts.now());
  const step = stepOf(authenticatorOf(parts, session), typed);
  if (step === null || !(await takeStep(parts, session, step))) return false;
  for (const limit of limits) await returnTry(parts.db, limit);
  return true;
}
