import { sql } from 'kysely';
import type { BookRow } from '../books/tables';

/** No stored `coverUrl` equals it, because each starts with a slash. */
const SERVICE_COVER_MARKER = 'service';

const SOURCE_SQL = `case
  when books."ownerId" is not null or (select origin from "coverService") is null then null
  when books."remoteCoverUrl" like (select origin || '/%' from "coverService") then books."remoteCoverUrl"
  else books.isbn13 end`;

/**
 * What the service is asked for: the record's address if it is on the service's origin, or else the
 * ISBN. Null with no service, for a private book and for a known miss.
 */
export const COVER_SOURCE = sql.raw<string | null>(`case
  when (select "isMiss" from "coverRequests" where "coverRequests".source = ${SOURCE_SQL}) = 1 then null
  else ${SOURCE_SQL} end`);

/** Computed in SQL, so that every query of books gets it without the settings. Read it with `toCoverUrl`. */
export const COVER_URL_COLUMN = sql<string | null>`coalesce(books."coverUrl",
  case when ${COVER_SOURCE} is not null then ${sql.lit(SERVICE_COVER_MARKER)} end)`.as('coverUrl');

export function toCoverUrl({
  id,
  isbn13,
  coverUrl,
}: Pick<BookRow, 'id' | 'isbn13' | 'coverUrl'>): string | null {
  if (coverUrl !== SERVICE_COVER_MARKER) return coverUrl;
  // The server ignores `v`. It invalidates a device's cached picture when the ISBN is corrected.
  return `/books/${encodeURIComponent(id)}/cover?v=${isbn13 ?? ''}`;
}
