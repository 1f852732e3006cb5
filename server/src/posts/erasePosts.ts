import { detachPhotos } from '../photos/queries';
import type { Transaction } from '../transaction';
import { deleteCommentRow } from './commentWrites';
import { lockComment } from './locks';
import { deletePostRow } from './postWrites';

async function deleteContent(tx: Transaction, userId: string): Promise<void> {
  const posts = await tx.db.selectFrom('posts').selectAll().where('userId', '=', userId).execute();
  for (const post of posts) await deletePostRow(tx, post);

  const comments = await tx.db
    .selectFrom('comments')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  for (const { id } of comments) {
    const locked = await lockComment(tx, id);
    if (locked) await deleteCommentRow(tx, locked);
  }
}

async function anonymiseContent(tx: Transaction, userId: string): Promise<void> {
  const anonymousColumns = { userId: null, idempotencyKey: null };
  const posts = await tx.db
    .updateTable('posts')
    .set({ ...anonymousColumns, photos: null })
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  for (const { id } of posts) await detachPhotos(tx, { targetType: 'post', targetId: id });
  await tx.db.updateTable('comments').set(anonymousColumns).where('userId', '=', userId).execute();
}

/**
 * Removes a reader's post photos, and either deletes their posts and comments or leaves them
 * without an author. Idempotent. Call it before deleting the row in `users`.
 */
export async function erasePosts(
  tx: Transaction,
  userId: string,
  mode: 'anonymise' | 'delete',
): Promise<void> {
  if (mode === 'delete') await deleteContent(tx, userId);
  else await anonymiseContent(tx, userId);
}
