import type { Transaction } from '@topup/contract';
import type { Row } from '../db/tables';
import { isFlagged } from '../fulfilment/flags';
import { shownSn } from '../fulfilment/sn';
import { readToken } from '../suppliers/text/readMeter';
import { instantOrNull } from '../util/time';

/** What a user may see of a sale: never the seller's cost or the supplier's words. */
export function toTransaction(row: Row<'sales'>, now: Date): Transaction {
  const electricity =
    row.snKind === 'token' && row.sn ? readToken(row.sn) : null;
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
    amount: row.amount,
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
    awaitsCode: row.status === 'success' && row.flagAt !== null,
    flaggedAt: isFlagged(row, now) ? instantOrNull(row.flagAt) : null,
    correctedAt: instantOrNull(row.correctedAt),
    isUnpaid: row.isUnpaid,
    problems: row.problems ?? undefined,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
