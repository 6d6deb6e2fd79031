import type { LedgerEntry, Page } from '@topup/contract';
import type { Context } from '../context';
import { toPage } from '../util/paging';
import type { PageRequest } from '../util/paging';

export async function listEntries(
  { db }: Context,
  userId: string,
  { cursor, limit }: PageRequest
): Promise<Page<LedgerEntry>> {
  const rows = await db
    .selectFrom('ledgerEntries')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('transactions')
        .select('productName')
        .whereRef('transactions.id', '=', 'refId')
        .as('productName'),
      eb
        .selectFrom('deposits')
        .select('method')
        .whereRef('deposits.id', '=', 'refId')
        .as('depositMethod'),
    ])
    .where('userId', '=', userId)
    .where('position', '<', cursor?.[0] ?? Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.position],
    (row): LedgerEntry => ({
      id: row.id,
      userId,
      type: row.type,
      amount: row.amount,
      refId: row.refId,
      refKind: row.productName ? 'transaction' : row.depositMethod && 'deposit',
      productName: row.productName,
      depositMethod: row.depositMethod,
      balanceAfter: row.balanceAfter,
      createdAt: row.createdAt.toISOString(),
    })
  );
}
