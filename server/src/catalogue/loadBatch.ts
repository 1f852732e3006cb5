import { isDeepStrictEqual } from 'node:util';
import { matchBooks } from '../books/matching';
import type { BookRow } from '../books/tables';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import type { Transaction } from '../transaction';
import { createBook, mergeIntoBook, updateBook } from './mergeRules';
import { listIsbns, type CatalogueRecord } from './record';
import { findBookRows, lockCatalogue, toCatalogueBook, writeBooks, type BookWrite } from './store';

export type Outcome = 'added' | 'updated' | 'merged' | 'unchanged' | 'rejected';

export interface RecordResult {
  recordId: string;
  outcome: Outcome;
}

/** A record and the stored book that it describes, if there is one. */
interface ResolvedRecord {
  record: CatalogueRecord;
  row: BookRow | undefined;
}

/** Finds each record's book by its id, or by the merge of an earlier load. */
async function resolveRecordsById(db: Db, records: CatalogueRecord[]): Promise<ResolvedRecord[]> {
  const recordIds = records.map((record) => record.id);
  const merges = await queryInChunks(recordIds, (chunk) =>
    db.selectFrom('mergedRecords').selectAll().where('recordId', 'in', chunk).execute(),
  );
  const mergedBookIds = new Map(merges.map((merge) => [merge.recordId, merge.bookId]));
  const getBookId = (recordId: string): string => mergedBookIds.get(recordId) ?? recordId;
  const rows = await findBookRows(db, recordIds.map(getBookId));
  return records.map((record) => ({ record, row: rows.get(getBookId(record.id)) }));
}

/** Returns, for each record, the id of the book of another source that it matches. */
async function findMatchingIds(
  db: Db,
  sourceKey: string,
  records: CatalogueRecord[],
): Promise<(string | undefined)[]> {
  const references = records.map((record) => ({ isbns: listIsbns(record), ...record }));
  const matches = await matchBooks(db, references, { excludedSourceKey: sourceKey });
  return matches.map((book) => book?.id);
}

/** Adds the record's effect to `writes`, by book id. Merged records can share a book. */
function planWrite({ record, row }: ResolvedRecord, writes: Map<string, BookWrite>): Outcome {
  if (!row) {
    writes.set(record.id, { book: createBook(record) });
    return 'added';
  }
  if (row.ownerId !== null) return 'rejected';
  const currentBook = writes.get(row.id)?.book ?? toCatalogueBook(row);
  const isOwnRecord = row.id === record.id;
  const book = isOwnRecord ? updateBook(currentBook, record) : mergeIntoBook(currentBook, record);
  if (isDeepStrictEqual(book, currentBook)) return 'unchanged';
  writes.set(row.id, { book, previousRow: row });
  return isOwnRecord ? 'updated' : 'merged';
}

async function applyRecords(
  tx: Transaction,
  sourceKey: string,
  resolvedRecords: ResolvedRecord[],
): Promise<RecordResult[]> {
  const writes = new Map<string, BookWrite>();
  const results: RecordResult[] = [];
  const unchangedIds: string[] = [];
  for (const resolved of resolvedRecords) {
    const { record, row } = resolved;
    const outcome = planWrite(resolved, writes);
    results.push({ recordId: record.id, outcome });
    if (outcome === 'unchanged' && row && row.sourceKey !== sourceKey) unchangedIds.push(row.id);
  }
  await writeBooks(tx, [...writes.values()], sourceKey);
  await queryInChunks(unchangedIds, (chunk) =>
    tx.db.updateTable('books').set({ sourceKey }).where('id', 'in', chunk).execute(),
  );
  return results;
}

/** Loads records with distinct ids, but defers the new ones that match another source's book. */
export async function loadBatch(
  tx: Transaction,
  sourceKey: string,
  records: CatalogueRecord[],
): Promise<RecordResult[]> {
  await lockCatalogue(tx);
  const resolvedRecords = await resolveRecordsById(tx.db, records);
  const newRecords = resolvedRecords.flatMap(({ record, row }) => (row ? [] : record));
  const matchingIds = await findMatchingIds(tx.db, sourceKey, newRecords);
  const deferredRecords = new Set(newRecords.filter((_, index) => matchingIds[index]));

  await queryInChunks([...deferredRecords], (chunk) =>
    tx.db
      .insertInto('deferredRecords')
      .values(
        chunk.map((record) => ({ sourceKey, recordId: record.id, record: JSON.stringify(record) })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['sourceKey', 'recordId'])
          .doUpdateSet((eb) => ({ record: eb.ref('excluded.record') })),
      )
      .execute(),
  );
  const immediateRecords = resolvedRecords.filter(({ record }) => !deferredRecords.has(record));
  return applyRecords(tx, sourceKey, immediateRecords);
}

async function takeDeferredRecords(
  db: Db,
  sourceKey: string,
  limit: number,
): Promise<CatalogueRecord[]> {
  const recordIds = db
    .selectFrom('deferredRecords')
    .select('recordId')
    .where('sourceKey', '=', sourceKey)
    .orderBy('recordId')
    .limit(limit);
  const rows = await db
    .deleteFrom('deferredRecords')
    .where('sourceKey', '=', sourceKey)
    .where('recordId', 'in', recordIds)
    .returning('record')
    .execute();
  return rows
    .map((row) => JSON.parse(row.record) as CatalogueRecord)
    .sort((first, second) => second.popularity - first.popularity);
}

/** Merges up to `limit` deferred records. Returns no results once none is left. */
export async function loadDeferredBatch(
  tx: Transaction,
  sourceKey: string,
  limit: number,
): Promise<RecordResult[]> {
  await lockCatalogue(tx);
  const records = await takeDeferredRecords(tx.db, sourceKey, limit);
  const matchingIds = await findMatchingIds(tx.db, sourceKey, records);
  const unclaimedRows = await findBookRows(
    tx.db,
    matchingIds.flatMap((bookId) => bookId ?? []),
  );

  const resolvedRecords = await resolveRecordsById(tx.db, records);
  const merges: { recordId: string; bookId: string }[] = [];
  for (const [index, resolved] of resolvedRecords.entries()) {
    const row = unclaimedRows.get(matchingIds[index] ?? '');
    if (resolved.row || !row) continue;
    // Two records of one source are different books, so a book accepts only the first.
    unclaimedRows.delete(row.id);
    resolved.row = row;
    merges.push({ recordId: resolved.record.id, bookId: row.id });
  }
  await queryInChunks(merges, (chunk) => tx.db.insertInto('mergedRecords').values(chunk).execute());
  return applyRecords(tx, sourceKey, resolvedRecords);
}
