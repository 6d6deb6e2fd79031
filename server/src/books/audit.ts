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

/** Where rows of `expected` and the ledger rows of `type` do not add up alike, for one cause and user. */
function unpaired(type: string, expected: string): string {
  return `
    select ref_id as id from (
      select ref_id, user_id, -amount from ledger_entries where type = '${type}'
      union all ${expected}
    ) parts (ref_id, user_id, amount)
    group by ref_id, user_id having sum(amount) <> 0`;
}

const SOURCES_OF = (payment: string) =>
  `array(select source from sightings where payment_id = ${payment}.id)`;

/**
 * Two credits of one amount that no source tells apart, where one did not pay a
 * deposit of its own. Either one user got both and one was typed in, or they were
 * paid to one account within the hour.
 */
const CREDITED_TWICE = `
  select distinct a.id from payments a
  join payments b on b.amount = a.amount and b.id <> a.id and b.status = 'credited'
    and b.paid_at between a.paid_at - interval '6 days' and a.paid_at + interval '6 days'
  left join deposits d on d.id = b.credit_ref
  where a.status = 'credited' and a.credit_ref = a.id
    and not a.is_other_money and not b.is_other_money
    and (d.id is null or d.created_at <= a.received_at)
    and not array_remove(${SOURCES_OF('a')}, 'hand') && ${SOURCES_OF('b')}
    and (
      a.user_id = b.user_id and (${SOURCES_OF('a')} = '{hand}' or ${SOURCES_OF('b')} = '{hand}')
      or a.method = b.method and abs(extract(epoch from a.paid_at - b.paid_at)) <= 3600
        and not ${SOURCES_OF('a')} && ${SOURCES_OF('b')}
    )`;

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
      select sale_id, user_id, -amount from debts
      where kind <> 'written_off' and sale_id is not null
    ) parts (id, user_id, amount)
    group by id, user_id having sum(amount) <> 0`,
  'Only an open account with no balance owes anything': `
    select u.id from debts d join users u on u.id = user_id
    group by u.id, sale_id, reversal_id
    having sum(amount) < 0
      or sum(amount) > 0 and (balance > 0 or deletion_requested_at is not null)`,
  "A sale's status is that of its one attempt that has not failed": `
    select s.id from sales s left join attempts a on a.sale_id = s.id and a.status <> 'failed'
    where s.status <> case
      when a.status is null then 'refunded' when a.status = 'success' then 'success' else 'pending'
    end`,
  'Each credited payment, and no other, has one credit of its amount': unpaired(
    'deposit',
    `select credit_ref, user_id, amount from payments where status = 'credited'
    union all select credit_ref, user_id, amount from credit_reversals`
  ),
  'No payment is credited twice': CREDITED_TWICE,
  'Each payout is debited, for its amount': unpaired(
    'payout',
    'select id, user_id, -amount from payouts'
  ),
  'Each adjustment is in the audit log, or takes back a credit': unpaired(
    'adjustment',
    `select subject::uuid, user_id, (detail->>'amount')::bigint
    from audit_log where action = '${ADJUSTED}'
    union all select id, user_id, -amount from credit_reversals
    union all select reversal_id, user_id, amount from debts
      where reversal_id is not null and kind <> 'written_off'`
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
