import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  COMPLETION_MARKER_FILE,
  prepareDemoDirectory,
} from '@reading-habit/dev/demo/prepareDirectory';
import { seedDemo } from '@reading-habit/dev/demo/seedDemo';
import { pullLog } from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';
import { createTestStorage, databaseEngine, type TestStorage } from '../support/testStorage';

describe('seedDemo', () => {
  const server = setUpTestServer();
  let mara: Awaited<ReturnType<typeof server.signIn>>;

  beforeAll(async () => {
    await seedDemo(server);
    mara = await server.signIn('mara@example.com');
  });

  test('gives Mara a year of reading', async () => {
    const { entries, sessions, notes } = await pullLog(mara);

    expect(entries.filter(({ status }) => status === 'finished')).toHaveLength(23);
    expect(sessions.filter(({ isEligible }) => isEligible).length).toBeGreaterThan(280);
    expect(notes).toHaveLength(6);
  });

  test("completes two of Mara's challenges and leaves one active", async () => {
    const { items } = await mara.api.listChallengeRuns();

    expect(items.map(({ status, loggedDates }) => [status, loggedDates.length])).toEqual([
      ['active', 18],
      ['completed', 90],
      ['completed', 30],
    ]);
  });

  test("fills Mara's friends feed", async () => {
    const { items } = await mara.api.listPosts({ feed: 'friends' });

    expect(items[0]).toMatchObject({
      author: { nickname: 'Juno Vellum', avatarUrl: expect.any(String) },
      photos: [{ width: 1200 }],
      likeCount: 7,
      commentCount: 2,
    });
  });

  test("locks the thoughts beyond Mara's page", async () => {
    const { items } = await mara.api.listThoughts({ bookId: 'the-left-hand-of-darkness' });

    expect(items.filter(({ text }) => text === null).map(({ percent }) => percent)).toEqual([
      68, 94,
    ]);
  });

  test('joins Mara to a shared roadmap', async () => {
    const { roadmaps } = await mara.api.getJoinedRoadmaps();

    expect(roadmaps).toMatchObject([
      { title: 'Le Guin, from Earthsea outward', companionCount: 5 },
    ]);
  });

  test('gives the editor three published curations and a draft', async () => {
    const { api } = await server.signIn('ines@example.com');

    const { items } = await api.listEditableCurations();

    expect(items.map(({ status }) => status)).toEqual([
      'draft',
      'published',
      'published',
      'published',
    ]);
  });

  test('gives the moderator three open items, one of them auto-hidden', async () => {
    const { api } = await server.signIn('otto@example.com');

    const { items } = await api.listReportedItems();

    expect(items.map(({ isAutoHidden }) => isAutoHidden)).toEqual([false, true, false]);
  });
});

// The demo's own directory always uses SQLite.
if (databaseEngine === 'sqlite') {
  describe('prepareDemoDirectory', () => {
    let storage: TestStorage;
    const getPath = (fileName: string) => path.join(storage.settings.DATA_DIR, fileName);

    beforeEach(async () => {
      storage = await createTestStorage();
      await writeFile(getPath('earlier-data'), '');
    });
    afterEach(() => storage.remove());

    test('replaces the data of an interrupted seeding', async () => {
      await prepareDemoDirectory(storage.settings.DATA_DIR);

      expect(existsSync(getPath('earlier-data'))).toBe(false);
      expect(existsSync(getPath(COMPLETION_MARKER_FILE))).toBe(true);
    });

    test('keeps the data of a completed seeding', async () => {
      await writeFile(getPath(COMPLETION_MARKER_FILE), '');

      await prepareDemoDirectory(storage.settings.DATA_DIR);

      expect(existsSync(getPath('earlier-data'))).toBe(true);
    });
  });
}
