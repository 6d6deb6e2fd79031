import type { Rupiah } from '@topup/contract';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { notFound, Refusal } from '../util/errors';

/** One transaction, or every serial of a batch. */
export type Sale = { userId: string } & ({ id: string } | { batchId: string });

export type SaleRows = [Row<'sales'>, ...Row<'sales'>[]];

export async function findSale(db: Database, sale: Sale): Promise<SaleRows> {
  const [first, ...rest] = await db
    .selectFrom('sales')
    .selectAll()
    .where((eb) => eb.and(sale))
    .orderBy('position')
    .execute();
  if (!first) throw notFound();
  return [first, ...rest];
}

/** Changes only successful transactions, and never the balance. */
export async function setSellPrice(
  db: Database,
  sale: Sale,
  sellPrice: Rupiah,
  now: Date
): Promise<SaleRows> {
  const { numUpdatedRows } = await db
    .updateTable('sales')
    .set({ sellPrice, updatedAt: now })
    .where((eb) => eb.and(sale))
    .where('status', '=', 'success')
    .executeTakeFirstOrThrow();
  const rows = await findSale(db, sale);
  if (numUpdatedRows === 0n) throw new Refusal('not_editable');
  return rows;
}
