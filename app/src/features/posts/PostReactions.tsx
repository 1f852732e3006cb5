import type { Post } from '@reading-habit/core/posts/contract';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { playSelectionHaptic } from '../../device/haptics';
import { formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { layout, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { messages } from './messages';
import { usePostLike } from './usePostLike';
import { getPostWording } from './wording';

interface PostReactionsProps {
  post: Post;
  onPressComments: () => void;
}

export function PostReactions({ post, onPressComments }: PostReactionsProps): ReactElement {
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  const likeColor = isLiked ? 'accent' : 'muted';
  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={isLiked}
        aria-label={messages.like(likeCount)}
        onPress={() => {
          playSelectionHaptic();
          toggleLike();
        }}
        style={styles.button}
      >
        <Icon icon={Heart} color={likeColor} filled={isLiked} />
        <Text color={likeColor}>{formatNumber(likeCount)}</Text>
      </Touchable>
      <Touchable
        aria-label={getPostWording(post).comments.count(post.commentCount)}
        onPress={onPressComments}
        style={styles.button}
      >
        <Icon icon={MessageCircle} color="muted" />
        <Text color="muted">{formatNumber(post.commentCount)}</Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
});
