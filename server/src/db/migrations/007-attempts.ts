export const attempts = `
alter table transactions rename to sales;
alter table sales rename column cost to listed_cost;
alter sequence supplier_references rename to receipt_numbers;

create table suppliers (
  id integer generated always as identity primary key,
  name text unique,
  fault text,
  balance bigint,
  checked_at timestamptz
);
insert into suppliers (balance, checked_at) select balance, checked_at from supplier_state;
drop table supplier_state;
delete from jobs where name = 'supplier-health';

create table workers (
  id uuid primary key,
  supplier_id integer not null references suppliers,
  single_room integer not null,
  batch_room integer not null,
  seen_at timestamptz not null
);

-- Led by the second, so a database that has lost its latest commits repeats none.
create sequence reference_endings minvalue 0 maxvalue 999999 cycle;
create function new_reference(at timestamptz) returns bigint language sql as $$
  select (floor(extract(epoch from at))::bigint - 1600000000) * 1000000 + nextval('reference_endings')
$$;

-- A restore makes new tables, and a promotion or recovery a new timeline. A restart makes neither.
create function database_lineage() returns bigint language sql as $$
  select hashtextextended(concat_ws(' ',
    (pg_control_system()).system_identifier,
    left(pg_walfile_name(pg_current_wal_insert_lsn()), 8),
    (select oid from pg_database where datname = current_database()),
    'sales'::regclass::oid
  ), 0)
$$;
alter table installation add column lineage bigint;

-- supplier_id has no foreign key: every buyer would lock that one row.
create table attempts (
  reference bigint primary key,
  sale_id uuid not null references sales,
  supplier_id integer not null,
  lineage bigint not null,
  status text not null default 'unsent' check (status in ('unsent', 'sent', 'success', 'failed')),
  lane text not null,
  turn bigint not null,
  step text not null default 'send' check (step in ('send', 'check')),
  due_at timestamptz,
  expires_at timestamptz not null,
  calls integer not null default 0,
  checks integer not null default 0,
  resends integer not null default 0,
  repeat_number integer,
  is_acknowledged boolean not null default false,
  drew_duplicate boolean not null default false,
  cost bigint,
  first_sent_at timestamptz
);
insert into attempts (
  reference, sale_id, supplier_id, lineage, status, lane, turn, step, due_at, expires_at,
  calls, checks, drew_duplicate, first_sent_at
)
select reference, id, (select id from suppliers), (select database_lineage()),
  case
    when status = 'refunded' then 'failed' when status = 'success' then 'success'
    when attempts = 0 then 'unsent' else 'sent'
  end,
  case when batch_id is null then 'single' else 'batch' end,
  position,
  case when attempts = 0 and status = 'pending' then 'send' else 'check' end,
  case when due_at < '9000-01-01' then due_at end,
  least(
    created_at + case when batch_id is null then interval '2 minutes' else interval '30 minutes' end,
    case when inquiry_id is not null
      then date_bin('24 hours', created_at, '2000-01-01 00:00+07') + interval '24 hours' end
  ),
  attempts, greatest(attempts - 1, 0),
  attempts > 0 and id in (select transaction_id from alerts where kind = 'reference_reused'),
  first_sent_at
from sales;
-- Of a sale's attempts, at most one has not failed.
create unique index attempts_by_sale on attempts (sale_id, (case when status = 'failed' then reference else 0 end));
create index attempts_to_send on attempts (supplier_id, lane, turn, due_at)
  where step = 'send' and due_at is not null;
create index attempts_to_check on attempts (supplier_id, reference desc, due_at)
  where step = 'check' and due_at is not null;

alter table sales
  drop constraint sound,
  drop column lane, drop column due_at, drop column attempts, drop column first_sent_at,
  add column flag_at timestamptz,
  add column corrected_at timestamptz;
update sales set flag_at = coalesce(settled_at, created_at) + interval '30 minutes'
where status = 'pending' or status = 'success' and destination <> '' and case sn_kind
  when 'token' then coalesce(sn, '') !~ '(?<!\\d)\\d{4}([ -]?\\d{4}){4}(?!\\d)'
  when 'redeemable' then sn is null
end;
alter table sales add constraint sound check (price > 0 and sell_price >= 0 and case status
  when 'pending' then flag_at is not null and settled_at is null
  when 'success' then settled_at is not null
  when 'refunded' then settled_at is not null and fail_reason is not null
  else false
end);
create index sales_to_flag on sales (flag_at) where flag_at is not null;
-- For the books. It costs an order next to nothing.
create index sales_by_day on sales using brin (created_at) with (autosummarize = on);
create index sales_corrected on sales (user_id, corrected_at) where corrected_at is not null;
drop index transactions_by_destination;
create index sales_by_destination on sales (destination, product_code, created_at);
drop index transactions_by_bill;

create function sn_fingerprint(sn text) returns bigint language sql immutable as $$
  select hashtextextended(upper(translate(sn, ' -', '')), 0)
$$;
create table sn_owners (fingerprint bigint primary key, sale_id uuid not null);
insert into sn_owners
select sn_fingerprint(coalesce(
  case when sn_kind = 'token' then substring(sn from '\\d{4}(?:[ -]?\\d{4}){4}') end, sn
)), id
from sales where status = 'success' and sn is not null
on conflict do nothing;

alter table supplier_messages rename column transaction_id to sale_id;
alter table supplier_messages rename column outcome to verdict;
alter table supplier_messages drop column user_id, add column reference bigint;
update supplier_messages set reference = sales.reference from sales where sales.id = sale_id;
alter table supplier_messages alter column reference set not null;

-- A question lives for two minutes, so none outlasts an upgrade.
delete from supplier_questions;
alter table supplier_questions
  alter column reference drop default,
  alter column answer type jsonb using null,
  add column expects text not null,
  add column is_open boolean not null default true;
create unique index open_questions on supplier_questions (user_id, product_code, destination)
  where is_open;

create table question_fees (
  reference bigint primary key,
  cost bigint not null,
  created_at timestamptz not null
);
create index on question_fees (created_at);

alter table products add column rp_includes_fee boolean;

alter table alerts rename column transaction_id to sale_id;
alter table alerts add column claim jsonb;
update alerts set kind = 'duplicate_notice' where kind = 'reference_reused';
update alerts set claim = case
  when status = 'refunded' then jsonb '{"verdict": "success"}'
  when exists (select from supplier_messages m where m.sale_id = sales.id and verdict = 'failed')
    then jsonb '{"verdict": "failed"}'
  end
from sales where sales.id = sale_id and kind = 'contradiction';
drop index open_alerts;
create unique index open_alerts on alerts (kind, sale_id, detail, md5(claim::text)) nulls not distinct
  where resolved_at is null;
create index on alerts (sale_id);

alter table ledger_entries
  add column repeat integer not null default 0,
  drop constraint ledger_entries_ref_id_type_key,
  add unique (ref_id, type, repeat);

create table debts (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  sale_id uuid not null references sales,
  kind text not null check (kind in ('incurred', 'collected', 'cancelled', 'written_off')),
  amount bigint not null check (amount <> 0),
  created_at timestamptz not null
);
create index on debts (user_id);
create trigger append_only before update or delete or truncate on debts
  for each statement execute function refuse_ledger_change();
`;
