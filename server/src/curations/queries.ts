import type { BookSummary } from '@reading-habit/core/books/contract';
import type { Curation, CurationSummary } from '@reading-habit/core/curations/contract';
import { MAX_CURATION_BOOKS, PREVIEW_BOOK_COUNT } from '@reading-habit/core/curations/rules';
import { createNotFoundError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { getPhotoUrl } from '@reading-habit/core/photos/rules';
import type { SelectQueryBuilder } from 'kysely';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../books/queries';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { isInList, prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import type { CurationRow } from './tables';

interface CurationParams {
  curationId: string;
  /** Null for a guest. */
  viewerId: string | null;
}

type CountedCurationRow = CurationRow & { bookCount: number };

function selectCurations(db: Db): SelectQueryBuilder<Schema, 'curations', CountedCurationRow> {
  return db
    .selectFrom('curations')
    .selectAll('curations')
    .select((eb) =>
      eb
        .selectFrom('curationBooks')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('curationId', '=', 'curations.id')
        .$asScalar()
        .$notNull()
        .as('bookCount'),
    );
}

/** The one rule for who sees a curation or its cover: everyone if published, otherwise editors. */
const selectVisibleCuration = prepareQuery((db, params: CurationParams) =>
  selectCurations(db)
    .leftJoin('users as viewer', (join) => join.on('viewer.id', '=', params.viewerId))
    .where('curations.id', '=', params.curationId)
    .where((eb) => eb('publishedAt', 'is not', null).or('viewer.role', '=', 'editor')),
);

// A draft's null `publishedAt` fails the cursor comparison.
const selectPublishedPage = prepareQuery((db, params: PageParams) =>
  selectCurations(db)
    .$call(limitToPage('publishedAt', 'id', params))
    .$narrowType<{ publishedAt: number }>(),
);

const selectEditablePage = prepareQuery((db, params: PageParams) =>
  selectCurations(db).$call(limitToPage('createdAt', 'id', params)),
);

// A cross join fixes the join order on SQLite.
const selectBooks = prepareQuery((db, params: { curationIds: string[]; bookLimit: number }) =>
  db
    .selectFrom('curationBooks')
    .crossJoin('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'curationId'])
    .where(isInList(db, 'curationId', params.curationIds))
    .where('position', '<', params.bookLimit)
    .whereRef('books.id', '=', 'curationBooks.bookId')
    .orderBy('curationId')
    .orderBy('position'),
);

function toSummary(row: CountedCurationRow, books: BookSummary[]): CurationSummary {
  const { id, title, note, coverPhotoId, publishedAt, updatedAt, bookCount } = row;
  return {
    id,
    title,
    note,
    coverUrl: coverPhotoId && getPhotoUrl(coverPhotoId),
    status: publishedAt === null ? 'draft' : 'published',
    publishedAt,
    updatedAt,
    bookCount,
    previewBooks: books.slice(0, PREVIEW_BOOK_COUNT),
  };
}

async function loadSummaries(
  db: Db,
  page: Page<CountedCurationRow>,
): Promise<Page<CurationSummary>> {
  const curationIds = page.items.map(({ id }) => id);
  const bookRows = await selectBooks(db, { curationIds, bookLimit: PREVIEW_BOOK_COUNT });
  const items = page.items.map((row) => {
    const books = bookRows.filter(({ curationId }) => curationId === row.id).map(toBookSummary);
    return toSummary(row, books);
  });
  return { ...page, items };
}

export async function isCurationVisible(db: Db, params: CurationParams): Promise<boolean> {
  return (await selectVisibleCuration(db, params)).length > 0;
}

export async function getVisibleCuration(db: Db, params: CurationParams): Promise<Curation> {
  const [row] = await selectVisibleCuration(db, params);
  if (!row) throw createNotFoundError('curation', params.curationId);
  const bookRows = await selectBooks(db, { curationIds: [row.id], bookLimit: MAX_CURATION_BOOKS });
  const books = bookRows.map(toBookSummary);
  return { ...toSummary(row, books), books };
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
