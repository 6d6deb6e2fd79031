export const offers = `
alter table suppliers
  add column position integer,
  add column is_paused boolean not null default false;
update suppliers set position = 1 where id = (select max(id) from suppliers);

create table offers (
  product_code text not null references products,
  supplier_id integer not null references suppliers,
  supplier_code text not null,
  cost bigint not null,
  in_stock boolean not null default true,
  closed_hours jsonb,
  inquiry_code text,
  rp_includes_fee boolean,
  is_paused boolean not null default false,
  primary key (product_code, supplier_id)
);
-- Suppliers disagree on whether case matters.
create unique index offers_by_code on offers (supplier_id, upper(supplier_code));
insert into offers
select code, (select id from suppliers where position = 1), code,
  cost, in_stock, closed_hours, inquiry_code, rp_includes_fee
from products;
alter table products
  drop column cost, drop column in_stock, drop column closed_hours,
  drop column inquiry_code, drop column rp_includes_fee,
  add column open_amount jsonb,
  add check (base_price >= 0);

create table lookups (
  category_code text not null references categories,
  operator text,
  supplier_id integer not null references suppliers,
  supplier_code text not null,
  constraint one_lookup unique nulls not distinct (category_code, operator, supplier_id)
);
insert into lookups
select code, null, (select id from suppliers where position = 1), lookup_code
from categories where lookup_code is not null;
alter table categories drop column lookup_code;

create trigger retag before insert or update or delete on offers
  for each statement execute function retag_catalogue();
create trigger retag before insert or update or delete on lookups
  for each statement execute function retag_catalogue();
create trigger retag before update of position, is_paused on suppliers
  for each statement execute function retag_catalogue();
`;
