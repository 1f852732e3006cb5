import type { RevisionedRecord } from '@reading-habit/app/src/features/log/sync/RevisionedRecords';
import type { RecordStorage } from '@reading-habit/app/src/services/device';
import type { SyncResponse } from '@reading-habit/core/log/contract';
import {
  ROW_KINDS,
  type LogEntry,
  type RowByKind,
  type RowKind,
  type SyncedRow,
} from '@reading-habit/core/log/rows';
import { isFinishedRead } from '@reading-habit/core/log/rules';
import { createMemoryStorage } from '../../support/memoryStorage';
import type { SimulatedDevice } from './simulatedDevice';

/** Every version of a row that any device has queued. */
export type EditHistory = { [Kind in RowKind]: RowByKind[Kind][] };

export function createRecordingStorage(history: EditHistory): RecordStorage {
  const storage = createMemoryStorage();
  return {
    ...storage,
    writeRecords(changes) {
      for (const { collection, value } of changes) {
        const kind = ROW_KINDS.find((candidate) => collection === `log.${candidate}.pending`);
        if (!kind || !value) continue;
        const edits: SyncedRow[] = history[kind];
        edits.push((value as RevisionedRecord<SyncedRow>).value);
      }
      return storage.writeRecords(changes);
    },
  };
}

/** Several rows tie when devices with slow clocks edit the same version. */
function listNewest<Row extends SyncedRow>(rows: Row[]) {
  const newestStamp = Math.max(...rows.map((row) => row.updatedAt));
  return rows.filter((row) => row.updatedAt === newestStamp);
}

const sortById = <Row extends { id: string }>(rows: Row[]) =>
  [...rows].sort((a, b) => a.id.localeCompare(b.id));

export function assertDeviceMatchesServer({ store }: SimulatedDevice, stored: SyncResponse) {
  const entries = stored.entries.filter((entry) => !entry.deleted);
  const sessions = stored.sessions.filter(
    ({ deleted, entryId }) => !deleted && entries.some(({ id }) => id === entryId),
  );
  const privateBooks = stored.privateBooks
    .filter((book) => !book.deleted)
    .map(({ id, title }) => ({ id, title }));
  expect([store.pendingCount, store.rejectedCount]).toEqual([0, 0]);
  expect(sortById(store.privateBooks)).toMatchObject(sortById(privateBooks));
  for (const { bookId } of entries) {
    expect(store.getBook(bookId)).toEqual(stored.books.find(({ id }) => id === bookId));
  }
  expect(sortById(store.entries)).toEqual(sortById(entries));
  expect(sortById(store.sessions)).toEqual(sortById(sessions));
  for (const { bookId } of stored.entries) {
    const notes = stored.notes.filter((note) => note.bookId === bookId && !note.deleted);
    expect(sortById(store.listNotes(bookId))).toEqual(sortById(notes));
  }
  for (const { id, bookCount, deleted } of stored.goals) {
    expect(store.getGoal(Number(id))).toBe(deleted ? null : bookCount);
  }
}

export function assertNewestEditsSurvive(edits: SyncedRow[], storedRows: SyncedRow[]) {
  const expectedIds = [...new Set(edits.map(({ id }) => id))].sort();
  expect(storedRows.map(({ id }) => id).sort()).toEqual(expectedIds);
  for (const row of storedRows) {
    expect(listNewest(edits.filter(({ id }) => id === row.id))).toContainEqual(row);
  }
}

export function assertSessionsSurvive(history: EditHistory, stored: SyncResponse) {
  const expectedIds = [...new Set(history.sessions.map(({ id }) => id))].sort();
  expect(stored.sessions.map(({ id }) => id).sort()).toEqual(expectedIds);
  for (const { id, minutes, note, deleted, startId, entryId } of stored.sessions) {
    const newestEdits = listNewest(history.sessions.filter((edit) => edit.id === id));
    expect(newestEdits).toContainEqual(expect.objectContaining({ minutes, note, deleted }));
    const ownRead = stored.entries.find((entry) => entry.startId === startId);
    if (ownRead && !deleted) expect(entryId).toBe(ownRead.id);
  }
}

export function assertFinishedReadsSurvive(history: EditHistory, stored: SyncResponse) {
  for (const startId of new Set(history.entries.map((edit) => edit.startId))) {
    const isSameRead = (entry: LogEntry) => entry.startId === startId;
    if (!listNewest(history.entries.filter(isSameRead)).every(isFinishedRead)) continue;
    expect(stored.entries.filter(isSameRead)).toMatchObject([
      { status: 'finished', deleted: false },
    ]);
  }
}
