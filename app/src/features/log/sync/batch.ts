import { SYNC_LIMITS, type SyncRequest } from '@reading-habit/core/log/contract';
import {
  CHANGE_SCHEMAS,
  ROW_KINDS,
  type RowKind,
  type SyncedRow,
} from '@reading-habit/core/log/rows';

// A UTF-16 code unit takes at most 3 bytes of UTF-8. Dividing by 4 reserves bytes for the envelope.
const MAX_BATCH_JSON_LENGTH = SYNC_LIMITS.maxRequestBytes / 4;

export interface QueuedRow {
  kind: RowKind;
  row: SyncedRow;
}

/** Returns the longest prefix of `queue` that fits in one request. */
export function takeBatch(queue: QueuedRow[]): QueuedRow[] {
  const batch: QueuedRow[] = [];
  let jsonLength = 0;
  for (const queued of queue.slice(0, SYNC_LIMITS.maxRequestRows)) {
    jsonLength += JSON.stringify(queued.row).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(queued);
  }
  return batch;
}

export function listRowsOfKind(batch: QueuedRow[], kind: RowKind): SyncedRow[] {
  return batch.filter((queued) => queued.kind === kind).map((queued) => queued.row);
}

/** Omits the fields of a newer server, so that this app never sends back a stale value of one. */
function toChange(kind: RowKind, row: SyncedRow): object {
  const knownFields = CHANGE_SCHEMAS[kind].entries;
  return Object.fromEntries(Object.entries(row).filter(([field]) => field in knownFields));
}

export function createSyncRequest(cursor: number, batch: QueuedRow[]): SyncRequest {
  const changeLists = ROW_KINDS.map((kind) => [
    kind,
    listRowsOfKind(batch, kind).map((row) => toChange(kind, row)),
  ]);
  return { cursor, ...(Object.fromEntries(changeLists) as Record<RowKind, object[]>) };
}
