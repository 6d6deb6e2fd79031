import type { Deposit, HoldReason, Page } from '@topup/contract';
import type { Database, DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { noticeAllowance } from '../payments/matchPayment';
import { hasBankCode } from '../payments/snapQris';
import { isWorking, readSources } from '../payments/sources';
import { toPage } from '../util/paging';
import type { PageRequest } from '../util/paging';
import { instantOrNull } from '../util/time';
import { depositsOf, depositStatus } from './readDeposits';

/** Whether a working source would credit this deposit's payment with no staff. */
async function isAutomatic(db: Database, deposit: Row<'deposits'>, now: Date) {
  const { id, method, payAmount, uniqueCode } = deposit;
  if (depositStatus(deposit, now) !== 'waiting') return false;
  const sees = {
    hook: () => true,
    notice: async () =>
      uniqueCode > 0 && payAmount <= (await noticeAllowance(db, deposit, now)),
    snap: () => method !== 'qris' || hasBankCode(db, id),
  };
  for (const known of await readSources(db)) {
    const isOwn = known.method === method && isWorking(known);
    if (isOwn && (await sees[known.source]())) return true;
  }
  return false;
}

/** Deposits as their owner sees them, each with every payment that is tied to it. */
export async function showDeposits(
  { db, now }: DbAndClock,
  rows: Row<'deposits'>[]
): Promise<Deposit[]> {
  if (rows.length === 0) return [];
  const at = now();
  const automatic = await Promise.all(
    rows.map((row) => isAutomatic(db, row, at))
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

  return rows.map((row, index): Deposit => {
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
      isAutomatic: automatic[index] === true,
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
