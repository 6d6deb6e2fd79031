import type { User } from '@topup/contract';
import { useAccount } from '../stores/account';

export function useUser(): User | null {
  return useAccount((state) => state.user);
}

/** Unlike the whole user, it stays the same when the balance changes. */
export function useUserName(): User['name'] | undefined {
  return useAccount((state) => state.user?.name);
}

export const useIsFrozen = () =>
  useAccount(({ user }) => Boolean(user?.isFrozen));
