import { DAY_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { groupBy } from '../util/groupBy';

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
  /** Those with a sale, in order. */
  days: (Figures & { day: string })[];
  categories: (Figures & { code: string; name: string })[];
  suppliers: (Figures & { name: string })[];
  /** What suppliers charged for bill inquiries and look-ups. */
  inquiryFees: Rupiah;
  /** What suppliers charged for attempts that they failed and then delivered after all. */
  deliveredTwice: Rupiah;
  /** What deleted accounts still owed. */
  writtenOff: Rupiah;
}

const SLICES_MAX = 366;

/** A long period is read a piece at a time, so that no statement runs into its time limit. */
function slicesOf({ from, to }: Period): Period[] {
  const days = (+to - +from) / DAY_MS;
  const sliceMs = Math.ceil(days / SLICES_MAX) * DAY_MS;
  const slices = [];
  for (let start = +from; start < +to; start += sliceMs) {
    slices.push({
      from: new Date(start),
      to: new Date(Math.min(start + sliceMs, +to)),
    });
  }
  return slices;
}

/** One row for each day, category and supplier. */
function salesIn(db: Database, { from, to }: Period) {
  const summed = db
    .selectFrom('sales')
    .innerJoin('attempts', 'saleId', 'sales.id')
    .select(({ fn }) => [
      sql<Date>`(created_at at time zone 'Asia/Jakarta')::date`.as('date'),
      'categoryCode as code',
      'supplierId',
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
    .groupBy(['date', 'categoryCode', 'supplierId']);
  return db
    .selectFrom(summed.as('summed'))
    .leftJoin('categories', 'categories.code', 'summed.code')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['summed.code', 'orders', 'sales', 'cost', 'ordersAtListedCost'])
    .select(({ fn }) => [
      sql<string>`to_char(date, 'YYYY-MM-DD')`.as('day'),
      fn.coalesce('categories.name', 'summed.code').as('category'),
      fn.coalesce('suppliers.name', sql.lit('')).as('supplier'),
    ])
    .orderBy('date')
    .execute();
}

type Summed = Awaited<ReturnType<typeof salesIn>>[number];

function total(rows: Summed[]): Figures {
  const sum = (figure: Exclude<keyof Figures, 'margin'>) =>
    rows.reduce((soFar, row) => soFar + row[figure], 0);
  return {
    orders: sum('orders'),
    sales: sum('sales'),
    cost: sum('cost'),
    margin: sum('sales') - sum('cost'),
    ordersAtListedCost: sum('ordersAtListedCost'),
  };
}

function totalsBy<Names>(rows: Summed[], namesOf: (row: Summed) => Names) {
  const groups = groupBy(rows, (row) => JSON.stringify(namesOf(row)));
  return [...groups.values()].map((group) => ({
    ...namesOf(group[0] as Summed),
    ...total(group),
  }));
}

const largestFirst = (a: Figures, b: Figures) => b.sales - a.sales;

/** Successful sales, by when they were placed. */
export async function readBooks(db: Database, period: Period): Promise<Books> {
  const { from, to } = period;
  const rows: Summed[] = [];
  for (const slice of slicesOf(period))
    rows.push(...(await salesIn(db, slice)));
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
  return {
    ...total(rows),
    inquiryFees: fees ?? 0,
    deliveredTwice: twice ?? 0,
    writtenOff: debts ?? 0,
    days: totalsBy(rows, ({ day }) => ({ day })),
    categories: totalsBy(rows, ({ code, category }) => ({
      code,
      name: category,
    })).sort(largestFirst),
    suppliers: totalsBy(rows, ({ supplier }) => ({ name: supplier })).sort(
      largestFirst
    ),
  };
}
