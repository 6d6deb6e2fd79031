import { destinationRule, isClosedAt, parseDestination } from '@topup/contract';
import type { DestinationRule } from '@topup/contract';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { notFound, Refusal } from '../util/errors';

type CategoryRules = Pick<
  Row<'categories'>,
  'needsInquiry' | 'snKind' | 'destinationKind' | 'destinationPattern'
>;

/** A product with all that selling it depends on. */
export interface Offer {
  product: Row<'products'>;
  category: CategoryRules;
  rule: DestinationRule;
  /** The value of OFFERS_VERSION when it was read. */
  version: string;
}

/** SQL whose value changes whenever any offer does. */
export const OFFERS_VERSION = '(select tag::text from catalogue_state)';

const selectOffers = prepared<
  [string[]],
  Row<'products'> & Pick<Offer, 'category' | 'version'>
>(`
  select p.*, ${OFFERS_VERSION} as version,
    json_build_object(
      'needsInquiry', c.needs_inquiry, 'snKind', c.sn_kind,
      'destinationKind', c.destination_kind, 'destinationPattern', c.destination_pattern
    ) as category
  from products p join categories c on c.code = p.category_code
  where p.code = any($1)
`);

export async function findOffers(
  db: Database,
  codes: string[]
): Promise<Map<string, Offer>> {
  const rows = await selectOffers(db, [...new Set(codes)]);
  return new Map(
    rows.map(({ category, version, ...product }) => [
      product.code,
      {
        product,
        category,
        version,
        rule: destinationRule(category, product),
      },
    ])
  );
}

export async function findOffer(db: Database, code: string): Promise<Offer> {
  const offer = (await findOffers(db, [code])).get(code);
  if (!offer) throw notFound();
  return offer;
}

export function requireOnSale({ product }: Offer, now: Date) {
  if (!product.active || !product.inStock) throw new Refusal('out_of_stock');
  if (isClosedAt(product.closedHours, now.getTime())) {
    throw new Refusal('product_closed');
  }
}

export function requireDestination(
  { rule }: Pick<Offer, 'rule'>,
  typed: string
): string {
  const destination = parseDestination(typed, rule);
  if (!destination) throw new Refusal('destination_invalid');
  return destination;
}
