import { DAY_MS, HOUR_MS } from '@reading-habit/core/dates';
import { PHOTO_VARIANTS } from '@reading-habit/core/photos/rules';
import type { Context } from '../context';
import type { Job } from '../jobs/job';
import type { Transaction } from '../transaction';
import { getPhotoFileName } from './fileNames';

const BATCH_SIZE = 100;

/** Clears `ownerId`, so that no request can attach a photo while its files are being deleted. */
async function claimExpiredPhotos(tx: Transaction): Promise<string[]> {
  const batchQuery = tx.db
    .selectFrom('photos')
    .select('id')
    .where('expiresAt', '<=', tx.now)
    .where('id', 'not in', tx.db.selectFrom('reportedPhotos').select('photoId'))
    .limit(BATCH_SIZE);
  const rows = await tx.db
    .updateTable('photos')
    .set({ ownerId: null })
    .where('id', 'in', batchQuery)
    // PostgreSQL re-evaluates only the outer condition after waiting for a concurrent attach.
    .where('expiresAt', '<=', tx.now)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Deletes the rows last, so that the next run retries after a failure of the store. */
export async function deletePhotos(context: Context, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    for (const variant of PHOTO_VARIANTS) {
      await context.photoStore.deleteFile(getPhotoFileName(photoId, variant));
    }
  }
  await context.transaction((tx) =>
    tx.db.deleteFrom('photos').where('id', 'in', photoIds).execute(),
  );
}

export const deleteExpiredPhotosJob: Job = {
  name: 'deleteExpiredPhotos',
  intervalMs: HOUR_MS,
  async run(context) {
    let photoIds = await context.transaction(claimExpiredPhotos);
    while (photoIds.length > 0) {
      await deletePhotos(context, photoIds);
      photoIds = await context.transaction(claimExpiredPhotos);
    }
  },
};

/** For partial files that no row of `photos` leads to, such as a cover's. */
export const deleteAbandonedFilesJob: Job = {
  name: 'deleteAbandonedFiles',
  intervalMs: DAY_MS,
  async run({ photoStore }) {
    await photoStore.deleteAbandonedFiles?.();
  },
};
