import { randomUUID } from 'node:crypto';
import {
  amountFault,
  nameWithAmount,
  priceKindOf,
  searchText,
  sellingPriceOf,
} from '@topup/contract';
import { claimInquiry } from '../bills/inquiries';
import { requireDestination, requireOnSale } from '../catalogue/listings';
import type { Listing } from '../catalogue/listings';
import { costOf } from '../catalogue/offers';
import type { Offer } from '../catalogue/offers';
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
import { pricesOfRetried } from './retriedSerials';

/** A sale with its first attempt. */
export interface Draft
  extends
    Omit<Row<'sales'>, 'reference'>,
    Pick<
      Row<'attempts'>,
      'supplierId' | 'supplierCode' | 'lane' | 'turn' | 'expiresAt'
    >,
    Pick<Row<'inquiries'>, 'paymentReference'> {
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

function requireAmount(
  { product: { openAmount } }: Listing,
  { amount }: Order
) {
  const isSound = openAmount
    ? amount !== undefined && !amountFault(amount, openAmount)
    : amount === undefined;
  if (!isSound) throw new Refusal('amount_invalid');
  return amount ?? null;
}

/** The cheapest that can leave soon. A bill is paid at the supplier that quoted it. */
function chooseOffer(
  { queues, destinations }: Order,
  offers: Offer[],
  inquiry?: Row<'inquiries'>
): Offer {
  const choices = offers.filter(
    ({ supplierId }) => (inquiry?.supplierId ?? supplierId) === supplierId
  );
  if (choices.length === 0) throw new Refusal('inquiry_expired');
  const offer = queues.choose(
    choices,
    laneOf(destinations.length),
    destinations.length
  );
  if (!offer) throw new Refusal('service_busy');
  return offer;
}

/** The rows that an order would add, or a refusal. Writes nothing. */
export async function draftOrder(
  db: Database,
  order: Order,
  listing: Listing,
  situation: Situation
): Promise<Draft[]> {
  const { now } = situation;
  const { balance, userVersion } = situation.facts;
  const { product, category } = listing;
  const offers = requireOnSale(listing, now);
  const amount = requireAmount(listing, order);
  const zoneId = zoneOf(order, listing);
  if (product.zonePattern && !zoneId) throw new Refusal('zone_invalid');
  const { destinations, inquiry } = await checkDestinations(
    db,
    order,
    listing,
    situation
  );

  const offer = chooseOffer(order, offers, inquiry);

  const price = inquiry?.bill.total ?? product.basePrice + (amount ?? 0);
  if ((order.expectedPrice ?? price) !== price) {
    throw new Refusal('price_changed', { price });
  }
  const shortfall = price * destinations.length - balance;
  if (shortfall > 0)
    throw new Refusal('balance_too_low', { balance, shortfall });

  const kind = priceKindOf({ inquiry, amount });
  const sellPrice = sellingPriceOf(price, kind, situation.facts);
  const batchPrices = await pricesOfRetried(db, order, destinations);
  const batchId = order.isBatch ? (order.retryOf ?? randomUUID()) : null;
  const lane = laneOf(destinations.length);
  const turn = await firstTurn(db, lane, order.userId, now);
  order.queues.join(offer, lane, destinations.length);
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
    productName: nameWithAmount(product.name, amount),
    productDescription: product.description,
    categoryCode: product.categoryCode,
    operator: product.operator,
    callPackage: product.callPackage,
    destination,
    zoneId,
    amount,
    inquiryId: inquiry?.id ?? null,
    bill: inquiry?.bill ?? null,
    price,
    listedCost: inquiry?.supplierTotal ?? costOf(offer, amount),
    sellPrice: batchPrices?.get(destination) ?? sellPrice,
    supplierRef: null,
    failReason: null,
    searchText: searchText(destination, null),
    flagAt: flagTimeOf(pending),
    updatedAt: now,
    correctedAt: null,
    isUnpaid: false,
    problems: null,
    reportedAt: null,
    answeredAt: null,
    supplierId: offer.supplierId,
    supplierCode: inquiry?.supplierCode ?? offer.supplierCode,
    paymentReference: inquiry?.paymentReference ?? null,
    lane,
    turn: turn + position,
    expiresAt: expiryOf(lane, inquiry !== undefined, now),
    ...pending,
  }));
}
