import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onHardwareKey } from '../services/hardwareKeys';
import { useLatest } from './useLatest';

/** Hears a computer's keyboard while the screen is in view. */
export function useHardwareKeys(onKey: (key: string) => void): void {
  const latest = useLatest(onKey);
  useFocusEffect(
    useCallback(() => onHardwareKey((key) => latest.current(key)), [latest])
  );
}
