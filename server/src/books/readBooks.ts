import type { Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export interface Period {
  from: Date;
  /** Exclusive. */
  to: Date;
}

export interface Figures {
  orders: number;
  sales: Rupiah;
  /** What suppliers charged, or the listed cost where they did not say. */
  cost: Rupiah;
  margin: Rupiah;
  ordersAtListedCost: number;
}

export interface Books extends Figures {
  categories: (Figures & { code: string; name: string })[];
  /** What suppliers charged for bill inquiries and look-ups. */
  inquiryFees: Rupiah;
  /** What suppliers charged for attempts that they failed and then delivered after all. */
  deliveredTwice: Rupiah;
  /** What deleted accounts still owed. */
  writtenOff: Rupiah;
}

async function salesByCategory(db: Database, { from, to }: Period) {
  const rows = await db
    .selectFrom('sales')
    .innerJoin('attempts', 'saleId', 'sales.id')
    .leftJoin('categories', 'categories.code', 'categoryCode')
    .select(({ fn }) => [
      'categoryCode as code',
      fn.coalesce('categories.name', 'categoryCode').as('name'),
      fn.countAll<number>().as('orders'),
      fn.sum<number>('price').as('sales'),
      fn.sum<number>(fn.coalesce('cost', 'listedCost')).as('cost'),
      fn
        .countAll<number>()
        .filterWhere('cost', 'is', null)
        .as('ordersAtListedCost'),
    ])
    .where('attempts.status', '=', 'success')
    .where('createdAt', '>=', from)
    .where('createdAt', '<', to)
    .groupBy(['categories.name', 'categoryCode'])
    .orderBy('sales', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, margin: row.sales - row.cost }));
}

/** Successful sales, by when they were placed. */
export async function readBooks(db: Database, period: Period): Promise<Books> {
  const { from, to } = period;
  const categories = await salesByCategory(db, period);
  const { fees, twice, debts } = await db
    .selectNoFrom((eb) => [
      eb
        .selectFrom('questionFees')
        .select(({ fn }) => fn.sum<number>('cost').as('sum'))
        .where('createdAt', '>=', from)
        .where('createdAt', '<', to)
        .as('fees'),
      eb
        .selectFrom('attempts')
        .innerJoin('sales', 'id', 'saleId')
        .select(({ fn }) => fn.sum<number>('cost').as('sum'))
        .where('attempts.status', '=', sql.lit('failed'))
        .where('cost', 'is not', null)
        .where('createdAt', '>=', from)
        .where('createdAt', '<', to)
        .as('twice'),
      eb
        .selectFrom('debts')
        .select(({ fn, neg }) => fn.sum<number>(neg('amount')).as('sum'))
        .where('kind', '=', 'written_off')
        .where('createdAt', '>=', from)
        .where('createdAt', '<', to)
        .as('debts'),
    ])
    .executeTakeFirstOrThrow();
  const sum = (figure: keyof Figures) =>
    categories.reduce((total, row) => total + row[figure], 0);
  return {
    orders: sum('orders'),
    sales: sum('sales'),
    cost: sum('cost'),
    margin: sum('margin'),
    ordersAtListedCost: sum('ordersAtListedCost'),
    inquiryFees: fees ?? 0,
    deliveredTwice: twice ?? 0,
    writtenOff: debts ?? 0,
    categories,
  };
}
