import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ApiError } from '../services/api/ApiError';
import { holdOpen } from '../stores/openResources';
import { isStale, loadResource, useResources } from '../stores/resources';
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
 * Shows what is cached at once, and keeps it current while the screen is in
 * view. Null loads nothing.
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
      const shown = latest.current;
      if (shown?.key !== key) return;
      if (isStale(shown)) void loadResource(shown);
      return holdOpen(shown);
    }, [key, latest])
  );

  const refresh = useCallback(async () => {
    if (latest.current) await loadResource(latest.current);
  }, [latest]);

  return { data, error, refresh };
}

/** True while the server is not answering about it. Asks the server nothing. */
export function useIsBehind({ key }: Pick<Resource<unknown>, 'key'>): boolean {
  return useResources((all) => all[key]?.isBehind ?? false);
}

/** What is known of it, narrowed so that a row renders only for its own part. Asks the server nothing. */
export function useKnown<Data, Part>(
  { key }: Resource<Data>,
  pick: (data: Data) => Part
): Part | undefined {
  return useResources((all) => {
    const data = all[key]?.data as Data | undefined;
    return data === undefined ? undefined : pick(data);
  });
}
