import type { ApiOutput } from '@reading-habit/core/client';
import type { Page } from '@reading-habit/core/paging';
import type { Review } from '@reading-habit/core/reviews/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getListCache } from '../../services/listCache';
import { upsertOrderedItem } from '../../services/orderedPages';
import { createQueryFilter } from '../../services/queryKeys';

type OwnReviewResponse = ApiOutput<'getOwnReview'>;

export function cacheListedReview(queryClient: QueryClient, review: Review): void {
  queryClient.setQueriesData<InfiniteData<Page<Review>>>(
    createQueryFilter('listReviews', { bookId: review.bookId }),
    (data) => data && { ...data, pages: upsertOrderedItem(data.pages, review) },
  );
}

export function cacheOwnReview(queryClient: QueryClient, review: Review): void {
  cacheListedReview(queryClient, review);
  queryClient.setQueriesData<OwnReviewResponse>(
    createQueryFilter('getOwnReview', { bookId: review.bookId }),
    { review },
  );
}

export function removeCachedReview(
  queryClient: QueryClient,
  { id, bookId }: Pick<Review, 'id' | 'bookId'>,
): void {
  getListCache(queryClient, 'listReviews', { bookId }).removeItem(id);

  const ownReviewFilter = createQueryFilter('getOwnReview', { bookId });
  const isOwnReview = queryClient
    .getQueriesData<OwnReviewResponse>(ownReviewFilter)
    .some(([, data]) => data?.review?.id === id);
  if (!isOwnReview) return;
  queryClient.setQueriesData<OwnReviewResponse>(ownReviewFilter, { review: null });
  // If the review was hidden and not deleted, the refetch returns it to its author, marked.
  void queryClient.invalidateQueries(ownReviewFilter);
}
