import type { ItemVersion, QueueItem, Snapshot } from '@reading-habit/core/moderation/contract';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../accounts/authors';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { ReportedItemRow } from './tables';
import { REPORT_TARGETS } from './targets';

// The queue bypasses the visibility filter: a moderator must see hidden and blocked content here.

const selectOpenItemPage = prepareQuery((db, params: PageParams) =>
  db
    .selectFrom('reportedItems as item')
    .leftJoin('users', 'users.id', 'item.userId')
    .selectAll('item')
    .select([...AUTHOR_COLUMNS, 'users.suspendedAt'])
    .where('item.status', '=', 'open')
    .$call(limitToPage('item.createdAt', 'item.id', params)),
);

const selectOpenReports = prepareQuery((db, params: { itemId: string }) =>
  db
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.userId')
    .selectAll('reports')
    .select(AUTHOR_COLUMNS)
    .where('reports.itemId', '=', params.itemId)
    .where('reports.status', '=', 'open')
    .orderBy('reports.id'),
);

/** Groups the item's open reports by the version that each reporter saw. */
async function listVersions(
  db: Db,
  itemId: string,
  currentSnapshot: Snapshot | undefined,
): Promise<ItemVersion[]> {
  const reports = await selectOpenReports(db, { itemId });
  const currentJson = currentSnapshot && JSON.stringify(currentSnapshot);
  const snapshotJsons = new Set(reports.map(({ snapshot }) => snapshot));
  if (currentJson) snapshotJsons.add(currentJson);

  return [...snapshotJsons].map((snapshotJson) => ({
    snapshot: JSON.parse(snapshotJson) as Snapshot,
    isCurrent: snapshotJson === currentJson,
    reports: reports
      .filter(({ snapshot }) => snapshot === snapshotJson)
      .map((report) => ({
        id: report.id,
        reporter: toAuthor(report),
        reason: report.reason,
        createdAt: report.createdAt,
      })),
  }));
}

async function loadQueueItem(
  db: Db,
  row: ReportedItemRow & AuthorRow & { suspendedAt: number | null },
): Promise<QueueItem> {
  const content = await REPORT_TARGETS[row.targetType].findContent(db, row.targetId);
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    kind: content?.kind ?? row.targetType,
    author: toAuthor(row),
    isAuthorSuspended: row.suspendedAt !== null,
    isAutoHidden: row.isHidden === 1,
    context: content?.context ?? null,
    versions: await listVersions(db, row.id, content?.snapshot),
  };
}

export async function listQueueItems(db: Db, pageInput: PageInput): Promise<Page<QueueItem>> {
  const rows = await selectOpenItemPage(db, toPageParams(pageInput));
  const page = toPage(rows, pageInput, (row) => loadQueueItem(db, row));
  return { ...page, items: await Promise.all(page.items) };
}

export async function isReportedPhoto(db: Db, photoId: string): Promise<boolean> {
  const row = await db
    .selectFrom('reportedPhotos')
    .select('photoId')
    .where('photoId', '=', photoId)
    .executeTakeFirst();
  return row !== undefined;
}
