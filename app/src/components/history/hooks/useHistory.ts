import type { Transaction, TransactionQuery } from '@topup/contract';
import { usePagedList } from '../../../hooks/usePagedList';
import type { PagedListView } from '../../../hooks/usePagedList';
import { fetchTransactions } from '../../../services/api/transactions';
import {
  newestFirst,
  rememberTransactions,
  useTransactions,
} from '../../../stores/transactions';
import { keptSalesMatching } from '../utils/keptSales';

/**
 * The sales kept on the phone stand in when the server does not answer, and
 * for the unfiltered list while it loads. They never claim that there are none.
 */
export function useHistory(query: TransactionQuery) {
  const answered = usePagedList({
    key: `history:${JSON.stringify(query)}`,
    async loadPage(cursor) {
      const page = await fetchTransactions({ ...query, cursor });
      rememberTransactions(page.items);
      return page;
    },
  });

  const isFiltered = Object.values(query).some(Boolean);
  const needsKept = answered.error || (!isFiltered && !answered.items);
  const known = useTransactions(({ byId }) => (needsKept ? byId : null));
  const kept = known
    ? keptSalesMatching(known.values(), query).sort(newestFirst)
    : [];

  const list: PagedListView<Transaction> =
    kept.length > 0 ? { ...answered, items: kept, hasMore: false } : answered;
  return { list, isFiltered, isPartial: isFiltered && kept.length > 0 };
}
