import type { DepositMethod, Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import { ADJUSTED } from '../accounts/adjustBalance';
import type { Database } from '../db/database';
import type { Period } from './readBooks';
import { readSupplierStates } from './supplierState';

export interface Funds {
  /** Payments that were not dismissed, by when they were paid. */
  moneyIn: {
    total: Rupiah;
    notCredited: Rupiah;
    methods: { method: DepositMethod; amount: Rupiah }[];
  };
  /** What staff added to balances, less what they took. */
  adjustments: Rupiah;
  /** This and what follows are as they stand now, whatever the period. */
  owedToUsers: {
    total: Rupiah;
    balances: Rupiah;
    pendingOrders: Rupiah;
    unpaidPayouts: Rupiah;
  };
  owedByUsers: Rupiah;
  supplierBalances: { name: string; balance: Rupiah | null }[];
}

async function moneyIn(db: Database, { from, to }: Period) {
  const rows = await db
    .selectFrom('payments')
    .select(({ fn }) => [
      'method',
      fn.sum<number>('amount').as('amount'),
      fn
        .sum<number | null>('amount')
        .filterWhere('status', '=', 'unmatched')
        .as('waiting'),
    ])
    .where('status', '<>', 'dismissed')
    .where('paidAt', '>=', from)
    .where('paidAt', '<', to)
    .groupBy('method')
    .orderBy('method')
    .execute();
  return {
    total: rows.reduce((sum, { amount }) => sum + amount, 0),
    notCredited: rows.reduce((sum, { waiting }) => sum + (waiting ?? 0), 0),
    methods: rows.map(({ method, amount }) => ({ method, amount })),
  };
}

/** One statement, so that money on its way from a balance to an order is counted once. */
function readSums(db: Database, { from, to }: Period) {
  const sum = (amount: string) =>
    sql<number>`coalesce(sum(${sql.raw(amount)}), 0)::bigint`.as('sum');
  return db
    .selectNoFrom((eb) => [
      eb.selectFrom('users').select(sum('balance')).as('balances'),
      eb
        .selectFrom('sales')
        .select(sum('price'))
        // Every pending sale has this time, and that column has a small index.
        .where('flagAt', 'is not', null)
        .where('status', '=', 'pending')
        .as('pendingOrders'),
      eb
        .selectFrom('payouts')
        .select(sum('amount'))
        .where('paidAt', 'is', null)
        .as('unpaidPayouts'),
      eb.selectFrom('debts').select(sum('amount')).as('owedByUsers'),
      eb
        .selectFrom('auditLog')
        .select(sum("(detail->>'amount')::bigint"))
        .where('action', '=', ADJUSTED)
        .where('createdAt', '>=', from)
        .where('createdAt', '<', to)
        .as('adjustments'),
    ])
    .$castTo<
      Record<
        | 'balances'
        | 'pendingOrders'
        | 'unpaidPayouts'
        | 'owedByUsers'
        | 'adjustments',
        Rupiah
      >
    >()
    .executeTakeFirstOrThrow();
}

/** Where the money came from in a period, and where it stands. */
export async function readFunds(db: Database, period: Period): Promise<Funds> {
  const { owedByUsers, adjustments, ...owed } = await readSums(db, period);
  const suppliers = await readSupplierStates(db);
  return {
    moneyIn: await moneyIn(db, period),
    adjustments,
    owedToUsers: {
      total: owed.balances + owed.pendingOrders + owed.unpaidPayouts,
      ...owed,
    },
    owedByUsers,
    supplierBalances: suppliers
      .filter(({ position }) => position !== null)
      .map(({ name, balance }) => ({ name: name ?? '', balance })),
  };
}
