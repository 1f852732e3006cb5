import type { CurationUpdate, NewCuration } from '@reading-habit/core/curations/contract';
import type { CurationStatus } from '@reading-habit/core/curations/rules';
import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import { findVisibleBooks } from '../books/queries';
import { createId } from '../db/ids';
import { attachPhotos, detachPhotos } from '../photos/queries';
import type { Transaction } from '../transaction';

async function replaceBooks(tx: Transaction, curationId: string, bookIds: string[]): Promise<void> {
  const catalogueBooks = await findVisibleBooks(tx.db, bookIds, null);
  for (const [index, bookId] of bookIds.entries()) {
    if (!catalogueBooks.has(bookId)) throw createNotFoundError('catalogue book', bookId);
    if (bookIds.indexOf(bookId) !== index) {
      throw new ApiError('duplicate_book', `Book "${bookId}" is already in the curation`);
    }
  }
  const rows = bookIds.map((bookId, position) => ({ curationId, position, bookId }));
  await tx.db.deleteFrom('curationBooks').where('curationId', '=', curationId).execute();
  await tx.db.insertInto('curationBooks').values(rows).execute();
}

async function replaceCover(
  tx: Transaction,
  curationId: string,
  { editorId, photoId }: { editorId: string; photoId: string | null },
): Promise<void> {
  await attachPhotos(
    tx,
    { targetType: 'curation', targetId: curationId },
    { ownerId: editorId, photoIds: photoId ? [photoId] : [] },
  );
  // A cover has no owner, so that erasing the uploader's account leaves it in place.
  await tx.db.updateTable('photos').set({ ownerId: null }).where('id', '=', photoId).execute();
}

/** Publishing a published curation keeps its date, so an edit does not move it up the list. */
async function setStatus(
  tx: Transaction,
  curationId: string,
  status: CurationStatus,
): Promise<void> {
  await tx.db
    .updateTable('curations')
    .set((eb) => ({
      publishedAt: status === 'draft' ? null : eb.fn.coalesce('publishedAt', eb.val(tx.now)),
    }))
    .where('id', '=', curationId)
    .execute();
}

export async function updateCuration(
  tx: Transaction,
  editorId: string,
  { curationId, title, note, coverPhotoId, bookIds, status }: CurationUpdate,
): Promise<void> {
  // Runs first, because it locks the curation against other editors.
  await tx.db
    .updateTable('curations')
    .set({ title, note, coverPhotoId, updatedAt: tx.now })
    .where('id', '=', curationId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('curation', curationId));
  if (bookIds) await replaceBooks(tx, curationId, bookIds);
  if (status) await setStatus(tx, curationId, status);
  if (coverPhotoId !== undefined) {
    await replaceCover(tx, curationId, { editorId, photoId: coverPhotoId });
  }
}

/** Returns the curation's id. A known `idempotencyKey` overwrites the curation that it created. */
export async function createCuration(
  tx: Transaction,
  editorId: string,
  { idempotencyKey, ...content }: NewCuration,
): Promise<string> {
  const { title, note } = content;
  const timestamps = { createdAt: tx.now, updatedAt: tx.now };
  const { id } = await tx.db
    .insertInto('curations')
    .values({ id: createId(), editorId, idempotencyKey, title, note, ...timestamps })
    .onConflict((conflict) =>
      conflict.columns(['editorId', 'idempotencyKey']).doUpdateSet({ title }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await updateCuration(tx, editorId, { ...content, curationId: id });
  return id;
}

export async function deleteCuration(tx: Transaction, curationId: string): Promise<void> {
  await tx.db.deleteFrom('curations').where('id', '=', curationId).execute();
  await detachPhotos(tx, { targetType: 'curation', targetId: curationId });
}
