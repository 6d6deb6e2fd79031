import { UNPAID_SALES_MAX } from '@topup/contract';
import type { UnpaidChange, UnpaidSale } from '@topup/contract';
import { commit } from '../db/commit';
import type { Database, DbAndClock } from '../db/database';
import { touchedAt } from '../history/sales';
import { salesOf } from '../history/salesQuery';
import { notFound, Refusal } from '../util/errors';
import { CUSTOMER_NAME } from './customerNames';

/** A refunded sale keeps its mark, so it is owed again if it proves delivered. */
function owedTo(db: Database, userId: string) {
  return salesOf(db, userId, {})
    .where('isUnpaid', '=', true)
    .where('status', '<>', 'refunded');
}

export async function listUnpaid(
  db: Database,
  userId: string
): Promise<UnpaidSale[]> {
  const rows = await owedTo(db, userId)
    .select([
      'id',
      'productName',
      'destination',
      'sellPrice',
      'status',
      'createdAt',
      CUSTOMER_NAME,
    ])
    .orderBy('createdAt')
    .orderBy('reference')
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** The shop's own note: it moves no money. All change, or none. */
export function markUnpaid(
  { db, now }: DbAndClock,
  userId: string,
  { ids, isUnpaid }: UnpaidChange
) {
  return commit(db, async (trx) => {
    const rows = await trx
      .updateTable('sales')
      .set({ isUnpaid, updatedAt: touchedAt(now()) })
      .where('userId', '=', userId)
      .where('id', 'in', ids)
      .returningAll()
      .execute();
    if (rows.length < new Set(ids).size) throw notFound();
    const { owed } = await owedTo(trx, userId)
      .select(({ fn }) => fn.countAll<number>().as('owed'))
      .executeTakeFirstOrThrow();
    if (isUnpaid && owed > UNPAID_SALES_MAX)
      throw new Refusal('too_many_unpaid');
    return rows;
  });
}
