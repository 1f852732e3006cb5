import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement, ReactNode } from 'react';
import { useAccount } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { messages } from './messages';
import { OwnReviewCard } from './OwnReviewCard';
import { ReviewRow } from './ReviewRow';
import { useLiveReviews } from './useLiveReviews';

interface ReviewListProps {
  bookId: string;
  reviewCount?: number;
  /** The sections that scroll above the reviews. */
  header: ReactNode;
  /** Called on pull to refresh, which also refreshes the reviews. */
  onRefreshHeader: () => void;
}

/** A book's live reviews: the reader's own first, then the others, newest first. */
export function ReviewList({
  bookId,
  reviewCount,
  header,
  onRefreshHeader,
}: ReviewListProps): ReactElement {
  const accountId = useAccount()?.id;
  const reviews = useApiList('listReviews', { bookId });
  const isLive = useLiveReviews(bookId);
  const otherReviews = reviews.items.filter((review) => review.author.id !== accountId);
  const emptyText = reviews.items.length > 0 ? messages.noOtherReviews : messages.noReviews;

  return (
    <List
      {...reviews}
      items={otherReviews}
      renderItem={(review) => <ReviewRow review={review} />}
      getKey={(review) => review.id}
      gap="lg"
      header={
        <>
          {header}
          <ReviewsHeading isLive={isLive} reviewCount={reviewCount} />
          <OwnReviewCard bookId={bookId} />
        </>
      }
      onRefresh={() => {
        onRefreshHeader();
        return reviews.onRefresh();
      }}
      skeleton={
        <SkeletonGroup>
          <Skeleton width="40%" />
          <Skeleton height={20} />
        </SkeletonGroup>
      }
      empty={{ icon: MessageSquareQuote, ...emptyText }}
      offlineMessage={messages.offline}
    />
  );
}

function ReviewsHeading({
  isLive,
  reviewCount,
}: {
  isLive: boolean;
  reviewCount?: number;
}): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Row wrap>
        <Text variant="heading" headingLevel={2}>
          {messages.sectionTitle}
        </Text>
        {isLive && <Tag icon={Radio} label={messages.live} />}
      </Row>
      {reviewCount ? (
        <Text variant="caption" color="muted">
          {messages.reviewCount(reviewCount)}
        </Text>
      ) : null}
    </Row>
  );
}
