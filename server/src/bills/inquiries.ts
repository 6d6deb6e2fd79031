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
import type { Admission } from '../fulfilment/admission';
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
  parts: Asking & { admission: Admission },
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
  const { inquiryCode, rpIncludesFee = null } =
    requireOnSale(listing, createdAt)[0] ?? {};
  const customerId = requireDestination(listing, request.customerId);
  if (!inquiryCode) throw new Refusal('out_of_stock');
  if (!(await parts.admission.isOpen())) throw new Refusal('service_busy');
  // Asked now, the supplier could well say that it is paid.
  await refuseIfBeingPaid(db, { userId, billerCode: code, customerId });

  const answer = await askSupplier(
    parts,
    {
      userId,
      productCode: inquiryCode,
      destination: customerId,
      expects: 'bill',
    },
    waitMs
  );
  if (!answer) return undefined;
  const quoted = answer.bill && priceBill(answer.bill, rpIncludesFee);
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
      nextJakartaMidnightMs(answer.askedAt.getTime())
    )
  );
  return db
    .insertInto('inquiries')
    .values({ ...quote, supplierTotal: quoted.total, createdAt, expiresAt })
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
    .executeTakeFirst();
  if (spent || inquiry.expiresAt <= now) throw new Refusal('inquiry_expired');
  return inquiry;
}
