import type { Transaction } from '@topup/contract';
import type { ApiError } from '../services/api/ApiError';
import { nameOrder } from '../utils/orderNames';
import type { OrderNames } from '../utils/orderNames';
import { standingOf } from '../utils/saleChanges';
import type { News, Standing } from '../utils/saleChanges';
import { dismissAttempt, isInDoubt } from './attempts';
import type { Attempt } from './attempts';
import { newestFirst } from './transactions';
import { markSeen } from './unseenSales';
import type { UnseenSales } from './unseenSales';

type SaleKind = Standing | Exclude<News, 'changed'>;

export type WatchKind = Attempt['state'] | SaleKind;

/** An order that has not ended, or whose end the user has not seen. */
export interface WatchedOrder extends OrderNames {
  /** An attempt's key, a sale's id or a batch's. */
  id: string;
  kind: WatchKind;
  /** It is told on every screen. Otherwise it is only counted there. */
  isNews: boolean;
  /** The phone does not know whether it was placed. */
  isInDoubt: boolean;
  refusal?: ApiError;
  /** Empty for an attempt. Of a batch, only the serials that are watched. */
  sales: Transaction[];
}

/** A batch is told by the most urgent of its serials. */
const URGENCY: Record<SaleKind, number> = {
  answered: 10,
  reversed: 9,
  refunded: 8,
  chargedAgain: 7,
  codeLate: 6,
  newSn: 5,
  corrected: 4,
  flagged: 3,
  placed: 2,
  success: 1,
  pending: 0,
};

function watchAttempt(attempt: Attempt): WatchedOrder {
  const { key, state, summary, subject, refusal } = attempt;
  return {
    id: key,
    kind: state,
    isNews: true,
    isInDoubt: isInDoubt(attempt),
    summary,
    subject,
    refusal,
    sales: [],
  };
}

function watchSales(
  id: string,
  sales: Transaction[],
  unseen: UnseenSales
): WatchedOrder {
  function kindOf(sale: Transaction): SaleKind {
    const standing = standingOf(sale);
    const what = unseen[sale.id] ?? 'changed';
    return what !== 'changed' && URGENCY[what] > URGENCY[standing]
      ? what
      : standing;
  }
  const news = sales.filter((sale) => sale.id in unseen);
  const told = news.length > 0 ? news : sales;
  const lead = told.reduce((most, sale) =>
    URGENCY[kindOf(sale)] >= URGENCY[kindOf(most)] ? sale : most
  );
  const kind = kindOf(lead);
  return {
    id,
    kind,
    isNews: news.length > 0,
    isInDoubt: false,
    ...nameOrder(lead, told.filter((sale) => kindOf(sale) === kind).length),
    sales,
  };
}

/** News first, and the newest first. Worked out from the sales as they are now, so it is never out of date. */
export function watchlistOf(
  attempts: Attempt[],
  known: { byId: ReadonlyMap<string, Transaction>; open: Transaction[] },
  unseen: UnseenSales
): WatchedOrder[] {
  const watched = new Set([
    ...known.open.filter((sale) => standingOf(sale) !== 'success'),
    ...Object.keys(unseen).flatMap((id) => known.byId.get(id) ?? []),
  ]);
  const byOrder = new Map<string, Transaction[]>();
  for (const sale of [...watched].sort(newestFirst)) {
    const id = sale.batchId ?? sale.id;
    const sales = byOrder.get(id) ?? [];
    sales.push(sale);
    byOrder.set(id, sales);
  }
  const orders = [
    ...attempts.map(watchAttempt).reverse(),
    ...[...byOrder].map(([id, sales]) => watchSales(id, sales, unseen)),
  ];
  return [
    ...orders.filter(({ isNews }) => isNews),
    ...orders.filter(({ isNews }) => !isNews),
  ];
}

/** The user has read its news. A sale that is still open stays on the list. */
export function acknowledge({ id, sales }: WatchedOrder): void {
  if (sales.length > 0) markSeen(sales);
  else dismissAttempt(id);
}
