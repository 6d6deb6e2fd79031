import type { Rupiah } from '@topup/contract';
import { useAccount } from '../stores/account';

export function useBalance(): Rupiah | undefined {
  return useAccount((state) => state.user?.balance);
}

/** True while the balance is known to have changed, and the new one has not arrived. */
export function useIsBalanceStale(): boolean {
  return useAccount((state) => state.unseenChanges > 0);
}
