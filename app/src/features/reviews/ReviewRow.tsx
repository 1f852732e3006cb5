import type { Review } from '@reading-habit/core/reviews/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Column } from '../../ui/Column';
import { formatRelativeTime } from '../../ui/format';
import { Row } from '../../ui/Row';
import { StarRating } from '../../ui/StarRating';
import { Text } from '../../ui/Text';

export function ReviewRow({ review }: { review: Review }): ReactElement {
  const { nickname, avatarUrl } = review.author;
  return (
    <Row role="article" gap="md" align="flex-start">
      <Avatar nickname={nickname} avatarUrl={avatarUrl} />
      <Column grow>
        <Row align="flex-start">
          <Row wrap style={styles.byline}>
            <Text variant="label">{nickname}</Text>
            {review.rating !== null && <StarRating value={review.rating} />}
          </Row>
          <Text variant="caption" color="muted">
            {formatRelativeTime(review.createdAt)}
          </Text>
        </Row>
        <Text variant="prose">{review.text}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ byline: { flex: 1 } });
