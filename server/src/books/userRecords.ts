import { parseMobile, toE164, withoutSeparators } from '@topup/contract';
import { containing } from '../db/containing';
import type { Database } from '../db/database';
import { depositsOf } from '../deposits/readDeposits';
import { usersWithDebts } from '../ledger/debts';
import { notFound } from '../util/errors';
import { isUuid, parseSerial } from '../util/identifiers';
import { salesKnownAs } from './saleRecords';

/** By phone number, id, name or any reference. */
export function matchingUsers(db: Database, typed: string) {
  const users = db
    .selectFrom('users')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  const phone = parseMobile(typed);
  if (phone) return users.where('phone', '=', toE164(phone));
  if (isUuid(typed)) return users.where('id', '=', typed);

  const reference = withoutSeparators(typed).toUpperCase();
  const ownerOf = (from: 'deposits' | 'payouts') =>
    db.selectFrom(from).select('userId').where('reference', '=', reference);
  const buyer = salesKnownAs(db, parseSerial(reference) ?? 0)
    .clearSelect()
    .select('userId');
  return users.where((eb) =>
    eb.or([
      eb('name', 'ilike', containing(typed)),
      eb('shopName', 'ilike', containing(typed)),
      eb(
        'id',
        'in',
        buyer.union(ownerOf('deposits')).union(ownerOf('payouts'))
      ),
    ])
  );
}

/** A user, with queries for their rows, newest first. */
export async function readUserRecord(db: Database, userId: string) {
  return {
    user: await usersWithDebts(db)
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(notFound),
    entries: db
      .selectFrom('ledgerEntries')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('position', 'desc'),
    sales: db
      .selectFrom('sales')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .orderBy('reference', 'desc'),
    deposits: depositsOf(db, userId).orderBy('serial', 'desc'),
  };
}

export type UserRecord = Awaited<ReturnType<typeof readUserRecord>>;
