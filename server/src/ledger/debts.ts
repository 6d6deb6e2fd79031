import type { Rupiah } from '@topup/contract';
import type { Database, Trx } from '../db/database';
import type { Row } from '../db/tables';
import { postToLedger } from './post';

type Debtor = Pick<Row<'debts'>, 'userId' | 'saleId'>;

/** The amount is what it adds to the debt. */
export async function recordDebt(
  trx: Trx,
  { userId, saleId }: Debtor,
  kind: Row<'debts'>['kind'],
  amount: Rupiah,
  at: Date
): Promise<void> {
  if (amount === 0) return;
  await trx
    .insertInto('debts')
    .values({ userId, saleId, kind, amount, createdAt: at })
    .execute();
}

/** What a user still owes on each sale, oldest first. */
function debtsOf(db: Database, userId: string) {
  return db
    .selectFrom('debts')
    .select(({ fn }) => [
      'userId',
      'saleId',
      fn.sum<number>('amount').as('owed'),
    ])
    .where('userId', '=', userId)
    .groupBy(['userId', 'saleId'])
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
export async function takenFor(trx: Trx, saleId: string) {
  const rows = await trx
    .selectFrom('ledgerEntries')
    .select('amount')
    .where('refId', '=', saleId)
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
    const { repeat } = await takenFor(trx, debt.saleId);
    await postToLedger(
      trx,
      [
        {
          userId,
          type: 'purchase',
          amount: -amount,
          refId: debt.saleId,
          repeat,
        },
      ],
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

/** Locks a user's row, even that of a deleted account. */
export function lockAccount(trx: Trx, userId: string) {
  return trx
    .selectFrom('users')
    .select(['balance', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
