import type { ListedSale, Page } from '@topup/contract';
import type { DbAndClock } from '../db/database';
import { toTransaction } from '../orders/toTransaction';
import { toPage } from '../util/paging';
import { figuresOfBatches, oncePerBatch } from './batchRows';
import { filtered, newestFirst } from './salesQuery';
import type { Filters } from './salesQuery';
import { searchSales } from './searchSales';

export async function listTransactions(
  { db, now }: DbAndClock,
  userId: string,
  filters: Filters
): Promise<Page<ListedSale>> {
  const limit = filters.ids?.length ?? filters.limit;
  const typed = filters.q?.trim();
  const isGrouped = filters.batches === 'grouped' && !typed && !filters.ids;
  const matching = filtered(db.selectFrom('sales'), userId, filters);
  const rows = typed
    ? await searchSales(db, userId, { ...filters, limit }, typed)
    : await newestFirst(
        isGrouped ? oncePerBatch(matching, filters) : matching,
        limit + 1
      ).execute();
  const figuresOf = isGrouped ? await figuresOfBatches(db, rows) : undefined;
  return toPage(
    rows,
    limit,
    (row) => [row.createdAt.getTime(), row.reference],
    (row) => ({ ...toTransaction(row, now()), ...figuresOf?.(row) })
  );
}
