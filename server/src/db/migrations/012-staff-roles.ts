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

-- For staff's search. The ranges are curly quotes, dashes and emoji, which some locales take for letters.
create function name_words(name text, shop_name text) returns tsvector language sql immutable as $$
  select to_tsvector('simple', regexp_replace(
    name || ' ' || shop_name, '[[:punct:]\\u2000-\\u2bff\\ufe0f\\U0001f000-\\U0001ffff]', ' ', 'g'
  ))
$$;
create index users_by_name on users using gin (name_words(name, shop_name));
create function sn_fields(sn text) returns text[] language sql immutable as $$
  select regexp_split_to_array(upper(translate(sn, ' -.()', '')), '[/:=]')
$$;
create index sales_by_sn_field on sales using gin (sn_fields(sn))
  with (gin_pending_list_limit = 256) where sn ~ '[/:=]';
create index sales_by_supplier_ref on sales (supplier_ref) where supplier_ref is not null;
create index on sightings (reference) where reference is not null;

-- For the books.
create index on payments (paid_at);
`;
