import type { ChallengeRun } from '@reading-habit/core/challenges/contract';

export interface ChallengeRunRow extends Omit<ChallengeRun, 'loggedDates'> {
  userId: string;
  /** A JSON array of local dates. */
  loggedDates: string;
}

export interface ChallengeTables {
  challengeRuns: ChallengeRunRow;
}
