import {
  DUPLICATE_WINDOW_MS,
  normaliseDestination,
  parseZone,
} from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { LRUCache } from 'lru-cache';
import { findOffers, OFFERS_VERSION } from '../catalogue/offers';
import type { Offer } from '../catalogue/offers';
import type { Trx } from '../db/database';
import { list, prepared } from '../db/prepared';
import { later } from '../util/time';
import type { Order } from './order';

export interface Facts {
  isKeyUsed: boolean;
  isKeyAbandoned: boolean;
  savedPrice: Rupiah | null;
  /** The newest order that the duplicate guard still holds against this one. */
  duplicateId: string | null;
  offersVersion: string;
}

/** Offers read earlier, by product code. Each use checks that they still hold. */
export type KnownOffers = LRUCache<string, Offer>;

/** Null for a product without zones, and for a zone that its pattern refuses. */
export function zoneOf(order: Order, offer: Offer | undefined): string | null {
  const pattern = offer?.product.zonePattern;
  return pattern ? parseZone(order.zoneId ?? '', pattern) : null;
}

// Scalar subqueries, since the planner may answer EXISTS by hashing a whole table.
const selectFacts = prepared<
  [string[], string[], string[], string[], (string | null)[], Date],
  Facts
>(`
  select
    (select 1 from transactions t
      where t.user_id = o.user_id and t.order_key = o.key and t.position = 0
    ) is not null as is_key_used,
    (select 1 from abandoned_keys a
      where a.user_id = o.user_id and a.order_key = o.key
    ) is not null as is_key_abandoned,
    (select sell_price from saved_prices s
      where s.user_id = o.user_id and s.product_code = o.product_code
    ) as saved_price,
    (select (array_agg(id order by reference desc))[1] from transactions t
      where t.user_id = o.user_id and t.destination = o.destination
        and t.product_code = o.product_code and t.zone_id is not distinct from o.zone_id
        and case status when 'pending' then true when 'success' then created_at > $6 end
    ) as duplicate_id,
    ${OFFERS_VERSION} as offers_version
  from unnest(${list(1, 'uuid')}, $2::text[], $3::text[], $4::text[], $5::text[])
    with ordinality as o (user_id, key, product_code, destination, zone_id, turn)
  order by turn
`);

/** Must follow the row locks in a statement of its own, to see what they waited for. */
export async function readFacts(
  trx: Trx,
  orders: Order[],
  known: KnownOffers,
  now: Date
): Promise<{ offers: (Offer | undefined)[]; facts: Facts[] }> {
  const codes = orders.map((order) => order.productCode);
  const read = async (offers: (Offer | undefined)[]) => ({
    offers,
    facts: await selectFacts(
      trx,
      orders.map((order) => order.userId),
      orders.map((order) => order.key),
      codes,
      orders.map(({ destinations: [first = ''] }, index) =>
        normaliseDestination(first, offers[index]?.rule.kind ?? 'text')
      ),
      orders.map((order, index) => zoneOf(order, offers[index])),
      later(now, -DUPLICATE_WINDOW_MS)
    ),
  });

  const remembered = codes.map((code) => known.get(code));
  if (remembered.every(Boolean)) {
    const result = await read(remembered);
    const version = result.facts[0]?.offersVersion;
    if (remembered.every((offer) => offer?.version === version)) return result;
  }
  const fresh = await findOffers(trx, codes);
  for (const code of codes) known.set(code, fresh.get(code));
  return read(codes.map((code) => fresh.get(code)));
}
