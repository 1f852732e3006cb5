import type { Companion } from '@reading-habit/core/companions/contract';
import { MAX_FEATURED_COMPANIONS } from '@reading-habit/core/companions/rules';
import { ApiError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { sql, type RawBuilder } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../accounts/authors';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import { isProfileVisibleTo, isUnblocked } from '../visibility/readers';
import { loadStepIndexes, type Membership } from './progress';
import { getSharedRoadmapRow, type RoadmapViewerParams } from './sharedRoadmaps';

type CompanionParams = RoadmapViewerParams & { publisherId: string };

/** After a block with the publisher, a companion cannot open the roadmap to leave, so is omitted. */
function isCompanionVisible({ viewerId, publisherId }: CompanionParams): RawBuilder<boolean> {
  return sql<boolean>`(
    ${isProfileVisibleTo('companions.userId', { viewerId })}
    and ${isUnblocked('companions.userId', { viewerId: publisherId })}
  )`;
}

const selectCompanionPage = prepareQuery((db, params: CompanionParams & PageParams) =>
  db
    .selectFrom('companions')
    .leftJoin('users', 'users.id', 'companions.userId')
    .select(['companions.userId as id', 'companions.createdAt', ...AUTHOR_COLUMNS])
    .where('roadmapId', '=', params.roadmapId)
    .where(isCompanionVisible(params))
    .$call(limitToPage('companions.createdAt', 'companions.userId', params)),
);

// A cross join fixes the join order on SQLite, so the cost follows the viewer's number of friends.
const selectFriendCompanions = prepareQuery((db, params: CompanionParams) =>
  db
    .selectFrom('follows')
    .crossJoin('companions')
    .leftJoin('users', 'users.id', 'companions.userId')
    .select(['companions.userId as id', 'companions.createdAt', ...AUTHOR_COLUMNS])
    .where('follows.userId', '=', params.viewerId)
    .where('isMutual', '=', 1)
    .where('roadmapId', '=', params.roadmapId)
    .whereRef('companions.userId', '=', 'follows.followeeId')
    .where(isCompanionVisible(params))
    .orderBy('follows.createdAt', 'desc')
    .limit(MAX_FEATURED_COMPANIONS),
);

/** Throws `forbidden` unless the viewer has joined, even if they are the publisher. */
async function authorizeCompanion(db: Db, params: RoadmapViewerParams): Promise<CompanionParams> {
  const { userId, joinedAt, hidden } = await getSharedRoadmapRow(db, params);
  if (joinedAt === null) {
    throw new ApiError('forbidden', `Join roadmap "${params.roadmapId}" to see its companions`);
  }
  // Only the publisher can open a hidden roadmap, so its companions have no way to leave it.
  if (hidden) throw new ApiError('forbidden', `Roadmap "${params.roadmapId}" is hidden`);
  return { ...params, publisherId: userId };
}

async function loadCompanions(
  db: Db,
  roadmapId: string,
  rows: (AuthorRow & Membership)[],
): Promise<Companion[]> {
  if (rows.length === 0) return [];
  const getStepIndex = await loadStepIndexes(db, roadmapId, rows);
  return rows.map((row) => ({ ...toAuthor(row), id: row.id, stepIndex: getStepIndex(row) }));
}

export async function listCompanions(
  db: Db,
  viewerParams: RoadmapViewerParams,
  input: PageInput,
): Promise<Page<Companion>> {
  const params = await authorizeCompanion(db, viewerParams);
  const rows = await selectCompanionPage(db, { ...params, ...toPageParams(input) });
  const { items, nextCursor } = toPage(rows, input, (row) => row);
  return { items: await loadCompanions(db, params.roadmapId, items), nextCursor };
}

/** Returns the viewer's friends, then the latest to join. */
export async function listFeaturedCompanions(
  db: Db,
  viewerParams: RoadmapViewerParams,
): Promise<Companion[]> {
  const params = await authorizeCompanion(db, viewerParams);
  const results = await Promise.all([
    selectFriendCompanions(db, params),
    selectCompanionPage(db, { ...params, ...toPageParams({ limit: MAX_FEATURED_COMPANIONS }) }),
  ]);
  const rowsById = new Map(results.flat().map((row) => [row.id, row]));
  const otherRows = [...rowsById.values()].filter(({ id }) => id !== params.viewerId);
  return loadCompanions(db, params.roadmapId, otherRows.slice(0, MAX_FEATURED_COMPANIONS));
}
