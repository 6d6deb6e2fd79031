import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@topup/contract';
import { useEffect } from 'react';
import { usePolling } from '../../../hooks/usePolling';
import { useResource } from '../../../hooks/useResource';
import { overviewResource } from '../../../stores/overview';
import { loadResourceIfStale } from '../../../stores/resources';
import { useTransactions } from '../../../stores/transactions';

const WAITING_POLL_GAP_MS = 5 * SECOND_MS;

const pollOverview = () =>
  loadResourceIfStale({ ...overviewResource, freshForMs: WAITING_POLL_GAP_MS });

/** Home's data, kept current while Home is in view and anything is unsettled. */
export function useOverview() {
  const overview = useResource(overviewResource);
  const { data, error, refresh } = overview;
  const isFocused = useIsFocused();

  // The rows follow their own status, but the counts beside them come from the server.
  useEffect(() => {
    if (!isFocused) return;
    return useTransactions.subscribe((now, before) => {
      if (now.pending.length < before.pending.length) void refresh();
    });
  }, [isFocused, refresh]);

  const isWaiting =
    error !== undefined ||
    (data !== undefined && data.waitingDeposits.length + data.pendingCount > 0);
  usePolling(pollOverview, isFocused && isWaiting ? WAITING_POLL_GAP_MS : null);

  return overview;
}
