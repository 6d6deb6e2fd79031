import { pendingSalesResource } from '../stores/pendingSales';
import { useIsBehind } from './useResource';

/** True while a sale that shows as pending may have ended unheard. */
export function useArePendingSalesBehind(): boolean {
  return useIsBehind(pendingSalesResource);
}
