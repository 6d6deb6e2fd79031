import { searchTerms, searchText } from '@topup/contract';
import type { Transaction, TransactionQuery } from '@topup/contract';

/** Answers a History query from the sales on the phone, for when the server can't. */
export function keptSalesMatching(
  sales: Transaction[],
  { from, to, status, category, q }: TransactionQuery
): Transaction[] {
  const wanted = status === 'failed' ? 'refunded' : status;
  const terms = searchTerms(q ?? '');
  return sales.filter(
    (sale) =>
      (!from || sale.createdAt >= from) &&
      (!to || sale.createdAt < to) &&
      (!wanted || sale.status === wanted) &&
      (!category || sale.categoryCode === category) &&
      (!q ||
        terms.some((term) =>
          searchText(sale.destination, sale.sn).includes(term)
        ))
  );
}
