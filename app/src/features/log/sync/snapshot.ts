import type { BookSummary } from '@reading-habit/core/books/contract';
import type { LogEntry, ReadingSession } from '@reading-habit/core/log/rows';
import type { RecordStorage } from '../../../services/device';

const SNAPSHOT_RECORD = { collection: 'log.snapshot', key: 'current' };

export interface SnapshotRows {
  entries: LogEntry[];
  sessions: ReadingSession[];
  books: BookSummary[];
}

/** A cache of the few rows that the app draws before it has loaded the whole log. */
export interface LogSnapshot extends SnapshotRows {
  /** `LogReplica.fingerprint` when the rows were selected. */
  fingerprint: string;
}

export function readSnapshot(storage: RecordStorage): Promise<LogSnapshot | undefined> {
  return storage.readRecord(SNAPSHOT_RECORD.collection, SNAPSHOT_RECORD.key);
}

export function writeSnapshot(storage: RecordStorage, snapshot: LogSnapshot): Promise<void> {
  return storage.writeRecords([{ ...SNAPSHOT_RECORD, value: snapshot }]);
}
