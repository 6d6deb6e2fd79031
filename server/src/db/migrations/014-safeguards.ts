export const safeguards = `
alter table offers add column is_held_out boolean not null default false;
create function release_offer() returns trigger language plpgsql as $$
begin
  new.is_held_out := false;
  return new;
end $$;
create trigger back_in_stock before update on offers
  for each row when (new.in_stock and new.is_held_out) execute function release_offer();

-- A copy of the data folder starts as the original would. All that gives it away is a long
-- silence before that start, so each such silence begins a new era.
alter table installation add column era integer not null default 0, add column heard_at timestamptz;
create function current_era(it installation) returns integer language sql stable as $$
  select it.era + coalesce(
    it.mode = 'live' and it.heard_at < pg_postmaster_start_time() - interval '5 minutes', false
  )::integer
$$;
create or replace function database_lineage() returns bigint language plpgsql as $$
begin
  return hashtextextended(concat_ws(' ',
    (pg_control_system()).system_identifier,
    left(pg_walfile_name(pg_current_wal_insert_lsn()), 8),
    (select oid from pg_database where datname = current_database()),
    'sales'::regclass::oid,
    (select nullif(current_era(installation), 0) from installation)
  ), 0);
end $$;
`;
