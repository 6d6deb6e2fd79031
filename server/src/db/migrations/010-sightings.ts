export const sightings = `
-- An account is its number without leading zeros, or '' where there is none.
alter table deposits add column account text not null default '';
update deposits set account = ltrim(instructions->>'accountNumber', '0')
  where instructions->>'accountNumber' is not null;
create index on deposits (pay_amount, created_at) where paid_at is null;
create index on deposits (method, created_at) where paid_at is null and cancelled_at is null;
create index on deposits (serial);

alter table reserved_amounts add column account text not null default '';
update reserved_amounts r set account = d.account from deposits d where d.id = r.deposit_id;
alter table reserved_amounts
  drop constraint reserved_amounts_pkey,
  add primary key (method, account, pay_amount);

create table sightings (
  id bigint generated always as identity primary key,
  payment_id uuid not null references payments,
  source text not null,
  layout text not null default '',
  key text not null,
  account text not null default '',
  paid_from timestamptz not null,
  paid_until timestamptz not null check (paid_until >= paid_from),
  is_day_only boolean not null default false,
  is_booking boolean not null default false,
  reference text,
  payer text,
  deposit_id uuid references deposits,
  seen_at timestamptz not null,
  unique (key, source)
);
create index on sightings (payment_id);

insert into sightings (payment_id, source, key, paid_from, paid_until, reference, payer, deposit_id, seen_at)
select id, case when listener_id like 'by hand: %' then 'hand' else 'hook' end,
  listener_id, paid_at, paid_at, reference, payer, deposit_id, received_at
from payments order by received_at;

alter table payments
  drop column listener_id,
  drop column reference,
  add column credited_at timestamptz,
  add column is_due boolean not null default false,
  add column is_other_money boolean not null default false;
update payments p set credited_at = e.created_at
  from ledger_entries e where e.ref_id = p.credit_ref and e.type = 'deposit';
create index on payments (amount, paid_at);
create index on payments (deposit_id) where deposit_id is not null;
create index on payments (received_at) where is_due;
create index on payments (received_at, id);

create table credit_reversals (
  id uuid primary key,
  payment_id uuid not null references payments,
  credit_ref uuid not null,
  user_id uuid not null references users,
  amount bigint not null check (amount > 0),
  created_at timestamptz not null
);
create trigger append_only before update or delete or truncate on credit_reversals
  for each statement execute function refuse_ledger_change();

alter table debts
  alter column sale_id drop not null,
  add column reversal_id uuid references credit_reversals,
  add check ((sale_id is null) <> (reversal_id is null));

create table bank_accounts (
  method text not null,
  account text not null,
  read_until timestamptz,
  polled_at timestamptz,
  primary key (method, account)
);

create table payment_sources (
  source text not null,
  method text not null,
  amount_max bigint,
  heard_at timestamptz,
  quiet_since timestamptz,
  fault text,
  primary key (source, method)
);
insert into payment_sources (source, method, heard_at)
select 'hook', method, max(seen_at) from sightings join payments p on p.id = payment_id
where source = 'hook' group by method;

create table notices (
  id bigint generated always as identity primary key,
  app text not null,
  text text not null,
  outcome text not null,
  received_at timestamptz not null
);

create table qris_codes (
  deposit_id uuid primary key references deposits,
  partner_reference text not null unique,
  bank_reference text not null,
  query_at timestamptz
);
create index on qris_codes (bank_reference);
create index on qris_codes (query_at) where query_at is not null;
`;
