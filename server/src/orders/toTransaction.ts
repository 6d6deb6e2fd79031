import { FLAG_AFTER_MS } from '@topup/contract';
import type { Transaction } from '@topup/contract';
import type { Row } from '../db/tables';
import { later } from '../util/time';
import { readToken } from '../suppliers/text/readMeter';
import { shownSn } from '../fulfilment/sn';

/** What a user may see of an order: never the seller's cost or the supplier's words. */
export function toTransaction(
  row: Row<'transactions'>,
  now: Date
): Transaction {
  const electricity =
    row.snKind === 'token' && row.sn ? readToken(row.sn) : null;
  const flagAt = later(row.createdAt, FLAG_AFTER_MS);
  return {
    id: row.id,
    userId: row.userId,
    reference: String(row.reference),
    productCode: row.productCode,
    productName: row.productName,
    productDescription: row.productDescription,
    categoryCode: row.categoryCode,
    operator: row.operator,
    callPackage: row.callPackage,
    destination: row.destination,
    zoneId: row.zoneId,
    price: row.price,
    sellPrice: row.sellPrice,
    status: row.status,
    sn: shownSn(row),
    snIsRedeemable: row.snKind === 'redeemable',
    token: electricity?.token ?? null,
    meter: electricity?.meter ?? null,
    supplierRef: row.supplierRef,
    failReason: row.failReason,
    inquiryId: row.inquiryId,
    bill: row.bill,
    batchId: row.batchId,
    flaggedAt: flagAt <= (row.settledAt ?? now) ? flagAt.toISOString() : null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
