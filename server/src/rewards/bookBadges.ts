import { BADGE_TARGETS } from '@reading-habit/core/rewards/rules';
import { prepareQuery } from '../db/preparedQuery';
import type { Transaction } from '../transaction';
import { awardBadge } from './ledger';

const BOOK_BADGE_CODES = ['firstBook', 'tenBooks'] as const;

const selectFinishAwards = prepareQuery((db, params: { userId: string }) =>
  db
    .selectFrom('pointEvents')
    .select('source')
    .where('userId', '=', params.userId)
    .where('reason', '=', 'finishBook')
    .limit(BADGE_TARGETS.tenBooks),
);

/** Counts `finishBook` awards rather than log entries, so an imported read earns no badge. */
export async function awardBookBadges(tx: Transaction, userId: string): Promise<void> {
  const awards = await selectFinishAwards(tx.db, { userId });
  for (const code of BOOK_BADGE_CODES) {
    if (awards.length >= BADGE_TARGETS[code]) await awardBadge(tx, userId, code);
  }
}
