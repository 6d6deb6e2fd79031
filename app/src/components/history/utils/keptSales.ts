import { searchedReference, searchTerms, searchText } from '@topup/contract';
import type {
  CustomerName,
  Transaction,
  TransactionQuery,
} from '@topup/contract';

function searchFor(typed: string, names: CustomerName[]) {
  const terms = searchTerms(typed);
  const reference = searchedReference(typed);
  const holds = (text: string, more: string | null = null) =>
    terms.some((term) => searchText(text, more).includes(term));
  const named = new Set(
    names
      .filter(({ name }) => holds(name))
      .map(({ destination }) => destination)
  );
  return (sale: Transaction) =>
    holds(sale.destination, sale.sn) ||
    holds(sale.bill?.customerName ?? '') ||
    named.has(sale.destination) ||
    sale.reference === reference;
}

/** Answers a History query from the sales on the phone, for when the server can't. */
export function keptSalesMatching(
  sales: Transaction[],
  { from, to, status, category, q }: TransactionQuery,
  names: CustomerName[] = []
): Transaction[] {
  const wanted = status === 'failed' ? 'refunded' : status;
  const isFound = q ? searchFor(q, names) : () => true;
  return sales.filter(
    (sale) =>
      (!from || sale.createdAt >= from) &&
      (!to || sale.createdAt < to) &&
      (!wanted || sale.status === wanted) &&
      (!category || sale.categoryCode === category) &&
      isFound(sale)
  );
}

/** One serial of each batch, and none of a batch that is listed already. */
export function oncePerBatch(sales: Transaction[], listed: Transaction[] = []) {
  const seen = new Set(listed.map(({ batchId }) => batchId));
  return sales.filter(
    ({ batchId }) => !batchId || (!seen.has(batchId) && seen.add(batchId))
  );
}
