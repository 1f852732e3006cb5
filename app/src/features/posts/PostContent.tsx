import type { Post } from '@reading-habit/core/posts/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { SpoilerCover } from '../spoilers/SpoilerCover';
import { LockedThought } from '../thoughts/LockedThought';
import { LinkedBook } from './LinkedBook';
import { openPost } from './navigation';
import { PhotoGrid } from './PhotoGrid';
import { getPostWording } from './wording';

const PREVIEW_LINE_COUNT = 7;

export interface PostContentProps {
  post: Post;
  /** Shows the whole text. Otherwise the text is a preview that opens the post. */
  isExpanded?: boolean;
  hideBook?: boolean;
}

/** A post's text, photos and book, or the cover that replaces them. */
export function PostContent({ post, isExpanded, hideBook }: PostContentProps): ReactElement {
  if (post.text === null) return <LockedThought key={post.id} thought={post} />;
  return (
    <>
      <SpoilerCover item={post}>
        {isExpanded ? (
          <Text selectable variant="prose">
            {post.text}
          </Text>
        ) : (
          <Touchable
            accessibilityHint={getPostWording(post).openPostHint}
            onPress={() => openPost(post.id)}
            style={styles.preview}
          >
            <Text variant="prose" numberOfLines={PREVIEW_LINE_COUNT}>
              {post.text}
            </Text>
          </Touchable>
        )}
        <PhotoGrid key={post.id} photos={post.photos} />
      </SpoilerCover>
      {!hideBook && <LinkedBook post={post} />}
    </>
  );
}

// The negative margin aligns the text, not its larger touch target, with the rest of the card.
const styles = StyleSheet.create({
  preview: { marginVertical: -spacing.md, paddingVertical: spacing.md },
});
