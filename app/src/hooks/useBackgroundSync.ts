import { SECOND_MS } from '@topup/contract';
import { useEffect } from 'react';
import { refreshUser, useAccount } from '../stores/account';
import { resolveUnknownAttempts, useAttempts } from '../stores/attempts';
import { refreshMode, useConnection } from '../stores/connection';
import {
  holdOpen,
  reloadDueResources,
  reloadOnChanges,
} from '../stores/openResources';
import { overviewResource } from '../stores/overview';
import { pendingSalesResource } from '../stores/pendingSales';
import { loadResource } from '../stores/resources';
import { useSession } from '../stores/session';
import { holdShopOpen } from '../stores/shop';
import { useTransactions } from '../stores/transactions';
import { isFlagged } from '../utils/saleChanges';
import { usePolling } from './usePolling';

const POLL_GAP_MS = 2 * SECOND_MS;
const SLOW_POLL_GAP_MS = 15 * SECOND_MS;

/** Keeps what is unsettled or in view up to date, whichever screen is open. */
export function useBackgroundSync(): void {
  const isModeCurrent = useConnection((state) => state.isModeCurrent);
  usePolling(refreshMode, isModeCurrent ? null : POLL_GAP_MS);

  const hasUnknownOrder = useAttempts(({ attempts }) =>
    attempts.some(({ state }) => state === 'checking')
  );
  usePolling(resolveUnknownAttempts, hasUnknownOrder ? POLL_GAP_MS : null);

  const pendingGapMs = useTransactions(({ open }) => {
    if (!open.every(isFlagged)) return POLL_GAP_MS;
    return open.length > 0 ? SLOW_POLL_GAP_MS : null;
  });
  usePolling(() => loadResource(pendingSalesResource), pendingGapMs);

  const isBalanceStale = useAccount((state) => state.unseenChanges > 0);
  usePolling(refreshUser, isBalanceStale ? SECOND_MS : null);

  const isSignedIn = useSession((state) => state.stage === 'signedIn');
  usePolling(reloadDueResources, isSignedIn ? SECOND_MS : null);
  useEffect(reloadOnChanges, []);
  useEffect(
    () => (isSignedIn ? holdOpen(overviewResource) : undefined),
    [isSignedIn]
  );
  useEffect(() => (isSignedIn ? holdShopOpen() : undefined), [isSignedIn]);
}
