import { DAY_MS } from '@topup/contract';
import { sql } from 'kysely';
import type { Database, DbAndClock } from '../db/database';
import { codeOf } from '../fulfilment/sn';
import { later } from '../util/time';

/** Leaves time for a payout, and still ends by day 28. */
const ERASE_AFTER_MS = 27 * DAY_MS;
const ACCOUNTS_PER_RUN = 1000;

/** Keeps each statement well inside its time limit, however long the history. */
const ROWS_PER_STEP = 2000;

const PERSONAL_TABLES = [
  'inquiries',
  'savedPrices',
  'sellingRules',
  'customerNames',
  'supplierQuestions',
  'abandonedKeys',
  'adjustmentExplanations',
] as const;

/** Gives the time to go on from, or nothing once all are erased. */
function eraseSomeSales(db: Database, userId: string, from: Date) {
  return db.transaction().execute(async (trx) => {
    const sales = await trx
      .selectFrom('sales')
      .select(['id', 'sn', 'snKind', 'createdAt'])
      .where('userId', '=', userId)
      .where('createdAt', '>=', from)
      .where('destination', '<>', '')
      .orderBy('createdAt')
      .limit(ROWS_PER_STEP)
      .execute();
    const anyId = sql<string>`any(${sales.map(({ id }) => id)}::uuid[])`;
    await trx
      .updateTable('sales')
      .set((eb) => ({
        destination: '',
        zoneId: null,
        sn: null,
        bill: null,
        searchText: '',
        // The key was the user's own text.
        orderKey: eb.cast('id', 'text'),
        flagAt: null,
        isUnpaid: false,
        problems: null,
        reportedAt: null,
        answeredAt: null,
      }))
      .where('id', '=', anyId)
      .execute();
    await trx
      .deleteFrom('supplierMessages')
      .where('saleId', '=', anyId)
      .execute();
    await trx
      .updateTable('alerts')
      .set({ claim: sql`claim - 'sn'` })
      .where('saleId', '=', anyId)
      .execute();
    await trx
      .deleteFrom('snOwners')
      .where(
        'fingerprint',
        'in',
        sql<number>`(select sn_fingerprint(unnest(${sales.map(codeOf)}::text[])))`
      )
      .where('saleId', '=', anyId)
      .execute();
    return sales.at(-1)?.createdAt;
  });
}

/** Each step can be run again, and the mark comes last. Ledger rows stay. */
async function eraseAccount(db: Database, userId: string, now: Date) {
  let from: Date | undefined = new Date(0);
  while (from) from = await eraseSomeSales(db, userId, from);
  for (const table of PERSONAL_TABLES) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db
    .updateTable('users')
    .set({
      phone: '',
      name: '',
      shopName: '',
      receiptFooter: '',
      pinHash: null,
      erasedAt: now,
    })
    .where('id', '=', userId)
    .execute();
}

/** On every run, since staff can write about an account later, as on a late payout. */
async function eraseStaffNotes(db: Database): Promise<void> {
  await db
    .updateTable('auditLog')
    .set({ reason: '' })
    .where('reason', '<>', '')
    .where('userId', 'in', (eb) =>
      eb
        .selectFrom('users')
        .select('users.id')
        .where('erasedAt', 'is not', null)
    )
    .execute();
}

/** On every run, since a statement can report an erased account's payment later. */
async function erasePayers(db: Database): Promise<void> {
  await sql`
    with own as (
      select p.id from users u join payments p on p.user_id = u.id where u.erased_at is not null
    ), seen as (
      update sightings set payer = null, reference = null
      where payment_id in (select id from own) and (payer is not null or reference is not null)
    )
    update payments set payer = null where id in (select id from own) and payer is not null
  `.execute(db);
}

export async function eraseAccounts({ db, now }: DbAndClock): Promise<void> {
  const due = await db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', later(now(), -ERASE_AFTER_MS))
    .where('erasedAt', 'is', null)
    .limit(ACCOUNTS_PER_RUN)
    .execute();
  for (const { id } of due) await eraseAccount(db, id, now());
  await erasePayers(db);
  await eraseStaffNotes(db);
}
