import type { BookSummary } from '@reading-habit/core/books/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/Column';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatSubject } from './bookText';
import { messages } from './messages';
import { openSubject } from './navigation';

const MAX_SUBJECT_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 3;

interface BookAboutProps {
  book: BookSummary;
  description?: string | null;
  otherTitles?: string[];
}

export function BookAbout({ book, description, otherTitles = [] }: BookAboutProps): ReactElement {
  return (
    <Column style={styles.section}>
      {description ? <Description text={description} /> : null}
      {book.subjects.length > 0 && (
        <ScrollingRow>
          {book.subjects.slice(0, MAX_SUBJECT_COUNT).map((subject) => (
            <Chip
              key={subject}
              label={formatSubject(subject)}
              onPress={() => openSubject(subject)}
            />
          ))}
        </ScrollingRow>
      )}
      {otherTitles.length > 0 && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {messages.otherTitles(otherTitles)}
        </Text>
      )}
      {book.isbn13 ? (
        <Text selectable variant="caption" color="muted">
          {messages.isbn(book.isbn13)}
        </Text>
      ) : null}
    </Column>
  );
}

function Description({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text>{text}</Text>;
  return (
    <Column>
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button
        variant="text"
        label={isExpanded ? messages.showLess : messages.showMore}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm },
});
