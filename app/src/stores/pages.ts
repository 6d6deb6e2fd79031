import { PAGE_SIZE } from '@topup/contract';
import type { Page } from '@topup/contract';
import { peekResource } from './resources';
import type { Resource } from './resources';

export interface PagedSource<Item> {
  /** Names the list and its filters. */
  key: string;
  loadPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** Keeps the first page for reading offline. */
  persist?: boolean;
}

/** Keeps the older pages that were scrolled to, if the new first page still joins them. */
function withOlderPages<Item extends { id: string }>(
  first: Page<Item>,
  known: Page<Item> | undefined
): Page<Item> {
  if (!known || known.items.length <= PAGE_SIZE || !first.nextCursor) {
    return first;
  }
  const lastId = first.items.at(-1)?.id;
  const join = known.items.findIndex(({ id }) => id === lastId);
  return join < 0
    ? first
    : { ...known, items: [...first.items, ...known.items.slice(join + 1)] };
}

export function pagedResource<Item extends { id: string }>({
  key,
  loadPage,
  persist,
}: PagedSource<Item>) {
  const resource: Resource<Page<Item>> = {
    key,
    followsMoney: true,
    async load() {
      const first = await loadPage(undefined);
      return withOlderPages(first, peekResource(resource).data);
    },
    persist:
      persist &&
      (({ items }) => ({ items: items.slice(0, PAGE_SIZE), nextCursor: null })),
  };
  return resource;
}
