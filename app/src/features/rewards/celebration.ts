import type { RewardSummary } from '@reading-habit/core/rewards/contract';
import {
  calculateLevel,
  POINTS_BY_REASON,
  type BadgeCode,
  type PointReason,
} from '@reading-habit/core/rewards/rules';

/** What a reader earned between two summaries. */
export interface Celebration {
  points: number;
  /** The most valuable of the reasons. Null when only a badge was earned. */
  mainReason: PointReason | null;
  /** Null when the level is unchanged. */
  newLevel: number | null;
  badgeCodes: BadgeCode[];
}

export function getAwardCount(summary: RewardSummary | undefined, reason: PointReason): number {
  return summary?.awardCounts.find((total) => total.reason === reason)?.count ?? 0;
}

/** Returns null when `current` holds nothing new. */
export function createCelebration(
  previous: RewardSummary,
  current: RewardSummary,
): Celebration | null {
  const points = Math.max(0, current.points - previous.points);
  const badgeCodes = current.badges
    .map(({ code }) => code)
    .filter((code) => !previous.badges.some((badge) => badge.code === code));
  if (points === 0 && badgeCodes.length === 0) return null;

  const [mainReason = null] = current.awardCounts
    .filter(({ reason, count }) => count > getAwardCount(previous, reason))
    .map(({ reason }) => reason)
    .sort((a, b) => POINTS_BY_REASON[b] - POINTS_BY_REASON[a]);
  const level = calculateLevel(current.points);
  const newLevel = level > calculateLevel(previous.points) ? level : null;
  return { points, mainReason, newLevel, badgeCodes };
}
