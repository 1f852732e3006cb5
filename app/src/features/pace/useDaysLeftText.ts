import { getPageCount } from '@reading-habit/core/log/rules';
import { estimateDaysLeft } from '@reading-habit/core/pace/rules';
import { computed } from 'mobx';
import { useReader } from '../../services/hooks';
import type { EntryViewProps } from '../log/entryProps';
import { messages } from './messages';

/** Returns "6 days left" for a book in progress, or null. The caller must be a MobX observer. */
export function useDaysLeftText({ entry, book }: EntryViewProps): string | null {
  const reader = useReader();
  if (!reader || entry.status !== 'reading' || entry.format === 'audiobook') return null;
  const position = { pageCount: getPageCount(entry, book), currentPage: entry.currentPage };
  // A computed, because every session changes the pace and few change the day count.
  const dayCount = computed(() => {
    const pace = reader.pace.get();
    return pace && estimateDaysLeft(position, pace);
  }).get();
  return dayCount === null ? null : messages.daysLeft(dayCount);
}
