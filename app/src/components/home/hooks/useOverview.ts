import { useResource } from '../../../hooks/useResource';
import { overviewResource } from '../../../stores/overview';

/** Home's rows follow their own status, but the counts beside them come from the server. */
export function useOverview() {
  return useResource({ ...overviewResource, followsMoney: true });
}
