import type { Post } from '@reading-habit/core/posts/contract';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useReader } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import type { ListProps } from '../../ui/List';
import { createSignInEmptyState } from '../auth/SignInPrompt';
import { GUEST_PROMPT } from './guestPrompt';
import { messages } from './messages';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { WritePostButton } from './WritePostButton';

const ROW_PROPS: Pick<ListProps<Post>, 'renderItem' | 'getKey'> = {
  renderItem: (post) => <PostCard hideBook post={post} />,
  getKey: (post) => post.id,
};

/** The posts that link to a book, or a sign-in prompt for a guest. */
export function useBookPostListProps(
  bookId: string,
  { enabled }: { enabled: boolean },
): ListProps<Post> {
  const isGuest = useReader() === null;
  const posts = useApiList('listBookPosts', { bookId }, { enabled: enabled && !isGuest });
  if (isGuest) return { ...ROW_PROPS, items: [], empty: createSignInEmptyState(GUEST_PROMPT) };
  return {
    ...ROW_PROPS,
    ...posts,
    header: <WritePostButton bookId={bookId} />,
    skeleton: <PostSkeleton count={2} />,
    empty: { icon: MessagesSquare, ...messages.emptyBookPosts },
    offlineMessage: messages.offline,
  };
}
