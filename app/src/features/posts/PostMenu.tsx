import type { Post } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../services/useApiMutation';
import { useConfirm } from '../../ui/confirm';
import { showToast } from '../../ui/toast';
import { ContentMenu } from '../moderation/ContentMenu';
import { createDeletionCallbacks } from './deletionCallbacks';
import { removeListedPost } from './postCache';
import { getPostWording } from './wording';

interface PostMenuProps {
  post: Post;
  onDeleted?: () => void;
}

export function PostMenu({ post, onDeleted }: PostMenuProps): ReactElement {
  const queryClient = useQueryClient();
  const wording = getPostWording(post);
  const confirm = useConfirm();
  const deletePost = useApiMutation(
    'deletePost',
    createDeletionCallbacks(() => {
      removeListedPost(queryClient, post.id);
      showToast(wording.deleted);
      onDeleted?.();
    }),
  );

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({ ...wording.deleteConfirmation, destructive: true });
    if (isConfirmed) deletePost.mutate({ postId: post.id });
  }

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
