import { destinationRule, parseDestination } from '@topup/contract';
import type { DestinationRule } from '@topup/contract';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { notFound, Refusal } from '../util/errors';
import { LIVE_OFFERS, openAt, withinPrice } from './offers';
import type { Offer } from './offers';

type CategoryRules = Pick<
  Row<'categories'>,
  'needsInquiry' | 'snKind' | 'destinationKind' | 'destinationPattern'
>;

/** A product with all that selling it depends on. */
export interface Listing {
  product: Row<'products'>;
  category: CategoryRules;
  rule: DestinationRule;
  /** In stock and not paused, cheapest first. */
  offers: Offer[];
  /** The value of LISTINGS_VERSION when it was read. */
  version: string;
}

/** SQL whose value changes whenever any listing does. */
export const LISTINGS_VERSION = '(select tag::text from catalogue_state)';

const selectListings = prepared<
  [string[]],
  Row<'products'> &
    Pick<Listing, 'category' | 'offers' | 'version'> & { isHidden: boolean }
>(`
  select p.*, c.is_hidden, ${LISTINGS_VERSION} as version, ${LIVE_OFFERS} as offers,
    json_build_object(
      'needsInquiry', c.needs_inquiry, 'snKind', c.sn_kind,
      'destinationKind', c.destination_kind, 'destinationPattern', c.destination_pattern
    ) as category
  from products p join categories c on c.code = p.category_code
  where p.code = any($1)
`);

export async function findListings(
  db: Database,
  codes: string[]
): Promise<Map<string, Listing>> {
  const rows = await selectListings(db, [...new Set(codes)]);
  return new Map(
    rows.map(({ category, offers, version, isHidden, ...product }) => [
      product.code,
      {
        product: { ...product, active: product.active && !isHidden },
        category,
        offers,
        version,
        rule: destinationRule(category, product),
      },
    ])
  );
}

export async function findListing(
  db: Database,
  code: string
): Promise<Listing> {
  const listing = (await findListings(db, [code])).get(code);
  if (!listing) throw notFound();
  return listing;
}

/** The offers that could be bought now without a loss, cheapest first. */
export function requireOnSale(
  { product, offers }: Listing,
  now: Date
): Offer[] {
  const affordable = withinPrice(offers, product.basePrice);
  if (!product.active || affordable.length === 0)
    throw new Refusal('out_of_stock');
  const open = openAt(affordable, now);
  if (open.length === 0) throw new Refusal('product_closed');
  return open;
}

export function requireDestination(
  { rule }: Pick<Listing, 'rule'>,
  typed: string
): string {
  const destination = parseDestination(typed, rule);
  if (!destination) throw new Refusal('destination_invalid');
  return destination;
}
