import { RECENT_SALES } from '@topup/contract';
import type { Overview, Transaction } from '@topup/contract';
import { fetchOverview } from '../services/api/account';
import { tallyBatch } from '../utils/batchTally';
import { rememberUser } from './account';
import { amendResource } from './resources';
import type { Resource } from './resources';
import { newestFirst, rememberTransactions } from './transactions';

export const overviewResource: Resource<Omit<Overview, 'user'>> = {
  key: 'overview',
  persist: true,
  async load() {
    const { user, ...activity } = await fetchOverview();
    rememberUser(user);
    rememberTransactions(activity.recent.map((sale) => sale.transaction));
    return activity;
  },
};

/** Puts an order that was just placed, with all its serials, among Home's recent sales. */
export function rememberNewSale(serials: Transaction[]): void {
  const tally = tallyBatch(serials);
  if (!tally) return;
  const transaction = tally.first;
  const counts = {
    pending: tally.pending.length,
    success: tally.success.length,
    refunded: tally.refunded.length,
  };
  const sale = { transaction, batch: transaction.batchId ? counts : null };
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
