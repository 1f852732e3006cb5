import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { idSchema, localDateSchema, timestampSchema } from '../schemas';

export const CHALLENGE_LENGTHS = [30, 90] as const;
export type ChallengeLength = (typeof CHALLENGE_LENGTHS)[number];

const lengthSchema = v.picklist(CHALLENGE_LENGTHS);

/** One reader's attempt at a challenge. */
const challengeRunSchema = v.object({
  id: v.string(),
  /** The number of counted dates that completes the run. */
  length: lengthSchema,
  status: v.picklist(['active', 'completed', 'failed', 'abandoned']),
  startDate: localDateSchema,
  /** The last date that can count. */
  endDate: localDateSchema,
  /** In ascending order. */
  loggedDates: v.array(localDateSchema),
  createdAt: timestampSchema,
  completedAt: v.nullable(timestampSchema),
});
export type ChallengeRun = v.InferOutput<typeof challengeRunSchema>;

/** Published on the owner's user topic. */
export interface ChallengeEvent {
  type: 'challenge.changed';
  runId: string;
}

export const challengeEndpoints = {
  startChallengeRun: {
    summary: 'Join the 30-day or the 90-day challenge',
    method: 'POST',
    path: '/challenge-runs',
    access: 'reader',
    input: v.object({ length: lengthSchema }),
    output: challengeRunSchema,
    status: 201,
    errors: ['challenge_active'],
  },
  listChallengeRuns: {
    summary: "List the reader's challenge runs, newest first",
    method: 'GET',
    path: '/challenge-runs',
    access: 'reader',
    input: v.object(pageInputEntries),
    output: createPageSchema(challengeRunSchema),
  },
  abandonChallengeRun: {
    summary: 'Abandon an active run, which is final',
    method: 'POST',
    path: '/challenge-runs/:runId/abandon',
    access: 'reader',
    input: v.object({ runId: idSchema }),
    output: challengeRunSchema,
    errors: ['not_found', 'challenge_ended'],
  },
} satisfies Endpoints;
