import { MAX_LISTED_PROBLEMS, type DateOrder } from '@reading-habit/core/imports/rules';
import { lockUser } from '../accounts/queries';
import type { Context } from '../context';
import { createId } from '../db/ids';
import { iterateInBatches } from '../iterateInBatches';
import { groupIntoWorks } from './groupIntoWorks';
import { parseFile } from './parsing/parseFile';
import { assertNoActiveImport, type ImportKey } from './queries';
import { countLogRows, type ImportedWork } from './works';

/** On SQLite, every other writer waits for a batch's transaction. */
const LOG_ROWS_PER_BATCH = 100;

interface Upload {
  file: Uint8Array;
  fileName?: string;
  dateOrder?: DateOrder;
}

async function serializeBatches(works: ImportedWork[]): Promise<string[]> {
  const batches: string[] = [];
  let batch: ImportedWork[] = [];
  let logRowCount = 0;
  for await (const someWorks of iterateInBatches(works)) {
    for (const work of someWorks) {
      batch.push(work);
      logRowCount += countLogRows(work);
      if (logRowCount < LOG_ROWS_PER_BATCH && work !== works.at(-1)) continue;
      batches.push(JSON.stringify(batch));
      batch = [];
      logRowCount = 0;
    }
  }
  return batches;
}

/** Parses and matches the file, and stores all that `runImport` needs in one transaction. */
export async function createImport(
  context: Context,
  userId: string,
  { file, fileName, dateOrder }: Upload,
): Promise<ImportKey> {
  await assertNoActiveImport(context.db, userId);
  const parsed = await parseFile(file, context.clock.now(), dateOrder);
  const grouped = await groupIntoWorks(context.db, userId, parsed.records);
  const batches = await serializeBatches(grouped.works);
  const problems = [...grouped.problems, ...parsed.problems].sort((a, b) => a.row - b.row);
  const key = { id: createId(), userId };

  await context.transaction(async (tx) => {
    await lockUser(tx, userId);
    await assertNoActiveImport(tx.db, userId);
    await tx.db
      .insertInto('imports')
      .values({
        ...key,
        fileName,
        status: parsed.error ? 'failed' : 'running',
        error: parsed.error && JSON.stringify(parsed.error),
        rows: parsed.rowCount,
        createdAt: tx.now,
        problemCount: problems.length,
        problems: JSON.stringify(problems.slice(0, MAX_LISTED_PROBLEMS)),
      })
      .execute();
    for (const [position, works] of batches.entries()) {
      await tx.db.insertInto('importBatches').values({ userId, position, works }).execute();
    }
  });
  return key;
}
