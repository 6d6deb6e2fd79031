export const staffRoles = `
alter table staff
  add column role text not null default 'owner' check (role in ('owner', 'support')),
  add column daily_limit bigint not null default 0 check (daily_limit >= 0),
  add column factor_seed text,
  add column factor_step bigint not null default 0;

alter table staff_sessions
  add column has_given_code boolean not null default false,
  add column draft jsonb;

alter table audit_log add column moved bigint not null default 0 check (moved >= 0);
create index on audit_log (actor, created_at) where moved > 0;
`;
