import type { TransactionQuery } from '@topup/contract';
import { sql } from 'kysely';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { PageRequest } from '../util/paging';

export interface Days {
  from?: Date;
  /** Exclusive. */
  to?: Date;
}

export type Filters = PageRequest &
  Days &
  Pick<TransactionQuery, 'status' | 'category' | 'q' | 'batches'> & {
    ids?: string[];
  };

export type Query = SelectQueryBuilder<Tables, 'sales', object>;

function within(source: Query, userId: string, { from, to }: Days): Query {
  let query = source.where('userId', '=', userId);
  if (from) query = query.where('createdAt', '>=', from);
  if (to) query = query.where('createdAt', '<', to);
  return query;
}

export function salesOf(db: Database, userId: string, days: Days) {
  return within(db.selectFrom('sales'), userId, days);
}

export function storedStatus(status: NonNullable<Filters['status']>) {
  return status === 'failed' ? 'refunded' : status;
}

export function filtered(
  source: Query,
  userId: string,
  filters: Filters
): Query {
  const { status, category, ids, cursor } = filters;
  let query = within(source, userId, filters);
  if (status) query = query.where('status', '=', storedStatus(status));
  if (category) query = query.where('categoryCode', '=', category);
  if (ids) query = query.where('id', 'in', ids);
  if (cursor) {
    const [createdAtMs = 0, reference = 0] = cursor;
    query = query.where(
      sql<SqlBool>`(created_at, reference) < (${new Date(createdAtMs)}, ${reference})`
    );
  }
  return query;
}

export function newestFirst(query: Query, limit: number) {
  return query
    .orderBy('createdAt', 'desc')
    .orderBy('reference', 'desc')
    .limit(limit)
    .selectAll();
}
