export const priceLists = `
alter table categories add column is_hidden boolean not null default false;

-- Of the categories that share a name, the first on Home keeps it.
update categories c set name = name || ' (' || code || ')'
where exists (
  select from categories o
  where lower(o.name) = lower(c.name) and (o.position, o.code) < (c.position, c.code)
);
update categories c set translations = jsonb_set(
  translations, '{id,name}', to_jsonb((translations #>> '{id,name}') || ' (' || code || ')')
)
where exists (
  select from categories o
  where lower(o.translations #>> '{id,name}') = lower(c.translations #>> '{id,name}')
    and (o.position, o.code) < (c.position, c.code)
);

alter table products
  add column follows_markup boolean not null default false,
  add column own_markup jsonb;

create table markup_rules (
  category_code text references categories,
  markup jsonb not null,
  constraint one_markup_rule unique nulls not distinct (category_code)
);

create table list_words (
  supplier_id integer not null references suppliers,
  key text not null,
  word text not null,
  category_code text references categories,
  operator text,
  primary key (supplier_id, key)
);

create table uploaded_lists (
  id uuid primary key default gen_random_uuid(),
  file bytea not null,
  choices jsonb not null,
  created_at timestamptz not null
);

create table feeds (
  supplier_id integer primary key references suppliers,
  documents bytea[] not null,
  digest text not null,
  state text not null check (state in ('applied', 'held', 'discarded')),
  doubt text,
  codes text[] not null default '{}',
  received_at timestamptz not null
);
`;
