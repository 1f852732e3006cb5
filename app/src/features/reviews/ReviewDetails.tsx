import type { Review } from '@reading-habit/core/reviews/contract';
import type { ReactElement } from 'react';
import { formatRelativeTime } from '../../ui/format';
import { Row } from '../../ui/Row';
import { StarRating } from '../../ui/StarRating';
import { Text } from '../../ui/Text';

/** A review's rating and age. */
export function ReviewDetails({ review }: { review: Review }): ReactElement {
  return (
    <Row wrap>
      {review.rating !== null && <StarRating value={review.rating} />}
      <Text variant="caption" color="muted">
        {formatRelativeTime(review.createdAt)}
      </Text>
    </Row>
  );
}
