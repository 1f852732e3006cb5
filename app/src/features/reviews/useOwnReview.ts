import type { Review } from '@reading-habit/core/reviews/contract';
import { useReader } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';

/** `review` is null for a guest, and for a reader who has not reviewed the book. */
export function useOwnReview(bookId: string): { review: Review | null; isLoading: boolean } {
  const options = { enabled: useReader() !== null, persist: true };
  const { data, isLoading } = useApiQuery('getOwnReview', { bookId }, options);
  return { review: data?.review ?? null, isLoading };
}
