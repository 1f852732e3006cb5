import type { ChallengeLength, ChallengeRun } from '@reading-habit/core/challenges/contract';
import {
  evaluateRun,
  getAwardCode,
  getEndDate,
  getStartDate,
} from '@reading-habit/core/challenges/rules';
import { toLocalDate, type LocalDate } from '@reading-habit/core/dates';
import { ApiError } from '@reading-habit/core/errors';
import { lockUser } from '../accounts/queries';
import type { UserRow } from '../accounts/tables';
import { createId } from '../db/ids';
import { prepareQuery } from '../db/preparedQuery';
import { awardBadge, awardPoints } from '../rewards/ledger';
import type { Transaction } from '../transaction';
import { findActiveRun, getRun, listCountedDates, listRunsEndingFrom } from './queries';
import type { ChallengeRunRow } from './tables';

export type RunOwner = Pick<UserRow, 'id' | 'timeZone'>;

const updateRunRow = prepareQuery((db, row: Omit<ChallengeRunRow, 'userId'>) =>
  db
    .updateTable('challengeRuns')
    .set({ status: row.status, loggedDates: row.loggedDates, completedAt: row.completedAt })
    .where('id', '=', row.id),
);

// Assigning `status`, even unchanged, would make SQLite rewrite two partial indexes.
const updateLoggedDates = prepareQuery((db, row: Pick<ChallengeRunRow, 'id' | 'loggedDates'>) =>
  db.updateTable('challengeRuns').set({ loggedDates: row.loggedDates }).where('id', '=', row.id),
);

function publishChange(tx: Transaction, userId: string, runId: string): void {
  tx.publish(`user:${userId}`, { type: 'challenge.changed', runId });
}

async function updateRun(
  tx: Transaction,
  userId: string,
  storedRun: ChallengeRun,
  run: ChallengeRun,
): Promise<ChallengeRun> {
  const updateRow = run.status === storedRun.status ? updateLoggedDates : updateRunRow;
  await updateRow(tx.db, { ...run, loggedDates: JSON.stringify(run.loggedDates) });
  publishChange(tx, userId, run.id);
  return run;
}

/** Stores the result of `evaluateRun` if it differs, and awards a completion. `owner` must be locked. */
export async function reconcileRun(
  tx: Transaction,
  owner: RunOwner,
  storedRun: ChallengeRun,
  countedDates: LocalDate[],
): Promise<ChallengeRun> {
  const run = evaluateRun(storedRun, new Set(countedDates), toLocalDate(tx.now, owner.timeZone));
  const isUnchanged =
    run.status === storedRun.status && run.loggedDates.join() === storedRun.loggedDates.join();
  if (isUnchanged) return storedRun;
  if (run.status !== 'completed') return updateRun(tx, owner.id, storedRun, run);

  const awardCode = getAwardCode(run.length);
  await awardPoints(tx, { userId: owner.id, reason: awardCode, source: run.id });
  await awardBadge(tx, owner.id, awardCode);
  return updateRun(tx, owner.id, storedRun, { ...run, completedAt: tx.now });
}

async function refreshRun(
  tx: Transaction,
  owner: RunOwner,
  run: ChallengeRun,
): Promise<ChallengeRun> {
  return reconcileRun(tx, owner, run, await listCountedDates(tx.db, owner.id, run));
}

/** A session that was logged earlier on the start date counts for the new run. */
export async function startRun(
  tx: Transaction,
  userId: string,
  length: ChallengeLength,
): Promise<ChallengeRun> {
  const owner = await lockUser(tx, userId);
  // The active run may have expired since `failExpiredRunsJob` last ran.
  const activeRun = await findActiveRun(tx.db, userId);
  if (activeRun && (await refreshRun(tx, owner, activeRun)).status === 'active') {
    throw new ApiError('challenge_active', `Challenge run "${activeRun.id}" is still active`);
  }

  const today = toLocalDate(tx.now, owner.timeZone);
  const startDate = getStartDate(await listRunsEndingFrom(tx.db, userId, today), today);
  const run: ChallengeRun = {
    id: createId(),
    length,
    status: 'active',
    startDate,
    endDate: getEndDate(startDate, length),
    loggedDates: [],
    createdAt: tx.now,
    completedAt: null,
  };
  await tx.db
    .insertInto('challengeRuns')
    .values({ ...run, userId, loggedDates: '[]' })
    .execute();
  publishChange(tx, userId, run.id);
  return refreshRun(tx, owner, run);
}

/** Idempotent. */
export async function abandonRun(
  tx: Transaction,
  userId: string,
  runId: string,
): Promise<ChallengeRun> {
  const owner = await lockUser(tx, userId);
  const run = await refreshRun(tx, owner, await getRun(tx.db, userId, runId));
  if (run.status === 'abandoned') return run;
  if (run.status !== 'active') {
    throw new ApiError('challenge_ended', `Challenge run "${runId}" has status "${run.status}"`);
  }
  return updateRun(tx, userId, run, { ...run, status: 'abandoned' });
}
