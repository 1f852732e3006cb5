import {
  entrySchema,
  sessionSchema,
  type LogEntry,
  type ReadingSession,
} from '@reading-habit/core/log/rows';
import { sql, type Compilable, type RawBuilder } from 'kysely';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import type { LogTables } from './tables';

export const ENTRY_COLUMNS = Object.keys(entrySchema.entries) as (keyof LogEntry)[];
export const SESSION_COLUMNS = Object.keys(sessionSchema.entries) as (keyof ReadingSession)[];

export function toEntry(row: Pick<LogTables['logEntries'], keyof LogEntry>): LogEntry {
  return { ...row, tags: JSON.parse(row.tags) as string[], deleted: row.deleted === 1 };
}

export function toSession(
  row: Pick<LogTables['readingSessions'], keyof ReadingSession>,
): ReadingSession {
  return { ...row, isEligible: row.isEligible === 1, deleted: row.deleted === 1 };
}

export function pickColumns<Row, Column extends keyof Row>(
  row: Row,
  columns: Column[],
): Pick<Row, Column> {
  return Object.fromEntries(columns.map((column) => [column, row[column]])) as Pick<Row, Column>;
}

/** The assignments of a synced row's upsert, which take the values of its insert. */
export function buildAssignments(columns: string[]): Record<string, RawBuilder<never>> {
  // SQLite rewrites the index entry of every assigned column, even when its value is unchanged.
  const mutableColumns = columns.filter((column) => column !== 'id' && column !== 'bookId');
  return Object.fromEntries(
    [...mutableColumns, 'version'].map((column) => [column, sql.ref<never>(`excluded.${column}`)]),
  );
}

export const upsertEntry = prepareQuery((db, row: LogTables['logEntries']) =>
  db
    .insertInto('logEntries')
    .values(pickColumns(row, [...ENTRY_COLUMNS, 'userId', 'version']))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(buildAssignments(ENTRY_COLUMNS)),
    ),
);

export const upsertSession = prepareQuery((db, row: LogTables['readingSessions']) =>
  db
    .insertInto('readingSessions')
    .values(pickColumns(row, [...SESSION_COLUMNS, 'userId', 'version']))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(buildAssignments(SESSION_COLUMNS)),
    ),
);

export const selectBookEntries = prepareQuery((db, params: { userId: string; bookId: string }) =>
  db
    .selectFrom('logEntries')
    .select(ENTRY_COLUMNS)
    .where('bookId', '=', params.bookId)
    .where('userId', '=', params.userId),
);

export const selectSession = prepareQuery((db, params: { userId: string; id: string }) =>
  db
    .selectFrom('readingSessions')
    .select(SESSION_COLUMNS)
    .where('userId', '=', params.userId)
    .where('id', '=', params.id),
);

export type ReadingStatsDelta = LogTables['bookReadingStats'];

function buildStatsUpsert(db: Db, deltas: ReadingStatsDelta[]): Compilable {
  return db
    .insertInto('bookReadingStats')
    .values(deltas)
    .onConflict((conflict) =>
      conflict.column('bookId').doUpdateSet((eb) => ({
        readerCount: eb('bookReadingStats.readerCount', '+', eb.ref('excluded.readerCount')),
        percentSum: eb('bookReadingStats.percentSum', '+', eb.ref('excluded.percentSum')),
      })),
    );
}

const upsertOneBookStats = prepareQuery((db, delta: ReadingStatsDelta) =>
  buildStatsUpsert(db, [pickColumns(delta, ['bookId', 'readerCount', 'percentSum'])]),
);

/** Locks the rows in the order of `deltas`, which must not repeat a book. */
export async function incrementReadingStats(db: Db, deltas: ReadingStatsDelta[]): Promise<void> {
  const [delta] = deltas;
  if (delta && deltas.length === 1) await upsertOneBookStats(db, delta);
  else
    await queryInChunks(
      deltas,
      async (chunk) => (await db.executeQuery(buildStatsUpsert(db, chunk))).rows,
    );
}

const selectReadingStats = prepareQuery((db, params: { bookId: string }) =>
  db.selectFrom('bookReadingStats').selectAll().where('bookId', '=', params.bookId),
);

interface ReadingStats {
  readerCount: number;
  /** A whole percent. Null when the book has no readers. */
  averageProgress: number | null;
}

/** Counts each reader's latest reading or finished entry, in one primary-key lookup. */
export async function getReadingStats(db: Db, bookId: string): Promise<ReadingStats> {
  const [stats] = await selectReadingStats(db, { bookId });
  if (!stats?.readerCount) return { readerCount: 0, averageProgress: null };
  const { readerCount, percentSum } = stats;
  return { readerCount, averageProgress: Math.round(percentSum / readerCount) };
}
