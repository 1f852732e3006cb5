import { isFinishedRead } from '@reading-habit/core/log/rules';
import { listAffectedDates, reconcileDates } from '../challenges/reconcileDates';
import { runIndependentSteps } from '../db/independentSteps';
import { awardBookBadges } from '../rewards/bookBadges';
import { awardPoints } from '../rewards/ledger';
import type { Transaction } from '../transaction';
import type { LogOwner } from './LogWriter';
import type { AppliedRows } from './push';

/**
 * Grants everything that a sync request's rows earn. It runs after they are written, in their
 * transaction, with `owner` locked. A feature that reacts to reading adds its call here.
 */
export async function awardAppliedRows(
  tx: Transaction,
  owner: LogOwner,
  applied: AppliedRows,
): Promise<void> {
  const eligibleDates = applied.sessions
    .filter(({ current }) => current.isEligible && !current.deleted)
    .map(({ current }) => current.date);
  await runIndependentSteps(tx.db, [
    ...[...new Set(eligibleDates)].map(
      (date) => () => awardPoints(tx, { userId: owner.id, reason: 'session', source: date }),
    ),
    () => reconcileDates(tx, owner, listAffectedDates(applied.sessions)),
  ]);

  // Only the transition is awarded, so that editing an imported finished read earns nothing.
  const finishedBookIds = applied.entries
    .filter(({ previous, current }) => isFinishedRead(current) && !isFinishedRead(previous))
    .map(({ current }) => current.bookId);
  for (const bookId of new Set(finishedBookIds)) {
    await awardPoints(tx, { userId: owner.id, reason: 'finishBook', source: bookId });
  }
  if (finishedBookIds.length > 0) await awardBookBadges(tx, owner.id);
}
