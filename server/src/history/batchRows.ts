import type { BatchFigures, Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { storedStatus } from './salesQuery';
import type { Filters, Query } from './salesQuery';

/** Keeps, of each batch, the first serial that the filters let through. */
export function oncePerBatch(
  query: Query,
  { from, status }: Pick<Filters, 'from' | 'status'> = {}
): Query {
  // Without a status, it is the first of its order, which spares the rest a look.
  const candidates = status ? query : query.where('position', '=', 0);
  // Given a plain equality, the planner may walk every reference to find the first.
  return candidates.where(sql<SqlBool>`(batch_id is null or reference = (
    select reference from sales serial where serial.batch_id = any(array[sales.batch_id])
      ${from ? sql`and serial.created_at >= ${from}` : sql``}
      ${status ? sql`and serial.status = ${storedStatus(status)}` : sql``}
    order by serial.batch_id, serial.reference limit 1
  ))`);
}

/** Gives a function from each of these sales to its batch's figures. */
export async function figuresOfBatches(db: Database, sales: Row<'sales'>[]) {
  const ids = sales.flatMap(({ batchId }) => batchId ?? []);
  const counted =
    ids.length === 0
      ? []
      : await db
          .selectFrom('sales')
          .where('batchId', 'in', ids)
          .groupBy('batchId')
          .select([
            'batchId',
            sql<number>`count(*) filter (where status = 'pending')`.as(
              'pending'
            ),
            sql<number>`count(*) filter (where status = 'success')`.as(
              'success'
            ),
            sql<number>`count(distinct destination)
              - count(distinct destination) filter (where status <> 'refunded')`.as(
              'refunded'
            ),
            sql<Rupiah>`coalesce(sum(sell_price) filter (where status <> 'refunded'), 0)`.as(
              'batchSales'
            ),
          ])
          .execute();
  const figures = new Map(
    counted.map(({ batchId, batchSales, ...batch }) => [
      batchId,
      { batch, batchSales },
    ])
  );
  return ({ batchId }: Row<'sales'>): BatchFigures =>
    figures.get(batchId) ?? { batch: null };
}
