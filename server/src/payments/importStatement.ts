import { hash } from 'node:crypto';
import { BANK_NAMES, DAY_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { accountKey } from '../banks/accountKey';
import { whyNotDeposit } from '../banks/statements/creditRow';
import type { CreditRow, Statement } from '../banks/statements/creditRow';
import type { DbAndClock } from '../db/database';
import { inSlices } from '../sheets/inSlices';
import { FileError } from '../sheets/table';
import { groupBy } from '../util/groupBy';
import { storable } from '../util/storable';
import { matchEach, mismatch } from './matchPayment';
import type { Arrival } from './pair';
import { planSightings, recordSightings } from './recordSightings';
import type { PaidTime, Sighting } from './sighting';
import type { OwnAccount } from './sources';

/** Each is a lock, held for one short commit. */
const AMOUNTS_PER_STEP = 250;
const TEXT_MAX_LENGTH = 200;

export const STATEMENT_IMPORTED = 'statement imported';

export const OUTCOMES = {
  credited: 'credited',
  held: 'left for staff',
  paired: 'already reported by another source',
  known: 'already imported',
  pending: 'pending with no day, so left until booked',
  notDeposit: 'not a deposit',
} as const;
export type Outcome = keyof typeof OUTCOMES;
export type Tally = Record<Outcome, number>;

export function describeTally(tally: Tally): string {
  const parts = Object.entries(OUTCOMES).flatMap(([outcome, words]) => {
    const count = tally[outcome as Outcome];
    return count > 0 ? [`${count} ${words}`] : [];
  });
  return parts.join(', ') || 'no credit rows';
}

/** Names the seller's account on every row, or refuses a file that is for another. */
export function forOwnAccounts(
  statement: Statement,
  accounts: OwnAccount[],
  chosen = ''
): Statement {
  const bank = BANK_NAMES[statement.method];
  const own = accounts
    .filter(({ method }) => method === statement.method)
    .map(({ account }) => account);
  if (own.length === 0) {
    throw new FileError(
      `This is a ${bank} statement, and no ${bank} account is set up.`
    );
  }
  const usual = accountKey(chosen) || (own.length === 1 ? own[0] : undefined);
  const credits = statement.credits.map((row) => {
    const account = row.account || usual;
    if (!account) {
      throw new FileError(
        `The file does not say which of your ${bank} accounts it is for. Name the account.`
      );
    }
    if (own.includes(account)) return { ...row, account };
    throw new FileError(
      `This statement is for another account: ${bank} ${account} is not among your settings.`
    );
  });
  return { ...statement, credits };
}

function paidTime({ day, time, paidOn }: CreditRow, now: Date): PaidTime {
  if (time && (paidOn ?? day) === day) {
    const at = new Date(`${day}T${time}+07:00`);
    return { paidFrom: at, paidUntil: at, isDayOnly: false, isBooking: true };
  }
  const paidFrom = new Date(`${paidOn ?? day}T00:00+07:00`);
  // It had been paid by the time that it was first seen.
  const untilMs = Math.min(+paidFrom + DAY_MS - 1, +now);
  const paidUntil = new Date(Math.max(untilMs, +paidFrom));
  return { paidFrom, paidUntil, isDayOnly: true, isBooking: !paidOn };
}

/** What saving a file again cannot change: a spreadsheet drops seconds, zeros and spaces. */
function identityOf({ account, day, time, paidOn, sen, text, id }: CreditRow) {
  const letters = text.toUpperCase().replace(/[^A-Z]/g, '');
  const digits = text.replace(/[^1-9]/g, '');
  const parts = [account, day ?? paidOn, time?.slice(0, 5), sen, id];
  return [...parts, letters, digits].join();
}

type RowSource = 'statement' | 'snap';

async function toSightings(
  { method, layout, credits }: Statement,
  source: RowSource,
  now: Date
) {
  const tally: Tally = {
    credited: 0,
    held: 0,
    paired: 0,
    known: 0,
    pending: 0,
    notDeposit: 0,
  };
  const sightings: Sighting[] = [];
  // Identical rows are separate payments.
  const occurrences = new Map<string, number>();
  await inSlices(credits, (row) => {
    if (whyNotDeposit(row)) tally.notDeposit += 1;
    else if (!row.day && !row.paidOn) tally.pending += 1;
    else {
      const kind = row.day ? source : 'pending_row';
      const identity = hash(
        'sha1',
        [kind, method, layout, identityOf(row)].join(),
        'base64url'
      );
      const occurrence = (occurrences.get(identity) ?? 0) + 1;
      occurrences.set(identity, occurrence);
      sightings.push({
        source: kind,
        layout,
        key: `${identity}#${occurrence}`,
        method,
        account: row.account,
        amount: row.sen / 100,
        ...paidTime(row, now),
        reference: null,
        payer: storable(row.text, TEXT_MAX_LENGTH),
      });
    }
  });
  return { tally, sightings };
}

/** Rows of one amount stay together, so that each pairs with the payment nearest to it. */
function* inSteps(sightings: Sighting[]): Generator<Sighting[]> {
  for (const own of groupBy(sightings, ({ source }) => source).values()) {
    const groups = [...groupBy(own, ({ amount }) => amount).values()];
    for (let at = 0; at < groups.length; at += AMOUNTS_PER_STEP) {
      yield groups.slice(at, at + AMOUNTS_PER_STEP).flat();
    }
  }
}

export interface PreviewRow {
  paidFrom: Date;
  isDayOnly: boolean;
  amount: Rupiah;
  text: string;
  outcome: Outcome;
  depositReference?: string;
}

function foresee(arrival: Arrival, taken: Set<string>): Outcome {
  const { sighting, meant, payment, isInDoubt } = arrival;
  if (payment) return 'paired';
  const [deposit, another] = meant.deposits;
  if (!deposit || another || isInDoubt) return 'held';
  if (taken.has(deposit.id) || mismatch(sighting, deposit)) return 'held';
  taken.add(deposit.id);
  return 'credited';
}

/** What an import would do as things stand, with its new rows. Writes nothing. */
export async function previewStatement(
  { db, now }: DbAndClock,
  statement: Statement
): Promise<{ tally: Tally; rows: PreviewRow[] }> {
  const { tally, sightings } = await toSightings(statement, 'statement', now());
  const rows: PreviewRow[] = [];
  const taken = new Set<string>();
  for (const step of inSteps(sightings)) {
    for (const arrival of await planSightings(db, step)) {
      const { paidFrom, isDayOnly, amount, payer } = arrival.sighting;
      const outcome = foresee(arrival, taken);
      const depositReference = arrival.meant.deposits[0]?.reference;
      tally[outcome] += 1;
      rows.push({
        paidFrom,
        isDayOnly,
        amount,
        text: payer ?? '',
        outcome,
        depositReference,
      });
    }
  }
  tally.known = sightings.length - rows.length;
  return { tally, rows: rows.sort((a, b) => +b.paidFrom - +a.paidFrom) };
}

/** In many short commits. If it is cut short, the same rows again finish it. */
export async function importStatement(
  parts: DbAndClock,
  statement: Statement,
  source: RowSource = 'statement'
): Promise<Tally> {
  const { db, now } = parts;
  const { tally, sightings } = await toSightings(statement, source, now());
  for (const step of inSteps(sightings)) {
    const { arrivals, due } = await db
      .transaction()
      .execute((trx) => recordSightings(trx, step, now()));
    const paired = new Set(
      arrivals.flatMap(({ payment }) => payment?.id ?? [])
    );
    const credited = await matchEach(parts, due);
    const confirmed = credited.filter((id) => paired.has(id)).length;
    tally.credited += credited.length;
    tally.paired += paired.size - confirmed;
    tally.held += arrivals.length - paired.size - (credited.length - confirmed);
    tally.known += step.length - arrivals.length;
  }
  return tally;
}
