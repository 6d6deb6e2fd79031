import { useEffect } from 'react';
import { reportError } from '../services/crashReports';
import { forgetResources } from '../stores/resources';

/** Reports the error, and gives the way to reopen the app. */
export function useCrashRecovery(error: unknown, onReopen: () => void) {
  useEffect(() => reportError(error), [error]);
  // A cached reply may be the cause, and would then crash every start.
  return () => forgetResources().then(onReopen);
}
