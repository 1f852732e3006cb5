import { DAY_MS } from '@reading-habit/core/dates';
import type { Job } from '../jobs/job';

export const MISS_LIFETIME_MS = 30 * DAY_MS;

/** Lets a missing cover be requested again, since the service may have gained it. */
export const deleteExpiredCoverRequestsJob: Job = {
  name: 'deleteExpiredCoverRequests',
  intervalMs: DAY_MS,
  async run(context) {
    await context.transaction(({ db, now }) =>
      db
        .deleteFrom('coverRequests')
        .where('requestedAt', '<=', now - MISS_LIFETIME_MS)
        .execute(),
    );
  },
};
