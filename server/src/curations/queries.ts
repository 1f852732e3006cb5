import type { Curation, CurationSummary } from '@reading-habit/core/curations/contract';
import { MAX_CURATION_BOOKS, PREVIEW_BOOK_COUNT } from '@reading-habit/core/curations/rules';
import { createNotFoundError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { getPhotoUrl } from '@reading-habit/core/photos/rules';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../books/queries';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { CurationRow } from './tables';

interface CurationParams {
  curationId: string;
  /** Null for a guest. */
  viewerId: string | null;
}

/** The one rule for who sees a curation or its cover: everyone if published, otherwise editors. */
const selectVisibleCuration = prepareQuery((db, params: CurationParams) =>
  db
    .selectFrom('curations')
    .leftJoin('users as viewer', (join) => join.on('viewer.id', '=', params.viewerId))
    .selectAll('curations')
    .where('curations.id', '=', params.curationId)
    .where((eb) => eb('publishedAt', 'is not', null).or('viewer.role', '=', 'editor')),
);

// A draft's null `publishedAt` fails the cursor comparison.
const selectPublishedPage = prepareQuery((db, params: PageParams) =>
  db
    .selectFrom('curations')
    .selectAll()
    .$call(limitToPage('publishedAt', 'id', params))
    .$narrowType<{ publishedAt: number }>(),
);

const selectEditablePage = prepareQuery((db, params: PageParams) =>
  db
    .selectFrom('curations')
    .selectAll()
    .$call(limitToPage('createdAt', 'id', params)),
);

// A cross join fixes the join order on SQLite. `bookCount` is counted before the limit applies.
const selectBooks = prepareQuery((db, params: { curationId: string; bookLimit: number }) =>
  db
    .selectFrom('curationBooks')
    .crossJoin('books')
    .select(BOOK_SUMMARY_COLUMNS)
    .select((eb) => eb.fn.countAll<number>().over().as('bookCount'))
    .where('curationId', '=', params.curationId)
    .whereRef('books.id', '=', 'curationBooks.bookId')
    .orderBy('position')
    .limit(params.bookLimit),
);

async function loadCuration(db: Db, row: CurationRow, bookLimit: number): Promise<Curation> {
  const { id, title, note, coverPhotoId, publishedAt, updatedAt } = row;
  const bookRows = await selectBooks(db, { curationId: id, bookLimit });
  const books = bookRows.map(toBookSummary);
  return {
    id,
    title,
    note,
    coverUrl: coverPhotoId && getPhotoUrl(coverPhotoId),
    status: publishedAt === null ? 'draft' : 'published',
    publishedAt,
    updatedAt,
    bookCount: bookRows[0]?.bookCount ?? 0,
    previewBooks: books.slice(0, PREVIEW_BOOK_COUNT),
    books,
  };
}

async function loadSummaries(db: Db, page: Page<CurationRow>): Promise<Page<CurationSummary>> {
  const curations = await Promise.all(
    page.items.map((row) => loadCuration(db, row, PREVIEW_BOOK_COUNT)),
  );
  return { ...page, items: curations.map(({ books: _books, ...summary }) => summary) };
}

export async function isCurationVisible(db: Db, params: CurationParams): Promise<boolean> {
  return (await selectVisibleCuration(db, params)).length > 0;
}

export async function getVisibleCuration(db: Db, params: CurationParams): Promise<Curation> {
  const [row] = await selectVisibleCuration(db, params);
  if (!row) throw createNotFoundError('curation', params.curationId);
  return loadCuration(db, row, MAX_CURATION_BOOKS);
}

export async function listPublishedCurations(
  db: Db,
  input: PageInput,
): Promise<Page<CurationSummary>> {
  const rows = await selectPublishedPage(db, toPageParams(input));
  // `toPage` builds the cursor from `createdAt`, and this list is ordered by `publishedAt`.
  const keyedRows = rows.map((row) => ({ id: row.id, createdAt: row.publishedAt, row }));
  const page = toPage(keyedRows, input, ({ row }) => row);
  return loadSummaries(db, page);
}

export async function listEditableCurations(
  db: Db,
  input: PageInput,
): Promise<Page<CurationSummary>> {
  const rows = await selectEditablePage(db, toPageParams(input));
  const page = toPage(rows, input, (row) => row);
  return loadSummaries(db, page);
}
