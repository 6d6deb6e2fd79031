import { isClosedAt } from '@topup/contract';
import type { ClosedHours, Product, Rupiah } from '@topup/contract';
import type { Row } from '../db/tables';

export type Offer = Row<'offers'>;

/** SQL for whether the offer `o` of the supplier `s` may be used. */
export const LIVE_OFFER =
  'o.in_stock and not o.is_paused and s.position is not null and not s.is_paused';

/** SQL for the offers of the product `p` that may be used, cheapest first. */
export const LIVE_OFFERS = `(
  select coalesce(json_agg(json_build_object(
    'productCode', o.product_code, 'supplierId', o.supplier_id, 'supplierCode', o.supplier_code,
    'cost', o.cost, 'inStock', o.in_stock, 'closedHours', o.closed_hours,
    'inquiryCode', o.inquiry_code, 'rpIncludesFee', o.rp_includes_fee, 'isPaused', o.is_paused
  ) order by o.cost, s.position), '[]')
  from offers o join suppliers s on s.id = o.supplier_id
  where o.product_code = p.code and ${LIVE_OFFER}
)`;

export function costOf({ cost }: Offer, openAmount: Rupiah | null): Rupiah {
  return cost + (openAmount ?? 0);
}

export function withinPrice(offers: Offer[], price: Rupiah): Offer[] {
  return offers.filter(({ cost }) => cost <= price);
}

export function openAt(offers: Offer[], now: Date): Offer[] {
  return offers.filter(
    (offer) => !isClosedAt(offer.closedHours, now.getTime())
  );
}

function holds({ from, until }: ClosedHours, time: string): boolean {
  return from < until
    ? from <= time && time < until
    : time >= from || time < until;
}

/** A span in which both are closed. Of two such spans, it gives one. */
function overlap(
  a: ClosedHours | null,
  b: ClosedHours | null
): ClosedHours | null {
  if (!a || !b) return null;
  const [outer, inner] = holds(a, b.from) ? [a, b] : [b, a];
  if (!holds(outer, inner.from)) return null;
  const endsFirst = holds(
    { from: inner.from, until: outer.until },
    inner.until
  );
  return { from: inner.from, until: endsFirst ? inner.until : outer.until };
}

/** What users are told of a product that has these offers within its price. */
export function availability(
  offers: Offer[]
): Pick<Product, 'inStock' | 'closedHours'> {
  const hours = offers.map(({ closedHours }) => closedHours);
  return {
    inStock: offers.length > 0,
    closedHours: hours.length > 0 ? hours.reduce(overlap) : null,
  };
}
