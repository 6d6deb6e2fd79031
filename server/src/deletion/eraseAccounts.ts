import { DAY_MS } from '@topup/contract';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { later } from '../util/time';

/** Leaves time for a payout, and still ends by day 28. */
const ERASE_AFTER_MS = 27 * DAY_MS;
const ACCOUNTS_PER_RUN = 1000;

/** Keeps each statement well inside its time limit, however long the history. */
const ROWS_PER_STEP = 2000;

const PERSONAL_TABLES = [
  'inquiries',
  'savedPrices',
  'supplierQuestions',
  'abandonedKeys',
  'adjustmentExplanations',
] as const;

async function eraseSomeOrders(db: Database, userId: string): Promise<number> {
  return db.transaction().execute(async (trx) => {
    const erased = await trx
      .updateTable('transactions')
      .set((eb) => ({
        destination: '',
        zoneId: null,
        sn: null,
        bill: null,
        searchText: '',
        // The key was the user's own text.
        orderKey: eb.cast('id', 'text'),
        dueAt: null,
      }))
      .where('id', 'in', (eb) =>
        eb
          .selectFrom('transactions')
          .select('id')
          .where('userId', '=', userId)
          .where('destination', '>', '')
          .limit(ROWS_PER_STEP)
      )
      .returning('id')
      .execute();
    const ids = erased.map(({ id }) => id);
    await trx
      .deleteFrom('supplierMessages')
      .where((eb) => eb('transactionId', '=', eb.fn.any(eb.val(ids))))
      .execute();
    return erased.length;
  });
}

/** Each step can be run again, and the mark comes last. Ledger rows stay. */
async function eraseAccount(db: Database, userId: string, now: Date) {
  while ((await eraseSomeOrders(db, userId)) > 0);
  for (const table of PERSONAL_TABLES) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db
    .updateTable('payments')
    .set({ payer: null, reference: null })
    .where('userId', '=', userId)
    .execute();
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

export async function eraseAccounts({ db, now }: Context): Promise<void> {
  const due = await db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', later(now(), -ERASE_AFTER_MS))
    .where('erasedAt', 'is', null)
    .limit(ACCOUNTS_PER_RUN)
    .execute();
  for (const { id } of due) await eraseAccount(db, id, now());
  await eraseStaffNotes(db);
}
