import {
  ALL_PRODUCTS,
  DUPLICATE_WINDOW_MS,
  normaliseDestination,
  parseZone,
} from '@topup/contract';
import type { Rupiah, ShopTerms } from '@topup/contract';
import type { LRUCache } from 'lru-cache';
import { STANDING_COLUMNS, USER_VERSION } from '../accounts/lockUser';
import type { Standing } from '../accounts/lockUser';
import { findListings, LISTINGS_VERSION } from '../catalogue/listings';
import type { Listing } from '../catalogue/listings';
import type { Database } from '../db/database';
import { list, prepared } from '../db/prepared';
import { later } from '../util/time';
import type { Order } from './order';

export interface Facts extends Standing, ShopTerms {
  userVersion: string;
  isKeyUsed: boolean;
  isKeyAbandoned: boolean;
  /** The newest order that the duplicate guard still holds against this one. */
  duplicateId: string | null;
  listingsVersion: string;
}

/** All that an order is decided on. The facts are of one instant. */
export interface Situation {
  facts: Facts;
  listing: Listing | undefined;
  now: Date;
}

/** Listings read earlier, by product code. Each use checks that they still hold. */
export type KnownListings = LRUCache<string, Listing>;

/** Null for a product without zones, and for a zone that its pattern refuses. */
export function zoneOf(
  order: Order,
  listing: Listing | undefined
): string | null {
  const pattern = listing?.product.zonePattern;
  return pattern ? parseZone(order.zoneId ?? '', pattern) : null;
}

// Subqueries that stay subqueries: given EXISTS or a join, the planner may read a whole table.
const selectFacts = prepared<
  [
    string[],
    string[],
    string[],
    string[],
    (string | null)[],
    Date,
    string[],
    (Rupiah | null)[],
    (string | null)[],
  ],
  Facts
>(`
  select ${STANDING_COLUMNS}, user_version,
    (select 1 from sales t
      where t.user_id = o.user_id and t.order_key = o.key and t.position = 0
    ) is not null as is_key_used,
    (select 1 from abandoned_keys a
      where a.user_id = o.user_id and a.order_key = o.key
    ) is not null as is_key_abandoned,
    (select sell_price from saved_prices s
      where s.user_id = o.user_id and s.product_code = o.product_code
    ) as saved_price,
    coalesce(
      (select rule from selling_rules r where r.user_id = o.user_id and scope = o.category_code),
      (select rule from selling_rules r where r.user_id = o.user_id and scope = '${ALL_PRODUCTS}')
    ) as rule,
    (select (array_agg(id order by reference desc))[1] from sales t
      where t.user_id = o.user_id and t.destination = o.destination
        and t.product_code = o.product_code and t.zone_id is not distinct from o.zone_id
        and t.amount is not distinct from o.amount
        and case status when 'pending' then true when 'success' then created_at > $6 end
    ) as duplicate_id,
    ${LISTINGS_VERSION} as listings_version
  from unnest(${list(1, 'uuid')}, $2::text[], $3::text[], $4::text[], $5::text[], $7::text[], $8::bigint[], $9::text[])
    as o (user_id, key, product_code, destination, zone_id, token_hash, amount, category_code),
    lateral (
      select ${STANDING_COLUMNS}, ${USER_VERSION} as user_version, deletion_requested_at
      from users where id = o.user_id limit 1
    ) u
  where deletion_requested_at is null
    and (select user_id from sessions s where s.token_hash = o.token_hash) = o.user_id
`);

/** One for each order, but none once its session or account has ended. */
export async function readSituations(
  db: Database,
  orders: Order[],
  known: KnownListings,
  now: Date
): Promise<(Situation | undefined)[]> {
  if (new Set(orders.map((order) => order.userId)).size < orders.length) {
    throw new Error("A user's orders must take turns");
  }
  const codes = orders.map((order) => order.productCode);
  async function read(listings: (Listing | undefined)[]) {
    const found = await selectFacts(
      db,
      orders.map((order) => order.userId),
      orders.map((order) => order.key),
      codes,
      orders.map(({ destinations: [first = ''] }, index) =>
        normaliseDestination(first, listings[index]?.rule.kind ?? 'text')
      ),
      orders.map((order, index) => zoneOf(order, listings[index])),
      later(now, -DUPLICATE_WINDOW_MS),
      orders.map((order) => order.tokenHash),
      orders.map((order) => order.amount ?? null),
      listings.map((listing) => listing?.product.categoryCode ?? null)
    );
    return orders.map(({ userId }, index) => {
      const facts = found.find(({ id }) => id === userId);
      return facts && { facts, listing: listings[index], now };
    });
  }

  const remembered = codes.map((code) => known.get(code));
  if (remembered.every(Boolean)) {
    const situations = await read(remembered);
    const areCurrent = situations.every(
      (one) => one?.listing?.version === one?.facts.listingsVersion
    );
    if (areCurrent) return situations;
  }
  const fresh = await findListings(db, codes);
  for (const code of codes) known.set(code, fresh.get(code));
  return read(codes.map((code) => fresh.get(code)));
}
