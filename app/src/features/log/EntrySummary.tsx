import { memo, type ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { getCoverLabel } from '../../ui/coverText';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { openBook } from '../books/navigation';
import { BookHeading } from './BookHeading';
import type { EntryEditorProps } from './entryProps';
import { formatEntryDates } from './logText';
import { messages } from './messages';
import { SyncStatus } from './SyncStatus';

const STATUS_TONES = {
  want: 'neutral',
  reading: 'accent',
  finished: 'action',
  dropped: 'neutral',
} as const;

export const EntrySummary = memo(function EntrySummary({
  logStore,
  entry,
  book,
}: EntryEditorProps): ReactElement {
  const dates = formatEntryDates(entry);
  return (
    <Row gap="lg" align="flex-start">
      <Touchable
        role="link"
        aria-label={messages.aboutBook(getCoverLabel(book))}
        onPress={() => openBook(book.id)}
      >
        <BookCover book={book} width={88} />
      </Touchable>
      <Column grow gap="sm">
        <BookHeading book={book} variant="title" headingLevel={1} numberOfLines={4} />
        <Tag label={messages.statuses[entry.status]} tone={STATUS_TONES[entry.status]} />
        {dates ? (
          <Text variant="caption" color="muted">
            {dates}
          </Text>
        ) : null}
        <SyncStatus logStore={logStore} />
      </Column>
    </Row>
  );
});
