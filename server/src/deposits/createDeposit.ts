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
import { qrisBankOf } from '../banks/snap/snapBank';
import type { SnapBank } from '../banks/snap/snapBank';
import { commit } from '../db/commit';
import type { DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { reserveAmount } from '../payments/reservedAmounts';
import { Refusal } from '../util/errors';
import { later } from '../util/time';
import { withBankCode } from './bankCode';
import { methodRules } from './methods';
import type { DepositSettings } from './methods';
import { depositsOf, depositStatus, waitingDeposits } from './readDeposits';

/** A cancelled deposit keeps its amount for days, so one user could use them all up. */
const DEPOSITS_PER_DAY = 100;

interface Parts extends DbAndClock {
  settings: { deposits: DepositSettings };
  snapBanks: SnapBank[];
}

async function writeDeposit(
  parts: Parts,
  userId: string,
  requestKey: string,
  { amount, method }: DepositRequest
): Promise<{ row: Row<'deposits'>; isNew: boolean }> {
  if (amount < DEPOSIT_MIN || amount > DEPOSIT_MAX) {
    throw new Refusal('amount_out_of_range');
  }
  return commit(parts.db, async (trx) => {
    const { frozenAt } = await lockUser(trx, userId);
    const now = parts.now();
    const earlier = await depositsOf(trx, userId)
      .where('requestKey', '=', requestKey)
      .executeTakeFirst();
    if (earlier) {
      const isSame =
        earlier.method === method && earlier.requestedAmount === amount;
      return isSame
        ? { row: earlier, isNew: false }
        : new Refusal('key_reused');
    }

    if (frozenAt) throw new Refusal('account_frozen');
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
    const { account, payAmount } = rules.uniqueAmountMax
      ? await reserveAmount(trx, deposit, rules.accounts, rules.uniqueAmountMax)
      : { account: '', payAmount: amount };
    const payable = { ...deposit, account, payAmount };
    const row = await trx
      .insertInto('deposits')
      .values({
        ...payable,
        uniqueCode: payAmount - amount,
        instructions: rules.instructions(payable),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { row, isNew: true };
  });
}

export async function createDeposit(
  parts: Parts,
  userId: string,
  requestKey: string,
  request: DepositRequest
): Promise<Row<'deposits'>> {
  const { row, isNew } = await writeDeposit(parts, userId, requestKey, request);
  const bank = row.method === 'qris' && qrisBankOf(parts.snapBanks);
  // A repeat keeps the code that the user may have seen.
  const lacksCode =
    isNew ||
    (!row.instructions.qrString &&
      depositStatus(row, parts.now()) === 'waiting');
  return bank && lacksCode ? withBankCode(parts, bank, row) : row;
}
