import { isProfileVisible } from '../../readers/profiles';
import type { TargetAdapter } from './adapter';

export const profileTarget: TargetAdapter = {
  async findContent(db, userId) {
    const user = await db
      .selectFrom('users')
      .select(['nickname', 'bio', 'avatarPhotoId'])
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!user) return undefined;

    const photos = await db
      .selectFrom('photos')
      .select(['id', 'width', 'height'])
      .where('id', '=', user.avatarPhotoId)
      .execute();
    const text = [user.nickname, user.bio].filter((line) => line !== null).join('\n');
    return { authorId: userId, context: null, snapshot: { text, rating: null, photos } };
  },

  isVisible: (db, userId, viewerId) => isProfileVisible(db, { userId, viewerId }),

  listByAuthor: async (_db, userId) => [{ id: userId }],

  async setHidden(tx, userId, isHidden) {
    await tx.db
      .updateTable('users')
      .set({ profileHidden: isHidden ? 1 : 0 })
      .where('id', '=', userId)
      .execute();
  },
};
