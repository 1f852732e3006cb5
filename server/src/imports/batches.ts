import { HOUR_MS } from '@reading-habit/core/dates';
import { lockUser } from '../accounts/queries';
import type { Context } from '../context';
import type { Transaction } from '../transaction';
import type { ImportKey } from './queries';
import { countLogRows, type ImportedWork } from './works';

// On SQLite, every other request waits for a transaction, so each is kept small.
const LOG_ROWS_PER_BATCH = 100;
const BATCHES_PER_INSERT = 5;
/** Far longer than storing an import's batches takes. */
const ORPHAN_AGE_MS = HOUR_MS;

function splitIntoBatches(works: ImportedWork[]): ImportedWork[][] {
  const batches: ImportedWork[][] = [];
  let logRowCount = Infinity;
  for (const work of works) {
    if (logRowCount >= LOG_ROWS_PER_BATCH) {
      batches.push([]);
      logRowCount = 0;
    }
    batches.at(-1)?.push(work);
    logRowCount += countLogRows(work);
  }
  return batches;
}

export async function storeBatches(
  context: Context,
  { id: importId, userId }: ImportKey,
  works: ImportedWork[],
): Promise<void> {
  const batches = splitIntoBatches(works);
  for (let start = 0; start < batches.length; start += BATCHES_PER_INSERT) {
    const rows = batches.slice(start, start + BATCHES_PER_INSERT).map((batch, index) => ({
      userId,
      importId,
      position: start + index,
      createdAt: context.clock.now(),
      works: JSON.stringify(batch),
    }));
    await context.transaction(async (tx) => {
      await lockUser(tx, userId);
      await tx.db.insertInto('importBatches').values(rows).execute();
    });
  }
}

/** Returns null if no batch is left. */
export async function takeNextBatch(
  tx: Transaction,
  { id: importId, userId }: ImportKey,
): Promise<ImportedWork[] | null> {
  const firstPosition = tx.db
    .selectFrom('importBatches')
    .select('position')
    .where((eb) => eb.and({ userId, importId }))
    .orderBy('position')
    .limit(1);
  const batch = await tx.db
    .deleteFrom('importBatches')
    .where((eb) => eb.and({ userId, importId, position: firstPosition }))
    .returning('works')
    .executeTakeFirst();
  return batch ? (JSON.parse(batch.works) as ImportedWork[]) : null;
}

/** Deletes the batches of uploads that failed, or whose server stopped, before the import existed. */
export async function deleteOrphanedBatches(tx: Transaction): Promise<void> {
  await tx.db
    .deleteFrom('importBatches')
    .where('createdAt', '<=', tx.now - ORPHAN_AGE_MS)
    .where(
      'importId',
      'not in',
      tx.db.selectFrom('imports').select('id').where('status', '=', 'running'),
    )
    .execute();
}
