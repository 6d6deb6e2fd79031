import { searchedReference, searchTerms } from '@topup/contract';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { parseSerial } from '../util/identifiers';
import { filtered, newestFirst } from './salesQuery';
import type { Filters, Query } from './salesQuery';
import { gramQuery } from './search';

/** Reading this many rows in order is cheaper than the index for a common term. */
const RECENT_ROWS = 2000;

const anyOf = (conditions: RawBuilder<unknown>[]) =>
  sql<SqlBool>`(${sql.join(conditions, sql` or `)})`;

/** What else the typed text may be. Each has an index of its own. */
function otherMatches(userId: string, term: string) {
  const matches = [
    sql`destination = any(array(
      select destination from customer_names
      where user_id = ${userId} and strpos(search_text, ${term}) > 0
    ))`,
  ];
  const reference = parseSerial(searchedReference(term));
  if (reference) matches.push(sql`reference = ${reference}`);
  if (/\p{L}/u.test(term)) {
    matches.push(sql`(inquiry_id is not null and
      strpos(upper(translate(bill->>'customerName', ' .()/-', '')), ${term}) > 0)`);
  }
  return matches;
}

/**
 * A term that fills a page from the recent rows needs no more. Any other is rare,
 * so the indexes find its few rows however long the history is.
 */
export async function searchSales(
  db: Database,
  userId: string,
  filters: Filters,
  typed: string
): Promise<Row<'sales'>[]> {
  const terms = searchTerms(typed);
  if (!terms[0]) return [];
  const wanted = filters.limit + 1;
  const others = otherMatches(userId, terms[0]);
  const isMatch = anyOf([
    ...terms.map((term) => sql`strpos(search_text, ${term}) > 0`),
    ...others,
  ]);
  // The offset keeps the planner from mixing other indexes into the chosen one.
  const among = (rows: Expression<unknown>) =>
    db
      .selectFrom(
        sql<Row<'sales'>>`(select * from (${rows}) chosen offset 0)`.as('sales')
      )
      .where(isMatch) as unknown as Query;

  const newest = newestFirst(
    filtered(db.selectFrom('sales'), userId, filters),
    RECENT_ROWS
  );
  const recent = await newestFirst(among(newest), wanted).execute();
  if (recent.length === wanted) return recent;

  const indexed = [
    sql`status <> 'pending' and search_grams(user_id, search_text) @@ ${gramQuery(userId, terms)}::tsquery`,
    ...[sql`status = 'pending'`, ...others].map(
      (match) => sql`user_id = ${userId} and ${match}`
    ),
  ].map((condition) => sql`select id from sales where ${condition}`);
  const candidates = sql`
    select * from sales where id = any(array(${sql.join(indexed, sql` union all `)}))`;
  return newestFirst(
    filtered(among(candidates), userId, filters),
    wanted
  ).execute();
}
