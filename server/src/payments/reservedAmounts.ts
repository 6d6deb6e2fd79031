import { DEPOSIT_MAX, DEPOSIT_MIN, HOUR_MS } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { Refusal } from '../util/errors';
import { later } from '../util/time';

export const UNIQUE_CODE_MAX = 999;

/** So that a late transfer never credits a stranger. */
export const KEPT_AFTER_CLOSING_MS = 72 * HOUR_MS;

const NEAREST_STEP = 1000;

type Deposit = Row<'deposits'>;

type NewDeposit = Pick<
  Deposit,
  'id' | 'requestKey' | 'method' | 'requestedAmount' | 'createdAt' | 'expiresAt'
>;

// A round total is skipped: it is what somebody who ignored their code would send.
// The request's key shuffles the rest, so parallel deposits seldom try the same one.
const tryToReserve = prepared<
  [DepositMethod, Rupiah, Rupiah, Date, string, Date, string, string],
  { total: Rupiah; isReserved: boolean }
>(`
  with free as (
    select total from generate_series($2::bigint, $3::bigint) total
    where total % 1000 <> 0 and total not in (
      select pay_amount from reserved_amounts
      where method = $1 and account = $8 and pay_amount between $2 and $3 and reserved_until > $4
    )
    order by hashtextextended($7, total) limit 1
  ), reserved as (
    insert into reserved_amounts (method, account, pay_amount, deposit_id, reserved_until)
    select $1, $8, total, $5, $6 from free
    on conflict (method, account, pay_amount) do update set deposit_id = $5, reserved_until = $6
      where reserved_amounts.reserved_until <= $4
    returning 1
  )
  select total, exists (select from reserved) as is_reserved from free
`);

async function reserveAt(
  trx: Trx,
  deposit: NewDeposit,
  account: string,
  max: Rupiah
): Promise<Rupiah | undefined> {
  // A try is lost only to another deposit taking that total, so the tries run out.
  for (let tries = 0; tries < UNIQUE_CODE_MAX; tries += 1) {
    const [found] = await tryToReserve(
      trx,
      deposit.method,
      deposit.requestedAmount + 1,
      Math.min(deposit.requestedAmount + UNIQUE_CODE_MAX, max),
      deposit.createdAt,
      deposit.id,
      later(deposit.expiresAt, KEPT_AFTER_CLOSING_MS),
      deposit.requestKey,
      account
    );
    if (!found) break;
    if (found.isReserved) return found.total;
  }
  return undefined;
}

/** In whole thousands from what was asked, and the larger of two, which still covers a purchase. */
async function nearestFreeAmount(
  trx: Trx,
  { method, requestedAmount, createdAt }: NewDeposit,
  accounts: string[],
  max: Rupiah
): Promise<Rupiah | undefined> {
  const isAllowed = (amount: Rupiah) =>
    amount >= DEPOSIT_MIN && amount <= DEPOSIT_MAX;
  for (let gap = NEAREST_STEP; gap < DEPOSIT_MAX; gap += NEAREST_STEP) {
    const amounts = [requestedAmount + gap, requestedAmount - gap];
    for (const amount of amounts.filter(isAllowed)) {
      const last = Math.min(amount + UNIQUE_CODE_MAX, max);
      const { rows } = await sql`
        select account, total
        from unnest(${accounts}::text[]) account, generate_series(${amount + 1}::bigint, ${last}::bigint) total
        where total % 1000 <> 0
        except
        select account, pay_amount from reserved_amounts
        where method = ${method} and account = any(${accounts}::text[])
          and pay_amount between ${amount} and ${last} and reserved_until > ${createdAt}
        limit 1
      `.execute(trx);
      if (rows.length > 0) return amount;
    }
  }
  return undefined;
}

/**
 * Reserves a total that nobody holds, at the first account that has one.
 * 50,000 + 500 equals 50,100 + 400, so it is the total that is unique, not the code.
 */
export async function reserveAmount(
  trx: Trx,
  deposit: NewDeposit,
  accounts: string[],
  max: Rupiah
): Promise<{ account: string; payAmount: Rupiah }> {
  for (const account of accounts) {
    const payAmount = await reserveAt(trx, deposit, account, max);
    if (payAmount) return { account, payAmount };
  }
  const nearestAmount = await nearestFreeAmount(trx, deposit, accounts, max);
  throw new Refusal('no_unique_code', { nearestAmount });
}

/** Restarts the hold from the deposit's real closing, unless the amount has moved on. */
export async function holdAfterClosing(
  trx: Trx,
  { id, method, account, payAmount }: Deposit,
  closedAt: Date
): Promise<void> {
  await trx
    .updateTable('reservedAmounts')
    .set({ reservedUntil: later(closedAt, KEPT_AFTER_CLOSING_MS) })
    .where((eb) => eb.and({ method, account, payAmount, depositId: id }))
    .execute();
}
