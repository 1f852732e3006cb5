import type { LogEntry } from '@reading-habit/core/log/rows';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { queryInChunks } from '../db/chunks';
import { loadBookLogs } from '../log/bookLogs';
import { LogWriter } from '../log/LogWriter';
import type { Transaction } from '../transaction';
import { takeNextBatch } from './batches';
import { planWork, type WorkPlan } from './planWork';
import { storeMatches } from './previousMatches';
import type { ImportKey } from './queries';
import type { ImportedWork } from './works';

async function writePlans(
  tx: Transaction,
  key: ImportKey,
  plans: WorkPlan[],
  storedEntries: Map<string, LogEntry[]>,
): Promise<void> {
  const { id: importId, userId } = key;
  const writes = plans.flatMap((plan) =>
    plan.writes.map((write) => ({ ...write, importId, userId })),
  );
  await queryInChunks(writes, (chunk) => tx.db.insertInto('importWrites').values(chunk).execute());

  const writer = await LogWriter.open(tx, userId, writes.length);
  for (const [bookId, entries] of storedEntries) writer.cache.setInitialEntries(bookId, entries);
  await writer.addPrivateBooks(plans.flatMap(({ privateBook }) => privateBook ?? []));
  for (const { entries, notes } of plans) {
    for (const entry of entries) await writer.writeEntry(entry);
    for (const note of notes) await writer.writeNote(note);
  }
  await writer.close();
}

function countRows(works: ImportedWork[]): number {
  return works.reduce((count, work) => count + work.rowCount, 0);
}

/** Moves the running import's next batch into the log. Returns false if none was left. */
export async function writeNextBatch(tx: Transaction, key: ImportKey): Promise<boolean> {
  const works = await takeNextBatch(tx, key);
  if (!works) return false;

  const bookIds = works.map(({ bookId }) => bookId);
  const getBookLog = await loadBookLogs(tx.db, key.userId, bookIds);
  const history = await tx.db
    .selectFrom('importWrites')
    .selectAll()
    .where('userId', '=', key.userId)
    .where('bookId', 'in', bookIds)
    .execute();
  const plans = works.map((work) => {
    const bookHistory = history.filter(({ bookId }) => bookId === work.bookId);
    return planWork(work, getBookLog(work.bookId), bookHistory, tx.now);
  });

  const privateWorks = works.filter(({ bookId }) => isPrivateBookId(bookId));
  const unchangedWorks = works.filter((_work, index) => plans[index]?.writes.length === 0);
  await tx.db
    .updateTable('imports')
    .set((eb) => ({
      imported: eb('imported', '+', countRows(works)),
      privateRows: eb('privateRows', '+', countRows(privateWorks)),
      unchangedRows: eb('unchangedRows', '+', countRows(unchangedWorks)),
    }))
    .where('id', '=', key.id)
    .execute();
  const storedEntries = new Map(bookIds.map((bookId) => [bookId, getBookLog(bookId).entries]));
  await writePlans(tx, key, plans, storedEntries);
  await storeMatches(tx, key.userId, works);
  return true;
}
