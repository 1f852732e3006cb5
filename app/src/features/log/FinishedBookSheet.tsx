import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { RatingRow } from '../records/RatingRow';
import { OwnReviewCard } from '../reviews/OwnReviewCard';
import { NextBookOffer } from '../roadmaps/NextBookOffer';
import { UnlockBanner } from '../thoughts/UnlockBanner';
import type { EntryEditorProps } from './entryProps';
import { formatSessionTotals } from './logText';
import { messages } from './messages';

export const FinishedBookSheet = observer(function FinishedBookSheet({
  logStore,
  entry,
  book,
  onClose,
}: EntryEditorProps & { onClose: () => void }): ReactElement {
  const sessions = logStore.listSessions(entry.id);
  return (
    <Sheet visible title={messages.bookFinished} onClose={onClose}>
      <Column gap="md" align="center">
        <BookCover book={book} width={88} />
        <Column>
          <Text variant="heading" align="center" numberOfLines={3}>
            {book.title}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {sessions.length > 0 ? formatSessionTotals(sessions) : book.authors.join(', ')}
          </Text>
        </Column>
      </Column>
      <RatingRow logStore={logStore} entry={entry} book={book} />
      {!isPrivateBookId(book.id) && <OwnReviewCard bookId={book.id} />}
      <UnlockBanner bookId={book.id} onOpen={onClose} />
      <NextBookOffer logStore={logStore} finishedBookId={book.id} onAccept={onClose} />
    </Sheet>
  );
});
