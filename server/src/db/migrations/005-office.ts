export const office = `
create table staff (
  id uuid primary key default gen_random_uuid(),
  username text not null unique,
  password_hash text not null,
  created_at timestamptz not null,
  disabled_at timestamptz
);

create table staff_sessions (
  token_hash text primary key,
  staff_id uuid not null references staff,
  expires_at timestamptz not null
);

-- Erasure blanks the reason of a user's rows, so detail holds nothing personal.
create table audit_log (
  id bigint generated always as identity primary key,
  actor text not null,
  action text not null,
  user_id uuid references users,
  subject text,
  reason text not null,
  detail jsonb not null default '{}',
  -- Each form that the office draws takes effect once.
  form_id uuid unique,
  created_at timestamptz not null
);
create index on audit_log (user_id);

-- For the day's sales. It costs an order next to nothing.
create index on transactions using brin (created_at) with (autosummarize = on);

create table alerts (
  id bigint generated always as identity primary key,
  kind text not null,
  transaction_id uuid references transactions,
  detail text not null default '',
  created_at timestamptz not null,
  resolved_at timestamptz
);
create unique index open_alerts on alerts (kind, transaction_id, detail) nulls not distinct
  where resolved_at is null;
`;
