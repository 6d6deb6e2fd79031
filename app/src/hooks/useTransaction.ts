import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@topup/contract';
import type { Transaction } from '@topup/contract';
import { transactionResource, useTransactions } from '../stores/transactions';
import { usePolling } from './usePolling';
import { useResource } from './useResource';
import type { ResourceView } from './useResource';

const LATE_SN_POLL_GAP_MS = 4 * SECOND_MS;

/** Stays live until it has its result and SN, and opens offline if it is recent. */
export function useTransaction(id: string): ResourceView<Transaction> {
  const { error, refresh } = useResource(transactionResource(id));
  const data = useTransactions((state) => state.byId.get(id));
  const awaitsSn = data?.status === 'success' && data.sn === null;
  const isFocused = useIsFocused();
  usePolling(refresh, awaitsSn && isFocused ? LATE_SN_POLL_GAP_MS : null);
  return { data, error, refresh };
}

/** The newest that is known of a transaction from a list. Asks the server nothing. */
export function useLiveTransaction(listed: Transaction): Transaction {
  return useTransactions((state) => state.byId.get(listed.id)) ?? listed;
}
