import type { LikeState } from '@reading-habit/core/posts/contract';
import { prepareQuery } from '../db/preparedQuery';
import type { Transaction } from '../transaction';
import { selectVisibleCount } from '../visibility/counts';
import { lockVisiblePost } from './locks';
import type { PostViewerParams } from './queries';

interface LikeKey {
  userId: string;
  postId: string;
}

const insertLike = prepareQuery((db, like: LikeKey & { createdAt: number }) =>
  db
    .insertInto('postLikes')
    .values({ postId: like.postId, userId: like.userId, createdAt: like.createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('postId'),
);

const deleteLike = prepareQuery((db, key: LikeKey) =>
  db
    .deleteFrom('postLikes')
    .where('postId', '=', key.postId)
    .where('userId', '=', key.userId)
    .returning('postId'),
);

const incrementLikeCount = prepareQuery((db, params: { postId: string; delta: number }) =>
  db
    .updateTable('posts')
    .set((eb) => ({ likeCount: eb('likeCount', '+', params.delta) }))
    .where('id', '=', params.postId),
);

const selectLikeCount = prepareQuery((db, params: PostViewerParams) =>
  db
    .selectFrom('posts')
    .select(selectVisibleCount('posts.likeCount', params).as('likeCount'))
    .where('id', '=', params.postId),
);

/** Idempotent: the count changes only when a row of `postLikes` is inserted or deleted. */
export async function setPostLike(
  tx: Transaction,
  key: LikeKey,
  isLiked: boolean,
): Promise<LikeState> {
  const post = await lockVisiblePost(tx, key.userId, key.postId);
  const delta = isLiked
    ? (await insertLike(tx.db, { ...key, createdAt: tx.now })).length
    : -(await deleteLike(tx.db, key)).length;
  if (delta !== 0) await incrementLikeCount(tx.db, { postId: post.id, delta });
  const [row] = await selectLikeCount(tx.db, { postId: post.id, viewerId: key.userId });
  return { isLiked, likeCount: row?.likeCount ?? 0 };
}

/** Adds `delta` to the count of each post that the locked user likes. */
export async function incrementLikedPostCounts(
  tx: Transaction,
  userId: string,
  delta: number,
): Promise<void> {
  const likedPostIds = tx.db.selectFrom('postLikes').select('postId').where('userId', '=', userId);
  await tx.db
    .updateTable('posts')
    .set((eb) => ({ likeCount: eb('likeCount', '+', delta) }))
    .where('id', 'in', likedPostIds)
    .execute();
}
