import { SYNC_LIMITS, type SyncResponse } from '@reading-habit/core/log/contract';
import { ROW_KINDS, type RowKind } from '@reading-habit/core/log/rows';
import { sql, type RawBuilder } from 'kysely';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../books/queries';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import { PRIVATE_BOOK_COLUMNS, toPrivateBook } from '../privateBooks/queries';
import { GOAL_COLUMNS, NOTE_COLUMNS, toGoal, toNote } from '../records/queries';
import { ENTRY_COLUMNS, SESSION_COLUMNS, toEntry, toSession } from './queries';

/** A user's rows with `cursor < version <= lastVersion`. */
interface VersionRange {
  userId: string;
  cursor: number;
  lastVersion: number;
}

type LogPage = Omit<SyncResponse, 'serverTime' | 'rejected'>;

// One row more than a page shows whether another page follows.
const QUERY_LIMIT = SYNC_LIMITS.maxResponseRows + 1;
const NOTE_QUERY_LIMIT = SYNC_LIMITS.maxResponseNotes + 1;

function isInRange({ userId, cursor, lastVersion }: VersionRange): RawBuilder<boolean> {
  return sql`"userId" = ${userId} and "version" > ${cursor} and "version" <= ${lastVersion}`;
}

const selectPrivateBooks = prepareQuery((db, range: VersionRange) =>
  db
    .selectFrom('privateBooks')
    .innerJoin('books', 'books.id', 'privateBooks.bookId')
    .select([...PRIVATE_BOOK_COLUMNS, 'version'])
    .where(isInRange(range))
    .orderBy('version')
    .limit((eb) => eb.lit(QUERY_LIMIT)),
);

const selectEntries = prepareQuery((db, range: VersionRange) =>
  db
    .selectFrom('logEntries')
    .select([...ENTRY_COLUMNS, 'version'])
    .where(isInRange(range))
    .orderBy('version')
    .limit((eb) => eb.lit(QUERY_LIMIT)),
);

const selectSessions = prepareQuery((db, range: VersionRange) =>
  db
    .selectFrom('readingSessions')
    .select([...SESSION_COLUMNS, 'version'])
    .where(isInRange(range))
    .orderBy('version')
    .limit((eb) => eb.lit(QUERY_LIMIT)),
);

const selectNotes = prepareQuery((db, range: VersionRange) =>
  db
    .selectFrom('logNotes')
    .select([...NOTE_COLUMNS, 'version'])
    .where(isInRange(range))
    .orderBy('version')
    .limit((eb) => eb.lit(NOTE_QUERY_LIMIT)),
);

const selectGoals = prepareQuery((db, range: VersionRange) =>
  db
    .selectFrom('readingGoals')
    .select([...GOAL_COLUMNS, 'version'])
    .where(isInRange(range))
    .orderBy('version')
    .limit((eb) => eb.lit(QUERY_LIMIT)),
);

const selectEntryBooks = prepareQuery((db, range: VersionRange) =>
  db
    .selectFrom('books')
    .select(BOOK_SUMMARY_COLUMNS)
    .where('books.id', 'in', (eb) =>
      eb
        .selectFrom('logEntries')
        .select('logEntries.bookId')
        .where('logEntries.userId', '=', range.userId)
        .where('logEntries.version', '>', range.cursor)
        .where('logEntries.version', '<=', range.lastVersion),
    ),
);

/**
 * Returns the first page of `range`. It needs no snapshot: a row that is rewritten between two
 * queries moves past `lastVersion`, and so arrives with a later request. `kinds` must include every
 * kind that has a row in `range`.
 */
export async function pullPage(
  db: Db,
  range: VersionRange,
  kinds: readonly RowKind[] = ROW_KINDS,
): Promise<LogPage> {
  if (range.cursor === range.lastVersion) {
    return {
      cursor: range.cursor,
      hasMore: false,
      privateBooks: [],
      entries: [],
      sessions: [],
      notes: [],
      goals: [],
      books: [],
    };
  }
  const privateBookRows = kinds.includes('privateBooks') ? await selectPrivateBooks(db, range) : [];
  const entryRows = kinds.includes('entries') ? await selectEntries(db, range) : [];
  const sessionRows = kinds.includes('sessions') ? await selectSessions(db, range) : [];
  const noteRows = kinds.includes('notes') ? await selectNotes(db, range) : [];
  const goalRows = kinds.includes('goals') ? await selectGoals(db, range) : [];

  const versions = [...privateBookRows, ...entryRows, ...sessionRows, ...noteRows, ...goalRows]
    .map((row) => row.version)
    .sort((a, b) => a - b);
  const nextPageVersion = Math.min(
    versions[SYNC_LIMITS.maxResponseRows] ?? Infinity,
    noteRows[SYNC_LIMITS.maxResponseNotes]?.version ?? Infinity,
  );
  const hasMore = nextPageVersion !== Infinity;
  const lastVersion = hasMore ? nextPageVersion - 1 : range.lastVersion;
  const slicePage = <Row extends { version: number }>(rows: Row[]): Omit<Row, 'version'>[] =>
    rows.filter((row) => row.version <= lastVersion).map(({ version, ...fields }) => fields);

  const entries = slicePage(entryRows).map(toEntry);
  const bookRows = entries.length > 0 ? await selectEntryBooks(db, { ...range, lastVersion }) : [];
  return {
    cursor: lastVersion,
    hasMore,
    privateBooks: slicePage(privateBookRows).map(toPrivateBook),
    entries,
    sessions: slicePage(sessionRows).map(toSession),
    notes: slicePage(noteRows).map(toNote),
    goals: slicePage(goalRows).map(toGoal),
    books: bookRows.map(toBookSummary),
  };
}
