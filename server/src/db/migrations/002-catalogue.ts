export const catalogue = `
create table categories (
  code text primary key,
  position integer not null,
  name text not null,
  destination_label text not null,
  destination_hint text not null,
  notice text not null,
  translations jsonb not null,
  needs_inquiry boolean not null,
  destination_kind text not null check (destination_kind in ('phone', 'digits', 'serial', 'text')),
  destination_pattern text not null,
  detects_operator boolean not null,
  sn_kind text not null check (sn_kind in ('plain', 'token', 'redeemable')),
  lookup_code text
);

create table products (
  code text primary key,
  category_code text not null references categories,
  operator text,
  "group" text,
  name text not null,
  description text not null default '',
  cost bigint not null check (cost >= 0),
  base_price bigint not null check (base_price >= cost),
  active boolean not null default true,
  in_stock boolean not null default true,
  destination_kind text check (destination_kind in ('phone', 'digits', 'serial', 'text')),
  destination_pattern text,
  zone_pattern text,
  closed_hours jsonb,
  call_package jsonb,
  inquiry_code text
);
create index on products (category_code);

-- Any change gives a new tag, so phones download only a catalogue that changed.
create table catalogue_state (
  only_row boolean primary key default true check (only_row),
  tag uuid not null default gen_random_uuid()
);
insert into catalogue_state default values;

create function retag_catalogue() returns trigger language plpgsql as $$
begin
  update catalogue_state set tag = gen_random_uuid();
  return null;
end $$;
create trigger retag before insert or update or delete on categories
  for each statement execute function retag_catalogue();
create trigger retag before insert or update or delete on products
  for each statement execute function retag_catalogue();

create table saved_prices (
  user_id uuid not null references users,
  product_code text not null references products on delete cascade,
  sell_price bigint not null check (sell_price >= 0),
  primary key (user_id, product_code)
);
`;
