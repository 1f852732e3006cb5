import type { ProfileReview } from '@reading-habit/core/readers/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { openBook } from '../books/navigation';
import { ReviewDetails } from '../reviews/ReviewDetails';
import { messages } from './messages';

export function ProfileReviewCard({ review }: { review: ProfileReview }): ReactElement {
  return (
    <Card onPress={() => openBook(review.bookId)}>
      <Row gap="md" align="flex-start">
        <BookCover book={review.book} width={52} />
        <Column grow gap="xs" align="flex-start">
          <Text variant="heading">{review.book.title}</Text>
          <ReviewDetails review={review} />
          <Text variant="prose">{review.text}</Text>
          {review.hidden && <Tag tone="accent" icon={EyeOff} label={messages.hiddenReview} />}
        </Column>
      </Row>
    </Card>
  );
}
