import type { Step } from '@reading-habit/core/roadmaps/contract';
import type { StepStatus } from '@reading-habit/core/roadmaps/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

const COVER_WIDTH = 50;
const MAX_FONT_SCALE_WITH_COVER = 1.4;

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
  const details = joinDetails([pageCountText, detail]);
  const hasRoomForCover = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_COVER;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => onPress()}
        style={[styles.body, Boolean(trailing) && styles.bodyBeforeControls]}
      >
        {hasRoomForCover && <BookCover book={book} width={COVER_WIDTH} />}
        <Column grow style={styles.text}>
          <Text variant="heading" numberOfLines={3} style={styles.title}>
            {book.title}
          </Text>
          <Text variant="caption">
            {isRelated && (
              <Text variant="captionStrong" color="action">{`${messages.step.related} · `}</Text>
            )}
            {reason || book.authors.join(', ')}
          </Text>
          <Row wrap style={{ rowGap: 2 }}>
            {details ? (
              <Text variant="caption" color="muted" style={styles.details}>
                {details}
              </Text>
            ) : null}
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
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  bodyBeforeControls: { paddingRight: 0 },
  text: { gap: 2 },
  details: { flexShrink: 1 },
  title: { fontSize: 15, lineHeight: 20 },
});
