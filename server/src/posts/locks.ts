import { createNotFoundError } from '@reading-habit/core/errors';
import { prepareQuery } from '../db/preparedQuery';
import { lockUnsuspendedUser } from '../readers/locks';
import type { Transaction } from '../transaction';
import { isPostVisible } from './queries';
import type { CommentRow, PostRow } from './tables';

export interface LockedComment {
  post: PostRow;
  comment: CommentRow;
}

// A no-op update, because SQLite has no SELECT FOR UPDATE.
const lockPostRow = prepareQuery((db, params: { postId: string }) =>
  db
    .updateTable('posts')
    .set((eb) => ({ likeCount: eb.ref('likeCount') }))
    .where('id', '=', params.postId)
    .returningAll(),
);

const selectCommentRow = prepareQuery((db, params: { commentId: string }) =>
  db.selectFrom('comments').selectAll().where('id', '=', params.commentId),
);

/** Serialises the writes to a post, its comments and its likes. */
export async function lockPost(tx: Transaction, postId: string): Promise<PostRow | undefined> {
  const [post] = await lockPostRow(tx.db, { postId });
  return post;
}

/** Locks the reader and then the post. Throws `not_found` unless the reader may see the post. */
export async function lockVisiblePost(
  tx: Transaction,
  userId: string,
  postId: string,
): Promise<PostRow> {
  await lockUnsuspendedUser(tx, userId);
  const post = await lockPost(tx, postId);
  if (!post || !(await isPostVisible(tx.db, { postId, viewerId: userId }))) {
    throw createNotFoundError('post', postId);
  }
  return post;
}

/** Locks the comment's post, and returns both rows as they are under that lock. */
export async function lockComment(
  tx: Transaction,
  commentId: string,
): Promise<LockedComment | undefined> {
  const [unlockedComment] = await selectCommentRow(tx.db, { commentId });
  if (!unlockedComment) return undefined;
  const post = await lockPost(tx, unlockedComment.postId);
  const [comment] = await selectCommentRow(tx.db, { commentId });
  return post && comment && { post, comment };
}
