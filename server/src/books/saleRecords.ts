import type { Database } from '../db/database';
import { notFound } from '../util/errors';
import { openAlerts } from './workload';

/** By its receipt's number, or by a reference that a supplier knows it under. */
export function salesKnownAs(db: Database, number: number) {
  const attempted = db
    .selectFrom('attempts')
    .select('saleId')
    .where('reference', '=', number);
  return db
    .selectFrom('sales')
    .selectAll()
    .where((eb) => eb('reference', '=', number).or('id', '=', attempted));
}

export function contradictedSales(db: Database) {
  const contradictions = openAlerts(db)
    .clearSelect()
    .select('saleId')
    .where('kind', '=', 'contradiction');
  return db
    .selectFrom('sales')
    .selectAll()
    .where('id', 'in', contradictions)
    .orderBy('reference');
}

/** All that staff may see of a sale. */
export async function readSaleRecord(db: Database, receiptNumber: number) {
  const sale = await db
    .selectFrom('sales')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('sales')
    .select('users.name')
    .where('reference', '=', receiptNumber)
    .executeTakeFirstOrThrow(notFound);
  return {
    sale,
    attempts: await db
      .selectFrom('attempts')
      .innerJoin('suppliers', 'id', 'supplierId')
      .selectAll('attempts')
      .select('name as supplier')
      .where('saleId', '=', sale.id)
      .orderBy('reference')
      .execute(),
    alerts: await openAlerts(db).where('saleId', '=', sale.id).execute(),
    messages: db
      .selectFrom('supplierMessages')
      .innerJoin('attempts', 'attempts.reference', 'supplierMessages.reference')
      .innerJoin('suppliers', 'suppliers.id', 'supplierId')
      .selectAll('supplierMessages')
      .select('name as supplier')
      .where('supplierMessages.saleId', '=', sale.id)
      .orderBy('supplierMessages.id', 'desc'),
  };
}
