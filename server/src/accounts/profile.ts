import type { AccountChanges, ProfileRequest, User } from '@topup/contract';
import type { DbAndClock } from '../db/database';
import { usersWithDebts } from '../ledger/debts';
import { Refusal } from '../util/errors';
import { instantOrNull } from '../util/time';
import { pinResetState } from './changePin';
import type { PinKeeping } from './pinGate';
import type { Session } from './sessions';

export async function readUser(
  { db, now }: DbAndClock,
  userId: string
): Promise<User> {
  const row = await usersWithDebts(db)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const isLocked = row.pinLockedUntil !== null && row.pinLockedUntil > now();
  return {
    id: row.id,
    phone: row.phone,
    name: row.name,
    hasProfile: row.pinHash !== null,
    balance: row.balance,
    owed: row.owed,
    balanceVersion: row.balanceVersion,
    pinLockedUntil: isLocked ? instantOrNull(row.pinLockedUntil) : null,
    isFrozen: row.frozenAt !== null,
    pinReset: pinResetState(row, now()),
    shopName: row.shopName,
    receiptFooter: row.receiptFooter,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function createProfile(
  { db, pins }: PinKeeping,
  session: Session,
  { name, pin }: ProfileRequest
): Promise<void> {
  if (session.pinHash !== null) throw new Refusal('profile_exists');
  await db
    .updateTable('users')
    .set({ name, pinHash: await pins.hash(pin) })
    .where('id', '=', session.userId)
    .where('pinHash', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('profile_exists'));
}

export async function changeAccount(
  { db }: DbAndClock,
  userId: string,
  changes: AccountChanges
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}
