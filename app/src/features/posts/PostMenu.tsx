import type { Post } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { showToast } from '../../ui/toast';
import { ContentMenu } from '../moderation/ContentMenu';
import { removeListedPost } from './postCache';
import { useConfirmedDeletion } from './useConfirmedDeletion';
import { getPostWording } from './wording';

interface PostMenuProps {
  post: Post;
  onDeleted?: () => void;
}

export function PostMenu({ post, onDeleted }: PostMenuProps): ReactElement {
  const queryClient = useQueryClient();
  const wording = getPostWording(post);
  const requestDeletion = useConfirmedDeletion(
    'deletePost',
    { postId: post.id },
    {
      confirmation: wording.deleteConfirmation,
      onDeleted() {
        removeListedPost(queryClient, post.id);
        showToast(wording.deleted);
        onDeleted?.();
      },
    },
  );

  return (
    <ContentMenu
      targetType="post"
      kind={wording.postKind}
      targetId={post.id}
      author={post.author}
      onDelete={requestDeletion}
    />
  );
}
