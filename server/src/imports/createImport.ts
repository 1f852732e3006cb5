import { MAX_LISTED_PROBLEMS, type DateOrder } from '@reading-habit/core/imports/rules';
import { lockUser } from '../accounts/queries';
import type { Context } from '../context';
import { createId } from '../db/ids';
import { storeBatches } from './batches';
import { groupIntoWorks } from './groupIntoWorks';
import { parseFile } from './parsing/parseFile';
import { assertNoActiveImport, type ImportKey } from './queries';

interface Upload {
  file: Uint8Array;
  fileName?: string;
  dateOrder?: DateOrder;
}

/** Parses and matches the file. The import exists only once all that `runImport` needs is stored. */
export async function createImport(
  context: Context,
  userId: string,
  { file, fileName, dateOrder }: Upload,
): Promise<ImportKey> {
  await assertNoActiveImport(context.db, userId);
  const parsed = await parseFile(file, context.clock.now(), dateOrder);
  const grouped = await groupIntoWorks(context.db, userId, parsed.records);
  const problems = [...grouped.problems, ...parsed.problems].sort((a, b) => a.row - b.row);
  const key = { id: createId(), userId };

  await storeBatches(context, key, grouped.works);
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
  });
  return key;
}
