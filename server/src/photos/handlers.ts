import { createNotFoundError } from '@reading-habit/core/errors';
import type { photoEndpoints } from '@reading-habit/core/photos/contract';
import { PHOTO_VARIANTS } from '@reading-habit/core/photos/rules';
import { createInvalidTokenError } from '../auth/sessions';
import type { Handlers } from '../http/handler';
import { encodePhoto } from './encodePhoto';
import { getPhotoFileName } from './fileNames';
import { deletePhotos } from './jobs';
import { insertUnattachedPhoto } from './queries';
import { isPhotoVisible } from './visibility';

// A photo can be hidden later, so no shared cache may keep it, and a browser only briefly.
const PHOTO_CACHE_CONTROL = 'private, max-age=300';

export const photoHandlers: Handlers<typeof photoEndpoints> = {
  async uploadPhoto(context, { file, viewer }) {
    const { variants, ...dimensions } = await encodePhoto(file);
    // The row is written first, so that the clean-up job finds the files of an interrupted upload.
    const photo = await context.transaction((tx) =>
      insertUnattachedPhoto(tx, viewer.id, dimensions),
    );
    const writeResults = await Promise.allSettled(
      PHOTO_VARIANTS.map((variant) =>
        context.photoStore.writeFile(getPhotoFileName(photo.id, variant), variants[variant]),
      ),
    );
    // An erasure of the account during those writes cannot delete the files that came after it.
    if (!(await isPhotoVisible(context.db, photo.id, viewer.id))) {
      await deletePhotos(context, [photo.id]);
      throw createInvalidTokenError();
    }
    const failedWrite = writeResults.find((result) => result.status === 'rejected');
    if (failedWrite) throw failedWrite.reason;
    return photo;
  },

  async getPhoto(context, { input: { photoId, variant }, viewer }) {
    const isVisible = await isPhotoVisible(context.db, photoId, viewer?.id);
    const body =
      isVisible && (await context.photoStore.readFile(getPhotoFileName(photoId, variant)));
    if (!body) throw createNotFoundError('photo', photoId);
    return { body, cacheControl: PHOTO_CACHE_CONTROL };
  },
};
