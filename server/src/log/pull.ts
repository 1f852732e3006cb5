import { SYNC_LIMITS, type SyncResponse } from '@reading-habit/core/log/contract';
import { sql, type RawBuilder } from 'kysely';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../books/queries';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import { PRIVATE_BOOK_COLUMNS, toPrivateBook } from '../privateBooks/queries';
import { GOAL_COLUMNS, NOTE_COLUMNS, toGoal, toNote } from '../records/queries';
import type { LogWriter } from './LogWriter';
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
 * queries moves past `lastVersion`, and so arrives with a later request.
 */
export async function pullPage(db: Db, range: VersionRange): Promise<LogPage> {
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
  const [privateBookRows, entryRows, sessionRows, noteRows, goalRows] = await Promise.all([
    selectPrivateBooks(db, range),
    selectEntries(db, range),
    selectSessions(db, range),
    selectNotes(db, range),
    selectGoals(db, range),
  ]);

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

/**
 * Returns the first page after `cursor`, from inside the transaction of `writer`. A device that was
 * up to date lacks only the rows just written, and if they fit in a page they are not read back.
 */
export async function pullPageAfterWrites(writer: LogWriter, cursor: number): Promise<LogPage> {
  const lastVersion = writer.reservedVersion;
  const isWithinPage = lastVersion - cursor <= SYNC_LIMITS.maxResponseNotes;
  if (cursor !== writer.initialVersion || !isWithinPage) {
    return pullPage(writer.tx.db, { userId: writer.owner.id, cursor, lastVersion });
  }
  const { writtenRows, cache } = writer;
  const entries = [...writtenRows.entries.values()];
  const bookIds = new Set(entries.map(({ bookId }) => bookId));
  const books = await Promise.all([...bookIds].map((bookId) => cache.findBook(bookId)));
  return {
    cursor: lastVersion,
    hasMore: false,
    privateBooks: [...writtenRows.privateBooks.values()],
    entries,
    sessions: [...writtenRows.sessions.values()],
    notes: [...writtenRows.notes.values()],
    goals: [...writtenRows.goals.values()],
    books: books.filter((book) => book !== undefined),
  };
}
