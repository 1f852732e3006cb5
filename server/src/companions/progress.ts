import { getCurrentStepIndex } from '@reading-habit/core/companions/rules';
import { getPrivateCopyId } from '@reading-habit/core/privateBooks/rules';
import { getStepStatus } from '@reading-habit/core/roadmaps/rules';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import { selectSteps, type StepRow } from '../roadmaps/queries';

export interface Membership {
  /** The companion's user id. */
  id: string;
  /** When they joined. */
  createdAt: number;
}

interface EntryRow {
  userId: string;
  bookId: string;
  status: string;
  updatedAt: number;
}

/** A companion logs a private book under the id of their own copy. */
function getLoggedBookId(step: StepRow, userId: string): string {
  return step.ownerId === null ? step.id : getPrivateCopyId(step.id, userId);
}

async function listEntries(db: Db, steps: StepRow[], userIds: string[]): Promise<EntryRow[]> {
  const query = db
    .selectFrom('logEntries')
    .select(['userId', 'bookId', 'status', 'updatedAt'])
    .where('deleted', '=', 0);
  const catalogueIds = steps.filter(({ ownerId }) => ownerId === null).map(({ id }) => id);
  const privateCopyIds = steps
    .filter(({ ownerId }) => ownerId !== null)
    .flatMap((step) => userIds.map((userId) => getLoggedBookId(step, userId)));
  const results = await Promise.all([
    queryInChunks(catalogueIds, (chunk) =>
      query.where('bookId', 'in', chunk).where('userId', 'in', userIds).execute(),
    ),
    queryInChunks(privateCopyIds, (chunk) => query.where('bookId', 'in', chunk).execute()),
  ]);
  return results.flat();
}

/**
 * For a book added after the companion joined, only later log edits count. Otherwise a publisher
 * could read their companions' history by putting books into the roadmap.
 */
function isEntryShared(entry: EntryRow, step: StepRow, membership: Membership): boolean {
  if (entry.bookId !== getLoggedBookId(step, membership.id)) return false;
  return step.addedAt <= Math.max(membership.createdAt, entry.updatedAt);
}

/** Loads the logs of a non-empty page of companions, and returns a function that gives one's step. */
export async function loadStepIndexes(
  db: Db,
  roadmapId: string,
  memberships: Membership[],
): Promise<(membership: Membership) => number | null> {
  const steps = await selectSteps(db, { roadmapId });
  const userIds = memberships.map(({ id }) => id);
  const allEntries = await listEntries(db, steps, userIds);
  return (membership) => {
    const entries = allEntries.filter(({ userId }) => userId === membership.id);
    return getCurrentStepIndex(
      steps.map((step) => ({
        status: getStepStatus(entries.filter((entry) => isEntryShared(entry, step, membership))),
      })),
    );
  };
}
