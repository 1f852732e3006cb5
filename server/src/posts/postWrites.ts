import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { NewPost, Post } from '@reading-habit/core/posts/contract';
import { lockUser } from '../accounts/queries';
import { findVisibleBook, getVisibleBook } from '../books/queries';
import { getSharedRoadmapRow } from '../companions/sharedRoadmaps';
import { createId } from '../db/ids';
import { publishNotificationsChanged } from '../notifications/writes';
import { attachPhotos, detachPhotos } from '../photos/queries';
import { addToReadAlong, removeFromReadAlong } from '../thoughts/listing';
import { isThoughtRow } from '../thoughts/tables';
import type { Transaction } from '../transaction';
import { isPublic, publishContentEvent } from '../visibility/filter';
import { lockPost } from './locks';
import { getVisiblePost } from './queries';
import type { PostRow } from './tables';

async function resolveBookColumns(
  tx: Transaction,
  userId: string,
  { bookId, sharePrivateBook }: NewPost,
): Promise<Partial<Pick<PostRow, 'bookId' | 'privateBook'>>> {
  if (!bookId) return {};
  if (await findVisibleBook(tx.db, bookId, null)) return { bookId };

  const { title, authors } = await getVisibleBook(tx.db, bookId, userId);
  if (!sharePrivateBook) {
    const message = `Book "${bookId}" is private: set sharePrivateBook to share its title and authors`;
    throw new ApiError('confirmation_required', message);
  }
  return { privateBook: JSON.stringify({ title, authors }) };
}

/** Returns the value of the post's `photos` column. */
async function attachPostPhotos(
  tx: Transaction,
  postId: string,
  uploads: { ownerId: string; photoIds: string[] },
): Promise<string | null> {
  if (uploads.photoIds.length === 0) return null;
  await attachPhotos(tx, { targetType: 'post', targetId: postId }, uploads);
  const photos = await tx.db
    .selectFrom('photos')
    .select(['id', 'width', 'height'])
    .where('id', 'in', uploads.photoIds)
    .orderBy('position')
    .execute();
  return JSON.stringify(photos);
}

export async function findRepeatedPostId(
  tx: Transaction,
  userId: string,
  { idempotencyKey }: Pick<NewPost, 'idempotencyKey'>,
): Promise<string | undefined> {
  if (!idempotencyKey) return undefined;
  const row = await tx.db
    .selectFrom('posts')
    .select('id')
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return row?.id;
}

async function insertPost(tx: Transaction, userId: string, input: NewPost): Promise<string> {
  const { type, text, photoIds, roadmapId, idempotencyKey } = input;
  if (roadmapId) await getSharedRoadmapRow(tx.db, { roadmapId, viewerId: userId });
  const id = createId();
  const bookColumns = await resolveBookColumns(tx, userId, input);
  const photos = await attachPostPhotos(tx, id, { ownerId: userId, photoIds });
  await tx.db
    .insertInto('posts')
    .values({
      id,
      userId,
      idempotencyKey,
      type,
      text,
      isSpoiler: input.isSpoiler ? 1 : 0,
      photos,
      roadmapId,
      ...bookColumns,
      createdAt: tx.now,
    })
    .execute();
  return id;
}

export async function createPost(tx: Transaction, userId: string, input: NewPost): Promise<Post> {
  await lockUser(tx, userId);
  const postId =
    (await findRepeatedPostId(tx, userId, input)) ?? (await insertPost(tx, userId, input));
  return getVisiblePost(tx.db, { postId, viewerId: userId });
}

/** Its comments and likes are deleted by cascade, and its photo files by the next job run. */
export async function deletePostRow(tx: Transaction, post: PostRow): Promise<void> {
  const deletedRow = await tx.db
    .deleteFrom('posts')
    .where('id', '=', post.id)
    .returningAll()
    .executeTakeFirst();
  if (deletedRow && isThoughtRow(deletedRow) && isPublic(deletedRow)) {
    await removeFromReadAlong(tx, deletedRow);
  }
  await detachPhotos(tx, { targetType: 'post', targetId: post.id });
  await publishContentEvent(tx, post, `post:${post.id}`, { type: 'post.removed', postId: post.id });
  publishNotificationsChanged(tx, post.userId);
}

export async function deletePost(tx: Transaction, userId: string, postId: string): Promise<void> {
  const post = await lockPost(tx, postId);
  if (post?.userId !== userId) throw createNotFoundError('post of this account', postId);
  await deletePostRow(tx, post);
}

/** Idempotent. Does nothing if the post was deleted. */
export async function setPostHidden(
  tx: Transaction,
  postId: string,
  isHidden: boolean,
): Promise<void> {
  const hidden = isHidden ? 1 : 0;
  const post = await lockPost(tx, postId);
  if (!post || post.hidden === hidden) return;

  await tx.db.updateTable('posts').set({ hidden }).where('id', '=', postId).execute();
  if (isThoughtRow(post)) {
    if (isHidden) await removeFromReadAlong(tx, post);
    else await addToReadAlong(tx, { ...post, hidden });
  }
  await publishContentEvent(tx, { ...post, hidden: 0 }, `post:${postId}`, {
    type: isHidden ? 'post.removed' : 'post.restored',
    postId,
  });
}
