import type { Post } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { useApiMutation } from '../../services/useApiMutation';
import { ActionMenu } from '../../ui/ActionMenu';
import { useConfirm } from '../../ui/confirm';
import { showToast } from '../../ui/toast';
import { createDeletionCallbacks } from './deletionCallbacks';
import { messages } from './messages';
import { removeListedPost } from './postCache';

interface PostMenuProps {
  post: Post;
  onDeleted?: () => void;
}

export function PostMenu({ post, onDeleted }: PostMenuProps): ReactElement | null {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isOwnPost = useAccount()?.id === post.author.id;
  const deletePost = useApiMutation(
    'deletePost',
    createDeletionCallbacks(() => {
      removeListedPost(queryClient, post.id);
      showToast(messages.deleted);
      onDeleted?.();
    }),
  );

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({ ...messages.deleteConfirmation, destructive: true });
    if (isConfirmed) deletePost.mutate({ postId: post.id });
  }

  if (!isOwnPost) return null;
  return (
    <ActionMenu
      label={messages.options}
      actions={[
        { label: messages.delete, icon: Trash, destructive: true, onPress: requestDeletion },
      ]}
    />
  );
}
