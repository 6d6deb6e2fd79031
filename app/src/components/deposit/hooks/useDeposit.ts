import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@topup/contract';
import { useIsBehind, useResource } from '../../../hooks/useResource';
import { usePolling } from '../../../hooks/usePolling';
import { depositResource } from '../../../stores/deposits';
import { heldPaymentsOf } from '../utils/payments';

/** A closed deposit is still watched: the notice of a timely payment can come late. */
const POLL_GAPS_MS = {
  waiting: 3 * SECOND_MS,
  expired: 15 * SECOND_MS,
  cancelled: 15 * SECOND_MS,
  paid: null,
  held: 10 * SECOND_MS,
};

/** Stays live while its screen is in front. */
export function useDeposit(id: string) {
  const resource = depositResource(id);
  const view = useResource(resource);
  const isBehind = useIsBehind(resource);
  const isFocused = useIsFocused();
  const hasHeld = heldPaymentsOf(view.data ?? {}).length > 0;
  const gapMs =
    POLL_GAPS_MS[hasHeld ? 'held' : (view.data?.status ?? 'waiting')];
  usePolling(view.refresh, isFocused ? gapMs : null);
  return { ...view, isBehind };
}
