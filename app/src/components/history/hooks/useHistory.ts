import type { Transaction, TransactionQuery } from '@topup/contract';
import { useMemo } from 'react';
import { usePagedList } from '../../../hooks/usePagedList';
import type { PagedListView } from '../../../hooks/usePagedList';
import { fetchTransactions } from '../../../services/api/transactions';
import {
  newestFirst,
  rememberTransactions,
  useTransactions,
} from '../../../stores/transactions';

/** Until the server answers, the unfiltered list shows the sales kept on the phone. */
export function useHistory(query: TransactionQuery) {
  const list = usePagedList({
    key: `history:${JSON.stringify(query)}`,
    async loadPage(cursor) {
      const page = await fetchTransactions({ ...query, cursor });
      rememberTransactions(page.items);
      return page;
    },
  });

  const isFiltered = Object.values(query).some(Boolean);
  const needsKept = !isFiltered && (!list.items || list.error !== undefined);
  const known = useTransactions(({ byId }) =>
    needsKept && byId.size > 0 ? byId : null
  );
  const kept = useMemo(
    () => known && [...known.values()].sort(newestFirst),
    [known]
  );

  const shown: PagedListView<Transaction> = kept
    ? { ...list, items: kept, hasMore: false }
    : list;
  return { list: shown, isFiltered };
}
