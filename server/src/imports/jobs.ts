import { MINUTE_MS } from '@reading-habit/core/dates';
import type { Job } from '../jobs/job';
import { deleteOrphanedBatches } from './batches';
import { listActiveImports } from './queries';
import { runImport } from './runner';

/** Completes the imports and undos that a stopped server left unfinished. */
export const resumeImportsJob: Job = {
  name: 'resumeImports',
  intervalMs: MINUTE_MS,
  async run(context) {
    await context.transaction(deleteOrphanedBatches);
    for (const key of await listActiveImports(context.db)) await runImport(context, key);
  },
};
