import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ApiError } from '../services/api/ApiError';
import { onResume } from '../stores/connection';
import {
  loadResource,
  loadResourceIfStale,
  useResources,
} from '../stores/resources';
import type { Resource } from '../stores/resources';
import { useLatest } from './useLatest';

export interface ResourceView<Data> {
  /** Undefined while nothing is known, from the server or the cache. */
  data: Data | undefined;
  /** Of the last load. Older data may still be there. */
  error: ApiError | undefined;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

/**
 * Shows what is cached at once, and loads when the screen gains focus, the
 * network returns or the key changes. Null loads nothing.
 */
export function useResource<Data>(
  resource: Resource<Data> | null
): ResourceView<Data> {
  const key = resource?.key ?? '';
  const latest = useLatest(resource);
  const data = useResources((all) => all[key]?.data) as Data | undefined;
  const error = useResources((all) => all[key]?.error);

  useFocusEffect(
    useCallback(() => {
      const load = () => {
        if (latest.current?.key === key) {
          void loadResourceIfStale(latest.current);
        }
      };
      load();
      return onResume(load);
    }, [key, latest])
  );

  const refresh = useCallback(async () => {
    if (latest.current) await loadResource(latest.current);
  }, [latest]);

  return { data, error, refresh };
}
