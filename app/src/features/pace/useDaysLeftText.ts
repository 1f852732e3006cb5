import { getPageCount } from '@reading-habit/core/log/rules';
import { estimateDaysLeft } from '@reading-habit/core/pace/rules';
import type { EntryViewProps } from '../log/entryProps';
import { messages } from './messages';
import { usePace } from './usePace';

/** Returns "6 days left" for a book in progress, or null. The caller must be a MobX observer. */
export function useDaysLeftText({ entry, book }: EntryViewProps): string | null {
  const pace = usePace()?.pace;
  if (!pace || entry.status !== 'reading' || entry.format === 'audiobook') return null;
  const position = { pageCount: getPageCount(entry, book), currentPage: entry.currentPage };
  const dayCount = estimateDaysLeft(position, pace);
  return dayCount === null ? null : messages.daysLeft(dayCount);
}
