import type { accountEndpoints } from '@reading-habit/core/accounts/contract';
import { foldNickname, isReservedNickname } from '@reading-habit/core/accounts/rules';
import { ApiError } from '@reading-habit/core/errors';
import { isUniqueViolation } from '../db/errors';
import type { Handlers } from '../http/handler';
import { attachPhotos } from '../photos/queries';
import { indexNickname } from '../readers/search';
import { getAccount, lockUser } from './queries';

function createNicknameTakenError(): ApiError {
  return new ApiError('nickname_taken', 'Nickname already in use');
}

export const accountHandlers: Handlers<typeof accountEndpoints> = {
  getAccount: (context, { viewer }) => getAccount(context.db, viewer.id),

  async updateAccount(context, { input, viewer }) {
    if (input.nickname && isReservedNickname(input.nickname)) throw createNicknameTakenError();
    try {
      return await context.transaction(async (tx) => {
        const user = await lockUser(tx, viewer.id);
        const { nickname, bio, avatarPhotoId, timeZone } = { ...user, ...input };
        if (avatarPhotoId !== user.avatarPhotoId) {
          await attachPhotos(
            tx,
            { targetType: 'avatar', targetId: user.id },
            { ownerId: user.id, photoIds: avatarPhotoId ? [avatarPhotoId] : [] },
          );
        }
        const nicknameKey = nickname && foldNickname(nickname);
        await tx.db
          .updateTable('users')
          .set({ nickname, nicknameKey, bio: bio || null, avatarPhotoId, timeZone })
          .where('id', '=', viewer.id)
          .execute();
        if (input.nickname) await indexNickname(tx, viewer.id, input.nickname);
        return getAccount(tx.db, viewer.id);
      });
    } catch (error) {
      throw isUniqueViolation(error) ? createNicknameTakenError() : error;
    }
  },
};
