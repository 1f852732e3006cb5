import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Context } from '../context';

/**
 * Iterates a keyset query until it returns no rows or the server shuts down. `selectBatch` receives
 * the previous batch's last row. SQLite reads are synchronous, so requests run only between batches.
 */
export async function* scanInBatches<Row>(
  context: Context,
  selectBatch: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows = await selectBatch(undefined);
  while (rows.length > 0 && !context.backgroundTasks.shutdownSignal.aborted) {
    yield rows;
    await yieldToEventLoop();
    rows = await selectBatch(rows.at(-1));
  }
}
