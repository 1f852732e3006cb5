import type { Author } from '@reading-habit/core/accounts/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { useRequireReader } from '../auth/useRequireReader';
import { messages } from './messages';
import { useFollow } from './useFollow';

interface FollowButtonProps {
  author: Author;
  /** A filled button, in place of the text button that rows use. */
  prominent?: boolean;
}

/** Renders nothing for the signed-in reader and for a deleted one. */
export function FollowButton({ author, prominent }: FollowButtonProps): ReactElement | null {
  const accountId = useAccount()?.id;
  if (author.id === null || author.id === accountId) return null;
  // The key keeps a recycled row from showing another reader's pending request.
  return (
    <FollowToggle
      key={author.id}
      userId={author.id}
      nickname={author.nickname}
      prominent={prominent}
    />
  );
}

interface FollowToggleProps {
  userId: string;
  nickname: string;
  prominent?: boolean;
}

function FollowToggle({ userId, nickname, prominent }: FollowToggleProps): ReactElement {
  const requireReader = useRequireReader();
  const { isFollowing, toggleFollow } = useFollow(userId);
  const filledVariant = isFollowing ? 'quiet' : 'primary';
  const textVariant = isFollowing ? 'muted' : 'text';
  return (
    <Button
      variant={prominent ? filledVariant : textVariant}
      icon={prominent && isFollowing ? Check : undefined}
      label={isFollowing ? messages.following : messages.follow}
      aria-label={isFollowing ? messages.followingLabel(nickname) : messages.followLabel(nickname)}
      onPress={() => requireReader(toggleFollow)}
    />
  );
}
