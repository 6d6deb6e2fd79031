import type { Logger } from 'pino';
import type { Clock } from '../context';
import { commit } from '../db/commit';
import type { Database } from '../db/database';
import { gather } from '../util/gather';
import { settleFreeOrders, settleOrder } from './settle';
import type { News } from './settle';

/** Commits the news. False when no order has its reference. */
export type Settler = (news: News) => Promise<boolean>;

/** News that arrives together shares a commit. What that leaves goes alone. */
export function settler(db: Database, now: Clock, log: Logger): Settler {
  const settleWithOthers = gather(
    { groupSize: 64, groupsAtOnce: 2 },
    (news: News[]) =>
      commit(db, (trx) => settleFreeOrders(trx, news, now())).catch(
        (err: unknown) => {
          log.warn({ err }, 'shared settlement failed');
          return news.map(() => false);
        }
      )
  );
  return async (news) => {
    // A refund waits for its user's row, and would hold up its companions.
    const canShare = news.report.outcome !== 'failed';
    if (canShare && (await settleWithOthers(news))) return true;
    return commit(db, (trx) => settleOrder(trx, news, now()));
  };
}
