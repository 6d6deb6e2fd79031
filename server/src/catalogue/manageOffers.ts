import { containing } from '../db/containing';
import type { Database, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import { notFound, StaffProblem } from '../util/errors';

export function describedOffers(db: Database) {
  return db
    .selectFrom('offers')
    .innerJoin('products', 'products.code', 'productCode')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .selectAll('offers')
    .select([
      'products.name',
      'categoryCode',
      'operator',
      'basePrice',
      'active',
      'openAmount',
      'zonePattern',
      'suppliers.name as supplier',
      'suppliers.position as supplierPosition',
      'suppliers.isPaused as isSupplierPaused',
    ]);
}

export type DescribedOffer = Awaited<
  ReturnType<ReturnType<typeof describedOffers>['execute']>
>[number];

export function matchingOffers(
  db: Database,
  filter: { text: string; supplierId: number | null; isPaused: boolean }
) {
  const { supplierId } = filter;
  const pattern = containing(filter.text);
  return describedOffers(db)
    .where((eb) =>
      eb.or(
        (['productCode', 'supplierCode', 'products.name'] as const).map((it) =>
          eb(it, 'ilike', pattern)
        )
      )
    )
    .$if(supplierId !== null, (offers) =>
      offers.where('supplierId', '=', supplierId)
    )
    .$if(filter.isPaused, (offers) =>
      offers.where('offers.isPaused', '=', true)
    )
    .orderBy('productCode')
    .orderBy('cost');
}

export async function pauseOffers(
  trx: Trx,
  supplierId: number,
  productCodes: string[],
  isPaused: boolean
): Promise<void> {
  await lockName(trx, 'catalogue');
  await trx
    .updateTable('offers')
    .set({ isPaused })
    .where('supplierId', '=', supplierId)
    .where('productCode', 'in', productCodes)
    .execute();
}

export async function pauseSupplier(trx: Trx, id: number, isPaused: boolean) {
  await lockName(trx, 'catalogue');
  return trx
    .updateTable('suppliers')
    .set({ isPaused })
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(notFound);
}

/** Products that differ in any of these can't be bought in each other's place. */
export function kindOf(
  product: Pick<
    DescribedOffer,
    'categoryCode' | 'operator' | 'openAmount' | 'zonePattern'
  >
): string {
  const { categoryCode, operator, openAmount, zonePattern } = product;
  return JSON.stringify([
    categoryCode,
    operator?.toLowerCase(),
    !openAmount,
    !zonePattern,
  ]);
}

/** Makes an offer another product's. A product is shown only while it has an offer. */
export async function linkOffer(
  trx: Trx,
  supplierId: number,
  fromCode: string,
  toCode: string
): Promise<void> {
  await lockName(trx, 'catalogue');
  const target = await trx
    .selectFrom('products')
    .selectAll()
    .where(({ eb, fn }) => eb(fn('upper', ['code']), '=', toCode.toUpperCase()))
    .executeTakeFirstOrThrow(
      () =>
        new StaffProblem({
          en: `There is no product ${toCode}.`,
          id: `Produk ${toCode} tidak ada.`,
        })
    );
  const offers = await describedOffers(trx)
    .where('productCode', 'in', [fromCode, target.code])
    .execute();
  const [leaving, joining] = [fromCode, target.code].map((code) =>
    offers.filter(({ productCode }) => productCode === code)
  ) as [DescribedOffer[], DescribedOffer[]];
  const offer = leaving.find((it) => it.supplierId === supplierId);
  if (!offer)
    throw new StaffProblem({
      en: `That offer is no longer one of ${fromCode}’s.`,
      id: `Penawaran itu bukan lagi milik ${fromCode}.`,
    });
  if (joining.some((it) => it.supplierId === supplierId)) {
    throw new StaffProblem({
      en: `${target.code} already has an offer from ${offer.supplier}.`,
      id: `${target.code} sudah punya penawaran dari ${offer.supplier}.`,
    });
  }
  if (kindOf(offer) !== kindOf(target)) {
    throw new StaffProblem({
      en: `${fromCode} and ${target.code} differ in category, operator, open amount or zone.`,
      id: `${fromCode} dan ${target.code} berbeda kategori, operator, nominal bebas atau zona.`,
    });
  }
  await trx
    .updateTable('offers')
    .set({ productCode: target.code })
    .where('supplierId', '=', supplierId)
    .where('productCode', '=', fromCode)
    .execute();
  const show = (code: string, active: boolean) =>
    trx
      .updateTable('products')
      .set({ active })
      .where('code', '=', code)
      .execute();
  if (leaving.length === 1) await show(fromCode, false);
  if (joining.length === 0) await show(target.code, true);
}
