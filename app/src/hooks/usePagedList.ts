import { pagedResource } from '../stores/pages';
import type { PagedSource } from '../stores/pages';
import {
  isUnconfirmed,
  peekResource,
  setResource,
  useResources,
} from '../stores/resources';
import { useAction } from './useAction';
import { useResource } from './useResource';

export function usePagedList<Item extends { id: string }>(
  source: PagedSource<Item>
) {
  const resource = pagedResource(source);
  const { data, error, refresh } = useResource(resource);
  // Old rows are still true, but an old "nothing yet" may not be.
  const isEmptyInDoubt = useResources(() => {
    const state = peekResource(resource);
    return state.data?.items.length === 0 && isUnconfirmed(state);
  });

  const more = useAction(async () => {
    const cursor = peekResource(resource).data?.nextCursor;
    if (!cursor) return;
    const page = await source.loadPage(cursor);
    const known = peekResource(resource).data;
    if (known?.nextCursor !== cursor) return;
    setResource(resource, { ...page, items: [...known.items, ...page.items] });
  });

  return {
    /** Undefined while nothing is known. */
    items: isEmptyInDoubt ? undefined : data?.items,
    error,
    refresh,
    hasMore: Boolean(data?.nextCursor),
    loadMore: more.run,
    isLoadingMore: more.isRunning,
    loadMoreError: more.error,
  };
}

export type PagedListView<Item extends { id: string }> = ReturnType<
  typeof usePagedList<Item>
>;
