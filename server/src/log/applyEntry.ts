import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import {
  ENTRY_DEFAULTS,
  entryChangeSchema,
  MAX_READ_NUMBER,
  type EntryChange,
  type LogEntry,
} from '@reading-habit/core/log/rows';
import {
  getNextEntryId,
  isFinishedRead,
  isOpenRead,
  parseEntryId,
} from '@reading-habit/core/log/rules';
import { parseInput } from '../http/input';
import type { LogWriter } from './LogWriter';
import { assertNotFuture, mergeChange, type Push } from './push';
import { SESSION_COLUMNS, toSession } from './queries';

/**
 * For a client that sends no `startId`: reopening a finished entry that is newer than the client's
 * cursor is a new start. The id is deterministic, so that a replay finds the same read.
 */
async function inferStartId(
  push: Push,
  change: EntryChange,
  bookEntries: LogEntry[],
): Promise<EntryChange> {
  const stored = bookEntries.find(({ id }) => id === change.id);
  if (change.startId || change.deleted || !isOpenRead(change) || !isFinishedRead(stored)) {
    return change;
  }
  const { version } = await push.writer.tx.db
    .selectFrom('logEntries')
    .select('version')
    .where('userId', '=', push.writer.owner.id)
    .where('id', '=', change.id)
    .executeTakeFirstOrThrow();
  if (version <= push.cursor) return change;

  const startId = `${change.id}@${change.startedAt ?? 'undated'}`;
  push.inferredStartIds.set(change.id, startId);
  return { ...change, startId };
}

/** True when merging two starts would lose a finished read, or apply one's deletion to the other. */
function isMergeLossy(stored: LogEntry, change: EntryChange): boolean {
  if (change.updatedAt > stored.updatedAt) {
    return (
      isFinishedRead(stored) || stored.deleted || (change.deleted === true && isStarted(stored))
    );
  }
  return isFinishedRead(change) || (stored.deleted && isStarted(change));
}

function isStarted(entry: EntryChange): boolean {
  return entry.status !== 'want' && !entry.deleted;
}

/** Two starts with one id merge into one read if they can. Otherwise `change` gets a new id. */
function resolveEntryId(change: EntryChange, bookEntries: LogEntry[]): string {
  if (!change.startId) return change.id;
  const sameRead = bookEntries.find(({ startId }) => startId === change.startId);
  if (sameRead) return sameRead.id;

  const stored = bookEntries.find(({ id }) => id === change.id);
  return stored && isMergeLossy(stored, change)
    ? getNextEntryId(change.bookId, bookEntries)
    : change.id;
}

/** Moves the sessions that were stored before `entry` got an id of its own. */
async function moveSessions(writer: LogWriter, entry: LogEntry): Promise<void> {
  const rows = await writer.tx.db
    .selectFrom('readingSessions')
    .select(SESSION_COLUMNS)
    .where('userId', '=', writer.owner.id)
    .where('startId', '=', entry.startId)
    .execute();
  for (const row of rows) await writer.writeSession({ ...toSession(row), entryId: entry.id });
}

export async function applyEntry(push: Push, row: unknown): Promise<void> {
  const { writer } = push;
  const { tx, cache } = writer;
  const sentChange = parseInput(entryChangeSchema, row);
  const { bookId } = sentChange;
  if (parseEntryId(sentChange.id)?.bookId !== bookId) {
    throw new ApiError('invalid_input', `id: Expected "${bookId}:<1 to ${MAX_READ_NUMBER}>"`);
  }
  if (!(await cache.findBook(bookId))) throw createNotFoundError('book', bookId);

  const bookEntries = await cache.listBookEntries(bookId);
  const change = await inferStartId(push, sentChange, bookEntries);
  const id = resolveEntryId(change, bookEntries);
  if (!parseEntryId(id)) {
    throw new ApiError('limit_exceeded', `A book can have at most ${MAX_READ_NUMBER} reads`);
  }
  const previous = bookEntries.find((entry) => entry.id === id);
  if (previous && change.updatedAt <= previous.updatedAt) return;

  const current: LogEntry = mergeChange(previous ?? ENTRY_DEFAULTS, { ...change, id });
  assertNotFuture('startedAt', current.startedAt, tx.now);
  assertNotFuture('finishedAt', current.finishedAt, tx.now);

  await writer.writeEntry(current);
  if (!previous && id !== change.id) await moveSessions(writer, current);
  push.applied.entries.push({ previous, current });
}
