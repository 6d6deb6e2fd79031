import type { Rupiah } from '@topup/contract';
import { useAccount } from '../stores/account';

export function useBalance(): Rupiah | undefined {
  return useAccount((state) => state.user?.balance);
}

/** What the next credits will be taken for. A stored user can lack it. */
export function useOwed(): Rupiah {
  return useAccount((state) => state.user?.owed ?? 0);
}

/** True while the balance is known to have changed, and the new one has not arrived. */
export function useIsBalanceStale(): boolean {
  return useAccount((state) => state.unseenChanges > 0);
}
