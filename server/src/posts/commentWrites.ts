import { createNotFoundError } from '@reading-habit/core/errors';
import type { NewComment, PostComment } from '@reading-habit/core/posts/contract';
import { createId } from '../db/ids';
import { prepareQuery } from '../db/preparedQuery';
import { notifyPostAuthor, publishNotificationsChanged } from '../notifications/writes';
import { isThoughtRow } from '../thoughts/tables';
import type { Transaction } from '../transaction';
import { isPublic, publishContentEvent } from '../visibility/filter';
import { selectVisibleComments, toComment } from './commentQueries';
import { lockComment, lockVisiblePost, type LockedComment } from './locks';
import { assertPostUnlocked } from './queries';
import type { CommentRow } from './tables';

const incrementCommentCount = prepareQuery((db, params: { postId: string; delta: number }) =>
  db
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '+', params.delta) }))
    .where('id', '=', params.postId),
);

const selectOwnComment = prepareQuery((db, comment: Pick<CommentRow, 'id' | 'userId'>) =>
  selectVisibleComments(db, { viewerId: comment.userId }).where('comments.id', '=', comment.id),
);

const selectRepeatedComment = prepareQuery((db, key: { userId: string; idempotencyKey: string }) =>
  selectVisibleComments(db, { viewerId: key.userId })
    .where('comments.userId', '=', key.userId)
    .where('comments.idempotencyKey', '=', key.idempotencyKey),
);

/** Counts and publishes a comment that has become public. Returns it as its author sees it. */
async function addToThread(
  tx: Transaction,
  { post, comment }: LockedComment,
): Promise<PostComment | undefined> {
  await incrementCommentCount(tx.db, { postId: post.id, delta: 1 });
  const [row] = await selectOwnComment(tx.db, comment);
  if (!row) return undefined;
  const event = { type: 'comment.saved', comment: toComment(row) } as const;
  await publishContentEvent(tx, [post, comment], `post:${post.id}`, event);
  return event.comment;
}

/** The inverse of `addToThread`. `comment` is the row as it was before the change. */
async function removeFromThread(tx: Transaction, { post, comment }: LockedComment): Promise<void> {
  await incrementCommentCount(tx.db, { postId: post.id, delta: -1 });
  const event = { type: 'comment.removed', commentId: comment.id } as const;
  await publishContentEvent(tx, [post, comment], `post:${post.id}`, event);
}

export async function createComment(
  tx: Transaction,
  userId: string,
  { postId, text, idempotencyKey }: NewComment,
): Promise<PostComment> {
  const post = await lockVisiblePost(tx, userId, postId);
  if (isThoughtRow(post)) await assertPostUnlocked(tx.db, { postId, viewerId: userId });
  if (idempotencyKey) {
    const [repeatedRow] = await selectRepeatedComment(tx.db, { userId, idempotencyKey });
    if (repeatedRow) return toComment(repeatedRow);
  }

  const comment = await tx.db
    .insertInto('comments')
    .values({ id: createId(), postId, userId, idempotencyKey, text, createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const createdComment = await addToThread(tx, { post, comment });
  if (!createdComment) throw new Error(`User ${userId} cannot read their comment ${comment.id}`);
  await notifyPostAuthor(tx, {
    type: isThoughtRow(post) ? 'reply' : 'comment',
    authorId: post.userId,
    actorId: userId,
    commentId: comment.id,
  });
  return createdComment;
}

export async function deleteCommentRow(tx: Transaction, locked: LockedComment): Promise<void> {
  await tx.db.deleteFrom('comments').where('id', '=', locked.comment.id).execute();
  if (isPublic(locked.comment)) await removeFromThread(tx, locked);
  publishNotificationsChanged(tx, locked.post.userId);
}

export async function deleteComment(
  tx: Transaction,
  userId: string,
  commentId: string,
): Promise<void> {
  const locked = await lockComment(tx, commentId);
  if (locked?.comment.userId !== userId) {
    throw createNotFoundError('comment of this account', commentId);
  }
  await deleteCommentRow(tx, locked);
}

/** Idempotent. Does nothing if the comment was deleted. */
export async function setCommentHidden(
  tx: Transaction,
  commentId: string,
  isHidden: boolean,
): Promise<void> {
  const hidden = isHidden ? 1 : 0;
  const locked = await lockComment(tx, commentId);
  if (!locked || locked.comment.hidden === hidden) return;

  await tx.db.updateTable('comments').set({ hidden }).where('id', '=', commentId).execute();
  if (isHidden) await removeFromThread(tx, locked);
  else await addToThread(tx, { post: locked.post, comment: { ...locked.comment, hidden } });
  publishNotificationsChanged(tx, locked.post.userId);
}
