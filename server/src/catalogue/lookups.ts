import type { Rupiah } from '@topup/contract';
import type { Database, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import type { Row } from '../db/tables';

/** Those of the suppliers in use, the first supplier's first. */
export function liveLookups(db: Database) {
  return db
    .selectFrom('lookups')
    .innerJoin('suppliers', 'id', 'supplierId')
    .selectAll('lookups')
    .where('position', 'is not', null)
    .where('isPaused', '=', false)
    .orderBy('position')
    .orderBy('operator');
}

type Slot = Omit<Row<'lookups'>, 'supplierCode'>;

export function lookupsOf(db: Database, supplierId: number) {
  return db
    .selectFrom('lookups')
    .selectAll()
    .where('supplierId', '=', supplierId)
    .orderBy('categoryCode')
    .orderBy('operator')
    .execute();
}

/** Without a code, the supplier no longer has that look-up. */
export async function setLookup(
  trx: Trx,
  slot: Slot,
  supplierCode: string | null
): Promise<void> {
  await lockName(trx, 'catalogue');
  await trx
    .deleteFrom('lookups')
    .where('supplierId', '=', slot.supplierId)
    .where('categoryCode', '=', slot.categoryCode)
    .where('operator', 'is not distinct from', slot.operator)
    .execute();
  if (supplierCode)
    await trx
      .insertInto('lookups')
      .values({ ...slot, supplierCode })
      .execute();
}

/** For a supplier that tells a meter's owner with no product, unless it has been given one. */
export async function offerMeterLookup(
  trx: Trx,
  supplierId: number,
  supplierCode: string
): Promise<void> {
  const slot = {
    supplierId,
    categoryCode: 'electricity_token',
    operator: null,
  };
  const known = await lookupsOf(trx, supplierId);
  if (!known.some(({ categoryCode }) => categoryCode === slot.categoryCode)) {
    await setLookup(trx, slot, supplierCode);
  }
}

/** As the products in a category spell it. */
export async function operatorsIn(
  db: Database,
  categoryCode: string
): Promise<string[]> {
  const rows = await db
    .selectFrom('products')
    .select('operator')
    .distinct()
    .where('categoryCode', '=', categoryCode)
    .orderBy('operator')
    .execute();
  return rows.flatMap(({ operator }) => operator ?? []);
}

/** Dearer than any name check. */
const PURCHASE_FROM: Rupiah = 1000;

/** Whether ordering this code would buy or pay something. */
export async function isPurchase(
  db: Database,
  supplierId: number,
  supplierCode: string
): Promise<boolean> {
  const offer = await db
    .selectFrom('offers')
    .innerJoin('products', 'code', 'productCode')
    .select(['cost', 'inquiryCode', 'openAmount'])
    .where('supplierId', '=', supplierId)
    .where(({ eb, fn }) =>
      eb(fn('upper', ['supplierCode']), '=', supplierCode.toUpperCase())
    )
    .executeTakeFirst();
  return Boolean(
    offer &&
    (offer.inquiryCode || offer.openAmount || offer.cost >= PURCHASE_FROM)
  );
}
