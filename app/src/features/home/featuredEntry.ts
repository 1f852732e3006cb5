import type { LogEntry } from '@reading-habit/core/log/rows';
import type { ReaderServices } from '../../services/readerServices';

/** Returns the entry being timed, or else the current book's. */
export function getFeaturedEntry({
  logStore,
  timerStore: { timer },
}: Pick<ReaderServices, 'logStore' | 'timerStore'>): LogEntry | undefined {
  return (timer && logStore.getEntry(timer.entryId)) ?? logStore.currentEntry;
}
