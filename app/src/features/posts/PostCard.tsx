import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/tokens';
import { AttachedRoadmap } from '../companions/AttachedRoadmap';
import { FollowButton } from '../follows/FollowButton';
import { AuthorLink } from '../readers/AuthorLink';
import { openPost } from './navigation';
import { PostCaption } from './PostCaption';
import { PostContent, type PostContentProps } from './PostContent';
import { PostMenu } from './PostMenu';
import { PostReactions } from './PostReactions';
import { getPostWording } from './wording';

interface PostCardProps extends PostContentProps {
  /** Defaults to opening the post. */
  onPressComments?: () => void;
  onDeleted?: () => void;
}

/** Lists recycle cards, so the parts that hold state are keyed by the post's id. */
export const PostCard = memo(function PostCard({
  post,
  isExpanded,
  hideBook,
  onPressComments = () => openPost(post.id),
  onDeleted,
}: PostCardProps): ReactElement {
  return (
    <Card role="article">
      <Row wrap gap="md">
        <AuthorLink author={post.author}>
          <PostCaption post={post} />
        </AuthorLink>
        <FollowButton hideIfFollowed author={post.author} />
      </Row>
      {post.hidden && <Banner tone="accent" icon={EyeOff} message={getPostWording(post).hidden} />}
      <PostContent post={post} isExpanded={isExpanded} hideBook={hideBook} />
      {post.roadmapId ? <AttachedRoadmap roadmapId={post.roadmapId} /> : null}
      <Row key={`${post.id}:footer`} justify="space-between" style={styles.footer}>
        <PostReactions post={post} onPressComments={onPressComments} />
        <PostMenu post={post} onDeleted={onDeleted} />
      </Row>
    </Card>
  );
});

// The negative margins align the content, not its larger touch targets, with the rest of the card.
const styles = StyleSheet.create({
  footer: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
