import type { ApiInput } from '@reading-habit/core/client';
import type { Page } from '@reading-habit/core/paging';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PagedEndpointName, PageItem } from './useApiList';

export interface ListCache<Item> {
  /** Replaces the item with the same id, or else inserts it first. */
  upsertItem(item: Item): void;
  updateItem(id: string, update: (item: Item) => Item): void;
  removeItem(id: string): void;
}

/** Edits the cached `useApiList` pages whose input includes `input`, without a refetch. */
export function getListCache<Name extends PagedEndpointName>(
  queryClient: QueryClient,
  name: Name,
  input: Partial<ApiInput<Name>> = {},
): ListCache<PageItem<Name> & { id: string }> {
  type Item = PageItem<Name> & { id: string };

  function updatePages(update: (pages: Page<Item>[]) => Page<Item>[]): void {
    queryClient.setQueriesData<InfiniteData<Page<Item>>>(
      { queryKey: [name, input, { isPaged: true }] },
      (data) => data && { ...data, pages: update(data.pages) },
    );
  }

  function mapItem(pages: Page<Item>[], id: string, update: (item: Item) => Item[]): Page<Item>[] {
    return pages.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => (item.id === id ? update(item) : [item])),
    }));
  }

  return {
    upsertItem: (item) =>
      updatePages((pages) => {
        const isCached = pages.some((page) => page.items.some(({ id }) => id === item.id));
        if (isCached) return mapItem(pages, item.id, () => [item]);
        return pages.map((page, index) =>
          index === 0 ? { ...page, items: [item, ...page.items] } : page,
        );
      }),
    updateItem: (id, update) =>
      updatePages((pages) => mapItem(pages, id, (item) => [update(item)])),
    removeItem: (id) => updatePages((pages) => mapItem(pages, id, () => [])),
  };
}
