import { useIsFocused } from '@react-navigation/native';
import type { Transaction } from '@topup/contract';
import { useEffect } from 'react';
import { useConnection } from '../stores/connection';
import { markSeen } from '../stores/unseenSales';

/** For a screen that shows all there is to know of these sales. */
export function useMarkSeen(sales: readonly Transaction[] = []): void {
  const isFocused = useIsFocused();
  const isInForeground = useConnection((state) => state.isInForeground);
  useEffect(() => {
    if (isFocused && isInForeground) markSeen(sales);
  }, [isFocused, isInForeground, sales]);
}
