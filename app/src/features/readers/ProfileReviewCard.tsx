import type { ProfileReview } from '@reading-habit/core/readers/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { openBook } from '../books/navigation';
import { ReviewDetails } from '../reviews/ReviewDetails';
import { SpoilerCover } from '../spoilers/SpoilerCover';
import { messages } from './messages';

export function ProfileReviewCard({ review }: { review: ProfileReview }): ReactElement {
  return (
    <Card>
      <Touchable onPress={() => openBook(review.bookId)}>
        <Row gap="md">
          <BookCover book={review.book} width={52} />
          <Column grow gap="xs" align="flex-start">
            <Text variant="heading" numberOfLines={2}>
              {review.book.title}
            </Text>
            <ReviewDetails review={review} />
            {review.hidden && <Tag tone="accent" icon={EyeOff} label={messages.hiddenReview} />}
          </Column>
        </Row>
      </Touchable>
      <SpoilerCover item={review}>
        <Text variant="prose">{review.text}</Text>
      </SpoilerCover>
    </Card>
  );
}
