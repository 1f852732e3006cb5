import { CONNECTIONS_PER_TURN } from '@reading-habit/server/live/hub';
import { setUpTestServer } from '../support/setUpTestServer';
import { openTestSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer({ settings: { RATE_LIMIT_FACTOR: '100' } });

test('every socket of a topic that spans several chunks receives each event once, in order', async () => {
  const topic = 'book:dune';
  const sockets = await Promise.all(
    Array.from({ length: CONNECTIONS_PER_TURN + 1 }, () =>
      openTestSocket(server.url, { topics: [topic] }),
    ),
  );
  const reviewIds = ['first', 'second', 'third'];
  const stats = { reviewCount: 0, averageRating: null };

  await server.context.transaction(async (tx) => {
    for (const reviewId of reviewIds)
      tx.publish(topic, { type: 'review.removed', reviewId, stats });
  });

  for (const socket of sockets) {
    const listIds = () => socket.listMessages('review.removed').map(({ reviewId }) => reviewId);
    await waitUntil(() => listIds().length >= reviewIds.length);
    expect(listIds()).toEqual(reviewIds);
  }
});
