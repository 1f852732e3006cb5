import type { Page } from '@reading-habit/core/paging';
import type { Post } from '@reading-habit/core/posts/contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useAccount, useBackend } from '../../services/hooks';
import { upsertOrderedItem } from '../../services/orderedPages';
import { createQueryFilter } from '../../services/queryKeys';
import { useLiveTopic } from '../../services/useLiveTopic';
import {
  invalidateAfterPendingFetches,
  waitForPendingFetches,
} from '../../services/waitForPendingFetches';

interface LiveThoughtOptions {
  enabled: boolean;
  /** Where the shown list starts. */
  fromPercent: number;
  /** Undefined until the summary has loaded. */
  reachedPercent: number | undefined;
}

/** The server's order: `percent, id`. */
function compareByPercent(left: Post, right: Post): number {
  return (left.percent ?? 0) - (right.percent ?? 0) || left.id.localeCompare(right.id);
}

/** Keeps a book's cached thoughts and summary current. Returns true while events are arriving. */
export function useLiveThoughts(
  bookId: string,
  { enabled, fromPercent, reachedPercent = 100 }: LiveThoughtOptions,
): boolean {
  const { api } = useBackend();
  const queryClient = useQueryClient();
  const accountId = useAccount()?.id;
  const listFilter = createQueryFilter('listThoughts', { bookId });
  const summaryFilter = createQueryFilter('getThoughtSummary', { bookId });

  function refetchThoughts(): void {
    void invalidateAfterPendingFetches(queryClient, [listFilter, summaryFilter]);
  }

  /** An event has no text, so a thought that this reader may read is fetched first. */
  async function addThought(lockedThought: Post): Promise<void> {
    void invalidateAfterPendingFetches(queryClient, [summaryFilter]);
    void queryClient.invalidateQueries({ ...listFilter, type: 'inactive', refetchType: 'none' });
    const percent = lockedThought.percent ?? 0;
    if (percent < fromPercent) return;

    const isLocked = percent > reachedPercent && lockedThought.author.id !== accountId;
    const thought = isLocked ? lockedThought : await api.getPost({ postId: lockedThought.id });
    await waitForPendingFetches(queryClient, [listFilter]);
    queryClient.setQueriesData<InfiniteData<Page<Post>>>(
      createQueryFilter('listThoughts', { bookId, fromPercent }),
      (data) =>
        data && { ...data, pages: upsertOrderedItem(data.pages, thought, compareByPercent) },
    );
  }

  return useLiveTopic(enabled ? `thoughts:${bookId}` : null, {
    onEvent(event) {
      if (event.type === 'thought.added') addThought(event.thought).catch(refetchThoughts);
      // The server decides what remains: a hidden thought is still listed for its author.
      if (event.type === 'thought.removed') refetchThoughts();
    },
    onSubscribed: refetchThoughts,
  });
}
