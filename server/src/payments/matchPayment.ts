import { DAY_MS, startOfJakartaDayMs } from '@topup/contract';
import type { HoldReason, Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Database, DbAndClock, Trx } from '../db/database';
import type { Row, Source, UnmatchedReason } from '../db/tables';
import { lockAccount } from '../ledger/debts';
import { groupBy } from '../util/groupBy';
import { later } from '../util/time';
import { creditPayment } from './creditPayment';
import { readMeantDeposits } from './meantDeposits';
import type { Clue } from './meantDeposits';
import { bestTimed, lockAmounts } from './sighting';

type Payment = Row<'payments'>;
type Deposit = Row<'deposits'>;

const HAND_TWIN_WITHIN_MS = 3 * DAY_MS;
const DUE_PER_RUN = 500;
/** Leaves most of a process's connections to its buyers. */
const MATCHED_AT_ONCE = 4;

function isSeenOnlyBy(source: Source) {
  return sql<boolean>`(select bool_and(source = ${source}) from sightings where payment_id = payments.id)`;
}

export function sightingsOf(db: Database, paymentId: string) {
  return db
    .selectFrom('sightings')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .orderBy('id')
    .execute();
}

/** Takes the amount's lock, and reads the payment under it. */
export async function lockPayment(trx: Trx, id: string): Promise<Payment> {
  const payment = trx.selectFrom('payments').selectAll().where('id', '=', id);
  await lockAmounts(trx, [(await payment.executeTakeFirstOrThrow()).amount]);
  return payment.executeTakeFirstOrThrow();
}

/** Why this money does not pay this deposit, going by the two alone. */
export function mismatch(clue: Clue, deposit: Deposit): HoldReason | undefined {
  const { cancelledAt, expiresAt } = deposit;
  const lateness = (at: Date) => {
    if (cancelledAt && at >= cancelledAt) return 'cancelled';
    return at > expiresAt ? 'late' : undefined;
  };
  if (deposit.paidAt) return 'already_paid';
  if (clue.amount !== deposit.payAmount) return 'wrong_amount';
  const late = lateness(clue.paidUntil);
  if (!late || !clue.isDayOnly) return late;
  return (!clue.isBooking && lateness(clue.paidFrom)) || 'maybe_late';
}

/** A record by hand may have the wrong bank or time, and so not pair with the same money. */
function findHandTwin(
  trx: Trx,
  { amount }: Payment,
  isByHand: boolean,
  to: Deposit,
  now: Date
) {
  return trx
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.and({ userId: to.userId, amount, status: 'credited' }))
    .where('creditedAt', '>', later(now, -HAND_TWIN_WITHIN_MS))
    .where('receivedAt', '>=', to.createdAt)
    .where((eb) =>
      eb.or([eb('depositId', 'is', null), eb('depositId', '=', to.id)])
    )
    .$if(!isByHand, (twins) => twins.where(isSeenOnlyBy('hand')))
    .executeTakeFirst();
}

/** What notifications alone may still credit this deposit's user today. */
export async function noticeAllowance(
  db: Database,
  { userId, method }: Deposit,
  now: Date
): Promise<Rupiah> {
  const source = await db
    .selectFrom('paymentSources')
    .select('amountMax')
    .where((eb) => eb.and({ source: 'notice', method }))
    .executeTakeFirst();
  const { used } = await db
    .selectFrom('payments')
    .select(({ fn }) => fn.sum<number | null>('amount').as('used'))
    .where((eb) => eb.and({ userId, status: 'credited' }))
    .where('unmatchedReason', 'is', null)
    .where('creditedAt', '>=', new Date(startOfJakartaDayMs(+now)))
    .where(isSeenOnlyBy('notice'))
    .executeTakeFirstOrThrow();
  return (source?.amountMax ?? 0) - (used ?? 0);
}

/** Only an exact time from another source tells a vague row from a late booking. */
function standingHold(
  { unmatchedReason }: Payment,
  [first, ...others]: Row<'sightings'>[]
): HoldReason | undefined {
  const isSettled = first?.isDayOnly && others.some((seen) => !seen.isDayOnly);
  return unmatchedReason === 'maybe_reported' && !isSettled
    ? unmatchedReason
    : undefined;
}

