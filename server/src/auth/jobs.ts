import { HOUR_MS } from '@reading-habit/core/dates';
import type { Job } from '../jobs/job';

export const deleteExpiredAuthRowsJob: Job = {
  name: 'deleteExpiredAuthRows',
  intervalMs: HOUR_MS,
  async run(context) {
    for (const table of ['authSessions', 'signInCodes', 'signInCounters'] as const) {
      await context.transaction((tx) =>
        tx.db.deleteFrom(table).where('expiresAt', '<=', tx.now).execute(),
      );
    }
  },
};
