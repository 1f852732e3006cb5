import type { BookSummary } from '@reading-habit/core/books/contract';
import type { EntryStatus } from '@reading-habit/core/log/rows';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button, type ButtonProps } from '../../ui/Button';
import { useRequireReader } from '../auth/useRequireReader';
import type { LogStore } from './LogStore';
import { messages } from './messages';
import { openEntry } from './navigation';
import { saveEdit } from './saveEdit';

const LABELS: Record<EntryStatus, string> = {
  want: messages.startReading,
  reading: messages.continueReading,
  finished: messages.readAgain,
  dropped: messages.resumeReading,
};

/** Returns the id of the book's entry in progress, starting or resuming one if there is none. */
async function ensureReadingEntry(logStore: LogStore, book: BookSummary): Promise<string> {
  const entry = logStore.getLatestEntry(book.id);
  if (entry?.status === 'reading') return entry.id;
  if (entry?.status !== 'dropped') return logStore.startReading(book);
  await logStore.setStatus(entry.id, 'reading');
  return entry.id;
}

interface ReadingButtonProps extends Pick<ButtonProps, 'grow' | 'variant'> {
  book: BookSummary;
}

/** Starts, continues, resumes or re-reads `book`, and opens its entry. */
export const ReadingButton = observer(function ReadingButton({
  book,
  ...buttonProps
}: ReadingButtonProps): ReactElement {
  const requireReader = useRequireReader();
  const status = useReader()?.logStore.getLatestEntry(book.id)?.status ?? 'want';

  function openReadingEntry(): void {
    requireReader(({ logStore }) =>
      saveEdit(() => ensureReadingEntry(logStore, book).then(openEntry)),
    );
  }

  return <Button label={LABELS[status]} onPress={openReadingEntry} {...buttonProps} />;
});
