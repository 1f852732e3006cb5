import type { Page } from '@reading-habit/core/paging';

interface SortKey {
  id: string;
  createdAt: number;
}

/** The server's order: `createdAt desc, id desc`. */
function compareNewestFirst(left: SortKey, right: SortKey): number {
  return right.createdAt - left.createdAt || right.id.localeCompare(left.id);
}

/**
 * Puts `newItem` at its sorted position in `pages`, replacing any earlier version. An item that
 * sorts after the loaded pages is left out, because a later page will bring it.
 */
export function upsertOrderedItem<Item extends SortKey>(
  pages: Page<Item>[],
  newItem: Item,
  compareItems: (left: Item, right: Item) => number = compareNewestFirst,
): Page<Item>[] {
  const targetIndex = pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some((item) => compareItems(newItem, item) <= 0),
  );
  return pages.map((page, index) => {
    const items = page.items.filter(({ id }) => id !== newItem.id);
    if (index !== targetIndex) return { ...page, items };
    return { ...page, items: [...items, newItem].sort(compareItems) };
  });
}
