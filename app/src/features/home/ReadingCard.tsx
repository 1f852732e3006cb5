import { memo, type ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useGrowStyle } from '../../ui/useGrowStyle';
import { BookHeading } from '../log/BookHeading';
import { EntryProgress } from '../log/EntryProgress';
import type { EntryEditorProps } from '../log/entryProps';
import { FinishBookButton } from '../log/FinishBookButton';
import { openEntry } from '../log/navigation';
import { UnlockBanner } from '../thoughts/UnlockBanner';
import { TimerButton } from '../timer/TimerButton';
import { messages } from './messages';
import { useOpenQuickLog } from './QuickLogProvider';

const TEXT_MIN_WIDTH = 120;

interface ReadingCardProps extends EntryEditorProps {
  /** Draws the smaller card of a book that is listed under the featured one. */
  isSecondary?: boolean;
}

/** A book in progress, with its timer and quick log. */
export const ReadingCard = memo(function ReadingCard({
  isSecondary,
  ...editorProps
}: ReadingCardProps): ReactElement {
  const { entry, book } = editorProps;
  const isAtEnd = entry.percent === 100 && entry.status === 'reading';
  const openQuickLog = useOpenQuickLog();
  const growStyle = useGrowStyle(TEXT_MIN_WIDTH);

  return (
    <Card>
      <Touchable onPress={() => openEntry(entry.id)}>
        <Row wrap gap="lg" align="stretch">
          <BookCover book={book} width={isSecondary ? 56 : 88} />
          <Column gap="md" style={[growStyle, { justifyContent: 'space-between' }]}>
            {isSecondary ? (
              <BookHeading book={book} variant="heading" numberOfLines={2} />
            ) : (
              <Column gap="xs">
                <Text variant="overline" color="muted">
                  {messages.readingNow}
                </Text>
                <BookHeading book={book} variant="title" numberOfLines={3} />
              </Column>
            )}
            <EntryProgress showThoughts entry={entry} book={book} />
          </Column>
        </Row>
      </Touchable>
      <UnlockBanner bookId={book.id} />
      {isAtEnd && <FinishBookButton {...editorProps} />}
      <ButtonRow>
        <TimerButton
          grow
          variant={isSecondary || isAtEnd ? 'quiet' : 'primary'}
          entryId={entry.id}
        />
        <Button
          grow
          variant="quiet"
          label={messages.logProgress}
          aria-label={isSecondary ? messages.logProgressIn(book.title) : undefined}
          onPress={() => openQuickLog(entry.id)}
        />
      </ButtonRow>
    </Card>
  );
});
