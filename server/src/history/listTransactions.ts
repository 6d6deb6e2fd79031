import { searchTerms } from '@topup/contract';
import type { Page, Transaction, TransactionQuery } from '@topup/contract';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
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
const RECENT_ROWS = 1500;

export function transactionsIn(
  db: Database,
  userId: string,
  { from, to }: Days
) {
  let query = db.selectFrom('transactions').where('userId', '=', userId);
  if (from) query = query.where('createdAt', '>=', from);
  if (to) query = query.where('createdAt', '<', to);
  return query;
}

type Query = ReturnType<typeof transactionsIn>;

function filtered(db: Database, userId: string, filters: Filters): Query {
  const { status, category, ids, cursor } = filters;
  let query = transactionsIn(db, userId, filters);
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
    .limit(limit);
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
): Promise<Row<'transactions'>[]> {
  if (terms.length === 0) return [];
  const wanted = filters.limit + 1;
  const all = filtered(db, userId, filters);
  const holdsTerm = sql<SqlBool>`(${sql.join(
    terms.map((term) => sql`strpos(search_text, ${term}) > 0`),
    sql` or `
  )})`;
  // The limit or offset on `rows` keeps the planner from choosing another index.
  const pageOf = (rows: ReturnType<Query['selectAll']>) =>
    newestFirst(
      db
        .selectFrom(rows.as('transactions'))
        .where(holdsTerm) as unknown as Query,
      wanted
    )
      .selectAll()
      .execute();

  const recent = await pageOf(newestFirst(all, RECENT_ROWS).selectAll());
  if (recent.length === wanted) return recent;

  const grams = gramQuery(userId, terms);
  const indexed = all
    .where(sql<SqlBool>`status <> 'pending'`)
    .where(
      sql<SqlBool>`search_grams(user_id, search_text) @@ ${grams}::tsquery`
    );
  const pending = all.where('status', '=', 'pending');
  return pageOf(indexed.selectAll().unionAll(pending.selectAll()).offset(0));
}

export async function listTransactions(
  { db, now }: Context,
  userId: string,
  filters: Filters
): Promise<Page<Transaction>> {
  const limit = filters.ids?.length ?? filters.limit;
  const rows = filters.q?.trim()
    ? await search(db, userId, { ...filters, limit }, searchTerms(filters.q))
    : await newestFirst(filtered(db, userId, filters), limit + 1)
        .selectAll()
        .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.createdAt.getTime(), row.reference],
    (row) => toTransaction(row, now())
  );
}
