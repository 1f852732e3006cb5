import { DAY_MS } from '@reading-habit/core/dates';
import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { Photo } from '@reading-habit/core/photos/contract';
import { getPhotoUrl } from '@reading-habit/core/photos/rules';
import { lockUser } from '../accounts/queries';
import { createId } from '../db/ids';
import type { Transaction } from '../transaction';
import type { PhotoTargetType } from './tables';

export const MAX_UNATTACHED_PHOTOS = 40;
const UNATTACHED_PHOTO_TTL_MS = DAY_MS;

interface PhotoTarget {
  targetType: PhotoTargetType;
  targetId: string;
}

export function toPhoto({ id, width, height }: Pick<Photo, 'id' | 'width' | 'height'>): Photo {
  return { id, url: getPhotoUrl(id), smallUrl: getPhotoUrl(id, 'small'), width, height };
}

export async function insertUnattachedPhoto(
  tx: Transaction,
  ownerId: string,
  { width, height }: Pick<Photo, 'width' | 'height'>,
): Promise<Photo> {
  await lockUser(tx, ownerId);
  const { unattachedCount } = await tx.db
    .selectFrom('photos')
    .select((eb) => eb.fn.countAll<number>().as('unattachedCount'))
    .where('ownerId', '=', ownerId)
    .where('expiresAt', '>', tx.now)
    .executeTakeFirstOrThrow();
  if (unattachedCount >= MAX_UNATTACHED_PHOTOS) {
    const message = `An account holds at most ${MAX_UNATTACHED_PHOTOS} unattached photos`;
    throw new ApiError('limit_exceeded', message);
  }

  const row = {
    id: createId(),
    ownerId,
    width,
    height,
    expiresAt: tx.now + UNATTACHED_PHOTO_TTL_MS,
  };
  await tx.db.insertInto('photos').values(row).execute();
  return toPhoto(row);
}

/** Stops serving the target's photos, which the next job run deletes. Returns their ids. */
export async function detachPhotos(tx: Transaction, target: PhotoTarget): Promise<string[]> {
  const rows = await tx.db
    .updateTable('photos')
    .set({ targetType: null, targetId: null, expiresAt: tx.now })
    .where('targetId', '=', target.targetId)
    .where('targetType', '=', target.targetType)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Replaces the target's photos with `photoIds`, in that order. Each must be on the target already,
 * or be an unattached upload of `ownerId`. The caller has locked the target's row.
 */
export async function attachPhotos(
  tx: Transaction,
  target: PhotoTarget,
  { ownerId, photoIds }: { ownerId: string; photoIds: string[] },
): Promise<void> {
  const previousPhotoIds = await detachPhotos(tx, target);
  for (const [position, photoId] of photoIds.entries()) {
    let update = tx.db
      .updateTable('photos')
      .set({ ...target, position, expiresAt: null })
      .where('id', '=', photoId)
      .where('targetType', 'is', null);
    if (!previousPhotoIds.includes(photoId)) update = update.where('ownerId', '=', ownerId);

    const attachedRow = await update.returning('id').executeTakeFirst();
    if (!attachedRow) throw createNotFoundError('unattached photo of this account', photoId);
  }
}
