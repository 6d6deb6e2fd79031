import {
  DAY_MS,
  isBankMethod,
  MINUTE_MS,
  withoutSeparators,
} from '@topup/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { groupBy } from '../util/groupBy';
import { KEPT_AFTER_CLOSING_MS } from './reservedAmounts';
import { mayBeOneAccount } from './sighting';
import type { Sighting } from './sighting';

type Deposit = Row<'deposits'>;

export type Clue = Omit<Sighting, 'source' | 'layout' | 'key' | 'payer'>;

export interface Meant {
  /** More than one when the sighting cannot tell them apart. */
  deposits: Deposit[];
  isByReference: boolean;
}

/** Bank statements round their times, and clocks differ. */
const EARLY_TOLERANCE_MS = 5 * MINUTE_MS;
const RESERVED_MAX_MS = DAY_MS + KEPT_AFTER_CLOSING_MS;

export function asReference(typed: string): string {
  return withoutSeparators(typed).toUpperCase();
}

/** A transfer's reference is the bank's own, or whatever the payer typed. */
function referenceOf({ method, reference }: Clue): string | undefined {
  return reference && !isBankMethod(method)
    ? asReference(reference)
    : undefined;
}

function closedMs({ paidAt, cancelledAt, expiresAt }: Deposit): number {
  return Math.min(
    +(paidAt ?? expiresAt),
    +(cancelledAt ?? expiresAt),
    +expiresAt
  );
}

/** `holders` are newest first, and have all had this total. */
function holdersAt(clue: Clue, holders: Deposit[]): Deposit[] {
  const reservedBy = (atMs: number) =>
    holders.filter(
      (deposit) =>
        mayBeOneAccount(deposit.account, clue.account) &&
        +deposit.createdAt <= atMs &&
        +clue.paidFrom < closedMs(deposit) + KEPT_AFTER_CLOSING_MS
    );
  let reserved = reservedBy(+clue.paidUntil);
  if (clue.isDayOnly) {
    const open = reserved.filter((it) => closedMs(it) >= +clue.paidFrom);
    if (open.length > 0) return open;
  } else if (reserved.length === 0) {
    reserved = reservedBy(+clue.paidUntil + EARLY_TOLERANCE_MS);
  }
  const byAccount = groupBy(reserved, ({ account }) => account);
  return [...byAccount.values()].map(([latest]) => latest as Deposit);
}

export function spanOf(clues: Clue[], marginMs: number) {
  const fromMs = clues.reduce((ms, it) => Math.min(ms, +it.paidFrom), Infinity);
  const untilMs = clues.reduce((ms, it) => Math.max(ms, +it.paidUntil), 0);
  return {
    from: new Date(fromMs - marginMs),
    until: new Date(untilMs + marginMs),
  };
}

/**
 * Reads the deposits that these sightings, all of one method, can mean. A total
 * means the deposit that held it when the money was paid, however late the news.
 */
export async function readMeantDeposits(
  db: Database,
  clues: Clue[]
): Promise<(clue: Clue) => Meant> {
  const { from, until } = spanOf(clues, RESERVED_MAX_MS);
  const amounts = [...new Set(clues.map(({ amount }) => amount))];
  const references = clues.flatMap((clue) => referenceOf(clue) ?? []);
  const deposits = db
    .selectFrom('deposits')
    .selectAll()
    .where('method', '=', (clues[0] as Clue).method);
  const holders = await deposits
    .where('payAmount', '=', sql<number>`any(${amounts}::bigint[])`)
    .where('uniqueCode', '>', (eb) => eb.lit(0))
    .where((eb) => eb.between('createdAt', from, until))
    .orderBy('createdAt', 'desc')
    .execute();
  const named =
    references.length > 0
      ? await deposits.where('reference', 'in', references).execute()
      : [];

  const byTotal = groupBy(holders, ({ payAmount }) => payAmount);
  return (clue) => {
    const reference = referenceOf(clue);
    const deposit = named.find((it) => it.reference === reference);
    return {
      deposits: deposit
        ? [deposit]
        : holdersAt(clue, byTotal.get(clue.amount) ?? []),
      isByReference: deposit !== undefined,
    };
  };
}
