import { DAY_MS } from '@reading-habit/core/dates';
import type { UserRow } from '../accounts/tables';
import { reconcileDates } from '../challenges/reconcileDates';
import type { Context } from '../context';
import { prepareQuery } from '../db/preparedQuery';
import type { Job } from '../jobs/job';
import { scanInBatches } from '../jobs/scanInBatches';
import type { Transaction } from '../transaction';
import { awardBookBadges } from './bookBadges';
import { awardBadge, awardPoints } from './ledger';

const USERS_PER_READ = 1000;
const USERS_PER_TRANSACTION = 20;

type ScannedUser = Pick<UserRow, 'id' | 'logVersion' | 'sweptLogVersion'>;

// Filtered by the caller: an index on `logVersion` would cost every sync a write, and an unindexed
// condition would make one statement scan the whole table.
const selectUsers = prepareQuery((db, params: { cursorId: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'logVersion', 'sweptLogVersion'])
    .where('id', '>', params.cursorId)
    .orderBy('id')
    .limit(USERS_PER_READ),
);

const lockAndMarkUserSwept = prepareQuery((db, params: { userId: string }) =>
  db
    .updateTable('users')
    .set((eb) => ({ sweptLogVersion: eb.ref('logVersion') }))
    .where('id', '=', params.userId)
    .where('deletionRequestedAt', 'is', null)
    .returning(['id', 'timeZone']),
);

const selectUnsweptSessions = prepareQuery((db, user: ScannedUser) =>
  db
    .selectFrom('readingSessions')
    .leftJoin('pointEvents', (join) =>
      join
        .onRef('pointEvents.userId', '=', 'readingSessions.userId')
        .on('pointEvents.reason', '=', 'session')
        .onRef('pointEvents.source', '=', 'readingSessions.date'),
    )
    .select(['date', 'deleted', 'pointEvents.source as paidDate'])
    .where('readingSessions.userId', '=', user.id)
    .where('version', '>', user.sweptLogVersion)
    .where('isEligible', '=', (eb) => eb.lit(1)),
);

const selectFirstRoadmap = prepareQuery((db, params: { userId: string }) =>
  db.selectFrom('roadmaps').select('id').where('userId', '=', params.userId).limit(1),
);

/**
 * Awards neither `finishBook` nor `review`, because a stored finish or review may be imported.
 * Only the request that creates one awards its points.
 */
async function sweepUser(tx: Transaction, user: ScannedUser): Promise<void> {
  const userId = user.id;
  const [owner] = await lockAndMarkUserSwept(tx.db, { userId });
  if (!owner) return;

  const sessions = await selectUnsweptSessions(tx.db, user);
  for (const { date, deleted, paidDate } of sessions) {
    if (!deleted && !paidDate) await awardPoints(tx, { userId, reason: 'session', source: date });
  }
  const sessionDates = sessions.map(({ date }) => date);
  await reconcileDates(tx, owner, sessionDates);
  await awardBookBadges(tx, userId);
  const [roadmap] = await selectFirstRoadmap(tx.db, { userId });
  if (roadmap) await awardBadge(tx, userId, 'firstRoadmap');
}

async function sweepUsers(context: Context, users: ScannedUser[]): Promise<void> {
  for (let start = 0; start < users.length; start += USERS_PER_TRANSACTION) {
    await context.transaction(async (tx) => {
      for (const user of users.slice(start, start + USERS_PER_TRANSACTION)) {
        await sweepUser(tx, user);
      }
    });
  }
}

/** Grants missed awards to the readers whose log has changed since their last sweep. */
export const sweepAwardsJob: Job = {
  name: 'sweepAwards',
  intervalMs: DAY_MS,
  async run(context) {
    const batches = scanInBatches<ScannedUser>(context, (lastUser) =>
      selectUsers(context.db, { cursorId: lastUser?.id ?? '' }),
    );
    for await (const users of batches) {
      const changedUsers = users.filter((user) => user.logVersion > user.sweptLogVersion);
      await sweepUsers(context, changedUsers);
    }
  },
};
