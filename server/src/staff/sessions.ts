import { verify } from '@node-rs/argon2';
import { HOUR_MS, MINUTE_MS } from '@topup/contract';
import type { Mode } from '@topup/contract';
import { spendTry } from '../accounts/rateLimit';
import type { Database, DbAndClock } from '../db/database';
import type { Draft, Role } from '../db/tables';
import { hashToken, keyedHash, newToken } from '../util/secrets';
import { later } from '../util/time';
import { hashPassword, newPassword, normaliseUsername } from './accounts';

const SHIFT_MS = 12 * HOUR_MS;
const GUESS_WINDOW_MS = 15 * MINUTE_MS;
const GUESSES_PER_NAME = 5;
const GUESSES_PER_ADDRESS = 30;

export interface StaffSession {
  username: string;
  role: Role;
  tokenHash: string;
  /** Only a page of this session knows it, so a form that carries it is ours. */
  csrfToken: string;
  factorSeed: string | null;
  hasGivenCode: boolean;
  draft: Draft | null;
}

interface Keyed {
  settings: { secret: string };
}

/** Both limits include the address, so a stranger cannot lock a member out. */
function guessLimits({ settings }: Keyed, username: string, address: string) {
  const limit = (allowed: number, ...parts: string[]) => ({
    key: `staff:${keyedHash(settings.secret, ...parts)}`,
    allowed,
    windowMs: GUESS_WINDOW_MS,
  });
  return [
    limit(GUESSES_PER_ADDRESS, address),
    limit(GUESSES_PER_NAME, address, username),
  ];
}

let decoyHash: Promise<string> | undefined;

/** The session's token, or null for a wrong name or password. */
export async function signInStaff(
  parts: DbAndClock & Keyed,
  typed: { username: string; password: string; draft: Draft | null },
  address: string
): Promise<string | null> {
  const { db, now } = parts;
  const username = normaliseUsername(typed.username);
  const limits = guessLimits(parts, username, address);
  for (const limit of limits) await spendTry(db, limit, now());

  const member = await db
    .selectFrom('staff')
    .select(['id', 'passwordHash'])
    .where('username', '=', username)
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
  // An unknown name takes as long as a known one.
  decoyHash ??= hashPassword(newPassword());
  const passwordHash = member?.passwordHash ?? (await decoyHash);
  const isRight = await verify(passwordHash, typed.password.trim());
  if (!member || !isRight) return null;

  // Only wrong guesses count.
  const keys = limits.map(({ key }) => key);
  await db
    .updateTable('rateLimits')
    .set((eb) => ({ used: eb('used', '-', 1) }))
    .where('key', 'in', keys)
    .execute();
  await db.deleteFrom('staffSessions').where('expiresAt', '<', now()).execute();
  const token = newToken();
  await db
    .insertInto('staffSessions')
    .values({
      tokenHash: hashToken(token),
      staffId: member.id,
      draft: typed.draft,
      expiresAt: later(now(), SHIFT_MS),
    })
    .execute();
  return token;
}

export async function findStaffSession(
  { db, now }: DbAndClock,
  token: string
): Promise<StaffSession | undefined> {
  const found = await db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select([
      'username',
      'role',
      'tokenHash',
      'factorSeed',
      'hasGivenCode',
      'draft',
    ])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now())
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
  return found && { ...found, csrfToken: keyedHash(token, 'csrf') };
}

export async function signOutStaff({ db }: DbAndClock, session: StaffSession) {
  await db
    .deleteFrom('staffSessions')
    .where('tokenHash', '=', session.tokenHash)
    .execute();
}

/** Play money needs no second factor. */
export function owesCode(
  { mode }: { mode: Mode },
  session: StaffSession
): boolean {
  return mode === 'live' && !session.hasGivenCode;
}

/** The form that was typed for this address before signing in. It is given once. */
export async function takeDraft(
  db: Database,
  { draft, tokenHash }: StaffSession,
  url: string
) {
  if (draft?.url !== url) return undefined;
  await db
    .updateTable('staffSessions')
    .set({ draft: null })
    .where('tokenHash', '=', tokenHash)
    .execute();
  return draft.form;
}
