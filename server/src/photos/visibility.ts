import { isCurationVisible } from '../curations/queries';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import { isPostVisible } from '../posts/queries';
import { isProfileVisible } from '../readers/profiles';
import { isUnblocked, type ViewerParams } from '../visibility/readers';
import type { PhotoTargetType } from './tables';

const selectPhotoOfActiveOwner = prepareQuery((db, params: ViewerParams & { photoId: string }) =>
  db
    .selectFrom('photos')
    .leftJoin('users', 'users.id', 'photos.ownerId')
    .select(['photos.ownerId', 'photos.targetType', 'photos.targetId'])
    .where('photos.id', '=', params.photoId)
    // A curation's cover has no owner.
    .where((eb) => eb('users.id', 'is not', null).or('photos.targetType', '=', 'curation'))
    .where(isUnblocked('photos.ownerId', params))
    .where('users.deletionRequestedAt', 'is', null),
);

type TargetVisibilityCheck = (
  db: Db,
  targetId: string,
  viewerId: string | null,
) => Promise<boolean>;

/** A photo is served only while its target is visible. A new target type must add its check. */
const TARGET_VISIBILITY_CHECKS: Record<PhotoTargetType, TargetVisibilityCheck> = {
  avatar: (db, userId) => isProfileVisible(db, { userId, viewerId: null }),
  // Like its post, it needs a token. The check has no viewer, so hiding applies to the author too.
  post: async (db, postId, viewerId) =>
    viewerId !== null && isPostVisible(db, { postId, viewerId: null }),
  curation: (db, curationId, viewerId) => isCurationVisible(db, { curationId, viewerId }),
};

/** `viewerId` is undefined for a request with no token. */
export async function isPhotoVisible(db: Db, photoId: string, viewerId?: string): Promise<boolean> {
  const [photo] = await selectPhotoOfActiveOwner(db, { photoId, viewerId: viewerId ?? null });
  if (!photo) return false;
  if (photo.targetType === null || photo.targetId === null) return photo.ownerId === viewerId;
  return TARGET_VISIBILITY_CHECKS[photo.targetType](db, photo.targetId, viewerId ?? null);
}
