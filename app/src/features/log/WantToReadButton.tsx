import type { BookSummary } from '@reading-habit/core/books/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { IconButton } from '../../ui/IconButton';
import { useRequireReader } from '../auth/useRequireReader';
import { addToWantList } from './addToWantList';
import { messages } from './messages';
import { openEntry } from './navigation';
import { saveEdit } from './saveEdit';

/** Toggles "Want to read". Once the entry holds progress or sessions, it opens the entry instead. */
export const WantToReadButton = observer(function WantToReadButton({
  book,
}: {
  book: BookSummary;
}): ReactElement {
  const requireReader = useRequireReader();
  const logStore = useReader()?.logStore;
  const entry = logStore?.getLatestEntry(book.id);

  if (!logStore || !entry) {
    return (
      <IconButton
        icon={Bookmark}
        label={messages.wantToRead}
        onPress={() => requireReader((reader) => addToWantList(reader.logStore, book))}
      />
    );
  }
  const hasHistory =
    entry.currentPage > 0 ||
    entry.percent > 0 ||
    entry.rating !== null ||
    entry.tags.length > 0 ||
    logStore.listSessions(entry.id).length > 0 ||
    logStore.listNotes(entry.bookId).length > 0;
  if (entry.status !== 'want' || hasHistory) {
    return (
      <IconButton
        icon={BookmarkCheck}
        color="action"
        label={messages.openInLog}
        onPress={() => openEntry(entry.id)}
      />
    );
  }
  return (
    <IconButton
      icon={Bookmark}
      filled
      color="action"
      label={messages.removeFromWantToRead}
      onPress={() => saveEdit(() => logStore.removeEntry(entry.id))}
    />
  );
});
