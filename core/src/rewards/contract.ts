import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { emptyInputSchema, timestampSchema } from '../schemas';
import { BADGE_CODES, POINT_REASONS, type BadgeCode, type PointReason } from './rules';

export const earnedBadgeSchema = v.object({
  code: v.picklist(BADGE_CODES),
  earnedAt: timestampSchema,
});

const pointReasonSchema = v.picklist(POINT_REASONS);

const pointEventSchema = v.object({
  id: v.string(),
  reason: pointReasonSchema,
  /** What earned it: a session's local date, a book's id or a challenge run's id. */
  source: v.string(),
  /** Null unless `source` is the id of a book that still exists. */
  bookTitle: v.nullable(v.string()),
  amount: v.number(),
  createdAt: timestampSchema,
});
export type PointEvent = v.InferOutput<typeof pointEventSchema>;

const rewardSummarySchema = v.object({
  points: v.number(),
  badges: v.array(earnedBadgeSchema),
  /** The number of awards for each reason that has any. */
  awardCounts: v.array(v.object({ reason: pointReasonSchema, count: v.number() })),
});
export type RewardSummary = v.InferOutput<typeof rewardSummarySchema>;

/** Published on the earning reader's user topic. */
export type RewardEvent =
  | { type: 'points.awarded'; reason: PointReason; amount: number; totalPoints: number }
  | { type: 'badge.awarded'; code: BadgeCode };

export const rewardEndpoints = {
  getRewardSummary: {
    summary: "Get the totals of the reader's awards",
    method: 'GET',
    path: '/me/rewards',
    access: 'reader',
    input: emptyInputSchema,
    output: rewardSummarySchema,
  },
  listPointEvents: {
    summary: "List the reader's point awards, newest first",
    method: 'GET',
    path: '/me/point-events',
    access: 'reader',
    input: v.object(pageInputEntries),
    output: createPageSchema(pointEventSchema),
  },
} satisfies Endpoints;
