import { DESTINATION_KINDS, normaliseDestination } from '@topup/contract';
import { lockUser } from '../accounts/lockUser';
import { commit } from '../db/commit';
import type { Database, DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { Refusal } from '../util/errors';
import type { Order } from './order';

function orderedWith(db: Database, userId: string, key: string) {
  return db
    .selectFrom('sales')
    .selectAll()
    .where('userId', '=', userId)
    .where('orderKey', '=', key)
    .orderBy('position')
    .execute();
}

/** Needs no product, which may have changed since the first request. */
function isSpellingOf(stored: string | null, typed = ''): boolean {
  return (
    stored === null ||
    DESTINATION_KINDS.some(
      (kind) => normaliseDestination(typed, kind) === stored
    )
  );
}

/** What a key has already ordered, provided that this is the same purchase. */
export async function replayOrder(db: Database, order: Order) {
  const rows = await orderedWith(db, order.userId, order.key);
  const isSame =
    rows.length === order.destinations.length &&
    rows.every(
      (row, position) =>
        row.productCode === order.productCode &&
        (row.batchId !== null) === order.isBatch &&
        isSpellingOf(row.destination, order.destinations[position]) &&
        isSpellingOf(row.zoneId, order.zoneId) &&
        row.amount === (order.amount ?? null) &&
        (row.inquiryId === null || row.inquiryId === order.inquiryId)
    );
  if (!isSame) throw new Refusal('key_reused');
  return rows;
}

/** What the key ordered. If nothing, it is killed, so that the answer stays true. */
export async function resolveKey(
  { db, now }: DbAndClock,
  userId: string,
  orderKey: string
): Promise<Row<'sales'>[]> {
  return commit(db, async (trx) => {
    await lockUser(trx, userId);
    const rows = await orderedWith(trx, userId, orderKey);
    if (rows.length === 0) {
      await trx
        .insertInto('abandonedKeys')
        .values({ userId, orderKey, createdAt: now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return rows;
  });
}
