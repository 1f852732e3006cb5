import type { Post } from '@reading-habit/core/posts/contract';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useReader } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import type { ListProps } from '../../ui/List';
import { createSignInEmptyState } from '../auth/SignInPrompt';
import { PostCard } from '../posts/PostCard';
import { PostSkeleton } from '../posts/PostSkeleton';
import { GUEST_PROMPT } from './guestPrompt';
import { messages } from './messages';
import { ReadAlongHeader } from './ReadAlongHeader';
import { useLiveThoughts } from './useLiveThoughts';
import { useThoughtSummary } from './useThoughtSummary';

const ROW_PROPS: Pick<ListProps<Post>, 'renderItem' | 'getKey'> = {
  renderItem: (thought) => <PostCard hideBook post={thought} />,
  getKey: (thought) => thought.id,
};

/** A book's live thoughts in the order of the book, or a sign-in prompt for a guest. */
export function useThoughtListProps(
  bookId: string,
  options: { enabled: boolean; initialPercent?: number },
): ListProps<Post> {
  const isGuest = useReader() === null;
  const enabled = options.enabled && !isGuest;
  const [fromPercent, setFromPercent] = useState(options.initialPercent ?? 0);
  const thoughts = useApiList('listThoughts', { bookId, fromPercent }, { enabled });
  const summary = useThoughtSummary(bookId, enabled);
  const reachedPercent = summary?.reachedPercent;
  const isLive = useLiveThoughts(bookId, { enabled, fromPercent, reachedPercent });

  if (isGuest) return { ...ROW_PROPS, items: [], empty: createSignInEmptyState(GUEST_PROMPT) };
  return {
    ...ROW_PROPS,
    ...thoughts,
    header: (
      <ReadAlongHeader
        bookId={bookId}
        summary={summary}
        isLive={isLive}
        fromPercent={fromPercent}
        onChangeFromPercent={setFromPercent}
      />
    ),
    skeleton: <PostSkeleton count={2} />,
    empty: { icon: MessagesSquare, ...messages.empty },
    offlineMessage: messages.offline,
  };
}
