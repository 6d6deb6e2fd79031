import type { Overview } from '@topup/contract';
import { fetchOverview } from '../services/api/account';
import { rememberUser } from './account';
import type { Resource } from './resources';
import { rememberTransactions } from './transactions';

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
