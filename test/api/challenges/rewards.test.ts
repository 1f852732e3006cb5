import {
  createParticipant,
  createDailySessions,
  getRewards,
  syncSessions,
} from '../../support/challenges';
import { insertBook } from '../../support/insertBook';
import { createEntryChange } from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const server = setUpTestServer();

async function finishNewBook({ api }: TestReader) {
  const bookId = await insertBook(server);
  await api.syncLog({ cursor: 0, entries: [createEntryChange({ bookId, status: 'finished' })] });
  return bookId;
}

describe('badges', () => {
  test.each([
    [1, ['firstBook']],
    [9, ['firstBook']],
    [10, ['firstBook', 'tenBooks']],
  ])('finishing %i books earns %j', async (bookCount, expectedCodes) => {
    const reader = await server.createReader();
    await Promise.all(Array.from({ length: bookCount }, () => finishNewBook(reader)));
    expect((await getRewards(reader)).badgeCodes).toEqual(expectedCodes);
  });

  test.each([1, 4, 7])(
    'without a challenge, day %i of seven arriving last earns the streak badge',
    async (lastDay) => {
      const reader = await createParticipant(server, { currentDay: 7 });
      await reader.api.abandonChallengeRun({ runId: reader.runId });
      const sessions = createDailySessions(1, 7);
      const lastSessions = sessions.splice(lastDay - 1, 1);

      await syncSessions(reader, sessions);
      expect((await getRewards(reader)).badgeCodes).toEqual([]);
      await syncSessions(reader, lastSessions);
      expect((await getRewards(reader)).badgeCodes).toEqual(['streak7']);
    },
  );
});

test('the summary totals the awards by reason', async () => {
  const { api } = await createParticipant(server, { currentDay: 30, lastLoggedDay: 30 });
  expect(await api.getRewardSummary()).toMatchObject({
    points: 450,
    awardCounts: [
      { reason: 'challenge30', count: 1 },
      { reason: 'session', count: 30 },
    ],
  });
});

describe('the points history', () => {
  test('names the book or date of each award, newest first', async () => {
    const reader = await createParticipant(server, { lastLoggedDay: 1 });
    await reader.api.saveReview({ bookId: await finishNewBook(reader), text: 'Calm and clear.' });
    expect((await reader.api.listPointEvents({})).items).toMatchObject([
      { reason: 'review', amount: 10, bookTitle: 'Quiet Rivers' },
      { reason: 'finishBook', amount: 30, bookTitle: 'Quiet Rivers' },
      { reason: 'session', amount: 5, source: '2027-03-01', bookTitle: null },
    ]);
  });

  test('pages through awards that share a timestamp', async () => {
    const { api } = await createParticipant(server, { currentDay: 3, lastLoggedDay: 3 });
    const firstPage = await api.listPointEvents({ limit: 2 });
    const lastPage = await api.listPointEvents({
      limit: 2,
      cursor: firstPage.nextCursor ?? undefined,
    });
    const sources = [...firstPage.items, ...lastPage.items].map(({ source }) => source);
    expect(sources).toEqual(['2027-03-03', '2027-03-02', '2027-03-01']);
  });
});
