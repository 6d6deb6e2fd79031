import {
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_SECONDS,
} from '@topup/contract';
import { commit, orBusy } from '../db/commit';
import type { DbAndClock, Trx } from '../db/database';
import { sendSms } from '../sms/sendSms';
import type { SmsSettings } from '../sms/sendSms';
import { Refusal } from '../util/errors';
import { keyedHash, randomDigits, secretsMatch } from '../util/secrets';
import { later } from '../util/time';
import { returnTry, spendTry } from './rateLimit';
import type { RateLimit } from './rateLimit';

interface Settings {
  secret: string;
  sellerName: string;
  sms: SmsSettings;
}

export interface CodeKeeping extends DbAndClock {
  settings: Settings;
}

const GUESSES = 5;

export const BUDGET_KEY = 'code-budget';

function hashPhone({ secret }: Settings, phone: string): string {
  return keyedHash(secret, 'phone', phone);
}

function hashCode({ secret }: Settings, phone: string, code: string): string {
  return keyedHash(secret, 'code', phone, code);
}

function sendLimits(settings: Settings, phone: string, address: string) {
  const number = hashPhone(settings, phone);
  const caller = keyedHash(settings.secret, 'address', address);
  const limits: [string, number | null, number][] = [
    [`code-resend:${number}`, 1, SIGN_IN_RESEND_SECONDS * SECOND_MS],
    [`code-hour:${number}`, 5, HOUR_MS],
    [`code-day:${number}`, 10, DAY_MS],
    [`code-address:${caller}`, settings.sms.hourlyPerAddress, HOUR_MS],
    [BUDGET_KEY, settings.sms.dailyBudget, DAY_MS],
  ];
  return limits.flatMap(([key, allowed, windowMs]): RateLimit[] =>
    allowed === null ? [] : [{ key, allowed, windowMs }]
  );
}

function keepCode(
  { db, now, settings }: CodeKeeping,
  phone: string,
  code: string
) {
  const fresh = {
    codeHash: hashCode(settings, phone, code),
    guessesLeft: GUESSES,
    expiresAt: later(now(), SIGN_IN_CODE_LIFETIME_MS),
  };
  return db
    .insertInto('signInCodes')
    .values({ phoneHash: hashPhone(settings, phone), ...fresh })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(fresh))
    .execute();
}

/**
 * Never looks at the users, so a known and an unknown number get the same answer.
 * A code that was surely not sent uses no quota, so it must bring no new guesses.
 */
export async function sendCode(
  parts: CodeKeeping,
  phone: string,
  address: string
): Promise<void> {
  const { db, now, settings } = parts;
  const limits = sendLimits(settings, phone, address);
  await commit(db, async (trx) => {
    for (const limit of limits) await spendTry(trx, limit, now());
  });
  const code = randomDigits(SIGN_IN_CODE_LENGTH);
  const text = `${code} adalah kode masuk ${settings.sellerName}. Jangan berikan kepada siapa pun. Never share this code.`;
  const fault = await sendSms(settings.sms, phone, text);
  if (fault && !fault.mayHaveGone) {
    for (const limit of limits) await orBusy(returnTry(db, limit));
    throw new Refusal('service_busy', {}, { cause: fault.cause });
  }
  await orBusy(keepCode(parts, phone, code));
  if (fault) throw new Refusal('outcome_unknown', {}, { cause: fault.cause });
}

/** Returns a refusal rather than throwing it, so that the guess is committed. */
export async function redeemCode(
  { now, settings }: CodeKeeping,
  trx: Trx,
  phone: string,
  code: string
): Promise<Refusal | undefined> {
  const phoneHash = hashPhone(settings, phone);
  const sent = await trx
    .updateTable('signInCodes')
    .set((eb) => ({ guessesLeft: eb('guessesLeft', '-', 1) }))
    .where('phoneHash', '=', phoneHash)
    .where('guessesLeft', '>', 0)
    .where('expiresAt', '>', now())
    .returning(['codeHash', 'guessesLeft'])
    .executeTakeFirst();
  if (!sent || !secretsMatch(hashCode(settings, phone, code), sent.codeHash)) {
    return new Refusal('code_wrong', { triesLeft: sent?.guessesLeft ?? 0 });
  }
  await trx
    .deleteFrom('signInCodes')
    .where('phoneHash', '=', phoneHash)
    .execute();
  return undefined;
}
