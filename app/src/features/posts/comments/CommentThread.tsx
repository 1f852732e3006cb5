import type { Post, PostComment } from '@reading-habit/core/posts/contract';
import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { goBack } from '../../../navigation/goBack';
import { useApiList } from '../../../services/useApiList';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Skeleton, SkeletonGroup } from '../../../ui/Skeleton';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { messages } from '../messages';
import { PostCard } from '../PostCard';
import { getPostWording } from '../wording';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

interface CommentThreadProps {
  post: Post;
  isLive: boolean;
}

/** A post above its latest comments, which read oldest first. Earlier pages load at the top. */
export function CommentThread({ post, isLive }: CommentThreadProps): ReactElement {
  const wording = getPostWording(post);
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [sentCommentId, setSentCommentId] = useState<string>();
  const { items, hasMore, isLoadingMore, onLoadMore, ...listState } = useApiList('listComments', {
    postId: post.id,
  });
  const comments = useMemo(() => [...items].reverse(), [items]);

  const listedSentCommentId = items.find(({ id }) => id === sentCommentId)?.id;
  useEffect(() => {
    if (listedSentCommentId) listRef.current?.scrollToEnd();
  }, [listedSentCommentId]);

  function handleSent(commentId: string): void {
    setSentCommentId(commentId);
    // The send button is disabled now, and so has lost the keyboard focus.
    inputRef.current?.focus();
  }

  const header = (
    <>
      <PostCard
        isExpanded
        post={post}
        onPressComments={() => inputRef.current?.focus()}
        onDeleted={goBack}
      />
      <Row>
        <Text variant="heading" headingLevel={2}>
          {wording.comments.title}
        </Text>
        {isLive && <Tag icon={Radio} label={wording.comments.live} />}
      </Row>
      {hasMore && (
        <Button
          variant="text"
          label={wording.comments.showEarlier}
          loading={isLoadingMore}
          onPress={onLoadMore}
        />
      )}
    </>
  );

  return (
    <Screen
      title={wording.post}
      scroll={false}
      footer={
        <CommentComposer
          wording={wording}
          postId={post.id}
          inputRef={inputRef}
          onSent={handleSent}
        />
      }
    >
      <List
        {...listState}
        ref={listRef}
        items={comments}
        renderItem={(comment) => <CommentRow comment={comment} wording={wording} />}
        getKey={(comment) => comment.id}
        gap="lg"
        header={header}
        skeleton={
          <SkeletonGroup>
            <Skeleton width="30%" />
            <Skeleton width="80%" height={20} />
          </SkeletonGroup>
        }
        empty={{ icon: MessageCircle, ...wording.comments.empty }}
        offlineMessage={messages.offline}
      />
    </Screen>
  );
}
