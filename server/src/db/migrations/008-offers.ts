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

alter table sales add column amount bigint;
alter table attempts add column supplier_code text;
update attempts set supplier_code = product_code from sales where id = sale_id;
alter table attempts alter column supplier_code set not null;
create index attempts_delivered_after_all on attempts (sale_id) where status = 'failed' and cost is not null;

alter table inquiries
  add column supplier_id integer,
  add column supplier_code text,
  add column payment_reference bigint;
update inquiries
set supplier_id = (select id from suppliers where position = 1), supplier_code = biller_code;
alter table inquiries alter column supplier_id set not null, alter column supplier_code set not null;

-- Both last for minutes at most.
delete from supplier_questions;
alter table supplier_questions
  add column supplier_id integer not null,
  add column supplier_code text not null;
alter table supplier_questions rename column product_code to topic;
delete from workers;
alter table workers
  drop constraint workers_pkey, add primary key (id, supplier_id),
  add column is_taking_orders boolean not null;

create table feed_parts (
  supplier_id integer not null references suppliers,
  part text not null,
  tried_at timestamptz not null,
  read_at timestamptz,
  body bytea,
  fault text,
  faulty_since timestamptz,
  primary key (supplier_id, part)
);

create trigger retag before insert or update or delete on offers
  for each statement execute function retag_catalogue();
create trigger retag before insert or update or delete on lookups
  for each statement execute function retag_catalogue();
create trigger retag before update of position, is_paused on suppliers
  for each statement execute function retag_catalogue();
`;