async function findDeposits(
  trx: Trx,
  { method, amount }: Payment,
  sightings: Row<'sightings'>[]
) {
  const account = sightings.find((seen) => seen.account)?.account ?? '';
  const clue = { ...bestTimed(sightings), method, amount, account };
  const clues = sightings.map(({ reference }) => ({ ...clue, reference }));
  const meant = clues.map(await readMeantDeposits(trx, clues));
  const best = meant.find((it) => it.isByReference) ?? meant[0];
  return { clue, deposits: best?.deposits ?? [] };
}

/** Credits a payment that is due if it pays a deposit exactly, or else says why it waits. */
export async function matchPayment(
  trx: Trx,
  id: string,
  now: Date
): Promise<'credited' | 'not_credited'> {
  const payment = await lockPayment(trx, id);
  if (!payment.isDue) return 'not_credited';
  const conclude = (unmatchedReason: UnmatchedReason | null, to?: Deposit) =>
    trx
      .updateTable('payments')
      .set({
        isDue: false,
        unmatchedReason,
        depositId: to?.id ?? null,
        userId: to?.userId ?? null,
      })
      .where('id', '=', id)
      .execute();

  const sightings = await sightingsOf(trx, id);
  const standing = standingHold(payment, sightings);
  const { clue, deposits } = await findDeposits(trx, payment, sightings);
  const [meant, another] = deposits;
  if (!meant || another) {
    await conclude(standing ?? (meant ? 'ambiguous' : 'no_deposit'));
    return 'not_credited';
  }

  const { deletionRequestedAt } = await lockAccount(trx, meant.userId);
  const deposit = await trx
    .selectFrom('deposits')
    .selectAll()
    .where('id', '=', meant.id)
    .executeTakeFirstOrThrow();
  const isOnlyBy = (source: Source) =>
    sightings.every((seen) => seen.source === source);

  async function holdReason(): Promise<HoldReason | undefined> {
    if (standing) return standing;
    if (deletionRequestedAt && clue.paidFrom >= deletionRequestedAt) {
      return 'account_closed';
    }
    if (
      !payment.isOtherMoney &&
      (await findHandTwin(trx, payment, isOnlyBy('hand'), deposit, now))
    ) {
      return 'maybe_credited';
    }
    const differs = mismatch(clue, deposit);
    if (differs || !isOnlyBy('notice')) return differs;
    const allowance = await noticeAllowance(trx, deposit, now);
    return payment.amount > allowance ? 'unconfirmed' : undefined;
  }

  const reason = await holdReason();
  await conclude(reason ?? null, deposit);
  if (reason) return 'not_credited';
  const beneficiary = { userId: deposit.userId, depositId: deposit.id };
  await creditPayment(trx, payment, beneficiary, now);
  return 'credited';
}

export type DuePayment = Pick<Payment, 'id' | 'amount'>;

/** Each in a commit of its own, so that no user's row stays locked for long. Gives those credited. */
export async function matchEach({ db, now }: DbAndClock, due: DuePayment[]) {
  const credited: string[] = [];
  const byAmount = groupBy(due, ({ amount }) => amount).values();
  await pLimit(MATCHED_AT_ONCE).map(byAmount, async (inTurn) => {
    for (const { id } of inTurn) {
      const outcome = await db
        .transaction()
        .execute((trx) => matchPayment(trx, id, now()));
      if (outcome === 'credited') credited.push(id);
    }
  });
  return credited;
}

/** Finishes what an import that was cut short has left. */
export async function matchDuePayments(parts: DbAndClock): Promise<void> {
  const due = await parts.db
    .selectFrom('payments')
    .select(['id', 'amount'])
    .where('isDue', '=', (eb) => eb.lit(true))
    .orderBy('receivedAt')
    .limit(DUE_PER_RUN)
    .execute();
  await matchEach(parts, due);
}
