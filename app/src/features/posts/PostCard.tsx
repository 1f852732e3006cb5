import type { Post } from '@reading-habit/core/posts/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { formatRelativeTime } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { joinDetails } from '../books/bookText';
import { FollowButton } from '../follows/FollowButton';
import { AuthorLink } from '../readers/AuthorLink';
import { LinkedBook } from './LinkedBook';
import { messages } from './messages';
import { openPost } from './navigation';
import { PhotoGrid } from './PhotoGrid';
import { PostMenu } from './PostMenu';
import { PostReactions } from './PostReactions';

const PREVIEW_LINE_COUNT = 7;

interface PostCardProps {
  post: Post;
  /** Shows the whole text. Otherwise the text is a preview that opens the post. */
  isExpanded?: boolean;
  /** Defaults to opening the post. */
  onPressComments?: () => void;
  onDeleted?: () => void;
}

/** Lists recycle cards, so the parts that hold state are keyed by the post's id. */
export const PostCard = memo(function PostCard({
  post,
  isExpanded,
  onPressComments = () => openPost(post.id),
  onDeleted,
}: PostCardProps): ReactElement {
  return (
    <Card role="article">
      <Row gap="md">
        <AuthorLink author={post.author}>
          <Text variant="caption" color="muted">
            {joinDetails([messages.types[post.type], formatRelativeTime(post.createdAt)])}
          </Text>
        </AuthorLink>
        <FollowButton author={post.author} />
      </Row>
      {post.hidden && <Banner tone="accent" icon={EyeOff} message={messages.hidden} />}
      {isExpanded ? (
        <Text selectable variant="prose">
          {post.text}
        </Text>
      ) : (
        <Touchable
          accessibilityHint={messages.openPostHint}
          onPress={() => openPost(post.id)}
          style={styles.preview}
        >
          <Text variant="prose" numberOfLines={PREVIEW_LINE_COUNT}>
            {post.text}
          </Text>
        </Touchable>
      )}
      <PhotoGrid key={post.id} photos={post.photos} />
      <LinkedBook post={post} />
      <Row key={`${post.id}:footer`} justify="space-between" style={styles.footer}>
        <PostReactions post={post} onPressComments={onPressComments} />
        <PostMenu post={post} onDeleted={onDeleted} />
      </Row>
    </Card>
  );
});

// The negative margins align the content, not its larger touch targets, with the rest of the card.
const styles = StyleSheet.create({
  preview: { marginVertical: -spacing.md, paddingVertical: spacing.md },
  footer: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
