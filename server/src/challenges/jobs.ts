import { hasExpired } from '@reading-habit/core/challenges/rules';
import { MINUTE_MS, toLocalDate, toUtcDate, type LocalDate } from '@reading-habit/core/dates';
import { sql } from 'kysely';
import { prepareQuery } from '../db/preparedQuery';
import type { Job } from '../jobs/job';
import { scanInBatches } from '../jobs/scanInBatches';
import type { Transaction } from '../transaction';

const BATCH_SIZE = 100;

interface EndingRun {
  id: string;
  endDate: LocalDate;
  timeZone: string;
}

const selectEndingRuns = prepareQuery(
  (db, params: { maxEndDate: LocalDate; cursorEndDate: LocalDate; cursorId: string }) =>
    db
      .selectFrom('challengeRuns')
      .select((eb) => [
        'id',
        'endDate',
        eb
          .selectFrom('users')
          .select('timeZone')
          .whereRef('users.id', '=', 'challengeRuns.userId')
          .$asScalar()
          .$notNull()
          .as('timeZone'),
      ])
      .where('status', '=', sql.lit('active'))
      .where('endDate', '<=', params.maxEndDate)
      .where((eb) =>
        eb(eb.refTuple('endDate', 'id'), '>', eb.tuple(params.cursorEndDate, params.cursorId)),
      )
      .orderBy('endDate')
      .orderBy('id')
      .limit(BATCH_SIZE),
);

/** Publishes no event, because a device derives the same status from its own date. */
async function failRuns(tx: Transaction, runIds: string[]): Promise<void> {
  await tx.db
    .updateTable('challengeRuns')
    .set({ status: 'failed' })
    .where('id', 'in', runIds)
    // A request may have completed or abandoned the run since it was read.
    .where('status', 'not in', ['completed', 'abandoned'])
    .execute();
}

export const failExpiredRunsJob: Job = {
  name: 'failExpiredRuns',
  intervalMs: 15 * MINUTE_MS,
  async run(context) {
    const now = context.clock.now();
    const batches = scanInBatches<EndingRun>(context, (lastRun) =>
      selectEndingRuns(context.db, {
        // No zone is a whole day ahead of UTC, so a later `endDate` has passed nowhere.
        maxEndDate: toUtcDate(now),
        cursorEndDate: lastRun?.endDate ?? '',
        cursorId: lastRun?.id ?? '',
      }),
    );
    for await (const runs of batches) {
      const expiredIds = runs
        .filter((run) => hasExpired(run, toLocalDate(now, run.timeZone)))
        .map(({ id }) => id);
      if (expiredIds.length > 0) await context.transaction((tx) => failRuns(tx, expiredIds));
    }
  },
};
