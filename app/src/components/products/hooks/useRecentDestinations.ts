import type { RecentDestination } from '@topup/contract';
import { useResource } from '../../../hooks/useResource';
import { fetchRecentDestinations } from '../../../services/api/catalogue';

const NONE: RecentDestination[] = [];

export function useRecentDestinations(
  categoryCode: string
): RecentDestination[] {
  const { data } = useResource({
    key: `recent-destinations:${categoryCode}`,
    load: () => fetchRecentDestinations(categoryCode),
    persist: true,
  });
  return data?.items ?? NONE;
}
