import { hasErrorCode } from '@reading-habit/core/errors';
import type { ImportError } from '@reading-habit/core/imports/contract';
import type { Updateable } from 'kysely';
import { lockUser } from '../accounts/queries';
import type { Context } from '../context';
import { toOutageError } from '../outages';
import type { Transaction } from '../transaction';
import { messages } from './messages';
import type { ImportKey } from './queries';
import type { ImportRow, ImportTables } from './tables';
import { undoNextBatch } from './undoBatch';
import { writeNextBatch } from './writeBatch';

async function lockImport(
  tx: Transaction,
  { id, userId }: ImportKey,
): Promise<Pick<ImportRow, 'status' | 'error'>> {
  await lockUser(tx, userId);
  return tx.db
    .selectFrom('imports')
    .select(['status', 'error'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

async function updateImport(
  tx: Transaction,
  { id }: ImportKey,
  fields: Updateable<ImportTables['imports']>,
): Promise<void> {
  await tx.db.updateTable('imports').set(fields).where('id', '=', id).execute();
}

/** Requires the user's lock. With `error`, the import ends as failed and not as undone. */
export async function beginUndo(
  tx: Transaction,
  key: ImportKey,
  error?: ImportError,
): Promise<void> {
  await tx.db
    .deleteFrom('importBatches')
    .where('userId', '=', key.userId)
    .where('importId', '=', key.id)
    .execute();
  await updateImport(tx, key, { status: 'undoing', error: error ? JSON.stringify(error) : null });
}

/** Returns false once the import has no work left. */
async function runStep(tx: Transaction, key: ImportKey): Promise<boolean> {
  const { status, error } = await lockImport(tx, key);
  if (status === 'running') {
    if (await writeNextBatch(tx, key)) return true;
    await updateImport(tx, key, { status: 'done' });
  } else if (status === 'undoing') {
    if (await undoNextBatch(tx, key)) return true;
    const counts = { imported: 0, privateRows: 0, unchangedRows: 0 };
    await updateImport(tx, key, { ...counts, status: error ? 'failed' : 'undone' });
  }
  return false;
}

async function runSteps(context: Context, key: ImportKey): Promise<void> {
  let hasMore = true;
  while (hasMore && !context.backgroundTasks.shutdownSignal.aborted) {
    hasMore = await context.transaction((tx) => runStep(tx, key));
  }
}

/**
 * Writes or undoes an import, and rolls it back if a write fails. Each step is one transaction that
 * reads its state from the database, so any number of servers can run or resume the same import.
 */
export async function runImport(context: Context, key: ImportKey): Promise<void> {
  try {
    await runSteps(context, key);
  } catch (cause) {
    // The account is being deleted, and the import with it.
    if (hasErrorCode(cause, 'unauthorized')) return;
    // The import stays active, and `resumeImportsJob` continues it after the outage.
    if (toOutageError(cause)) throw cause;
    let error: ImportError = { code: 'internal_error', message: messages.internalError };
    if (hasErrorCode(cause, 'limit_exceeded'))
      error = { code: 'limit_exceeded', message: cause.message };
    else context.logger.error({ err: cause, importId: key.id }, 'Import failed');

    await context.transaction(async (tx) => {
      const { status } = await lockImport(tx, key);
      if (status === 'running') await beginUndo(tx, key, error);
    });
    await runSteps(context, key);
  }
}
