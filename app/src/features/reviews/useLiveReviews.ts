import type { BookDetail } from '@reading-habit/core/bookDetail/contract';
import type { ReviewEvent } from '@reading-habit/core/reviews/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { useLiveTopic } from '../../services/useLiveTopic';
import {
  invalidateAfterPendingFetches,
  waitForPendingFetches,
} from '../../services/waitForPendingFetches';
import { cacheListedReview, cacheOwnReview, removeCachedReview } from './reviewCache';

const LIVE_ENDPOINT_NAMES = ['getBook', 'getOwnReview', 'listReviews'] as const;

/** Keeps a book's cached reviews and stats current. Returns true while events are arriving. */
export function useLiveReviews(bookId: string): boolean {
  const queryClient = useQueryClient();
  const accountId = useAccount()?.id;
  const filters = LIVE_ENDPOINT_NAMES.map((name) => createQueryFilter(name, { bookId }));

  /** `stats` are a guest's. A block makes this reader's count differ, and then they are refetched. */
  function applyStats({ stats, countDelta }: ReviewEvent): void {
    const bookFilter = createQueryFilter('getBook', { bookId });
    for (const [queryKey, book] of queryClient.getQueriesData<BookDetail>(bookFilter)) {
      const hasPublicStats = book && book.reviewCount === book.publicReviewCount;
      if (hasPublicStats && book.reviewCount + countDelta === stats.reviewCount) {
        const publicReviewCount = stats.reviewCount;
        queryClient.setQueryData(queryKey, { ...book, ...stats, publicReviewCount });
      } else {
        void queryClient.invalidateQueries({ queryKey });
      }
    }
  }

  async function applyEvent(event: ReviewEvent): Promise<void> {
    await waitForPendingFetches(queryClient, filters);
    if (event.type === 'review.removed') {
      removeCachedReview(queryClient, { id: event.reviewId, bookId });
    } else if (event.review.author.id === accountId) {
      cacheOwnReview(queryClient, event.review);
    } else {
      cacheListedReview(queryClient, event.review);
    }
    applyStats(event);
  }

  return useLiveTopic(`book:${bookId}`, {
    onEvent(event) {
      if (event.type === 'review.saved' || event.type === 'review.removed') void applyEvent(event);
    },
    onSubscribed: () => void invalidateAfterPendingFetches(queryClient, filters),
  });
}
