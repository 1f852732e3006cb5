import type { Review } from '@reading-habit/core/reviews/contract';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { FollowButton } from '../follows/FollowButton';
import { ContentMenu } from '../moderation/ContentMenu';
import { AuthorLink } from '../readers/AuthorLink';
import { SpoilerCover } from '../spoilers/SpoilerCover';
import { ReviewDetails } from './ReviewDetails';

export function ReviewRow({ review }: { review: Review }): ReactElement {
  const { author } = review;
  return (
    <Column role="article" gap="xs">
      <Row wrap gap="xs">
        <AuthorLink author={author}>
          <ReviewDetails review={review} />
        </AuthorLink>
        <FollowButton author={author} />
        <ContentMenu targetType="review" targetId={review.id} author={author} />
      </Row>
      <SpoilerCover item={review}>
        <Text variant="prose">{review.text}</Text>
      </SpoilerCover>
    </Column>
  );
}
