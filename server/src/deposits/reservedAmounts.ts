import { randomInt } from 'node:crypto';
import { HOUR_MS } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';
import type { Trx } from '../db/database';
import { lockName } from '../db/lockName';
import type { Row } from '../db/tables';
import { Refusal } from '../errors';
import { later } from '../util/time';

const CODE_MAX = 999;

/** So that a late transfer never credits a stranger. */
const KEPT_AFTER_CLOSING_MS = 72 * HOUR_MS;

type Deposit = Pick<Row<'deposits'>, 'id' | 'method' | 'payAmount'>;

/**
 * A total that nobody holds at this bank. 50,000 + 500 equals 50,100 + 400, so it
 * is the total that is unique, not the code. Others wait until the commit.
 */
export async function chooseFreeAmount(
  trx: Trx,
  method: DepositMethod,
  { requested, max }: { requested: Rupiah; max: Rupiah },
  now: Date
): Promise<Rupiah> {
  await lockName(trx, `amounts:${method}`);
  const held = await trx
    .selectFrom('reservedAmounts')
    .select('payAmount')
    .where('method', '=', method)
    .where((eb) => eb.between('payAmount', requested + 1, requested + CODE_MAX))
    .where('reservedUntil', '>', now)
    .execute();
  const taken = new Set(held.map(({ payAmount }) => payAmount));
  const free = Array.from({ length: CODE_MAX }, (_, n) => requested + n + 1)
    // A round total is what somebody who ignored their code would send.
    .filter((total) => total % 1000 !== 0 && total <= max && !taken.has(total));
  if (free.length === 0) throw new Refusal('no_unique_code');
  return free[randomInt(free.length)] as Rupiah;
}

export async function reserveAmount(
  trx: Trx,
  { id, method, payAmount }: Deposit,
  closesAt: Date
): Promise<void> {
  const holder = {
    depositId: id,
    reservedUntil: later(closesAt, KEPT_AFTER_CLOSING_MS),
  };
  await trx
    .insertInto('reservedAmounts')
    .values({ method, payAmount, ...holder })
    .onConflict((conflict) =>
      conflict.columns(['method', 'payAmount']).doUpdateSet(holder)
    )
    .execute();
}

/** Restarts the hold from the deposit's real closing, unless the amount has moved on. */
export async function holdAfterClosing(
  trx: Trx,
  { id, method, payAmount }: Deposit,
  closedAt: Date
): Promise<void> {
  await trx
    .updateTable('reservedAmounts')
    .set({ reservedUntil: later(closedAt, KEPT_AFTER_CLOSING_MS) })
    .where((eb) => eb.and({ method, payAmount, depositId: id }))
    .execute();
}
