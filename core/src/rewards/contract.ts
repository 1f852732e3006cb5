import * as v from 'valibot';
import { timestampSchema } from '../schemas';
import { BADGE_CODES, type BadgeCode, type PointReason } from './rules';

export const earnedBadgeSchema = v.object({
  code: v.picklist(BADGE_CODES),
  earnedAt: timestampSchema,
});
export type EarnedBadge = v.InferOutput<typeof earnedBadgeSchema>;

/** Published on the earning reader's user topic. */
export type RewardEvent =
  | { type: 'points.awarded'; reason: PointReason; amount: number; totalPoints: number }
  | { type: 'badge.awarded'; code: BadgeCode };
