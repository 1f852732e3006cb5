import type { Author } from '@reading-habit/core/accounts/contract';
import { DELETED_READER_NICKNAME, NEW_READER_NICKNAME } from '@reading-habit/core/accounts/rules';
import { getPhotoUrl } from '@reading-habit/core/photos/rules';

/** Select these after `leftJoin('users', …)`. With an inner join, SQLite may scan all users first. */
export const AUTHOR_COLUMNS = [
  'users.id as authorId',
  'users.nickname as authorNickname',
  'users.avatarPhotoId as authorAvatarPhotoId',
  'users.profileHidden as authorProfileHidden',
  'users.deletionRequestedAt as authorDeletionRequestedAt',
] as const;

export interface AuthorRow {
  authorId: string | null;
  authorNickname: string | null;
  authorAvatarPhotoId: string | null;
  authorProfileHidden: 0 | 1 | null;
  authorDeletionRequestedAt: number | null;
}

export const DELETED_AUTHOR: Author = {
  id: null,
  nickname: DELETED_READER_NICKNAME,
  avatarUrl: null,
};

export function toAuthor(row: AuthorRow): Author {
  if (row.authorId === null || row.authorDeletionRequestedAt !== null) {
    return DELETED_AUTHOR;
  }
  const avatarPhotoId = row.authorProfileHidden ? null : row.authorAvatarPhotoId;
  return {
    id: row.authorId,
    nickname: row.authorNickname ?? NEW_READER_NICKNAME,
    avatarUrl: avatarPhotoId && getPhotoUrl(avatarPhotoId, 'small'),
  };
}
