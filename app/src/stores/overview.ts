import { RECENT_SALES, SECOND_MS } from '@topup/contract';
import type { Overview, Transaction } from '@topup/contract';
import { fetchOverview } from '../services/api/account';
import { toApiError } from '../services/api/toApiError';
import { figuresOf, tallyBatch } from '../utils/batchTally';
import { isPending } from '../utils/saleChanges';
import { rememberUser } from './account';
import { findPendingSales } from './pendingSales';
import { amendResource } from './resources';
import type { Resource } from './resources';
import {
  newestFirst,
  rememberTransactions,
  useTransactions,
} from './transactions';

const IDLE_RECHECK_MS = 30 * SECOND_MS;
const WAITING_RECHECK_MS = 5 * SECOND_MS;

const knownPendingCount = () =>
  useTransactions.getState().open.filter(isPending).length;

/** Open for the whole session: it brings what happens without this phone, such as a paid deposit or a correction. */
export const overviewResource: Resource<
  Omit<Overview, 'user' | 'corrected' | 'answered'>
> = {
  key: 'overview',
  persist: true,
  recheckAfterMs: (known) =>
    known?.waitingDeposits.length === 0 &&
    known.pendingCount <= knownPendingCount()
      ? IDLE_RECHECK_MS
      : WAITING_RECHECK_MS,
  async load() {
    const { user, corrected, answered, ...activity } = await fetchOverview();
    rememberUser(user);
    rememberTransactions(activity.recent.map((sale) => sale.transaction));
    rememberTransactions(corrected);
    rememberTransactions(answered);
    if (activity.pendingCount > knownPendingCount()) {
      findPendingSales().catch(toApiError);
    }
    return activity;
  },
};

/** Puts an order that was just placed, with all its serials, among Home's recent sales. */
export function rememberNewSale(serials: Transaction[]): void {
  const tally = tallyBatch(serials);
  if (!tally) return;
  const transaction = tally.first;
  const sale = transaction.batchId
    ? { transaction, ...figuresOf(tally) }
    : { transaction, batch: null };
  void amendResource(overviewResource, (known) => ({
    ...known,
    recent: [
      sale,
      ...known.recent.filter((one) => one.transaction.id !== transaction.id),
    ]
      .sort((a, b) => newestFirst(a.transaction, b.transaction))
      .slice(0, RECENT_SALES),
  }));
}
