import { ApiError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

const CURSOR_PATTERN = /^(\d{1,15})_(.+)$/s;

/** Parameters of a keyset query ordered by `createdAt desc, id desc`. */
export interface PageParams {
  cursorCreatedAt: number;
  cursorId: string;
  /** One more than the page size. The extra row shows that a next page exists. */
  rowLimit: number;
}

/** The key of the last row of the previous page. */
export interface Cursor {
  sortKey: number;
  id: string;
}

export function parseCursor(cursor: string, maxSortKey = Number.MAX_SAFE_INTEGER): Cursor {
  const [, sortKey, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!id || Number(sortKey) > maxSortKey) {
    throw new ApiError('invalid_input', `cursor: "${cursor}" is not a nextCursor of this list`);
  }
  return { sortKey: Number(sortKey), id };
}

export function toPageParams({ cursor, limit }: PageInput): PageParams {
  const rowLimit = limit + 1;
  if (!cursor) return { cursorCreatedAt: Number.MAX_SAFE_INTEGER, cursorId: '', rowLimit };

  const { sortKey, id } = parseCursor(cursor);
  return { cursorCreatedAt: sortKey, cursorId: id, rowLimit };
}

/** A row-value comparison, which both engines answer from an index ending in the two columns. */
export function isOlderThanCursor(
  createdAtColumn: string,
  idColumn: string,
  params: PageParams,
): RawBuilder<boolean> {
  const rowKey = sql`(${sql.ref(createdAtColumn)}, ${sql.ref(idColumn)})`;
  return sql<boolean>`${rowKey} < (${params.cursorCreatedAt}, ${params.cursorId})`;
}

type SelectModifier = <Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
) => SelectQueryBuilder<Tables, Name, Row>;

/** Pass the result to `$call`: it selects the rows of one page, newest first. */
export function limitToPage(
  createdAtColumn: string,
  idColumn: string,
  params: PageParams,
): SelectModifier {
  return (query) =>
    query
      .where(isOlderThanCursor(createdAtColumn, idColumn, params))
      .orderBy(sql.ref(createdAtColumn), 'desc')
      .orderBy(sql.ref(idColumn), 'desc')
      .limit(params.rowLimit);
}

export function toPage<Row extends { createdAt: number; id: string }, Item>(
  rows: Row[],
  { limit }: PageInput,
  toItem: (row: Row) => Item,
  getSortKey = (row: Row): number => row.createdAt,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: lastRow ? `${getSortKey(lastRow)}_${lastRow.id}` : null,
  };
}
