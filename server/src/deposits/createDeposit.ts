import { randomUUID } from 'node:crypto';
import {
  DEPOSIT_MAX,
  DEPOSIT_MIN,
  WAITING_DEPOSITS_MAX,
  DAY_MS,
} from '@topup/contract';
import type { DepositRequest } from '@topup/contract';
import { lockUser } from '../accounts/lockUser';
import { spendTry } from '../accounts/rateLimit';
import { commit } from '../db/commit';
import type { DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { reserveAmount } from '../payments/reservedAmounts';
import { Refusal } from '../util/errors';
import { later } from '../util/time';
import { methodRules } from './methods';
import type { DepositSettings } from './methods';
import { depositsOf, waitingDeposits } from './readDeposits';

/** A cancelled deposit keeps its amount for days, so one user could use them all up. */
const DEPOSITS_PER_DAY = 100;

export async function createDeposit(
  parts: DbAndClock & { settings: { deposits: DepositSettings } },
  userId: string,
  requestKey: string,
  { amount, method }: DepositRequest
): Promise<Row<'deposits'>> {
  if (amount < DEPOSIT_MIN || amount > DEPOSIT_MAX) {
    throw new Refusal('amount_out_of_range');
  }
  return commit(parts.db, async (trx) => {
    await lockUser(trx, userId);
    const now = parts.now();
    const earlier = await depositsOf(trx, userId)
      .where('requestKey', '=', requestKey)
      .executeTakeFirst();
    if (earlier) {
      const isSame =
        earlier.method === method && earlier.requestedAmount === amount;
      return isSame ? earlier : new Refusal('key_reused');
    }

    const rules = methodRules(parts.settings.deposits, method);
    if (!rules) throw new Refusal('method_unavailable');
    const waiting = await waitingDeposits(trx, userId, now);
    if (waiting.length >= WAITING_DEPOSITS_MAX) {
      throw new Refusal('too_many_deposits');
    }
    await spendTry(
      trx,
      { key: `deposit:${userId}`, allowed: DEPOSITS_PER_DAY, windowMs: DAY_MS },
      now
    );

    const deposit = {
      id: randomUUID(),
      userId,
      requestKey,
      method,
      reference: rules.newReference(),
      requestedAmount: amount,
      createdAt: now,
      expiresAt: later(now, rules.lifetimeMs),
    };
    const payAmount = rules.uniqueAmountMax
      ? await reserveAmount(trx, deposit, rules.uniqueAmountMax)
      : amount;
    return trx
      .insertInto('deposits')
      .values({
        ...deposit,
        uniqueCode: payAmount - amount,
        payAmount,
        instructions: rules.instructions(payAmount, deposit.reference),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
