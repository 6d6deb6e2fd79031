import { randomUUID } from 'node:crypto';
import { DAY_MS, isBankMethod } from '@topup/contract';
import { sql } from 'kysely';
import type { Database, Trx } from '../db/database';
import { recordColumns } from '../db/recordColumns';
import type { Row, Source, UnmatchedReason } from '../db/tables';
import { groupBy } from '../util/groupBy';
import type { DuePayment } from './matchPayment';
import { readMeantDeposits, spanOf } from './meantDeposits';
import { pair } from './pair';
import type { Arrival, Candidate } from './pair';
import {
  bestTimed,
  BOOKING_LAG_MS,
  lockAmounts,
  SAME_MOMENT_MS,
} from './sighting';
import type { Sighting } from './sighting';

const ROWS_PER_WRITE = 2000;
const FOR_STAFF_ALONE: (UnmatchedReason | null)[] = ['id_reused', 'reopened'];

const PAYMENT = recordColumns<Row<'payments'>>()({
  id: 'uuid',
  method: 'text',
  amount: 'bigint',
  payer: 'text',
  paidAt: 'timestamptz',
  receivedAt: 'timestamptz',
  status: 'text',
  unmatchedReason: 'text',
  isDue: 'boolean',
  isOtherMoney: 'boolean',
});

const SIGHTING = recordColumns<Row<'sightings'>>()({
  paymentId: 'uuid',
  source: 'text',
  layout: 'text',
  key: 'text',
  account: 'text',
  paidFrom: 'timestamptz',
  paidUntil: 'timestamptz',
  isDayOnly: 'boolean',
  isBooking: 'boolean',
  reference: 'text',
  payer: 'text',
  depositId: 'uuid',
  seenAt: 'timestamptz',
});

const CHANGE = recordColumns<Row<'payments'>>()({
  id: 'uuid',
  unmatchedReason: 'text',
  isDue: 'boolean',
  payer: 'text',
  paidAt: 'timestamptz',
});

interface Shape<Key> {
  keys: Key[];
  columns: string;
  fields: string;
  types: string;
}

/** Runs a statement on the rows, as `n`, a slice at a time. */
async function writeAll<Key extends string>(
  trx: Trx,
  shape: Shape<Key>,
  rows: Record<NoInfer<Key>, unknown>[],
  before: string,
  after = ''
) {
  for (let at = 0; at < rows.length; at += ROWS_PER_WRITE) {
    const json = JSON.stringify(rows.slice(at, at + ROWS_PER_WRITE));
    await sql`${sql.raw(before)} from json_to_recordset(${json}::text::json) as n (${sql.raw(shape.types)}) ${sql.raw(after)}`.execute(
      trx
    );
  }
}

function insertInto(table: string, { columns, fields }: Shape<string>): string {
  return `insert into ${table} (${columns}) select ${fields}`;
}

async function withoutRepeats(db: Database, sightings: Sighting[]) {
  const keys = sightings.map(({ key }) => key);
  const stored = await db
    .selectFrom('sightings')
    .select('key')
    .where('source', '=', (sightings[0] as Sighting).source)
    .where('key', '=', sql<string>`any(${keys}::text[])`)
    .execute();
  const known = new Set(stored.map(({ key }) => key));
  return sightings.filter(({ key }) => !known.has(key));
}

async function readCandidates(
  db: Database,
  fresh: Sighting[]
): Promise<Candidate[]> {
  const { method, source, layout } = fresh[0] as Sighting;
  const { from, until } = spanOf(
    fresh,
    isBankMethod(method) ? BOOKING_LAG_MS + DAY_MS : 2 * SAME_MOMENT_MS
  );
  const amounts = [...new Set(fresh.map(({ amount }) => amount))];
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('amount', '=', sql<number>`any(${amounts}::bigint[])`)
    .where('method', '=', method)
    .where((eb) => eb.between('paidAt', from, until))
    // As a scalar, this is looked up for each payment, and never planned as a scan.
    .where(
      sql<boolean>`(select bool_and((source, layout) <> (${source}, ${layout})) from sightings where payment_id = payments.id)`
    )
    .execute();
  if (payments.length === 0) return [];
  const ids = payments.map(({ id }) => id);
  const sightings = groupBy(
    await db
      .selectFrom('sightings')
      .selectAll()
      .where('paymentId', '=', sql<string>`any(${ids}::uuid[])`)
      .execute(),
    ({ paymentId }) => paymentId
  );
  return payments.map((it) => ({
    ...it,
    sightings: sightings.get(it.id) ?? [],
  }));
}

