import type { DateRange } from '@topup/contract';
import { useEffect, useRef } from 'react';
import { useResource } from '../../../hooks/useResource';
import { fetchSalesReport } from '../../../services/api/shop';
import { useTransactions } from '../../../stores/transactions';

export function useSalesReport(range: DateRange) {
  const report = useResource({
    key: `sales:${range.from}:${range.to}`,
    load: () => fetchSalesReport(range),
  });

  // An order that settles while History is open changes the totals.
  const { refresh } = report;
  const pendingCount = useTransactions(({ pending }) => pending.length);
  const countBefore = useRef(pendingCount);
  useEffect(() => {
    if (pendingCount < countBefore.current) void refresh();
    countBefore.current = pendingCount;
  }, [pendingCount, refresh]);

  return report;
}
