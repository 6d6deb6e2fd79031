import type { LedgerType, Rupiah } from '@topup/contract';
import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';

export interface Posting {
  userId: string;
  type: LedgerType;
  /** Signed. */
  amount: Rupiah;
  /** The database takes one row for each refId and type. */
  refId: string;
}

const post = prepared<[string[], string[], number[], string[], Date]>(`
  with posting as (
    select * from unnest($1::uuid[], $2::text[], $3::bigint[], $4::uuid[])
      with ordinality as p (user_id, type, amount, ref_id, turn)
  ), moved as (
    update users
    set balance = balance + total, balance_version = balance_version + entries
    from (
      select user_id, sum(amount) as total, count(*) as entries
      from posting group by user_id
    ) change
    where id = change.user_id and id = any($1)
    returning id, balance - total as old_balance, balance_version - entries as old_version
  )
  insert into ledger_entries (user_id, position, type, amount, ref_id, balance_after, created_at)
  select user_id, old_version + row_number() over own, type, amount, ref_id,
    old_balance + sum(amount) over own, $5
  from posting left join moved on moved.id = user_id
  window own as (partition by user_id order by turn)
`);

/** The only writer of balances and ledger rows. An overdraft fails the transaction. */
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
    at
  );
}
