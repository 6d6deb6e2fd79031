import { MINUTE_MS } from '@topup/contract';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAccount } from '../../../stores/account';

/** Rounded up; 0 when the PIN is not locked. */
export function usePinLockMinutes(): number {
  const until = useAccount((state) => state.user?.pinLockedUntil);
  return useServerTime((nowMs) =>
    until ? Math.max(0, Math.ceil((Date.parse(until) - nowMs) / MINUTE_MS)) : 0
  );
}
