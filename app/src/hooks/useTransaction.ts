import type { Transaction } from '@topup/contract';
import { fetchTransaction } from '../services/api/transactions';
import { rememberTransactions, useTransactions } from '../stores/transactions';
import { useResource } from './useResource';
import type { ResourceView } from './useResource';

/** Stays live while pending, and opens offline if it is recent. */
export function useTransaction(id: string): ResourceView<Transaction> {
  const { error, refresh } = useResource({
    key: `transaction:${id}`,
    load: async () => rememberTransactions([await fetchTransaction(id)]),
  });
  const data = useTransactions((state) => state.byId.get(id));
  return { data, error, refresh };
}

/** The newest that is known of a transaction from a list. Asks the server nothing. */
export function useLiveTransaction(listed: Transaction): Transaction {
  return useTransactions((state) => state.byId.get(listed.id)) ?? listed;
}
