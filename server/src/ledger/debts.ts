import type { Rupiah } from '@topup/contract';
import type { Database, Trx } from '../db/database';
import type { Row } from '../db/tables';
import { postToLedger } from './post';

/** A debt comes from a sale that was charged again, or a credit that was taken back. */
type Debtor = { userId: string } & Partial<
  Pick<Row<'debts'>, 'saleId' | 'reversalId'>
>;

/** The amount is what it adds to the debt. */
export async function recordDebt(
  trx: Trx,
  { userId, saleId, reversalId }: Debtor,
  kind: Row<'debts'>['kind'],
  amount: Rupiah,
  at: Date
): Promise<void> {
  if (amount === 0) return;
  await trx
    .insertInto('debts')
    .values({ userId, saleId, reversalId, kind, amount, createdAt: at })
    .execute();
}

function sumsByCause(db: Database, userId: string) {
  return db
    .selectFrom('debts')
    .select(({ fn }) => [
      'userId',
      'saleId',
      'reversalId',
      fn.sum<number>('amount').as('owed'),
    ])
    .where('userId', '=', userId)
    .groupBy(['userId', 'saleId', 'reversalId']);
}

/** What a user still owes for each cause, oldest first. */
function debtsOf(db: Database, userId: string) {
  return sumsByCause(db, userId)
    .having(({ fn }) => fn.sum('amount'), '>', 0)
    .orderBy(({ fn }) => fn.min('id'))
    .execute();
}

/** Users with what each owes, which is of the same instant as their balance. */
export function usersWithDebts(db: Database) {
  return db
    .selectFrom('users')
    .selectAll('users')
    .select((eb) =>
      eb.fn
        .coalesce(
          eb
            .selectFrom('debts')
            .select(({ fn }) => fn.sum<number>('amount').as('owed'))
            .whereRef('userId', '=', 'users.id'),
          eb.lit(0)
        )
        .as('owed')
    );
}

/** What has been taken for a sale, and the repeat that its next ledger row gets. */
export async function takenFor(trx: Trx, refId: string) {
  const rows = await trx
    .selectFrom('ledgerEntries')
    .select('amount')
    .where('refId', '=', refId)
    .execute();
  const taken = rows.reduce((sum, { amount }) => sum - amount, 0);
  return { taken, repeat: rows.length };
}

/** Takes what is owed from the balance, as far as it goes. */
export async function collectDebts(trx: Trx, userId: string, at: Date) {
  for (const debt of await debtsOf(trx, userId)) {
    const amount = Math.min(
      debt.owed,
      (await lockAccount(trx, userId)).balance
    );
    if (amount === 0) return;
    const refId = (debt.saleId ?? debt.reversalId) as string;
    const type = debt.saleId ? 'purchase' : 'adjustment';
    const { repeat } = await takenFor(trx, refId);
    await postToLedger(
      trx,
      [{ userId, type, amount: -amount, refId, repeat }],
      at
    );
    await recordDebt(trx, debt, 'collected', -amount, at);
  }
}

/** Books what is owed as the seller's loss, and gives those debts. */
export async function writeOffDebts(trx: Trx, userId: string, at: Date) {
  const debts = await debtsOf(trx, userId);
  for (const debt of debts) {
    await recordDebt(trx, debt, 'written_off', -debt.owed, at);
  }
  return debts;
}

/** For money that was a user's before their debts were written off. */
export async function reviveDebts(trx: Trx, userId: string, at: Date) {
  const losses = await sumsByCause(trx, userId)
    .where('kind', '=', 'written_off')
    .execute();
  for (const loss of losses) {
    await recordDebt(trx, loss, 'written_off', -loss.owed, at);
  }
}

/** Locks a user's row, even that of a deleted account. */
export function lockAccount(trx: Trx, userId: string) {
  return trx
    .selectFrom('users')
    .select(['balance', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
