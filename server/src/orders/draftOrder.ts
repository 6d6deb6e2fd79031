import { randomUUID } from 'node:crypto';
import { SELL_PRICE_MAX, searchText } from '@topup/contract';
import { claimInquiry } from '../bills/inquiries';
import { requireDestination, requireOnSale } from '../catalogue/listings';
import type { Listing } from '../catalogue/listings';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { flagTimeOf } from '../fulfilment/flags';
import { firstTurn, laneOf } from '../fulfilment/lanes';
import { expiryOf } from '../fulfilment/schedule';
import { Refusal } from '../util/errors';
import { requireFreshSerials } from './checkSerials';
import type { Order } from './order';
import { zoneOf } from './readSituations';
import type { Facts, Situation } from './readSituations';

/** A sale with its first attempt. */
export interface Draft
  extends
    Omit<Row<'sales'>, 'reference'>,
    Pick<Row<'attempts'>, 'supplierId' | 'lane' | 'turn' | 'expiresAt'> {
  /** It is written only if its user's row has not changed since. */
  userVersion: string;
}

function refuseDuplicate(order: Order, { duplicateId }: Facts): void {
  // Only the newest counts, so one "buy again" allows one repeat.
  if (duplicateId !== null && duplicateId !== order.repeatOf) {
    throw new Refusal('duplicate_order', { transactionId: duplicateId });
  }
}

async function checkDestinations(
  db: Database,
  order: Order,
  listing: Listing,
  at: Situation
) {
  const checkSerials = () =>
    requireFreshSerials(db, order.userId, listing, order.destinations);
  if (order.isBatch) return { destinations: await checkSerials() };

  const destination = requireDestination(listing, order.destinations[0] ?? '');
  const destinations = [destination];
  if (listing.category.needsInquiry) {
    const inquiry = await claimInquiry(db, order, destination, at.now);
    return { destinations, inquiry };
  }
  refuseDuplicate(order, at.facts);
  if (listing.rule.kind === 'serial') await checkSerials();
  return { destinations };
}

/** The rows that an order would add, or a refusal. Writes nothing. */
export async function draftOrder(
  db: Database,
  order: Order,
  listing: Listing,
  situation: Situation
): Promise<Draft[]> {
  const { now } = situation;
  const { balance, savedPrice, userVersion } = situation.facts;
  const { product, category } = listing;
  const [offer] = requireOnSale(listing, now);
  const { supplierId } = order;
  if (supplierId === undefined || !offer) throw new Refusal('service_busy');
  const zoneId = zoneOf(order, listing);
  if (product.zonePattern && !zoneId) throw new Refusal('zone_invalid');
  const { destinations, inquiry } = await checkDestinations(
    db,
    order,
    listing,
    situation
  );

  const price = inquiry?.bill.total ?? product.basePrice;
  if ((order.expectedPrice ?? price) !== price) {
    throw new Refusal('price_changed', { price });
  }
  const shortfall = price * destinations.length - balance;
  if (shortfall > 0)
    throw new Refusal('balance_too_low', { balance, shortfall });

  const sellPrice = inquiry ? price + (savedPrice ?? 0) : (savedPrice ?? price);
  const batchId = order.isBatch ? randomUUID() : null;
  const lane = laneOf(destinations.length);
  const turn = await firstTurn(db, lane, order.userId, now);
  const pending = {
    status: 'pending',
    sn: null,
    snKind: category.snKind,
    createdAt: now,
    settledAt: null,
  } as const;
  return destinations.map((destination, position) => ({
    id: randomUUID(),
    userId: order.userId,
    userVersion,
    orderKey: order.key,
    position,
    batchId,
    productCode: product.code,
    productName: product.name,
    productDescription: product.description,
    categoryCode: product.categoryCode,
    operator: product.operator,
    callPackage: product.callPackage,
    destination,
    zoneId,
    inquiryId: inquiry?.id ?? null,
    bill: inquiry?.bill ?? null,
    price,
    listedCost: inquiry?.supplierTotal ?? offer.cost,
    sellPrice: Math.min(sellPrice, Math.max(SELL_PRICE_MAX, price)),
    supplierRef: null,
    failReason: null,
    searchText: searchText(destination, null),
    flagAt: flagTimeOf(pending),
    updatedAt: now,
    correctedAt: null,
    supplierId,
    lane,
    turn: turn + position,
    expiresAt: expiryOf(lane, inquiry !== undefined, now),
    ...pending,
  }));
}
