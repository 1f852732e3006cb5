import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context';

// A writer in another process polls for SQLite's lock, at worst every 100 ms, and does not queue.
const PAUSE_MS = 110;
const MAX_UNPAUSED_MS = 500;

/** Runs consecutive transactions with pauses, so that they cannot starve a running server's writes. */
export function paceTransactions(runTransaction: Context['transaction']): Context['transaction'] {
  let lockedMs = 0;
  return async (work) => {
    if (lockedMs > MAX_UNPAUSED_MS) {
      await setTimeout(PAUSE_MS);
      lockedMs = 0;
    }
    const startedAt = performance.now();
    const { engine, result } = await runTransaction(async (tx) => ({
      engine: tx.db.engine,
      result: await work(tx),
    }));
    if (engine === 'sqlite') lockedMs += performance.now() - startedAt;
    return result;
  };
}
