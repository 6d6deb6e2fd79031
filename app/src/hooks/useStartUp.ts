import { useEffect } from 'react';
import { watchConnection } from '../stores/connection';
import { startUp } from '../stores/startUp';

export function useStartUp(): void {
  useEffect(() => {
    void startUp();
    return watchConnection();
  }, []);
}
