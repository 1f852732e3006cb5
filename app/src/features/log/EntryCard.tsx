import { memo, type ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { StarRating } from '../../ui/StarRating';
import { Text } from '../../ui/Text';
import { joinDetails } from '../books/bookText';
import { formatYearAndLength } from '../books/bookText';
import { BookHeading } from './BookHeading';
import { EntryProgress } from './EntryProgress';
import type { EntryViewProps } from './entryProps';
import { formatEndDate } from './logText';
import { openEntry } from './navigation';

export const EntryCard = memo(function EntryCard({ entry, book }: EntryViewProps): ReactElement {
  const hasProgress = entry.status === 'reading' || entry.status === 'dropped';
  const details = entry.status === 'want' ? formatYearAndLength(book) : '';
  return (
    <Card onPress={() => openEntry(entry.id)}>
      <Row gap="lg">
        <BookCover book={book} width={56} />
        <Column grow gap="sm">
          <BookHeading book={book} variant="heading" numberOfLines={2} />
          {details ? (
            <Text variant="caption" color="muted">
              {details}
            </Text>
          ) : null}
          {hasProgress && <EntryProgress entry={entry} book={book} />}
          {(entry.rating !== null || entry.finishedAt !== null) && (
            <Row wrap>
              {entry.rating !== null && <StarRating value={entry.rating} />}
              {entry.finishedAt !== null && (
                <Text variant="captionStrong" color="action">
                  {formatEndDate(entry.status, entry.finishedAt)}
                </Text>
              )}
            </Row>
          )}
          {entry.tags.length > 0 && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {joinDetails(entry.tags)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
});
