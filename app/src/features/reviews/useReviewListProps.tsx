import type { Review } from '@reading-habit/core/reviews/contract';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Radio from 'lucide-react-native/icons/radio';
import { useAccount } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import type { ListProps } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { messages } from './messages';
import { OwnReviewCard } from './OwnReviewCard';
import { ReviewRow } from './ReviewRow';
import { useLiveReviews } from './useLiveReviews';

/** A book's live reviews: the reader's own first, then the others, newest first. */
export function useReviewListProps(bookId: string, reviewCount?: number): ListProps<Review> {
  const accountId = useAccount()?.id;
  const reviews = useApiList('listReviews', { bookId });
  const isLive = useLiveReviews(bookId);
  const emptyText = reviews.items.length > 0 ? messages.noOtherReviews : messages.noReviews;

  return {
    ...reviews,
    items: reviews.items.filter((review) => review.author.id !== accountId),
    renderItem: (review) => <ReviewRow review={review} />,
    getKey: (review) => review.id,
    gap: 'lg',
    header: (
      <Row wrap>
        <Text variant="heading" headingLevel={2}>
          {reviewCount ? messages.reviewCount(reviewCount) : messages.sectionTitle}
        </Text>
        {isLive && <Tag icon={Radio} label={messages.live} />}
        <OwnReviewCard isInHeader bookId={bookId} />
      </Row>
    ),
    skeleton: (
      <SkeletonGroup>
        <Skeleton width="40%" />
        <Skeleton height={20} />
      </SkeletonGroup>
    ),
    empty: { icon: MessageSquareQuote, ...emptyText },
    offlineMessage: messages.offline,
  };
}
