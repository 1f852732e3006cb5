import { BOOK_FIELD_DEFAULTS } from '@reading-habit/core/books/fields';
import type { SharedRoadmap } from '@reading-habit/core/companions/contract';
import { createNotFoundError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { getPrivateCopyId } from '@reading-habit/core/privateBooks/rules';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import { NIL as GUEST_ID } from 'uuid';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../accounts/authors';
import { getVisibleBook } from '../books/queries';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import { selectSteps, toStep, type StepRow } from '../roadmaps/queries';
import type { RoadmapRow } from '../roadmaps/tables';
import { selectVisibleCount } from '../visibility/counts';
import { isVisibleTo, type ViewerParams } from '../visibility/filter';

export type RoadmapViewerParams = ViewerParams & { roadmapId: string };

type SharedRoadmapRow = RoadmapRow &
  AuthorRow & { publishedAt: number; joinedAt: number | null; visibleCompanionCount: number };

/** The base of every query that returns a roadmap to someone other than its owner. */
function selectSharedRoadmaps(
  db: Db,
  params: ViewerParams,
): SelectQueryBuilder<Schema, 'roadmaps', SharedRoadmapRow> {
  return db
    .selectFrom('roadmaps')
    .leftJoin('users', 'users.id', 'roadmaps.userId')
    .selectAll('roadmaps')
    .select(AUTHOR_COLUMNS)
    .select(selectVisibleCount('roadmaps.companionCount', params).as('visibleCompanionCount'))
    .select((eb) =>
      eb
        .selectFrom('companions')
        .select('companions.createdAt')
        .whereRef('companions.roadmapId', '=', 'roadmaps.id')
        .where('companions.userId', '=', params.viewerId)
        .as('joinedAt'),
    )
    .where('roadmaps.publishedAt', 'is not', null)
    .where(isVisibleTo('roadmaps', params, 'users.id'))
    .$narrowType<{ publishedAt: NotNull }>();
}

export const selectSharedRoadmap = prepareQuery((db, params: RoadmapViewerParams) =>
  selectSharedRoadmaps(db, params).where('roadmaps.id', '=', params.roadmapId),
);

export const selectJoinedRoadmaps = prepareQuery((db, params: ViewerParams) =>
  selectSharedRoadmaps(db, params)
    .where(
      'roadmaps.id',
      'in',
      db.selectFrom('companions').select('roadmapId').where('userId', '=', params.viewerId),
    )
    .orderBy('joinedAt', 'desc')
    .orderBy('roadmaps.id', 'desc'),
);

// A cross join fixes the join order on SQLite, so the query starts from the book's steps.
const selectBookRoadmapPage = prepareQuery(
  (db, params: ViewerParams & PageParams & { bookId: string }) =>
    db
      .selectFrom('roadmapSteps')
      .crossJoin('roadmaps')
      .select(['roadmaps.id', 'roadmapSteps.publishedAt as createdAt'])
      .whereRef('roadmaps.id', '=', 'roadmapSteps.roadmapId')
      .where('bookId', '=', params.bookId)
      .where('roadmapSteps.publishedAt', 'is not', null)
      .where(isVisibleTo('roadmaps', params))
      .$call(limitToPage('roadmapSteps.publishedAt', 'roadmapId', params))
      .$narrowType<{ createdAt: NotNull }>(),
);

/** A private book's step also loses its reason, which can name the book's subjects or series. */
function toSharedStep(row: StepRow, viewerId: string | null): Step {
  const step = toStep(row);
  if (row.ownerId === null) return step;
  const { title, authors } = step.book;
  const id = getPrivateCopyId(row.id, viewerId ?? GUEST_ID);
  const book = { ...BOOK_FIELD_DEFAULTS, id, title, authors, coverUrl: null };
  return { bookId: id, reason: null, isRelated: false, book };
}

async function loadSharedRoadmap(
  db: Db,
  row: SharedRoadmapRow,
  viewerId: string | null,
): Promise<SharedRoadmap> {
  const stepRows = await selectSteps(db, { roadmapId: row.id });
  return {
    id: row.id,
    title: row.title,
    author: toAuthor(row),
    steps: stepRows.map((stepRow) => toSharedStep(stepRow, viewerId)),
    companionCount: row.visibleCompanionCount,
    isJoined: row.joinedAt !== null,
    hidden: row.hidden === 1,
    publishedAt: row.publishedAt,
  };
}

/** Throws `not_found` unless the roadmap is published and the viewer may see it. */
export async function getSharedRoadmapRow(
  db: Db,
  params: RoadmapViewerParams,
): Promise<SharedRoadmapRow> {
  const [row] = await selectSharedRoadmap(db, params);
  if (!row) throw createNotFoundError('published roadmap', params.roadmapId);
  return row;
}

export async function getSharedRoadmap(
  db: Db,
  params: RoadmapViewerParams,
): Promise<SharedRoadmap> {
  return loadSharedRoadmap(db, await getSharedRoadmapRow(db, params), params.viewerId);
}

export async function listJoinedRoadmaps(db: Db, viewerId: string): Promise<SharedRoadmap[]> {
  const rows = await selectJoinedRoadmaps(db, { viewerId });
  return Promise.all(rows.map((row) => loadSharedRoadmap(db, row, viewerId)));
}

/** Throws `not_found` unless the book is in the catalogue. */
export async function listBookRoadmaps(
  db: Db,
  { bookId, viewerId }: ViewerParams & { bookId: string },
  input: PageInput,
): Promise<Page<SharedRoadmap>> {
  await getVisibleBook(db, bookId, null);
  const idRows = await selectBookRoadmapPage(db, { bookId, viewerId, ...toPageParams(input) });
  const { items, nextCursor } = toPage(idRows, input, ({ id }) =>
    selectSharedRoadmap(db, { roadmapId: id, viewerId }),
  );
  const rows = (await Promise.all(items)).flat();
  const roadmaps = await Promise.all(rows.map((row) => loadSharedRoadmap(db, row, viewerId)));
  return { items: roadmaps, nextCursor };
}
