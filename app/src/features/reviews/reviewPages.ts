import type { Page } from '@reading-habit/core/paging';
import type { Review } from '@reading-habit/core/reviews/contract';

type SortKey = Pick<Review, 'id' | 'createdAt'>;

/** The server's order: `createdAt desc, id desc`. */
function compareNewestFirst(left: SortKey, right: SortKey): number {
  return right.createdAt - left.createdAt || right.id.localeCompare(left.id);
}

/**
 * Puts `review` at its sorted position in `pages`, replacing any earlier version. A review that
 * sorts after the loaded pages is left out, because a later page will bring it.
 */
export function upsertInOrder<Item extends SortKey>(
  pages: Page<Item>[],
  review: Item,
): Page<Item>[] {
  const targetIndex = pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some((item) => compareNewestFirst(review, item) <= 0),
  );
  return pages.map((page, index) => {
    const items = page.items.filter(({ id }) => id !== review.id);
    if (index !== targetIndex) return { ...page, items };
    return { ...page, items: [...items, review].sort(compareNewestFirst) };
  });
}
