import type { Database } from '../db/database';
import type { Role } from '../db/tables';
import { notFound } from '../util/errors';
import { alertsFor } from './alertsFor';
import { openAlerts } from './workload';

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

export async function isRefunded(db: Database, saleId: string) {
  const { status } = await db
    .selectFrom('sales')
    .select('status')
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow();
  return status === 'refunded';
}

/** All that an owner may see of a sale, with the alerts that are this role's. */
export async function readSaleRecord(
  db: Database,
  receiptNumber: number,
  role: Role
) {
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
    alerts: await alertsFor(db, role).where('saleId', '=', sale.id).execute(),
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
