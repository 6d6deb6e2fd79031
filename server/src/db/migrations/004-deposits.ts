export const deposits = `
create table deposits (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  request_key text not null,
  method text not null,
  reference text not null unique,
  requested_amount bigint not null check (requested_amount > 0),
  unique_code integer not null check (unique_code between 0 and 999),
  pay_amount bigint not null check (pay_amount = requested_amount + unique_code),
  instructions jsonb not null,
  credited_amount bigint,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  cancelled_at timestamptz,
  paid_at timestamptz,
  unique (user_id, request_key),
  check ((paid_at is null) = (credited_amount is null))
);
create index on deposits (user_id, serial);
create index on deposits (user_id, expires_at) where paid_at is null and cancelled_at is null;
create index on deposits (method, pay_amount, created_at) where unique_code > 0;

create table reserved_amounts (
  method text not null,
  pay_amount bigint not null,
  deposit_id uuid not null,
  reserved_until timestamptz not null,
  primary key (method, pay_amount)
);

create table payments (
  id uuid primary key default gen_random_uuid(),
  listener_id text not null unique,
  method text not null,
  amount bigint not null check (amount > 0),
  reference text,
  payer text,
  paid_at timestamptz not null,
  received_at timestamptz not null,
  status text not null check (status in ('unmatched', 'credited', 'dismissed')),
  unmatched_reason text,
  deposit_id uuid references deposits,
  user_id uuid references users,
  -- The ref_id of the ledger row that credited it.
  credit_ref uuid unique,
  check ((status = 'credited') = (credit_ref is not null))
);
create index on payments (received_at) where status = 'unmatched';
create index on payments (user_id);
`;
