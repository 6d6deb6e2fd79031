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
  return query.where(sql<SqlBool>`(batch_id is null or not exists (
    select from sales earlier
    where earlier.batch_id = sales.batch_id and earlier.reference < sales.reference
      ${from ? sql`and earlier.created_at >= ${from}` : sql``}
      ${status ? sql`and earlier.status = ${storedStatus(status)}` : sql``}
    offset 0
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
