import { getPageCount, isOpenRead } from '@reading-habit/core/log/rules';
import type { BookPosition } from '@reading-habit/core/pace/rules';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import type { LogView } from '../log/LogView';
import { trackSteps } from '../roadmaps/progress';

export type RemainingBook = BookPosition & { bookId: string; title: string };

/** Returns the reader's position in each step that is not done. The caller must be a MobX observer. */
export function listRemainingBooks(steps: readonly Step[], logStore: LogView): RemainingBook[] {
  return trackSteps(steps, logStore)
    .filter(({ status }) => status !== 'done')
    .map(({ bookId, book }) => {
      const entry = logStore.listReads(bookId).find(isOpenRead);
      const pageCount = entry ? getPageCount(entry, book) : book.pageCount;
      return { bookId, title: book.title, pageCount, currentPage: entry?.currentPage ?? 0 };
    });
}
