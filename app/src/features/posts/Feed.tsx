import type { FeedName, Post } from '@reading-habit/core/posts/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { useRef, type ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { Column } from '../../ui/Column';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { AdSlot } from '../ads/AdSlot';
import { hasAdAfterPost } from '../ads/placement';
import { ReaderSuggestions } from '../readerSuggestions/ReaderSuggestions';
import { openSearch } from '../search/navigation';
import { messages } from './messages';
import { openCompose } from './navigation';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

const EMPTY_STATES: Record<FeedName, EmptyStateProps> = {
  all: {
    ...messages.emptyFeed,
    icon: MessagesSquare,
    action: { label: messages.write, onPress: openCompose },
  },
  friends: {
    ...messages.emptyFriendsFeed,
    icon: Users,
    action: { label: messages.findBook, onPress: openSearch },
  },
};

function renderFeedItem(post: Post, index: number): ReactElement {
  return (
    <Column gap="md">
      <PostCard post={post} />
      {hasAdAfterPost(index) && <AdSlot placement="feed" />}
    </Column>
  );
}

export function Feed({ feed }: { feed: FeedName }): ReactElement {
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);
  // A tab stays mounted, so it is regaining focus that reloads a stale feed.
  const posts = useApiList('listPosts', { feed }, { enabled: useIsFocused() });
  const isEmpty = posts.items.length === 0 && !posts.isLoading && !posts.isError;
  return (
    <List
      {...posts}
      ref={listRef}
      renderItem={renderFeedItem}
      getKey={(post) => post.id}
      skeleton={<PostSkeleton count={3} />}
      empty={EMPTY_STATES[feed]}
      footer={feed === 'friends' && isEmpty && <ReaderSuggestions />}
      offlineMessage={messages.offline}
    />
  );
}
