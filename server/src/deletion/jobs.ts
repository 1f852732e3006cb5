import { MINUTE_MS } from '@reading-habit/core/dates';
import { prepareQuery } from '../db/preparedQuery';
import type { Job } from '../jobs/job';
import { scanInBatches } from '../jobs/scanInBatches';
import { deleteExpiredPhotosJob } from '../photos/jobs';
import { eraseAccount } from './eraseAccount';

const BATCH_SIZE = 20;

const selectClosedAccounts = prepareQuery((db, params: { cursorId: string }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .where('id', '>', params.cursorId)
    .orderBy('id')
    .limit(BATCH_SIZE),
);

/** Uses one transaction per account. A failed one is reported at the end, and retried next run. */
export const eraseAccountsJob: Job = {
  name: 'eraseAccounts',
  intervalMs: MINUTE_MS,
  async run(context) {
    const errors: Error[] = [];
    const batches = scanInBatches<{ id: string }>(context, (lastUser) =>
      selectClosedAccounts(context.db, { cursorId: lastUser?.id ?? '' }),
    );
    for await (const users of batches) {
      for (const { id } of users) {
        try {
          await context.transaction((tx) => eraseAccount(tx, id));
        } catch (cause) {
          errors.push(new Error(`Cannot erase account ${id}`, { cause }));
        }
      }
    }
    // That job's own interval is longer, and the files must not outlast the account.
    await deleteExpiredPhotosJob.run(context);
    if (errors.length > 0) throw new AggregateError(errors, `${errors.length} erasures failed`);
  },
};
