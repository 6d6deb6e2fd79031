import { DAY_MS } from '@topup/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { UNIQUE_CODE_MAX } from '../payments/reservedAmounts';
import { mayBeOneAccount } from '../payments/sighting';
import { later } from '../util/time';

const WITHIN_MS = 14 * DAY_MS;
const WEIGHED_MAX = 500;
const SUGGESTIONS_MAX = 10;

export type Miss = 'elsewhere' | 'other_time' | 'same_total' | 'rounded';

function wordsOf(text: string): string[] {
  return text.toUpperCase().match(/[A-Z0-9]{3,}/g) ?? [];
}

/** Unpaid deposits that a payment may have been meant for, likeliest first. Never credited by themselves. */
export async function nearMisses(
  db: Database,
  { amount, method, paidAt, depositId }: Row<'payments'>,
  sightings: Row<'sightings'>[]
) {
  const deposits = await db
    .selectFrom('deposits')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('deposits')
    .select('name')
    .where('paidAt', 'is', null)
    .where((eb) =>
      eb.between(
        'payAmount',
        amount - UNIQUE_CODE_MAX,
        amount + UNIQUE_CODE_MAX
      )
    )
    .where((eb) =>
      eb.between(
        'deposits.createdAt',
        later(paidAt, -WITHIN_MS),
        later(paidAt, WITHIN_MS)
      )
    )
    .where('deposits.id', 'is distinct from', depositId)
    .orderBy(sql`pay_amount <> ${amount}`)
    .orderBy(sql`abs(extract(epoch from deposits.created_at - ${paidAt}))`)
    .limit(WEIGHED_MAX)
    .execute();

  const written = new Set(
    sightings.flatMap(({ payer, reference }) =>
      wordsOf(`${payer ?? ''} ${reference ?? ''}`)
    )
  );
  const weighed = deposits.map((deposit) => {
    const isHere =
      deposit.method === method &&
      sightings.every(({ account }) =>
        mayBeOneAccount(account, deposit.account)
      );
    const wasOpen = sightings.some(
      (seen) =>
        deposit.createdAt <= seen.paidUntil &&
        seen.paidFrom <= deposit.expiresAt
    );
    const isNamed = wordsOf(`${deposit.name} ${deposit.reference}`).some(
      (word) => written.has(word)
    );
    let miss: Miss = wasOpen ? 'same_total' : 'other_time';
    if (!isHere) miss = 'elsewhere';
    if (deposit.payAmount !== amount) miss = 'rounded';
    const likeness = [isNamed, miss !== 'rounded', wasOpen, isHere].reduce(
      (sum, isSo) => 2 * sum + Number(isSo),
      0
    );
    return { ...deposit, miss, isNamed, likeness };
  });
  return weighed
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, SUGGESTIONS_MAX);
}
