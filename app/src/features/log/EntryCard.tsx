import type { ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { formatLocalDate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { BookHeading } from './BookHeading';
import { EntryProgress } from './EntryProgress';
import type { EntryViewProps } from './entryProps';
import { messages } from './messages';
import { openEntry } from './navigation';

export function EntryCard({ entry, book }: EntryViewProps): ReactElement {
  const hasProgress = entry.status === 'reading' || entry.status === 'dropped';
  return (
    <Card onPress={() => openEntry(entry.id)}>
      <Row gap="lg">
        <BookCover book={book} width={56} />
        <Column grow gap="sm">
          <BookHeading book={book} variant="heading" numberOfLines={2} />
          {hasProgress && <EntryProgress entry={entry} book={book} />}
          {entry.finishedAt !== null && (
            <Text variant="captionStrong" color="action">
              {messages.finishedOn(formatLocalDate(entry.finishedAt))}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
