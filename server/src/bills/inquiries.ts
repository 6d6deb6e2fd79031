import { INQUIRY_LIFETIME_MS, nextJakartaMidnightMs } from '@topup/contract';
import type { BillInquiry, InquiryRequest } from '@topup/contract';
import { Transaction } from 'kysely';
import { raiseAlert } from '../alerts/raiseAlert';
import {
  findListing,
  requireDestination,
  requireOnSale,
} from '../catalogue/listings';
import type { Database } from '../db/database';
import { lockName } from '../db/lockName';
import type { Row } from '../db/tables';
import type { Supplier } from '../suppliers/supplier';
import { invalidField, notFound, Refusal } from '../util/errors';
import { refuseIfBeingPaid, refuseIfPaid } from './earlierPayment';
import { priceBill } from './priceBill';
import { askSupplier } from './questions';
import type { Asking } from './questions';

export function toInquiry(row: Row<'inquiries'>): BillInquiry {
  return {
    id: row.id,
    userId: row.userId,
    billerCode: row.billerCode,
    customerId: row.customerId,
    ...row.bill,
    expiresAt: row.expiresAt.toISOString(),
  };
}

export function findInquiry(db: Database, userId: string, id: string) {
  return db
    .selectFrom('inquiries')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

/** Nothing while the supplier is still being asked. */
export async function createInquiry(
  parts: Asking & { suppliers: Supplier[] },
  userId: string,
  request: InquiryRequest,
  waitMs: number
): Promise<BillInquiry | undefined> {
  const { db, now } = parts;
  const listing = await findListing(db, request.billerCode);
  const { code, basePrice: sellerFee } = listing.product;
  if (!listing.category.needsInquiry) {
    throw invalidField('billerCode', 'this product is not a biller');
  }
  const createdAt = now();
  const offers = requireOnSale(listing, createdAt).filter(
    (it) => it.inquiryCode
  );
  const customerId = requireDestination(listing, request.customerId);
  if (offers.length === 0) throw new Refusal('out_of_stock');
  const routes = (await parts.admission.queues())
    .open(offers)
    .map(({ supplierId, inquiryCode }) => ({
      supplierId,
      supplierCode: inquiryCode as string,
    }));
  if (routes.length === 0) throw new Refusal('service_busy');
  // Asked now, the supplier could well say that it is paid.
  await refuseIfBeingPaid(db, { userId, billerCode: code, customerId });

  const question = {
    userId,
    topic: code,
    destination: customerId,
    expects: 'bill',
  } as const;
  const asked = await askSupplier(parts, question, routes, waitMs);
  if (!asked) return undefined;
  const { answer, supplierId } = asked;
  const offer = offers.find((it) => it.supplierId === supplierId);
  if (!offer) throw new Refusal('service_busy');
  const quoted = answer.bill && priceBill(answer.bill, offer.rpIncludesFee);
  if (!quoted) {
    await raiseAlert(db, { kind: 'bill_unreadable', detail: code }, createdAt);
    throw new Refusal('service_busy');
  }
  const bill = {
    ...quoted,
    adminFee: quoted.adminFee + sellerFee,
    total: quoted.total + sellerFee,
  };
  const quote = { userId, billerCode: code, customerId, bill };
  await refuseIfPaid(db, quote, createdAt);
  // The supplier takes a payment only on the date of its inquiry.
  const expiresAt = new Date(
    Math.min(
      createdAt.getTime() + INQUIRY_LIFETIME_MS,
      nextJakartaMidnightMs(asked.askedAt.getTime())
    )
  );
  const supplier = parts.suppliers.find(({ id }) => id === supplierId);
  return db
    .insertInto('inquiries')
    .values({
      ...quote,
      supplierTotal: quoted.total,
      supplierId,
      supplierCode: offer.supplierCode,
      paymentReference: supplier?.dialect.paysUnderInquiry
        ? asked.reference
        : null,
      createdAt,
      expiresAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(toInquiry);
}

/** The inquiry that an order may pay. Until the commit, nobody else can pay that bill. */
export async function claimInquiry(
  db: Database,
  order: { userId: string; productCode: string; inquiryId?: string },
  customerId: string,
  now: Date
): Promise<Row<'inquiries'>> {
  if (!order.inquiryId) throw new Refusal('inquiry_required');
  if (!(db instanceof Transaction))
    throw new Error('A claim needs a transaction');
  const inquiry = await findInquiry(db, order.userId, order.inquiryId);
  if (
    inquiry.billerCode !== order.productCode ||
    inquiry.customerId !== customerId
  ) {
    throw new Refusal('inquiry_required');
  }
  await lockName(db, `bill:${inquiry.billerCode}:${customerId}`);
  await refuseIfPaid(db, inquiry, now);
  const spent = await db
    .selectFrom('sales')
    .select('id')
    .where('inquiryId', '=', inquiry.id)
    // Requests that shared one question each got an inquiry with its reference.
    .unionAll(
      db
        .selectFrom('attempts')
        .select('saleId as id')
        .where('reference', '=', inquiry.paymentReference)
    )
    .executeTakeFirst();
  if (spent || inquiry.expiresAt <= now) throw new Refusal('inquiry_expired');
  return inquiry;
}
