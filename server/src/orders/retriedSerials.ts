import type { Rupiah } from '@topup/contract';
import type { Database } from '../db/database';
import { invalidField } from '../util/errors';
import type { Order } from './order';

/** The selling price that each retried serial takes from its batch, where the shop had set one. */
export async function pricesOfRetried(
  db: Database,
  { userId, productCode, retryOf }: Order,
  serials: string[]
): Promise<Map<string, Rupiah> | undefined> {
  if (!retryOf) return undefined;
  const refunded = await db
    .selectFrom('sales')
    .select(['destination', 'price', 'sellPrice'])
    .where((eb) => eb.and({ userId, productCode, batchId: retryOf }))
    .where('status', '=', 'refunded')
    .orderBy('reference')
    .execute();
  const latest = new Map(refunded.map((row) => [row.destination, row]));
  if (!serials.every((serial) => latest.has(serial))) {
    throw invalidField(
      'retryOf',
      'must be a batch in which every serial was refunded'
    );
  }
  return new Map(
    [...latest.values()]
      .filter(({ price, sellPrice }) => sellPrice !== price)
      .map(({ destination, sellPrice }) => [destination, sellPrice])
  );
}
