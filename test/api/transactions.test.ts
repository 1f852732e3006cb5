import { setTimeout } from 'node:timers/promises';
import { lockUser } from '@reading-habit/server/accounts/queries';
import { isForeignKeyViolation } from '@reading-habit/server/db/errors';
import { runIndependentSteps } from '@reading-habit/server/db/independentSteps';
import { prepareQuery } from '@reading-habit/server/db/preparedQuery';
import { awardPoints } from '@reading-habit/server/rewards/ledger';
import { setUpTestServer } from '../support/setUpTestServer';
import { openTestSocket } from '../support/testSocket';

const server = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });

function awardReviewPoints(userId: string, source: string, { shouldFail = false } = {}) {
  return server.context.transaction(async (tx) => {
    await awardPoints(tx, { userId, reason: 'review', source });
    if (shouldFail) throw new Error('Deliberate failure');
  });
}

test('a failing transaction rolls back only its own writes', async () => {
  const { id, api } = await server.createReader();

  await Promise.allSettled([
    awardReviewPoints(id, 'first'),
    awardReviewPoints(id, 'second', { shouldFail: true }),
    awardReviewPoints(id, 'third'),
  ]);

  expect((await api.getAccount()).points).toBe(20);
});

describe('when a prepared write without RETURNING fails', () => {
  const insertOrphanBadge = prepareQuery((db) =>
    db.insertInto('userBadges').values({ userId: 'missing', badgeCode: 'streak7', earnedAt: 1 }),
  );

  test('the next query throws its error', async () => {
    const { id } = await server.createReader();

    const error = await server.context
      .transaction(async (tx) => {
        await insertOrphanBadge(tx.db, {});
        await lockUser(tx, id);
      })
      .catch((cause) => cause);

    expect(isForeignKeyViolation(error)).toBe(true);
  });

  test('as the last statement, it fails and rolls back the transaction', async () => {
    const { id, api } = await server.createReader();

    const error = await server.context
      .transaction(async (tx) => {
        await awardPoints(tx, { userId: id, reason: 'review', source: 'book' });
        await insertOrphanBadge(tx.db, {});
      })
      .catch((cause) => cause);

    expect(isForeignKeyViolation(error)).toBe(true);
    expect((await api.getAccount()).points).toBe(0);
  });
});

test('an independent step stores nothing when another one fails', async () => {
  const { id, api } = await server.createReader();
  let award: Promise<void> | undefined;

  const transaction = server.context.transaction((tx) =>
    runIndependentSteps(tx.db, [
      () => (award = awardPoints(tx, { userId: id, reason: 'review', source: 'book' })),
      () => Promise.reject(new Error('Deliberate failure')),
    ]),
  );
  await expect(transaction).rejects.toThrow('Deliberate failure');
  await Promise.allSettled([award]);

  expect((await api.getAccount()).points).toBe(0);
});

test('a write outside a transaction is rejected', async () => {
  const write = server.context.db.updateTable('users').set({ points: 1 }).execute();

  await expect(write).rejects.toMatchObject({ message: expect.stringMatching(/read-?only/) });
});

test('a rolled-back transaction publishes no event', async () => {
  const { id, token } = await server.createReader();
  const socket = await openTestSocket(server.url, { token });

  await expect(awardReviewPoints(id, 'book', { shouldFail: true })).rejects.toThrow();
  await socket.flush();

  expect(socket.listMessages('points.awarded')).toEqual([]);
});

test('a failing side effect does not fail its transaction', async () => {
  const result = await server.context.transaction(async (tx) => {
    tx.afterCommit(() => Promise.reject(new Error('Deliberate failure')));
    return 'committed';
  });

  expect(result).toBe('committed');
});

test('concurrent awards for one source add points once', async () => {
  const { id, api } = await server.createReader();

  await Promise.all(Array.from({ length: 20 }, () => awardReviewPoints(id, 'book')));

  expect((await api.getAccount()).points).toBe(10);
});

test('lockUser prevents lost updates', async () => {
  const { id, api } = await server.createReader();
  const incrementPoints = () =>
    server.context.transaction(async (tx) => {
      const points = (await lockUser(tx, id)).points + 1;
      await tx.db.updateTable('users').set({ points }).where('id', '=', id).execute();
    });

  await Promise.all(Array.from({ length: 50 }, incrementPoints));

  expect((await api.getAccount()).points).toBe(50);
});

test('transactions that lock two users in opposite orders both commit', async () => {
  const [first, second] = [await server.createReader(), await server.createReader()];
  const lockInOrder = (firstId: string, secondId: string) =>
    server.context.transaction(async (tx) => {
      await lockUser(tx, firstId);
      // Lets the other transaction take its first lock, which deadlocks on PostgreSQL.
      await setTimeout(200);
      return (await lockUser(tx, secondId)).id;
    });

  const lockedIds = await Promise.all([
    lockInOrder(first.id, second.id),
    lockInOrder(second.id, first.id),
  ]);

  expect(lockedIds).toEqual([second.id, first.id]);
});
