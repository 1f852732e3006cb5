import type { PostComment } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../../services/useApiMutation';
import { useConfirm } from '../../../ui/confirm';
import { ContentMenu } from '../../moderation/ContentMenu';
import { createDeletionCallbacks } from '../deletionCallbacks';
import { messages } from '../messages';
import { removeCachedComment } from './commentCache';

export function CommentMenu({ comment }: { comment: PostComment }): ReactElement {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const deleteComment = useApiMutation(
    'deleteComment',
    createDeletionCallbacks(() => removeCachedComment(queryClient, comment)),
  );

  async function requestDeletion(): Promise<void> {
    if (await confirm({ ...messages.comments.deleteConfirmation, destructive: true })) {
      deleteComment.mutate({ commentId: comment.id });
    }
  }

  return (
    <ContentMenu
      targetType="comment"
      targetId={comment.id}
      author={comment.author}
      onDelete={requestDeletion}
    />
  );
}
