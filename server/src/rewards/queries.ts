import type { Page, PageInput } from '@reading-habit/core/paging';
import type { PointEvent, RewardSummary } from '@reading-habit/core/rewards/contract';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';

export const selectEarnedBadges = prepareQuery((db, params: { userId: string }) =>
  db
    .selectFrom('userBadges')
    .select(['badgeCode as code', 'earnedAt'])
    .where('userId', '=', params.userId)
    .orderBy('earnedAt'),
);

const selectAwardTotals = prepareQuery((db, params: { userId: string }) =>
  db
    .selectFrom('pointEvents')
    .select((eb) => [
      'reason',
      eb.fn.countAll<number>().as('count'),
      eb.fn.sum<number>('amount').as('points'),
    ])
    .where('userId', '=', params.userId)
    .groupBy('reason')
    .orderBy('reason'),
);

export async function getRewardSummary(db: Db, userId: string): Promise<RewardSummary> {
  const totals = await selectAwardTotals(db, { userId });
  return {
    points: totals.reduce((sum, { points }) => sum + points, 0),
    badges: await selectEarnedBadges(db, { userId }),
    awardCounts: totals.map(({ reason, count }) => ({ reason, count })),
  };
}

const selectPointEventPage = prepareQuery((db, params: PageParams & { userId: string }) =>
  db
    .selectFrom('pointEvents as event')
    .leftJoin('books', (join) =>
      join
        .onRef('books.id', '=', 'event.source')
        .on('event.reason', 'in', ['review', 'finishBook']),
    )
    .select(['event.id', 'event.reason', 'event.source', 'event.amount', 'event.createdAt'])
    .select('books.title as bookTitle')
    .where('event.userId', '=', params.userId)
    .$call(limitToPage('event.createdAt', 'event.id', params)),
);

export async function listPointEvents(
  db: Db,
  userId: string,
  page: PageInput,
): Promise<Page<PointEvent>> {
  const events = await selectPointEventPage(db, { userId, ...toPageParams(page) });
  return toPage(events, page, (event) => event);
}
