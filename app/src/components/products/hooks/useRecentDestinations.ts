import type { RecentDestination } from '@topup/contract';
import { useResource } from '../../../hooks/useResource';
import { fetchRecentDestinations } from '../../../services/api/catalogue';

const NONE: RecentDestination[] = [];

export function useRecentDestinations(
  categoryCode: string,
  productCode?: string
): RecentDestination[] {
  const scope = productCode ? `${categoryCode}:${productCode}` : categoryCode;
  const { data } = useResource({
    key: `recent-destinations:${scope}`,
    load: () => fetchRecentDestinations(categoryCode, productCode),
    persist: true,
    followsMoney: true,
  });
  return data?.items ?? NONE;
}
