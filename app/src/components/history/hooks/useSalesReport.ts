import type { DateRange } from '@topup/contract';
import { useEffect, useRef } from 'react';
import { useResource } from '../../../hooks/useResource';
import { fetchSalesReport } from '../../../services/api/shop';
import {
  isUnconfirmed,
  peekResource,
  useResources,
} from '../../../stores/resources';
import { useTransactions } from '../../../stores/transactions';

export function useSalesReport(range: DateRange) {
  const resource = {
    key: `sales:${range.from}:${range.to}`,
    load: () => fetchSalesReport(range),
  };
  const report = useResource(resource);
  const isInDoubt = useResources(() => isUnconfirmed(peekResource(resource)));

  // An order that settles while History is open changes the totals.
  const { refresh } = report;
  const pendingCount = useTransactions(({ pending }) => pending.length);
  const countBefore = useRef(pendingCount);
  useEffect(() => {
    if (pendingCount < countBefore.current) void refresh();
    countBefore.current = pendingCount;
  }, [pendingCount, refresh]);

  return { ...report, isUpdating: isInDoubt && !report.error };
}
