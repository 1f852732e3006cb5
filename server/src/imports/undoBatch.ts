import { ENTRY_DEFAULTS, type LogEntry, type SyncedRow } from '@reading-habit/core/log/rows';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import { loadBookLogs, type BookLog } from '../log/bookLogs';
import { LogWriter } from '../log/LogWriter';
import type { Transaction } from '../transaction';
import type { ImportKey } from './queries';
import type { ImportWrite } from './tables';

const WRITES_PER_BATCH = 100;

/** Takes whole books, so a batch can exceed `WRITES_PER_BATCH` by the rest of its last book. */
function takeNextWrites(db: Db, importId: string): Promise<ImportWrite[]> {
  return db
    .deleteFrom('importWrites')
    .where('importId', '=', importId)
    .where('bookId', 'in', (eb) =>
      eb
        .selectFrom('importWrites')
        .select('bookId')
        .where('importId', '=', importId)
        .orderBy('bookId')
        .limit(WRITES_PER_BATCH),
    )
    .returningAll()
    .execute();
}

/** Returns the ids of the entries that have a session, and of the books that are in a roadmap. */
async function findUsedIds(db: Db, userId: string, rowIds: string[]): Promise<Set<string>> {
  const rows = await queryInChunks(rowIds, (chunk) =>
    db
      .selectFrom('readingSessions')
      .select('entryId as id')
      .where('userId', '=', userId)
      .where('entryId', 'in', chunk)
      .where('deleted', '=', 0)
      .union(db.selectFrom('roadmapSteps').select('bookId as id').where('bookId', 'in', chunk))
      .execute(),
  );
  return new Set(rows.map(({ id }) => id));
}

/** True if a written row was edited since, or a session or note depends on an added entry. */
function isTouched(log: BookLog, writes: ImportWrite[], usedIds: Set<string>): boolean {
  const writesById = new Map(writes.map((write) => [write.rowId, write]));
  const isEdited = (row?: SyncedRow): boolean =>
    row?.deleted === false && row.updatedAt !== (writesById.get(row.id) ?? row).updatedAt;
  const isAdded = (rowId: string): boolean => writesById.get(rowId)?.previousEntry === null;
  const hasOtherNote = log.notes.some(({ id, deleted }) => !deleted && !isAdded(id));
  return (
    [log.privateBook, ...log.entries, ...log.notes].some(isEdited) ||
    log.entries.some(({ id }) => isAdded(id) && usedIds.has(id)) ||
    (hasOtherNote && log.entries.every(({ id, deleted }) => deleted || isAdded(id)))
  );
}

// Each stamp rises by the smallest step, so that an edit which a device has yet to send still wins.
function toDeleted<Row extends SyncedRow>(row: Row): Row {
  return { ...row, deleted: true, updatedAt: row.updatedAt + 1 };
}

async function restoreEntry(
  writer: LogWriter,
  entry: LogEntry,
  previousJson: string,
): Promise<void> {
  const previous = JSON.parse(previousJson) as LogEntry;
  const updatedAt = entry.updatedAt + 1;
  await writer.writeEntry({ ...ENTRY_DEFAULTS, ...previous, updatedAt });
  // If an earlier import wrote the previous state, that import can still be undone.
  await writer.tx.db
    .updateTable('importWrites')
    .set({ updatedAt })
    .where('userId', '=', writer.owner.id)
    .where('bookId', '=', entry.bookId)
    .where('rowId', '=', entry.id)
    .where('updatedAt', '=', previous.updatedAt)
    .execute();
}

async function revertBook(
  writer: LogWriter,
  { privateBook, entries, notes }: BookLog,
  writes: ImportWrite[],
  usedIds: Set<string>,
): Promise<void> {
  for (const { rowId, previousEntry } of writes) {
    const isWrittenRow = (row: SyncedRow): boolean => row.id === rowId && !row.deleted;
    const note = notes.find(isWrittenRow);
    const entry = entries.find(isWrittenRow);
    if (note) await writer.writeNote(toDeleted(note));
    else if (entry && previousEntry) await restoreEntry(writer, entry, previousEntry);
    else if (entry) await writer.writeEntry(toDeleted(entry));
  }

  if (!privateBook || !writes.some(({ rowId }) => rowId === privateBook.id)) return;
  const bookEntries = await writer.cache.listBookEntries(privateBook.id);
  if (!usedIds.has(privateBook.id) && bookEntries.every(({ deleted }) => deleted)) {
    await writer.updatePrivateBook(toDeleted(privateBook));
  }
}

/** Reverts some of the import's books, skipping the edited ones. Returns false if none was left. */
export async function undoNextBatch(tx: Transaction, { id, userId }: ImportKey): Promise<boolean> {
  const writes = await takeNextWrites(tx.db, id);
  if (writes.length === 0) return false;

  const bookIds = [...new Set(writes.map(({ bookId }) => bookId))];
  const getBookLog = await loadBookLogs(tx.db, userId, bookIds);
  const rowIds = writes.map(({ rowId }) => rowId);
  const usedIds = await findUsedIds(tx.db, userId, rowIds);
  const writer = await LogWriter.open(tx, userId, writes.length);
  let keptBookCount = 0;
  for (const bookId of bookIds) {
    const log = getBookLog(bookId);
    const bookWrites = writes.filter((write) => write.bookId === bookId);
    if (isTouched(log, bookWrites, usedIds)) keptBookCount++;
    else await revertBook(writer, log, bookWrites, usedIds);
  }
  await tx.db
    .updateTable('imports')
    .set((eb) => ({ keptBooks: eb('keptBooks', '+', keptBookCount) }))
    .where('id', '=', id)
    .execute();
  await writer.close();
  return true;
}
