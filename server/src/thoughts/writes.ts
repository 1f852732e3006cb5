import { createNotFoundError } from '@reading-habit/core/errors';
import type { Post } from '@reading-habit/core/posts/contract';
import type { NewThought } from '@reading-habit/core/thoughts/contract';
import { lockUser } from '../accounts/queries';
import { getVisibleBook } from '../books/queries';
import { createId } from '../db/ids';
import { lockVisiblePost } from '../posts/locks';
import { findRepeatedPostId } from '../posts/postWrites';
import { getVisiblePost } from '../posts/queries';
import type { Transaction } from '../transaction';
import { addToReadAlong } from './listing';
import { isThoughtRow, type ThoughtRow } from './tables';

async function insertThought(tx: Transaction, userId: string, input: NewThought): Promise<string> {
  // With no viewer, only a catalogue book is visible.
  await getVisibleBook(tx.db, input.bookId, null);
  const row = await tx.db
    .insertInto('posts')
    .values({ ...input, id: createId(), userId, type: 'thought', createdAt: tx.now })
    .returningAll()
    .$narrowType<Pick<ThoughtRow, 'bookId' | 'percent'>>()
    .executeTakeFirstOrThrow();
  await addToReadAlong(tx, row);
  return row.id;
}

export async function createThought(
  tx: Transaction,
  userId: string,
  input: NewThought,
): Promise<Post> {
  await lockUser(tx, userId);
  const postId =
    (await findRepeatedPostId(tx, userId, input)) ?? (await insertThought(tx, userId, input));
  return getVisiblePost(tx.db, { postId, viewerId: userId });
}

/** Idempotent. */
export async function revealThought(
  tx: Transaction,
  userId: string,
  postId: string,
): Promise<Post> {
  const post = await lockVisiblePost(tx, userId, postId);
  if (!isThoughtRow(post)) throw createNotFoundError('thought', postId);
  await tx.db
    .insertInto('thoughtReveals')
    .values({ userId, postId, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getVisiblePost(tx.db, { postId, viewerId: userId });
}
