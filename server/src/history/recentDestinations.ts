import type { RecentDestination } from '@topup/contract';
import type { Context } from '../context';
import { toTransaction } from '../orders/toTransaction';
import { newestFirst, transactionsIn } from './listTransactions';

const ROWS_READ = 60;
const DESTINATIONS_SHOWN = 10;

export async function recentDestinations(
  { db, now }: Context,
  userId: string,
  category: string
): Promise<RecentDestination[]> {
  const rows = await newestFirst(transactionsIn(db, userId, {}), ROWS_READ)
    .where('categoryCode', '=', category)
    .execute();
  const recent = new Map<string, RecentDestination>();
  for (const row of rows) {
    const { destination, zoneId, productCode, operator, bill, meter } =
      toTransaction(row, now());
    const key = `${destination} ${zoneId}`;
    if (recent.has(key) || row.failReason === 'wrong_destination') continue;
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
