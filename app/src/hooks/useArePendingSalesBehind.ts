import { pendingSalesResource } from '../stores/pendingSales';
import { useTransactions } from '../stores/transactions';
import { useIsBehind } from './useResource';

/** True while a sale that shows as pending may have ended unheard. */
export function useArePendingSalesBehind(): boolean {
  const hasOpen = useTransactions(({ open }) => open.length > 0);
  return useIsBehind(pendingSalesResource) && hasOpen;
}
