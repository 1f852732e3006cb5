import { hasErrorCode } from '@reading-habit/core/errors';
import type { Profile } from '@reading-habit/core/readers/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useAccount, useIsOnline } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { ContentMenu } from '../moderation/ContentMenu';
import { Badge } from '../rewards/Badge';
import { messages } from './messages';
import { ProfileGate } from './ProfileGate';
import { ProfileHeader } from './ProfileHeader';
import { ProfileReviewCard } from './ProfileReviewCard';
import { ProfileSkeleton } from './skeletons';

export function ProfileScreen({ userId }: { userId: string }): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const query = useApiQuery('getProfile', { userId }, { enabled: account !== null });
  // A cached profile must not outlive a block or a suspension.
  if (!query.data || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title={messages.profile}>
        <ProfileGate>
          <ProfileFallback query={query} />
        </ProfileGate>
      </Screen>
    );
  }

  // The account has the reader's own edits before the cached profile does.
  const profile =
    account?.id === userId && account.nickname
      ? {
          ...query.data,
          nickname: account.nickname,
          bio: account.bio,
          avatarUrl: account.avatarUrl,
        }
      : query.data;
  return (
    <Screen
      hideTitle
      title={profile.nickname}
      actions={<ContentMenu targetType="profile" targetId={userId} author={profile} />}
      onRefresh={() => isOnline && query.refetch()}
    >
      <ProfileSections profile={profile} />
    </Screen>
  );
}

function ProfileFallback({ query }: { query: UseQueryResult<Profile> }): ReactElement {
  const isOnline = useIsOnline();
  if (hasErrorCode(query.error, 'not_found')) {
    return <EmptyState icon={UserRoundX} {...messages.unavailable} />;
  }
  if (query.isLoading) return <ProfileSkeleton />;
  return <ErrorState offline={!isOnline} onRetry={query.refetch} />;
}

function ProfileSections({ profile }: { profile: Profile }): ReactElement {
  const { badges, recentReviews } = profile;
  return (
    <>
      {profile.hidden && <Banner tone="accent" icon={EyeOff} message={messages.hiddenProfile} />}
      <ProfileHeader profile={profile} />
      {badges.length > 0 && (
        <>
          <SectionHeader title={messages.badges} />
          <ScrollingRow gap="lg">
            {badges.map(({ code }) => (
              <Badge key={code} code={code} />
            ))}
          </ScrollingRow>
        </>
      )}
      <SectionHeader title={messages.recentReviews} />
      {recentReviews.length === 0 && <Text color="muted">{messages.noReviews}</Text>}
      {recentReviews.map((review) => (
        <ProfileReviewCard key={review.id} review={review} />
      ))}
    </>
  );
}
