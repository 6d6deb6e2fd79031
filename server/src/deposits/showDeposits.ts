import type { Deposit, HoldReason, Page } from '@topup/contract';
import type { Database, DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { isWorking, readSources } from '../payments/sources';
import { toPage } from '../util/paging';
import type { PageRequest } from '../util/paging';
import { instantOrNull } from '../util/time';
import { depositsOf, depositStatus } from './readDeposits';

/** The waiting deposits whose payment a working source would credit with no staff. */
async function automaticAmong(db: Database, waiting: Row<'deposits'>[]) {
  if (waiting.length === 0) return [];
  const sources = (await readSources(db)).filter(isWorking);
  const bankCodes = await db
    .selectFrom('qrisCodes')
    .select('depositId')
    .where(
      'depositId',
      'in',
      waiting.map(({ id }) => id)
    )
    .execute();
  return waiting.filter(({ id, method, payAmount, uniqueCode }) => {
    const sees = {
      hook: true,
      notice: uniqueCode > 0,
      snap: method !== 'qris' || bankCodes.some((it) => it.depositId === id),
    };
    return sources.some(
      (it) =>
        it.method === method &&
        sees[it.source] &&
        payAmount <= (it.amountMax ?? Infinity)
    );
  });
}

/** Deposits as their owner sees them, each with every payment that is tied to it. */
export async function showDeposits(
  { db, now }: DbAndClock,
  rows: Row<'deposits'>[]
): Promise<Deposit[]> {
  if (rows.length === 0) return [];
  const at = now();
  const automatic = await automaticAmong(
    db,
    rows.filter((row) => depositStatus(row, at) === 'waiting')
  );
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where(
      'depositId',
      'in',
      rows.map(({ id }) => id)
    )
    .orderBy('receivedAt')
    .execute();

  return rows.map((row): Deposit => {
    const status = depositStatus(row, at);
    const tied = (wanted: Row<'payments'>['status']) =>
      payments.filter((it) => it.depositId === row.id && it.status === wanted);
    return {
      id: row.id,
      userId: row.userId,
      method: row.method,
      reference: row.reference,
      requestedAmount: row.requestedAmount,
      uniqueCode: row.uniqueCode,
      payAmount: row.payAmount,
      creditedAmount: row.creditedAmount,
      accountNumber: null,
      accountHolder: null,
      payCode: null,
      qrString: null,
      payeeName: null,
      ...(status === 'waiting' && row.instructions),
      status,
      isAutomatic: automatic.includes(row),
      creditedPayments: tied('credited').map(({ amount }) => ({ amount })),
      heldPayments: tied('unmatched').map(({ amount, unmatchedReason }) => ({
        amount,
        reason: unmatchedReason as HoldReason,
      })),
      createdAt: row.createdAt.toISOString(),
      expiresAt: row.expiresAt.toISOString(),
      paidAt: instantOrNull(row.paidAt),
    };
  });
}

export async function listDeposits(
  parts: DbAndClock,
  userId: string,
  { cursor, limit }: PageRequest
): Promise<Page<Deposit>> {
  const rows = await depositsOf(parts.db, userId)
    .where('serial', '<', cursor?.[0] ?? Number.MAX_SAFE_INTEGER)
    .orderBy('serial', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(
    rows,
    limit,
    (row) => [row.serial],
    (row) => row
  );
  return { ...page, items: await showDeposits(parts, page.items) };
}
