import { hasErrorCode } from '@reading-habit/core/errors';
import { useQueryClient } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, type ReactElement } from 'react';
import { useIsOnline, useReader } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { SignInPrompt } from '../auth/SignInPrompt';
import { messages as thoughtMessages } from '../thoughts/messages';
import { CommentThread } from './comments/CommentThread';
import { GUEST_PROMPT } from './guestPrompt';
import { messages } from './messages';
import { openCommunity } from './navigation';
import { removeListedPost, updateListedPost } from './postCache';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { useLivePost } from './useLivePost';

export function PostScreen({ postId }: { postId: string }): ReactElement {
  if (useReader()) return <PostLoader postId={postId} />;
  return (
    <Screen title={messages.post}>
      <SignInPrompt {...GUEST_PROMPT} />
    </Screen>
  );
}

function PostLoader({ postId }: { postId: string }): ReactElement {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isLive = useLivePost(postId);
  const { data: post, error, refetch } = useApiQuery('getPost', { postId });
  const isUnavailable = hasErrorCode(error, 'not_found');

  // This copy is the most recent, so it replaces the one in the cached lists.
  useEffect(() => {
    if (isUnavailable) removeListedPost(queryClient, postId);
    else if (post) updateListedPost(queryClient, postId, () => post);
  }, [queryClient, postId, post, isUnavailable]);

  function renderFallback(): ReactElement {
    if (isUnavailable) {
      const action = { label: messages.openCommunity, onPress: openCommunity };
      return <EmptyState icon={EyeOff} {...messages.unavailable} action={action} />;
    }
    if (!isOnline) return <ErrorState offline title={messages.offline} onRetry={refetch} />;
    return error ? <ErrorState onRetry={refetch} /> : <PostSkeleton />;
  }

  if (!post || isUnavailable) return <Screen title={messages.post}>{renderFallback()}</Screen>;
  if (post.text !== null) return <CommentThread post={post} isLive={isLive} />;
  return (
    <Screen title={thoughtMessages.wording.post}>
      <PostCard post={post} onPressComments={() => showToast(thoughtMessages.locked.replies)} />
      <Text color="muted" align="center">
        {thoughtMessages.locked.replies}
      </Text>
    </Screen>
  );
}
