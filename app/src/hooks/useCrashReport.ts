import { useEffect } from 'react';
import { reportError } from '../services/crashReports';

export function useCrashReport(error: unknown): void {
  useEffect(() => reportError(error), [error]);
}
