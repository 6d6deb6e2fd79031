import type { RecentDestination } from '@topup/contract';
import type { DbAndClock } from '../db/database';
import { toTransaction } from '../orders/toTransaction';
import { newestFirst, salesOf } from './salesQuery';

const ROWS_READ = 60;
const DESTINATIONS_SHOWN = 10;

export async function recentDestinations(
  { db, now }: DbAndClock,
  userId: string,
  { category, product }: { category: string; product?: string }
): Promise<RecentDestination[]> {
  let sales = newestFirst(salesOf(db, userId, {}), ROWS_READ)
    .where('categoryCode', '=', category)
    .where('status', '<>', 'refunded');
  if (product) sales = sales.where('productCode', '=', product);
  const recent = new Map<string, RecentDestination>();
  for (const row of await sales.execute()) {
    const { destination, zoneId, productCode, operator, bill, meter } =
      toTransaction(row, now());
    // Two billers can give one ID to different customers.
    const key = `${destination} ${bill ? productCode : zoneId}`;
    if (recent.has(key)) continue;
    const customerName = bill?.customerName ?? meter?.name ?? null;
    recent.set(key, {
      destination,
      zoneId,
      productCode,
      operator,
      customerName,
    });
  }
  return [...recent.values()].slice(0, DESTINATIONS_SHOWN);
}
