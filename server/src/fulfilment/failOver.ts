import type { NotNull } from 'kysely';
import { findListings } from '../catalogue/listings';
import { costOf, openAt } from '../catalogue/offers';
import type { Offer } from '../catalogue/offers';
import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';
import type { Claim } from '../db/tables';
import type { CaseFile } from './caseFile';
import { isFlagged } from './flags';
import { IS_ALIVE } from './presence';
import { expiryOf, NO_STEP } from './schedule';

const ATTEMPTS_MAX = 3;

/** SQL for whether a worker could send an order to this supplier. One trial order is not enough. */
export function isTakingOrders(supplierId: string): string {
  return `exists (
    select from workers w where w.supplier_id = ${supplierId} and ${IS_ALIVE} and w.is_taking_orders
  )`;
}

const selectTakers = prepared<[], { id: number }>(
  `select id from suppliers where ${isTakingOrders('suppliers.id')}`
);

/** What an abandoned attempt of this sale has delivered, if one has. */
export async function deliveryAfterAll(
  trx: Trx,
  { sale }: CaseFile
): Promise<Claim | undefined> {
  const delivered = await trx
    .selectFrom('attempts')
    .select(['reference', 'cost'])
    .where('saleId', '=', sale.id)
    .where('status', '=', 'failed')
    .where('cost', 'is not', null)
    .$narrowType<{ cost: NotNull }>()
    .executeTakeFirst();
  return delivered && { verdict: 'success', ...delivered };
}

/** The cheapest offer that is left for a sale whose attempt may have failed. */
export async function findNextOffer(
  trx: Trx,
  file: CaseFile,
  now: Date
): Promise<Offer | undefined> {
  const { sale } = file;
  // A bill is paid only where it was quoted, and a flagged sale is in staff's hands.
  if (sale.status !== 'pending' || sale.bill || isFlagged(sale, now))
    return undefined;
  const listing = (await findListings(trx, [sale.productCode])).get(
    sale.productCode
  );
  const others =
    listing?.offers.filter((it) => it.supplierId !== file.attempt.supplierId) ??
    [];
  if (others.length === 0) return undefined;

  const tried = await trx
    .selectFrom('attempts')
    .select('supplierId')
    .where('saleId', '=', sale.id)
    .execute();
  if (tried.length >= ATTEMPTS_MAX || (await deliveryAfterAll(trx, file)))
    return undefined;
  const takers = await selectTakers(trx);
  return openAt(others, now).find(
    (offer) =>
      costOf(offer, sale.amount) <= sale.price &&
      takers.some(({ id }) => id === offer.supplierId) &&
      !tried.some(({ supplierId }) => supplierId === offer.supplierId)
  );
}

const insertAttempt = prepared<
  [number, number, string, Date, Date | null, number]
>(`
  with recosted as (
    update sales set listed_cost = $6 where id = (select sale_id from attempts where reference = $1)
  )
  insert into attempts (
    reference, sale_id, supplier_id, supplier_code, lineage, lane, turn, due_at, expires_at
  )
  select new_reference($4), sale_id, $2, $3, (select database_lineage()), lane, turn, $4,
    coalesce($5, expires_at)
  from attempts where reference = $1
`);

/** Once the attempt in `file` has been saved as failed. */
export async function moveToOffer(
  trx: Trx,
  { sale, attempt }: CaseFile,
  offer: Offer,
  now: Date
): Promise<void> {
  // A sale that has never left gains no time by moving.
  const expiresAt =
    attempt.status === 'unsent' ? null : expiryOf(attempt.lane, false, now);
  await insertAttempt(
    trx,
    attempt.reference,
    offer.supplierId,
    offer.supplierCode,
    now,
    expiresAt,
    costOf(offer, sale.amount)
  );
}

/** Locks the sale's next attempt while it can still be kept from leaving. */
export async function findUnsentNext(
  trx: Trx,
  { sale }: CaseFile
): Promise<number | undefined> {
  const next = await trx
    .selectFrom('attempts')
    .select('reference')
    .where('saleId', '=', sale.id)
    .where('status', '=', 'unsent')
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  return next?.reference;
}

export async function cancelAttempt(trx: Trx, reference: number) {
  await trx
    .updateTable('attempts')
    .set({ status: 'failed', ...NO_STEP })
    .where('reference', '=', reference)
    .execute();
}
