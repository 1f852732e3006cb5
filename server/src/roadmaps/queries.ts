import { createNotFoundError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { Roadmap, Step, TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { calculateCompletionPercent, getStepStatus } from '@reading-habit/core/roadmaps/rules';
import { BOOK_SUMMARY_COLUMNS, toBookSummary, type BookSummaryRow } from '../books/queries';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { RoadmapRow, RoadmapStepRow } from './tables';

/** Names a roadmap together with its owner, so that no query can reach another reader's. */
export interface RoadmapKey {
  roadmapId: string;
  userId: string;
}

/** A step joined with its book. `ownerId` is null for a catalogue book. */
export type StepRow = BookSummaryRow &
  Pick<RoadmapStepRow, 'reason' | 'isRelated' | 'addedAt'> & { ownerId: string | null };

const selectRoadmap = prepareQuery((db, key: RoadmapKey) =>
  db
    .selectFrom('roadmaps')
    .selectAll()
    .where('id', '=', key.roadmapId)
    .where('userId', '=', key.userId),
);

const selectRoadmapPage = prepareQuery((db, params: PageParams & { userId: string }) =>
  db
    .selectFrom('roadmaps')
    .selectAll()
    .where('userId', '=', params.userId)
    .$call(limitToPage('createdAt', 'id', params)),
);

// A cross join fixes the join order on SQLite, so both queries start from the roadmap's steps.
export const selectSteps = prepareQuery((db, key: { roadmapId: string }) =>
  db
    .selectFrom('roadmapSteps')
    .crossJoin('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'ownerId', 'reason', 'isRelated', 'addedAt'])
    .where('roadmapId', '=', key.roadmapId)
    .whereRef('books.id', '=', 'roadmapSteps.bookId')
    .orderBy('position'),
);

const selectStepEntries = prepareQuery((db, key: RoadmapKey) =>
  db
    .selectFrom('roadmapSteps')
    .crossJoin('logEntries')
    .select(['logEntries.bookId', 'logEntries.status'])
    .where('roadmapId', '=', key.roadmapId)
    .whereRef('logEntries.bookId', '=', 'roadmapSteps.bookId')
    .where('logEntries.userId', '=', key.userId)
    .where('logEntries.deleted', '=', 0),
);

export function toStep(row: StepRow): Step {
  const { id, reason, isRelated } = row;
  return { bookId: id, reason, isRelated: isRelated === 1, book: toBookSummary(row) };
}

async function loadRoadmap(db: Db, row: RoadmapRow): Promise<Roadmap> {
  const { id, userId, title, sourceBookId, createdAt, updatedAt } = row;
  const key = { roadmapId: id, userId };
  const [stepRows, entries] = await Promise.all([selectSteps(db, key), selectStepEntries(db, key)]);
  const steps = stepRows.map((stepRow): TrackedStep => ({
    ...toStep(stepRow),
    status: getStepStatus(entries.filter(({ bookId }) => bookId === stepRow.id)),
  }));
  return {
    id,
    title,
    sourceBookId,
    steps,
    completionPercent: calculateCompletionPercent(steps),
    isPublished: row.publishedAt !== null,
    hidden: row.hidden === 1,
    createdAt,
    updatedAt,
  };
}

/** Throws `not_found` unless the user owns the roadmap. */
export async function getRoadmap(db: Db, key: RoadmapKey): Promise<Roadmap> {
  const [row] = await selectRoadmap(db, key);
  if (!row) throw createNotFoundError('roadmap', key.roadmapId);
  return loadRoadmap(db, row);
}

export async function listRoadmaps(
  db: Db,
  userId: string,
  input: PageInput,
): Promise<Page<Roadmap>> {
  const rows = await selectRoadmapPage(db, { userId, ...toPageParams(input) });
  const { items, nextCursor } = toPage(rows, input, (row) => loadRoadmap(db, row));
  return { items: await Promise.all(items), nextCursor };
}
