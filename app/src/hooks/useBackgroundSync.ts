import { SECOND_MS } from '@topup/contract';
import { refreshUser, useAccount } from '../stores/account';
import { resolveUnknownAttempts, useAttempts } from '../stores/attempts';
import { refreshMode, useConnection } from '../stores/connection';
import {
  refreshPendingTransactions,
  useTransactions,
} from '../stores/transactions';
import { usePolling } from './usePolling';

const POLL_GAP_MS = 2 * SECOND_MS;
const FLAGGED_POLL_GAP_MS = 15 * SECOND_MS;

/** Keeps what is unsettled up to date, whichever screen is open. */
export function useBackgroundSync(): void {
  const isModeCurrent = useConnection((state) => state.isModeCurrent);
  usePolling(refreshMode, isModeCurrent ? null : POLL_GAP_MS);

  const hasUnknownOrder = useAttempts(({ attempts }) =>
    attempts.some(({ state }) => state === 'checking')
  );
  usePolling(resolveUnknownAttempts, hasUnknownOrder ? POLL_GAP_MS : null);

  const pendingGapMs = useTransactions(({ pending }) => {
    if (pending.length === 0) return null;
    return pending.every(({ flaggedAt }) => flaggedAt)
      ? FLAGGED_POLL_GAP_MS
      : POLL_GAP_MS;
  });
  usePolling(refreshPendingTransactions, pendingGapMs);

  const isBalanceStale = useAccount((state) => state.unseenChanges > 0);
  usePolling(refreshUser, isBalanceStale ? SECOND_MS : null);
}
