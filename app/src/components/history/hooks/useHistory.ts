import type {
  ListedSale,
  Transaction,
  TransactionQuery,
} from '@topup/contract';
import { useShallow } from 'zustand/react/shallow';
import { usePagedList } from '../../../hooks/usePagedList';
import type { PagedListView } from '../../../hooks/usePagedList';
import { useKnown } from '../../../hooks/useResource';
import { fetchTransactions } from '../../../services/api/transactions';
import { namesResource } from '../../../stores/shop';
import {
  newestFirst,
  rememberTransactions,
  useTransactions,
} from '../../../stores/transactions';
import { keptSalesMatching, oncePerBatch } from '../utils/keptSales';

function withoutFigures(listed: ListedSale): Transaction {
  const sale = { ...listed };
  delete sale.batch;
  delete sale.batchSales;
  return sale;
}

/**
 * The sales kept on the phone stand in when the server does not answer, and
 * for the unfiltered list while it loads. They never claim that there are none.
 * Those newer than the server's last answer lead it.
 */
export function useHistory(query: TransactionQuery) {
  const answered = usePagedList({
    key: `history:${JSON.stringify(query)}`,
    async loadPage(cursor) {
      const page = await fetchTransactions({
        ...query,
        cursor,
        batches: 'grouped',
      });
      rememberTransactions(page.items.map(withoutFigures));
      return page;
    },
  });

  const isFiltered = Object.values(query).some(Boolean);
  const needsKept =
    answered.error !== undefined || (!isFiltered && !answered.items);
  const newestListed = needsKept ? undefined : answered.items?.[0];
  const names = useKnown(namesResource, (all) => all);
  const kept = useTransactions(
    useShallow(({ byId }) => {
      const unlisted = [...byId.values()].filter((sale) =>
        newestListed ? newestFirst(sale, newestListed) < 0 : needsKept
      );
      const matching = keptSalesMatching(unlisted, query, names).sort(
        newestFirst
      );
      return query.q
        ? matching
        : oncePerBatch(matching, needsKept ? [] : answered.items);
    })
  );
  // A listed sale leaves as soon as it no longer has the status that was asked for.
  const listed = useTransactions(
    useShallow(({ byId }) =>
      answered.items?.flatMap((sale) =>
        sale.batch
          ? sale
          : keptSalesMatching([byId.get(sale.id) ?? sale], {
              status: query.status,
            })
      )
    )
  );
  if (kept.length === 0) {
    return {
      list: { ...answered, items: listed },
      isFiltered,
      isPartial: false,
    };
  }

  const list: PagedListView<ListedSale> = needsKept
    ? { ...answered, items: kept, hasMore: false }
    : { ...answered, items: kept.concat(listed ?? []) };
  return { list, isFiltered, isPartial: isFiltered && needsKept };
}
