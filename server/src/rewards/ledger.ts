import {
  POINTS_BY_REASON,
  type BadgeCode,
  type PointReason,
} from '@reading-habit/core/rewards/rules';
import { createId } from '../db/ids';
import { prepareQuery } from '../db/preparedQuery';
import type { Transaction } from '../transaction';
import type { RewardTables } from './tables';

interface PointAward {
  userId: string;
  reason: PointReason;
  /** What earned it: a session's local date, a book's id or a challenge run's id. */
  source: string;
}

const insertPointEvent = prepareQuery((db, event: RewardTables['pointEvents']) =>
  db
    .insertInto('pointEvents')
    .values({
      id: event.id,
      userId: event.userId,
      reason: event.reason,
      source: event.source,
      amount: event.amount,
      createdAt: event.createdAt,
    })
    .onConflict((conflict) => conflict.doNothing()),
);

/** Matches no row unless `event` was inserted, which saves waiting for the insert's result. */
const incrementUserPoints = prepareQuery((db, event: RewardTables['pointEvents']) =>
  db
    .updateTable('users')
    .set((eb) => ({ points: eb('points', '+', event.amount) }))
    .where('id', '=', event.userId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('pointEvents')
          .select('pointEvents.id')
          .where('pointEvents.userId', '=', event.userId)
          .where('pointEvents.createdAt', '=', event.createdAt)
          .where('pointEvents.id', '=', event.id),
      ),
    )
    .returning('points'),
);

/** Idempotent: an award that the ledger already holds changes nothing. */
export async function awardPoints(tx: Transaction, award: PointAward): Promise<void> {
  const { userId, reason, source } = award;
  const amount = POINTS_BY_REASON[reason];
  const event = { id: createId(), userId, reason, source, amount, createdAt: tx.now };
  await insertPointEvent(tx.db, event);
  const [user] = await incrementUserPoints(tx.db, event);
  if (!user) return;

  const totalPoints = user.points;
  tx.publish(`user:${userId}`, { type: 'points.awarded', reason, amount, totalPoints });
}

const insertBadge = prepareQuery((db, badge: RewardTables['userBadges']) =>
  db
    .insertInto('userBadges')
    .values({ userId: badge.userId, badgeCode: badge.badgeCode, earnedAt: badge.earnedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('badgeCode'),
);

/** Idempotent: a badge is earned once. */
export async function awardBadge(tx: Transaction, userId: string, code: BadgeCode): Promise<void> {
  const [insertedBadge] = await insertBadge(tx.db, { userId, badgeCode: code, earnedAt: tx.now });
  if (insertedBadge) tx.publish(`user:${userId}`, { type: 'badge.awarded', code });
}
