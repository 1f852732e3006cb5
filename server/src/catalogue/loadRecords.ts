import type { Context } from '../context';
import { getSearchIndex } from '../search/engines';
import { loadBatch, loadDeferredBatch, type Outcome, type RecordResult } from './loadBatch';
import { paceTransactions } from './pacedTransactions';
import type { CatalogueRecord } from './record';

/** Records per transaction. On SQLite, a running server's writes wait for one batch. */
const BATCH_SIZE = 1000;

interface CatalogueSource {
  /** Identifies this content, such as its checksum. A rerun must pass the same key. */
  key: string;
  /** Records from `parseRecord`. */
  records: AsyncIterable<CatalogueRecord> | Iterable<CatalogueRecord>;
}

export type LoadCounts = Record<Outcome, number>;

export interface LoadListener {
  onProblem(message: string): void;
  /** Called with the running totals after each commit. */
  onProgress?(counts: LoadCounts): void;
}

/** Ends a batch early at a repeated id, so that the later record updates the earlier one. */
async function* splitIntoBatches(
  records: CatalogueSource['records'],
): AsyncGenerator<CatalogueRecord[]> {
  const batch = new Map<string, CatalogueRecord>();
  for await (const record of records) {
    if (batch.size === BATCH_SIZE || batch.has(record.id)) {
      yield [...batch.values()];
      batch.clear();
    }
    batch.set(record.id, record);
  }
  if (batch.size > 0) yield [...batch.values()];
}

/**
 * Loads a stream of records in constant memory. It is idempotent, so an interrupted load is
 * completed by running it again.
 *
 * Merges wait until the stream ends. Only then is it known that the matching book has no record
 * of its own further on in this source, which would make the two different books.
 */
export async function loadRecords(
  context: Pick<Context, 'transaction'>,
  source: CatalogueSource,
  listener: LoadListener,
): Promise<LoadCounts> {
  const runTransaction = paceTransactions(context.transaction);
  const counts: LoadCounts = { added: 0, updated: 0, merged: 0, unchanged: 0, rejected: 0 };
  const reportResults = (results: RecordResult[]): void => {
    for (const { recordId, outcome } of results) {
      counts[outcome]++;
      if (outcome === 'rejected') listener.onProblem(`id "${recordId}" belongs to a private book`);
    }
    listener.onProgress?.({ ...counts });
  };

  for await (const batch of splitIntoBatches(source.records)) {
    reportResults(await runTransaction((tx) => loadBatch(tx, source.key, batch)));
  }
  for (;;) {
    const results = await runTransaction((tx) => loadDeferredBatch(tx, source.key, BATCH_SIZE));
    if (results.length === 0) break;
    reportResults(results);
  }
  let isMaintenanceDue = counts.added + counts.updated + counts.merged > 0;
  while (isMaintenanceDue) {
    isMaintenanceDue = await runTransaction(({ db }) => getSearchIndex(db).runMaintenanceStep(db));
  }
  return counts;
}
