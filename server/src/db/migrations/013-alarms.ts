export const alarms = `
create table alarms (
  cause text not null,
  subject text not null,
  is_present boolean not null,
  changed_at timestamptz not null,
  since timestamptz,
  lasted_ms bigint not null,
  calm_ms bigint not null,
  is_urgent boolean not null,
  told_at timestamptz,
  told_mark bigint not null,
  primary key (cause, subject)
);

create table alarm_events (
  serial bigint generated always as identity primary key,
  id uuid not null default gen_random_uuid(),
  type text not null check (type in ('raised', 'worsened', 'cleared')),
  cause text not null,
  subject text not null,
  detail text,
  figure bigint,
  since timestamptz not null,
  created_at timestamptz not null
);

create table alarm_recipients (
  key text primary key,
  joined_serial bigint not null,
  told_serial bigint not null default 0,
  failures integer not null default 0,
  doubts integer not null default 0,
  due_at timestamptz not null
);

create table alarm_watch (
  holder uuid,
  held_until timestamptz not null default '-infinity',
  audit_due_at timestamptz not null default '-infinity',
  audit_breaches bigint not null default 0,
  has_audit_failed boolean not null default false
);
create unique index on alarm_watch ((true));
insert into alarm_watch default values;

create table supplier_troubles (
  supplier_id integer primary key references suppliers,
  fault text not null,
  balance bigint,
  met_at timestamptz not null
);

create index on deposits (method, created_at);
`;
