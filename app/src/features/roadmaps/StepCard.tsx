import type { Step } from '@reading-habit/core/roadmaps/contract';
import type { StepStatus } from '@reading-habit/core/roadmaps/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BookCover } from '../../ui/BookCover';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radius, spacing, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { joinDetails } from '../books/bookText';
import { messages } from './messages';

const STATUS_TONES: Record<StepStatus, Tone> = {
  planned: 'neutral',
  reading: 'accent',
  done: 'action',
};

interface StepCardProps {
  step: Step;
  onPress: () => void;
  /** Shown as a tag. */
  status?: StepStatus;
  /** Follows the page count, for example with an arrival date. */
  detail?: string;
  /** Controls at the card's end, outside the pressable area. */
  trailing?: ReactNode;
  /** Further content under the text. */
  children?: ReactNode;
}

export function StepCard({
  step: { book, reason, isRelated },
  onPress,
  status,
  detail,
  trailing,
  children,
}: StepCardProps): ReactElement {
  const pageCountText = book.pageCount ? messages.pageCount(book.pageCount) : null;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => onPress()}
        style={[styles.body, Boolean(trailing) && styles.bodyBeforeControls]}
      >
        <BookCover book={book} width={54} />
        <Column grow gap="xs">
          <Text variant="heading" numberOfLines={3} style={styles.title}>
            {book.title}
          </Text>
          <Row wrap style={styles.taggedRow}>
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.details}>
              {book.authors[0]}
            </Text>
            {isRelated && <Tag label={messages.step.related} />}
          </Row>
          {reason ? <Text variant="caption">{reason}</Text> : null}
          <Row wrap style={styles.taggedRow}>
            <Text variant="caption" color="muted" style={styles.details}>
              {joinDetails([pageCountText, detail])}
            </Text>
            {status && <Tag tone={STATUS_TONES[status]} label={messages.step.status[status]} />}
          </Row>
          {children}
        </Column>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
  },
  bodyBeforeControls: { paddingRight: 0 },
  taggedRow: { rowGap: spacing.xs },
  details: { flexShrink: 1 },
  title: { fontSize: 16, lineHeight: 22 },
});
