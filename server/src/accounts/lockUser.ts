import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { Refusal, StaffProblem } from '../util/errors';

/** What decisions about a user's money and PIN rest on. */
export type Standing = Pick<
  Row<'users'>,
  | 'id'
  | 'balance'
  | 'pinHash'
  | 'pinFailCount'
  | 'pinLockCount'
  | 'pinLockedUntil'
  | 'frozenAt'
>;

export const STANDING_COLUMNS =
  'id, balance, pin_hash, pin_fail_count, pin_lock_count, pin_locked_until, frozen_at';

/** SQL that changes with every write to a user's row, and so with every lock on it. */
export const USER_VERSION = 'users.xmin::text';

// An update, so that an order decided before this lock can no longer be written.
const lock = prepared<[string], Standing>(`
  update users set balance = balance
  where id = $1 and deletion_requested_at is null
  returning ${STANDING_COLUMNS}
`);

/** Gives nothing for a deleted account. */
export async function lockUserIfOpen(
  trx: Trx,
  id: string
): Promise<Standing | undefined> {
  return (await lock(trx, id))[0];
}

export async function lockUser(trx: Trx, id: string): Promise<Standing> {
  const user = await lockUserIfOpen(trx, id);
  if (!user) throw new Refusal('session_invalid');
  return user;
}

export async function lockForStaff(trx: Trx, id: string): Promise<Standing> {
  const user = await lockUserIfOpen(trx, id);
  if (user) return user;
  throw new StaffProblem({
    en: 'This account has been deleted.',
    id: 'Akun ini sudah dihapus.',
  });
}