/** What would become of sightings that share a source, a layout and a method. Writes nothing. */
export async function planSightings(
  db: Database,
  sightings: Sighting[],
  { mayPair = true } = {}
): Promise<Arrival[]> {
  const fresh = await withoutRepeats(db, sightings);
  if (fresh.length === 0) return [];
  const meantBy = await readMeantDeposits(db, fresh);
  const arrivals = fresh.map((sighting) => ({
    sighting,
    meant: meantBy(sighting),
  }));
  const candidates = mayPair ? await readCandidates(db, fresh) : [];
  const byAmount = groupBy(arrivals, ({ sighting }) => sighting.amount);
  for (const [amount, payments] of groupBy(candidates, (it) => it.amount)) {
    pair(byAmount.get(amount) ?? [], payments);
  }
  return arrivals;
}

/** Staff may have dismissed it for want of what has now come: the bank's own word, or its deposit. */
function isDismissalInDoubt(payment: Candidate, { sighting, meant }: Arrival) {
  const { status, unmatchedReason: reason, sightings } = payment;
  const isWeak = ({ source }: { source: Source }) =>
    source === 'notice' || source === 'hand';
  if (status !== 'dismissed') return false;
  if (reason === 'no_deposit' && meant.deposits.length > 0) return true;
  const wasRepeat = reason === 'already_paid' || reason === 'maybe_credited';
  return !wasRepeat && sightings.every(isWeak) && !isWeak(sighting);
}

/** What one more sighting changes of a payment that is not yet credited. */
function changesTo(payment: Candidate, arrival: Arrival) {
  const { sighting, meant } = arrival;
  const isReopened = isDismissalInDoubt(payment, arrival);
  if (payment.status !== 'unmatched' && !isReopened) return undefined;
  const unmatchedReason = isReopened ? 'reopened' : payment.unmatchedReason;
  const mayMatch =
    unmatchedReason === 'no_deposit'
      ? meant.deposits.length > 0 || payment.isDue
      : !FOR_STAFF_ALONE.includes(unmatchedReason);
  return {
    id: payment.id,
    unmatchedReason,
    isDue: mayMatch,
    payer: payment.payer ?? sighting.payer,
    paidAt: bestTimed([...payment.sightings, sighting]).paidUntil,
  };
}

export interface Recording {
  /** Staff have stated that it is none of the payments like it. */
  isOtherMoney?: boolean;
  /** Keeps it apart, and for staff. */
  holdAs?: UnmatchedReason;
}

/**
 * The one way that a sighting is stored: once, as one more sighting of a known
 * payment or as a new payment. Gives the payments that are now due to be matched.
 */
export async function recordSightings(
  trx: Trx,
  sightings: Sighting[],
  now: Date,
  { isOtherMoney = false, holdAs }: Recording = {}
): Promise<{ arrivals: Arrival[]; due: DuePayment[] }> {
  await lockAmounts(
    trx,
    sightings.map(({ amount }) => amount)
  );
  const mayPair = !isOtherMoney && !holdAs;
  const arrivals = await planSightings(trx, sightings, { mayPair });
  const payments = [];
  const changes = [];
  const seen = [];
  const due: DuePayment[] = [];
  for (const arrival of arrivals) {
    const { sighting, meant, payment, isInDoubt } = arrival;
    const id = payment?.id ?? randomUUID();
    const [only, another] = meant.deposits;
    const depositId = only && !another ? only.id : null;
    seen.push({ ...sighting, paymentId: id, depositId, seenAt: now });
    if (payment) {
      const change = changesTo(payment, arrival);
      if (change) changes.push(change);
      if (change?.isDue) due.push(payment);
      continue;
    }
    const isDue = only !== undefined && !holdAs;
    if (isDue) due.push({ id, amount: sighting.amount });
    payments.push({
      id,
      method: sighting.method,
      amount: sighting.amount,
      payer: sighting.payer,
      paidAt: sighting.paidUntil,
      receivedAt: now,
      status: 'unmatched',
      unmatchedReason: holdAs ?? (isInDoubt ? 'maybe_reported' : 'no_deposit'),
      isDue,
      isOtherMoney,
    });
  }
  await writeAll(trx, PAYMENT, payments, insertInto('payments', PAYMENT));
  await writeAll(trx, SIGHTING, seen, insertInto('sightings', SIGHTING));
  await writeAll(
    trx,
    CHANGE,
    changes,
    `update payments p set (status, ${CHANGE.columns}) = ('unmatched', ${CHANGE.fields})`,
    'where p.id = n.id'
  );
  return { arrivals, due };
}
