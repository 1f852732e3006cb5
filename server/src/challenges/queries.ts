import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import { MIN_COUNTING_MINUTES } from '@reading-habit/core/challenges/streaks';
import type { LocalDate } from '@reading-habit/core/dates';
import { createNotFoundError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { ChallengeRunRow } from './tables';

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

function toRun(row: ChallengeRunRow): ChallengeRun {
  const { id, length, status, startDate, endDate, createdAt, completedAt } = row;
  const loggedDates = JSON.parse(row.loggedDates) as LocalDate[];
  return { id, length, status, startDate, endDate, loggedDates, createdAt, completedAt };
}

const selectRunPage = prepareQuery((db, params: PageParams & { userId: string }) =>
  db
    .selectFrom('challengeRuns')
    .selectAll()
    .where('userId', '=', params.userId)
    .$call(limitToPage('createdAt', 'id', params)),
);

export async function listRuns(
  db: Db,
  userId: string,
  page: PageInput,
): Promise<Page<ChallengeRun>> {
  return toPage(await selectRunPage(db, { userId, ...toPageParams(page) }), page, toRun);
}

export async function getRun(db: Db, userId: string, runId: string): Promise<ChallengeRun> {
  const row = await db
    .selectFrom('challengeRuns')
    .selectAll()
    .where('id', '=', runId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('challenge run', runId));
  return toRun(row);
}

export async function findActiveRun(db: Db, userId: string): Promise<ChallengeRun | undefined> {
  const row = await db
    .selectFrom('challengeRuns')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', sql.lit('active'))
    .executeTakeFirst();
  return row && toRun(row);
}

const selectRunsByEndDate = prepareQuery((db, params: { userId: string; minEndDate: LocalDate }) =>
  db
    .selectFrom('challengeRuns')
    .selectAll()
    .where('userId', '=', params.userId)
    .where('endDate', '>=', params.minEndDate)
    .where('status', '!=', sql.lit('abandoned')),
);

/** Omits abandoned runs. */
export async function listRunsEndingFrom(
  db: Db,
  userId: string,
  minEndDate: LocalDate,
): Promise<ChallengeRun[]> {
  return (await selectRunsByEndDate(db, { userId, minEndDate })).map(toRun);
}

// The SQL form of `isCountingSession`. A partial index matches literals only, not parameters.
const selectCountedDates = prepareQuery((db, params: DateRange & { userId: string }) =>
  db
    .selectFrom('readingSessions')
    .select('date')
    .distinct()
    .where('userId', '=', params.userId)
    .where('date', '>=', params.startDate)
    .where('date', '<=', params.endDate)
    .where('minutes', '>=', sql.lit(MIN_COUNTING_MINUTES))
    .where('isEligible', '=', sql.lit(1))
    .where('deleted', '=', sql.lit(0)),
);

export async function listCountedDates(
  db: Db,
  userId: string,
  range: DateRange,
): Promise<LocalDate[]> {
  return (await selectCountedDates(db, { userId, ...range })).map(({ date }) => date);
}
