import { useCallback, useRef, useState } from 'react';
import type { ApiError } from '../services/api/ApiError';
import { toApiError } from '../services/api/toApiError';
import { useLatest } from './useLatest';

/** Runs `action` one call at a time, so a double tap sends once, and keeps its failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
) {
  const latestAction = useLatest(action);
  const isUnderWay = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiError>();

  /** Resolves to whether the action ran and succeeded. */
  const run = useCallback(
    async (...args: Args): Promise<boolean> => {
      if (isUnderWay.current) return false;
      isUnderWay.current = true;
      setIsRunning(true);
      setError(undefined);
      try {
        await latestAction.current(...args);
        return true;
      } catch (caught) {
        setError(toApiError(caught));
        return false;
      } finally {
        isUnderWay.current = false;
        setIsRunning(false);
      }
    },
    [latestAction]
  );
  const clearError = useCallback(() => setError(undefined), []);

  return { run, isRunning, error, clearError };
}
