import type { Author } from '@reading-habit/core/accounts/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { useRequireReader } from '../auth/useRequireReader';
import { messages } from './messages';
import { useFollow } from './useFollow';

interface AppearanceProps {
  /** A filled button, in place of the text button that rows use. */
  prominent?: boolean;
  /** Omits the button for a reader who is followed already. Once pressed, it stays. */
  hideIfFollowed?: boolean;
}

/** Renders nothing for the signed-in reader and for a deleted one. */
export function FollowButton({
  author,
  ...props
}: AppearanceProps & { author: Author }): ReactElement | null {
  const accountId = useAccount()?.id;
  if (author.id === null || author.id === accountId) return null;
  // The key keeps a recycled row from showing another reader's pending request.
  return <FollowToggle key={author.id} userId={author.id} nickname={author.nickname} {...props} />;
}

interface FollowToggleProps extends AppearanceProps {
  userId: string;
  nickname: string;
}

function FollowToggle({
  userId,
  nickname,
  prominent,
  hideIfFollowed,
}: FollowToggleProps): ReactElement | null {
  const requireReader = useRequireReader();
  const { isFollowing, toggleFollow } = useFollow(userId);
  const [wasPressed, setWasPressed] = useState(false);
  if (hideIfFollowed && isFollowing && !wasPressed) return null;

  const filledVariant = isFollowing ? 'quiet' : 'primary';
  const textVariant = isFollowing ? 'muted' : 'text';
  return (
    <Button
      variant={prominent ? filledVariant : textVariant}
      icon={prominent && isFollowing ? Check : undefined}
      label={isFollowing ? messages.following : messages.follow}
      aria-label={isFollowing ? messages.followingLabel(nickname) : messages.followLabel(nickname)}
      onPress={() => {
        setWasPressed(true);
        requireReader(toggleFollow);
      }}
    />
  );
}
