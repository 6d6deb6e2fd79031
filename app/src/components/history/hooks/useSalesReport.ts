import type { DateRange } from '@topup/contract';
import { useResource } from '../../../hooks/useResource';
import { fetchSalesReport } from '../../../services/api/shop';
import {
  isUnconfirmed,
  peekResource,
  useResources,
} from '../../../stores/resources';

export function useSalesReport(range: DateRange) {
  const resource = {
    key: `sales:${range.from}:${range.to}`,
    load: () => fetchSalesReport(range),
    followsMoney: true,
  };
  const report = useResource(resource);
  const isInDoubt = useResources(() => isUnconfirmed(peekResource(resource)));
  return { ...report, isUpdating: isInDoubt && !report.error };
}
