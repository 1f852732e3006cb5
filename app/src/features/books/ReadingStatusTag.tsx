import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Tag } from '../../ui/Tag';
import type { LogStore } from '../log/LogStore';
import { messages } from './messages';

/** True also while the book is being re-read. */
export function hasFinishedBook(logStore: LogStore | undefined, bookId: string): boolean {
  return logStore?.listReads(bookId).some((entry) => entry.status === 'finished') ?? false;
}

/** Marks a book that the reader has finished or is reading. */
export const ReadingStatusTag = observer(function ReadingStatusTag({
  bookId,
}: {
  bookId: string;
}): ReactElement | null {
  const logStore = useReader()?.logStore;
  if (hasFinishedBook(logStore, bookId)) return <Tag icon={Check} label={messages.finished} />;
  if (logStore?.getLatestEntry(bookId)?.status !== 'reading') return null;
  return <Tag tone="accent" icon={BookOpen} label={messages.reading} />;
});
