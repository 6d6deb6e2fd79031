import { HOUR_MS } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';
import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { Refusal } from '../util/errors';
import { later } from '../util/time';

export const UNIQUE_CODE_MAX = 999;

/** So that a late transfer never credits a stranger. */
const KEPT_AFTER_CLOSING_MS = 72 * HOUR_MS;

type Deposit = Row<'deposits'>;

// A round total is skipped: it is what somebody who ignored their code would send.
// The request's key shuffles the rest, so parallel deposits seldom try the same one.
const tryToReserve = prepared<
  [DepositMethod, Rupiah, Rupiah, Date, string, Date, string],
  { total: Rupiah; isReserved: boolean }
>(`
  with free as (
    select total from generate_series($2::bigint, $3::bigint) total
    where total % 1000 <> 0 and total not in (
      select pay_amount from reserved_amounts
      where method = $1 and pay_amount between $2 and $3 and reserved_until > $4
    )
    order by hashtextextended($7, total) limit 1
  ), reserved as (
    insert into reserved_amounts (method, pay_amount, deposit_id, reserved_until)
    select $1, total, $5, $6 from free
    on conflict (method, pay_amount) do update set deposit_id = $5, reserved_until = $6
      where reserved_amounts.reserved_until <= $4
    returning 1
  )
  select total, exists (select from reserved) as is_reserved from free
`);

/**
 * Reserves a total that nobody holds at this bank. 50,000 + 500 equals
 * 50,100 + 400, so it is the total that is unique, not the code.
 */
export async function reserveAmount(
  trx: Trx,
  deposit: Pick<
    Deposit,
    | 'id'
    | 'requestKey'
    | 'method'
    | 'requestedAmount'
    | 'createdAt'
    | 'expiresAt'
  >,
  max: Rupiah
): Promise<Rupiah> {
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
      deposit.requestKey
    );
    if (!found) break;
    if (found.isReserved) return found.total;
  }
  throw new Refusal('no_unique_code');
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
