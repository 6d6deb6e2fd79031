import type { Logger } from 'pino';
import { commit } from '../db/commit';
import type { DbAndClock } from '../db/database';
import { gather } from '../util/gather';
import { settle, settleTogether } from './settle';
import type { News } from './settle';

/** Commits the news. False when no attempt has its reference. */
export type Settler = (news: News) => Promise<boolean>;

/** News that arrives together shares a commit. What that leaves goes alone. */
export function settler({ db, now }: DbAndClock, log: Logger): Settler {
  const settleWithOthers = gather(
    { groupSize: 64, groupsAtOnce: 2 },
    (news: News[]) =>
      commit(db, (trx) => settleTogether(trx, news, now())).catch(
        (err: unknown) => {
          log.warn({ err }, 'shared settlement failed');
          return news.map(() => false);
        }
      )
  );
  return async (news) =>
    (await settleWithOthers(news)) ||
    commit(db, (trx) => settle(trx, news, now()));
}
