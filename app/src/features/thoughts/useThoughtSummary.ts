import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import type { ThoughtSummary } from '@reading-habit/core/thoughts/contract';
import { useEffect } from 'react';
import { useReader } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';

/** Undefined while loading, for a guest and for a private book. It also feeds the `UnlockStore`. */
export function useThoughtSummary(bookId: string, enabled = true): ThoughtSummary | undefined {
  const reader = useReader();
  const { data: summary } = useApiQuery(
    'getThoughtSummary',
    { bookId },
    { enabled: enabled && reader !== null && !isPrivateBookId(bookId), persist: true },
  );
  useEffect(() => {
    if (summary) reader?.unlockStore.recordSummary(bookId, summary);
  }, [reader, bookId, summary]);
  return summary;
}
