import { prepareQuery } from '../db/preparedQuery';
import { findVisiblePost } from '../posts/queries';
import type { Transaction } from '../transaction';
import { publishContentEvent } from '../visibility/filter';
import type { ThoughtRow } from './tables';

const incrementThoughtCount = prepareQuery(
  (db, params: { bookId: string; percent: number; delta: number }) =>
    db
      .insertInto('thoughtCounts')
      .values({ bookId: params.bookId, percent: params.percent, count: params.delta })
      .onConflict((conflict) =>
        conflict
          .columns(['bookId', 'percent'])
          .doUpdateSet((eb) => ({ count: eb('thoughtCounts.count', '+', params.delta) })),
      ),
);

/** Counts and publishes a thought that has become public. */
export async function addToReadAlong(tx: Transaction, row: ThoughtRow): Promise<void> {
  await incrementThoughtCount(tx.db, { ...row, delta: 1 });
  const thought = await findVisiblePost(tx.db, { postId: row.id, viewerId: null });
  if (!thought) return;
  await publishContentEvent(tx, row, `thoughts:${row.bookId}`, {
    type: 'thought.added',
    thought: { ...thought, text: null },
  });
}

/** The inverse of `addToReadAlong`. `row` is the thought as it was before the change. */
export async function removeFromReadAlong(tx: Transaction, row: ThoughtRow): Promise<void> {
  await incrementThoughtCount(tx.db, { ...row, delta: -1 });
  await publishContentEvent(tx, row, `thoughts:${row.bookId}`, {
    type: 'thought.removed',
    thoughtId: row.id,
  });
}
