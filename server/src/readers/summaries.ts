import type { Author } from '@reading-habit/core/accounts/contract';
import type { ReaderSummary } from '@reading-habit/core/readers/contract';
import { calculateLevel } from '@reading-habit/core/rewards/rules';
import { AUTHOR_COLUMNS, DELETED_AUTHOR, toAuthor, type AuthorRow } from '../accounts/authors';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';

/** Select these after `leftJoin('users', …)`, together with the joined column as `id`. */
export const READER_SUMMARY_COLUMNS = [...AUTHOR_COLUMNS, 'users.points'] as const;

export type ReaderSummaryRow = AuthorRow & { id: string; points: number | null };

export function toReaderSummary(row: ReaderSummaryRow): ReaderSummary {
  return { ...toAuthor(row), id: row.id, level: calculateLevel(row.points ?? 0) };
}

/** Loads the readers with no visibility check, and returns a function that looks one up. */
export async function loadAuthors(
  db: Db,
  userIds: (string | null)[],
): Promise<(userId: string | null) => Author> {
  const rows = await queryInChunks(
    userIds.filter((userId) => userId !== null),
    (chunk) => db.selectFrom('users').select(AUTHOR_COLUMNS).where('id', 'in', chunk).execute(),
  );
  const authorsById = new Map<string | null, Author>(
    rows.map((row) => [row.authorId, toAuthor(row)]),
  );
  return (userId) => authorsById.get(userId) ?? DELETED_AUTHOR;
}
