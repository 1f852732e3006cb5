import type { Role } from '@reading-habit/core/accounts/contract';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    /** Null once deletion is requested, which frees the address. */
    email: string | null;
    nickname: string | null;
    /** `foldNickname(nickname)`, which carries the unique constraint. */
    nicknameKey: string | null;
    bio: string | null;
    avatarPhotoId: string | null;
    /** Set by moderation alone. */
    profileHidden: Generated<0 | 1>;
    role: Generated<Role>;
    timeZone: Generated<string>;
    /** The sum of the user's `pointEvents`. */
    points: Generated<number>;
    /** The highest version given to a row of the user's log. Only `LogWriter` raises it. */
    logVersion: Generated<number>;
    /** The `logVersion` up to which `sweepAwardsJob` has checked the user's awards. */
    sweptLogVersion: Generated<number>;
    createdAt: number;
    suspendedAt: number | null;
    deletionRequestedAt: number | null;
    /** What erasure does with the user's posts and comments. */
    postErasureMode: Generated<'anonymise' | 'delete'>;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
