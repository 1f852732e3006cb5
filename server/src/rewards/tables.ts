import type { BadgeCode, PointReason } from '@reading-habit/core/rewards/rules';

export interface RewardTables {
  /** The append-only ledger, unique per user, reason and source. */
  pointEvents: {
    id: string;
    userId: string;
    reason: PointReason;
    source: string;
    amount: number;
    createdAt: number;
  };
  userBadges: { userId: string; badgeCode: BadgeCode; earnedAt: number };
}
