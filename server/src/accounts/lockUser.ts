import type { Trx } from '../db/database';
import { list, prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { Refusal } from '../errors';

export type LockedUser = Pick<
  Row<'users'>,
  | 'id'
  | 'balance'
  | 'pinHash'
  | 'pinFailCount'
  | 'pinLockCount'
  | 'pinLockedUntil'
>;

const LOCK = `
  select id, balance, pin_hash, pin_fail_count, pin_lock_count, pin_locked_until
  from users where id = any(${list(1, 'uuid')}) and deletion_requested_at is null
  order by id for no key update
`;
const lockWaiting = prepared<[string[]], LockedUser>(LOCK);
const lockOrFail = prepared<[string[]], LockedUser>(`${LOCK} nowait`);

/** Leaves out deleted accounts. Without `wait`, a row that is already locked is an error. */
export function lockUsers(
  trx: Trx,
  ids: string[],
  { wait = true } = {}
): Promise<LockedUser[]> {
  return (wait ? lockWaiting : lockOrFail)(trx, ids);
}

/** Everything that decides about a user's money or PIN starts here. */
export async function lockUser(trx: Trx, id: string): Promise<LockedUser> {
  const [user] = await lockUsers(trx, [id]);
  if (!user) throw new Refusal('session_invalid');
  return user;
}
