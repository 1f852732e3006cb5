import type { Db } from './database';

/**
 * Runs steps of one transaction, none of which reads another's writes. On PostgreSQL they run
 * concurrently and share round trips. On SQLite they run in sequence, because a step that outlived
 * another's failure would write outside the transaction.
 */
export async function runIndependentSteps(db: Db, steps: (() => Promise<void>)[]): Promise<void> {
  if (db.engine === 'postgres') await Promise.all(steps.map((runStep) => runStep()));
  else for (const runStep of steps) await runStep();
}
