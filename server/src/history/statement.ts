import type { LedgerEntry, Page } from '@topup/contract';
import type { DbAndClock } from '../db/database';
import { toPage } from '../util/paging';
import type { PageRequest } from '../util/paging';

export async function listEntries(
  { db }: DbAndClock,
  userId: string,
  { cursor, limit }: PageRequest
): Promise<Page<LedgerEntry>> {
  const rows = await db
    .selectFrom('ledgerEntries')
    .leftJoin('sales', 'sales.id', 'ledgerEntries.refId')
    .leftJoin('deposits', 'deposits.id', 'ledgerEntries.refId')
    .leftJoin(
      'adjustmentExplanations as why',
      'why.refId',
      'ledgerEntries.refId'
    )
    .selectAll('ledgerEntries')
    .select([
      'productName',
      'destination',
      'zoneId',
      'method as depositMethod',
      'why.text as explanation',
    ])
    .where('ledgerEntries.userId', '=', userId)
    .where(
      'ledgerEntries.position',
      '<',
      cursor?.[0] ?? Number.MAX_SAFE_INTEGER
    )
    .orderBy('ledgerEntries.position', 'desc')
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
      destination: row.destination,
      zoneId: row.zoneId,
      depositMethod: row.depositMethod,
      explanation: row.explanation,
      balanceAfter: row.balanceAfter,
      createdAt: row.createdAt.toISOString(),
    })
  );
}
