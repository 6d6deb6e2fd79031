import { FLAG_AFTER_MS } from '@topup/contract';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { later } from '../util/time';
import { codeOf } from './sn';

type Sale = Row<'sales'>;

/** When a sale goes to staff if it is still pending, or still lacks its token or voucher code. */
export function flagTimeOf(
  sale: Pick<Sale, 'status' | 'sn' | 'snKind' | 'createdAt' | 'settledAt'>
): Date | null {
  const isAwaited =
    sale.status === 'success'
      ? sale.snKind !== 'plain' && !codeOf(sale)
      : sale.status === 'pending';
  return isAwaited
    ? later(sale.settledAt ?? sale.createdAt, FLAG_AFTER_MS)
    : null;
}

export function isFlagged({ flagAt }: Pick<Sale, 'flagAt'>, now: Date) {
  return flagAt !== null && flagAt <= now;
}

export function flaggedSales(db: Database, now: Date) {
  return db.selectFrom('sales').where('flagAt', '<=', now);
}
