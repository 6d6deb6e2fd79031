import { sql } from 'kysely';
import { ADJUSTED } from '../accounts/adjustBalance';
import type { Database } from '../db/database';
import { COUNT_PERIOD } from '../suppliers/text/readBill';

export interface Finding {
  rule: string;
  breaches: number;
  /** The ids of the first few. */
  examples: string[];
}

/** Rows of `expected` and ledger rows of `type` that have no equal on the other side. */
function unpaired(type: string, expected: string): string {
  return `
    select coalesce(x.ref_id, e.ref_id) as id
    from (${expected}) x (ref_id, user_id, amount)
    full join (select * from ledger_entries where type = '${type}') e on e.ref_id = x.ref_id
    where (x.user_id, x.amount) is distinct from (e.user_id, e.amount)`;
}

/** Each query is one snapshot and selects the ids in breach, so it is safe on a running system. */
const RULES: Record<string, string> = {
  'A balance equals the sum of its ledger rows and is not negative': `
    select u.id from users u left join ledger_entries e on e.user_id = u.id
    group by u.id
    having u.balance <> coalesce(sum(e.amount), 0) or u.balance < 0
      or u.balance_version <> count(e.id)`,
  "Each ledger row's balance follows from the row before": `
    select id from (
      select id, balance_after,
        sum(amount) over (partition by user_id order by position) as running
      from ledger_entries
    ) e where balance_after <> running`,
  "A sale's price is taken or owed, unless it is refunded": `
    select id from (
      select id, user_id, case when status = 'refunded' then 0 else price end from sales
      union all
      select ref_id, user_id, amount from ledger_entries where type in ('purchase', 'refund')
      union all
      select sale_id, user_id, -amount from debts where kind <> 'written_off'
    ) parts (id, user_id, amount)
    group by id, user_id having sum(amount) <> 0`,
  'Only an open account with no balance owes anything': `
    select u.id from debts d join users u on u.id = user_id
    group by u.id, sale_id
    having sum(amount) < 0
      or sum(amount) > 0 and (balance > 0 or deletion_requested_at is not null)`,
  "A sale's status is that of its one attempt that has not failed": `
    select s.id from sales s left join attempts a on a.sale_id = s.id and a.status <> 'failed'
    where s.status <> case
      when a.status is null then 'refunded' when a.status = 'success' then 'success' else 'pending'
    end`,
  'Each credited payment, and no other, has one credit of its amount': unpaired(
    'deposit',
    "select credit_ref, user_id, amount from payments where status = 'credited'"
  ),
  'Each payout has one debit of its amount': unpaired(
    'payout',
    'select id, user_id, -amount from payouts'
  ),
  'Each adjustment has its row in the audit log': unpaired(
    'adjustment',
    `select subject::uuid, user_id, (detail->>'amount')::bigint
    from audit_log where action = '${ADJUSTED}'`
  ),
  'Each paid deposit has its payment': `
    select d.id from deposits d left join payments p on p.credit_ref = d.id
    where d.credited_amount is distinct from p.amount`,
  'No bill period is paid twice, unless staff found that it was': `
    select min(id::text) as id
    from sales, unnest(string_to_array(bill->>'period', ',')) period
    where inquiry_id is not null and status <> 'refunded' and corrected_at is null
      and bill->>'period' !~ '${COUNT_PERIOD}'
    group by product_code, destination, upper(trim(period)) having count(distinct id) > 1`,
};

export async function auditMoney(db: Database): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const [rule, breachesSql] of Object.entries(RULES)) {
    const { rows } = await sql<{ id: string; breaches: number }>`
      select id, count(*) over () as breaches from (${sql.raw(breachesSql)}) breach limit 5
    `.execute(db);
    const examples = rows.map(({ id }) => id);
    findings.push({ rule, breaches: rows[0]?.breaches ?? 0, examples });
  }
  return findings;
}
