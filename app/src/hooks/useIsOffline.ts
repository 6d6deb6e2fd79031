import { useConnection } from '../stores/connection';

export function useIsOffline(): boolean {
  return useConnection((state) => state.isOffline);
}
