import type { Transaction, TransactionQuery } from '@topup/contract';
import { useShallow } from 'zustand/react/shallow';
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
 * Those newer than the server's last answer lead it.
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
  const needsKept =
    answered.error !== undefined || (!isFiltered && !answered.items);
  const newestListed = needsKept ? undefined : answered.items?.[0];
  const kept = useTransactions(
    useShallow(({ byId }) => {
      const unlisted = [...byId.values()].filter((sale) =>
        newestListed ? newestFirst(sale, newestListed) < 0 : needsKept
      );
      return keptSalesMatching(unlisted, query).sort(newestFirst);
    })
  );
  // A listed sale leaves as soon as it no longer has the status that was asked for.
  const listed = useTransactions(
    useShallow(({ byId }) => {
      const latest = answered.items?.map((sale) => byId.get(sale.id) ?? sale);
      return latest && keptSalesMatching(latest, { status: query.status });
    })
  );
  if (kept.length === 0) {
    return {
      list: { ...answered, items: listed },
      isFiltered,
      isPartial: false,
    };
  }

  const list: PagedListView<Transaction> = needsKept
    ? { ...answered, items: kept, hasMore: false }
    : { ...answered, items: kept.concat(listed ?? []) };
  return { list, isFiltered, isPartial: isFiltered && needsKept };
}
