import { useEffect } from 'react';
import { restoreMode, watchConnection } from '../stores/connection';
import { restoreFarewell } from '../stores/farewell';
import { restorePreferences } from '../stores/preferences';
import { restoreSession } from '../stores/session';

/** Reads only the phone's own storage, so the first screen never waits for the network. */
export function useStartUp(): void {
  useEffect(() => {
    void Promise.all([
      restorePreferences(),
      restoreMode(),
      restoreFarewell(),
    ]).then(restoreSession);
    return watchConnection();
  }, []);
}
