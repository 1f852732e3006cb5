import type { PostComment } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ContentMenu } from '../../moderation/ContentMenu';
import { useConfirmedDeletion } from '../useConfirmedDeletion';
import type { PostWording } from '../wording';
import { removeCachedComment } from './commentCache';

export interface CommentProps {
  comment: PostComment;
  wording: PostWording;
}

export function CommentMenu({ comment, wording }: CommentProps): ReactElement {
  const queryClient = useQueryClient();
  const requestDeletion = useConfirmedDeletion(
    'deleteComment',
    { commentId: comment.id },
    {
      confirmation: wording.comments.deleteConfirmation,
      onDeleted: () => removeCachedComment(queryClient, comment),
    },
  );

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
