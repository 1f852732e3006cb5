import { hasErrorCode } from '@reading-habit/core/errors';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { openSearch } from '../search/navigation';
import { HERO_COVER_WIDTH } from './BookHero';
import { messages } from './messages';

interface BookUnavailableProps {
  error: Error | null;
  onRetry: () => void;
}

/** The unknown-book, offline, error or loading state of a page that has no book to show. */
export function BookUnavailable({ error, onRetry }: BookUnavailableProps): ReactElement {
  const isOnline = useIsOnline();
  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_input')) {
    return (
      <EmptyState
        icon={BookX}
        title={messages.bookNotFound}
        message={messages.bookNotFoundHint}
        action={{ label: messages.searchBooks, onPress: openSearch }}
      />
    );
  }
  if (error || !isOnline) return <ErrorState offline={!isOnline} onRetry={onRetry} />;
  return (
    <SkeletonGroup>
      <Column align="center" gap="lg">
        <Skeleton width={HERO_COVER_WIDTH} height={HERO_COVER_WIDTH * 1.5} />
        <Skeleton width="60%" height={32} />
        <Skeleton width="45%" />
        <Skeleton height={48} />
        <Skeleton height={48} />
      </Column>
    </SkeletonGroup>
  );
}
