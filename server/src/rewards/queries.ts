import { prepareQuery } from '../db/preparedQuery';

export const selectEarnedBadges = prepareQuery((db, params: { userId: string }) =>
  db
    .selectFrom('userBadges')
    .select(['badgeCode as code', 'earnedAt'])
    .where('userId', '=', params.userId)
    .orderBy('earnedAt'),
);
