import { useConnection } from '../stores/connection';

export function useIsSandbox(): boolean {
  return useConnection((state) => state.mode === 'sandbox');
}
