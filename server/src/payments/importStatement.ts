import { BANK_NAMES } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { accountKey } from '../banks/accountKey';
import type { Statement } from '../banks/statements/creditRow';
import type { DbAndClock } from '../db/database';
import { FileError } from '../sheets/table';
import { groupBy } from '../util/groupBy';
import { matchEach, mismatch } from './matchPayment';
import type { Arrival } from './pair';
import { planSightings, recordSightings } from './recordSightings';
import { rowSightings } from './rowSightings';
import type { RowSource } from './rowSightings';
import type { Sighting } from './sighting';
import type { OwnAccount } from './sources';

/** Each is a lock, held for one short commit. */
const AMOUNTS_PER_STEP = 250;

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

const NOTHING_YET = { credited: 0, held: 0, paired: 0, known: 0 };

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
    throw new FileError({
      en: `This is a ${bank} statement, and no ${bank} account is set up.`,
      id: `Ini mutasi ${bank}, sedangkan belum ada rekening ${bank} di pengaturan.`,
    });
  }
  const usual = accountKey(chosen) || (own.length === 1 ? own[0] : undefined);
  const credits = statement.credits.map((row) => {
    const account = row.account || usual;
    if (!account) {
      throw new FileError({
        en: `The file does not say which of your ${bank} accounts it is for. Name the account.`,
        id: `Berkas tidak menyebut rekening ${bank} yang mana. Pilih rekeningnya.`,
      });
    }
    if (own.includes(account)) return { ...row, account };
    throw new FileError({
      en: `This statement is for another account: ${bank} ${account} is not among your settings.`,
      id: `Mutasi ini untuk rekening lain: ${bank} ${account} tidak ada di pengaturan Anda.`,
    });
  });
  return { ...statement, credits };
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
  const { leftOut, sightings } = await rowSightings(
    statement,
    'statement',
    now()
  );
  const tally = { ...NOTHING_YET, ...leftOut };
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
  const { leftOut, sightings } = await rowSightings(statement, source, now());
  const tally = { ...NOTHING_YET, ...leftOut };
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
