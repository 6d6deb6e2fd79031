import type { Rupiah } from '@topup/contract';
import { sql } from 'kysely';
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
    .orderBy('reference')
    .execute();
  if (!first) throw notFound();
  return [first, ...rest];
}

/** The app keeps the copy of a sale with the later time, so every change must move it on. */
export function touchedAt(now: Date) {
  return sql<Date>`greatest(${now}::timestamptz, updated_at + interval '1 millisecond')`;
}

/** Needs a success, and never touches the balance. A batch's price covers its late and retried serials. */
export async function setSellPrice(
  db: Database,
  sale: Sale,
  sellPrice: Rupiah,
  now: Date
): Promise<SaleRows> {
  const before = await findSale(db, sale);
  if (!before.some(({ status }) => status === 'success')) {
    throw new Refusal('not_editable');
  }
  await db
    .updateTable('sales')
    .set({ sellPrice, updatedAt: touchedAt(now) })
    .where((eb) => eb.and(sale))
    .execute();
  return findSale(db, sale);
}
