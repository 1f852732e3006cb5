import type { Page, PageInput } from '@reading-habit/core/paging';
import type { Post } from '@reading-habit/core/posts/contract';
import type { ThoughtSummary } from '@reading-habit/core/thoughts/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { parseCursor, toPage, type Cursor } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import { findLinkedBooks, selectVisiblePosts, toPost } from '../posts/queries';
import { selectReachedPercent } from '../visibility/progress';
import { selectBlockedUserIds } from '../visibility/readers';

interface BookViewerParams {
  bookId: string;
  viewerId: string;
}

const selectThoughtPage = prepareQuery(
  (db, params: BookViewerParams & Cursor & { rowLimit: number }) =>
    selectVisiblePosts(db, params)
      .where('posts.bookId', '=', params.bookId)
      .where('posts.percent', 'is not', null)
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('posts.percent', 'posts.id'), '>', tuple(params.sortKey, params.id)),
      )
      .orderBy('posts.percent')
      .orderBy('posts.id')
      .limit(params.rowLimit),
);

/** Ids are time-ordered, so the thoughts at one percent are listed oldest first. */
export async function listThoughts(
  db: Db,
  params: BookViewerParams,
  pageInput: PageInput & { fromPercent: number },
): Promise<Page<Post>> {
  const { cursor, limit, fromPercent } = pageInput;
  const start = cursor ? parseCursor(cursor, 100) : { sortKey: fromPercent, id: '' };
  const rows = await selectThoughtPage(db, { ...params, ...start, rowLimit: limit + 1 });
  const booksById = await findLinkedBooks(db, rows);
  return toPage(
    rows,
    pageInput,
    (row) => toPost(row, booksById),
    (row) => row.percent ?? 0,
  );
}

const selectPublicCounts = prepareQuery((db, params: BookViewerParams) =>
  db
    .selectFrom('thoughtCounts')
    .select(['percent', 'count'])
    .where('bookId', '=', params.bookId)
    .orderBy('percent'),
);

const selectBlockedCounts = prepareQuery((db, params: BookViewerParams) =>
  db
    .selectFrom('posts')
    .select((eb) => ['percent', eb.fn.countAll<number>().as('count')])
    .where('userId', 'in', selectBlockedUserIds(params.viewerId))
    // The concatenation stops both planners from scanning all of the book's thoughts.
    .where(sql`"bookId" || ''`, '=', params.bookId)
    .where('hidden', '=', 0)
    .where('percent', 'is not', null)
    .groupBy('percent'),
);

const selectProgress = prepareQuery((db, params: BookViewerParams) =>
  db.selectNoFrom(selectReachedPercent(sql.val(params.bookId), params).as('percent')),
);

/** The counts omit hidden thoughts, and those of readers across a block. */
export async function getThoughtSummary(db: Db, params: BookViewerParams): Promise<ThoughtSummary> {
  const [publicCounts, blockedCounts, [progress]] = await Promise.all([
    selectPublicCounts(db, params),
    selectBlockedCounts(db, params),
    selectProgress(db, params),
  ]);
  const blockedByPercent = new Map(blockedCounts.map(({ percent, count }) => [percent, count]));
  const counts = publicCounts
    .map(({ percent, count }) => ({ percent, count: count - (blockedByPercent.get(percent) ?? 0) }))
    .filter(({ count }) => count > 0);
  return { reachedPercent: Math.floor(progress?.percent ?? 0), counts };
}
