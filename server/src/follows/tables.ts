import type { Generated } from 'kysely';

export interface FollowTables {
  follows: {
    /** The follower. */
    userId: string;
    followeeId: string;
    /** 1 while the reverse row exists, which makes the two readers friends. Set on both rows. */
    isMutual: Generated<0 | 1>;
    createdAt: number;
  };
}
