import type { LedgerType, Rupiah } from '@topup/contract';
import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';

export interface Posting {
  userId: string;
  type: LedgerType;
  /** Signed. */
  amount: Rupiah;
  /** The database takes one row for each refId, type and repeat. */
  refId: string;
  /** Above 0 only after a correction. */
  repeat?: number;
}

/**
 * The only writer of balances and ledger rows, as WITH clauses so that a cause and
 * its entries can be one statement. `source` selects user_id, type, amount, ref_id,
 * repeat and a turn that orders them. An overdraft fails the transaction.
 */
export function postingClauses(source: string, at: string): string {
  return `
    posting (user_id, type, amount, ref_id, repeat, turn) as (${source}),
    moved as (
      update users
      set balance = balance + total, balance_version = balance_version + entries
      from (
        select user_id, sum(amount)::bigint as total, count(*) as entries
        from posting group by user_id
      ) change
      where id = change.user_id and id = any(array(select user_id from posting))
      returning id, balance - total as old_balance, balance_version - entries as old_version
    ),
    entered as (
      insert into ledger_entries (user_id, position, type, amount, ref_id, repeat, balance_after, created_at)
      select user_id, old_version + row_number() over own, type, amount, ref_id, repeat,
        old_balance + sum(amount) over own, ${at}
      from posting left join moved on moved.id = user_id
      window own as (partition by user_id order by turn)
    )`;
}

const LISTED =
  'select * from unnest($1::uuid[], $2::text[], $3::bigint[], $4::uuid[], $5::integer[]) with ordinality';

const post = prepared<[string[], string[], number[], string[], number[], Date]>(
  `with ${postingClauses(LISTED, '$6')} select`
);

export async function postToLedger(
  trx: Trx,
  postings: readonly Posting[],
  at: Date
): Promise<void> {
  await post(
    trx,
    postings.map((posting) => posting.userId),
    postings.map((posting) => posting.type),
    postings.map((posting) => posting.amount),
    postings.map((posting) => posting.refId),
    postings.map((posting) => posting.repeat ?? 0),
    at
  );
}
