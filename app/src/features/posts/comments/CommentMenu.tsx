import type { PostComment } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAccount } from '../../../services/hooks';
import { useApiMutation } from '../../../services/useApiMutation';
import { ActionMenu, type MenuAction } from '../../../ui/ActionMenu';
import { useConfirm } from '../../../ui/confirm';
import { createDeletionCallbacks } from '../deletionCallbacks';
import { messages } from '../messages';
import { removeCachedComment } from './commentCache';

export function CommentMenu({ comment }: { comment: PostComment }): ReactElement | null {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isOwnComment = useAccount()?.id === comment.author.id;
  const deleteComment = useApiMutation(
    'deleteComment',
    createDeletionCallbacks(() => removeCachedComment(queryClient, comment)),
  );

  const deleteAction: MenuAction = {
    label: messages.comments.delete,
    icon: Trash,
    destructive: true,
    async onPress() {
      if (await confirm({ ...messages.comments.deleteConfirmation, destructive: true })) {
        deleteComment.mutate({ commentId: comment.id });
      }
    },
  };

  if (!isOwnComment) return null;
  return <ActionMenu label={messages.comments.options} actions={[deleteAction]} />;
}
