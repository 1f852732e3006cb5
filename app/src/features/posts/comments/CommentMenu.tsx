import type { PostComment } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../../services/useApiMutation';
import { useConfirm } from '../../../ui/confirm';
import { ContentMenu } from '../../moderation/ContentMenu';
import { createDeletionCallbacks } from '../deletionCallbacks';
import type { PostWording } from '../wording';
import { removeCachedComment } from './commentCache';

export interface CommentProps {
  comment: PostComment;
  wording: PostWording;
}

export function CommentMenu({ comment, wording }: CommentProps): ReactElement {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const deleteComment = useApiMutation(
    'deleteComment',
    createDeletionCallbacks(() => removeCachedComment(queryClient, comment)),
  );

  async function requestDeletion(): Promise<void> {
    if (await confirm({ ...wording.comments.deleteConfirmation, destructive: true })) {
      deleteComment.mutate({ commentId: comment.id });
    }
  }

  return (
    <ContentMenu
      targetType="comment"
      kind={wording.commentKind}
      targetId={comment.id}
      author={comment.author}
      onDelete={requestDeletion}
    />
  );
}
