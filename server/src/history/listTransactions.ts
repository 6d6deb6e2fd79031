import { searchTerms } from '@topup/contract';
import type { Page, Transaction, TransactionQuery } from '@topup/contract';
import { sql } from 'kysely';
import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import type { Database, DbAndClock } from '../db/database';
import type { Row, Tables } from '../db/tables';
import { toTransaction } from '../orders/toTransaction';
import { toPage } from '../util/paging';
import type { PageRequest } from '../util/paging';
import { gramQuery } from './search';

export interface Days {
  from?: Date;
  /** Exclusive. */
  to?: Date;
}

type Filters = PageRequest &
  Days &
  Pick<TransactionQuery, 'status' | 'category' | 'q'> & { ids?: string[] };

/** Reading this many rows in order is cheaper than the index for a common term. */
const RECENT_ROWS = 2000;

type Query = SelectQueryBuilder<Tables, 'sales', object>;

function within(source: Query, userId: string, { from, to }: Days): Query {
  let query = source.where('userId', '=', userId);
  if (from) query = query.where('createdAt', '>=', from);
  if (to) query = query.where('createdAt', '<', to);
  return query;
}

export function salesOf(db: Database, userId: string, days: Days) {
  return within(db.selectFrom('sales'), userId, days);
}

function filtered(source: Query, userId: string, filters: Filters): Query {
  const { status, category, ids, cursor } = filters;
  let query = within(source, userId, filters);
  if (status) {
    query = query.where(
      'status',
      '=',
      status === 'failed' ? 'refunded' : status
    );
  }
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

/**
 * A term that fills a page from the recent rows needs no more. Any other is rare,
 * so the index finds its few rows however long the history is.
 */
async function search(
  db: Database,
  userId: string,
  filters: Filters,
  terms: string[]
): Promise<Row<'sales'>[]> {
  if (terms.length === 0) return [];
  const wanted = filters.limit + 1;
  const holdsTerm = sql<SqlBool>`(${sql.join(
    terms.map((term) => sql`strpos(search_text, ${term}) > 0`),
    sql` or `
  )})`;
  // The offset keeps the planner from mixing other indexes into the chosen one.
  const among = (rows: Expression<unknown>) =>
    db
      .selectFrom(
        sql<Row<'sales'>>`(select * from (${rows}) chosen offset 0)`.as('sales')
      )
      .where(holdsTerm) as unknown as Query;

  const newest = newestFirst(
    filtered(db.selectFrom('sales'), userId, filters),
    RECENT_ROWS
  );
  const recent = await newestFirst(among(newest), wanted).execute();
  if (recent.length === wanted) return recent;

  const candidates = sql`
    select * from sales where status <> 'pending'
      and search_grams(user_id, search_text) @@ ${gramQuery(userId, terms)}::tsquery
    union all
    select * from sales where status = 'pending' and user_id = ${userId}`;
  return newestFirst(
    filtered(among(candidates), userId, filters),
    wanted
  ).execute();
}

export async function listTransactions(
  { db, now }: DbAndClock,
  userId: string,
  filters: Filters
): Promise<Page<Transaction>> {
  const limit = filters.ids?.length ?? filters.limit;
  const rows = filters.q?.trim()
    ? await search(db, userId, { ...filters, limit }, searchTerms(filters.q))
    : await newestFirst(
        filtered(db.selectFrom('sales'), userId, filters),
        limit + 1
      ).execute();
  return toPage(
    rows,
    limit,
    (row) => [row.createdAt.getTime(), row.reference],
    (row) => toTransaction(row, now())
  );
}
