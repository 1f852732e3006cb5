import type { ApiClient, ApiInput } from '@reading-habit/core/client';
import { NetworkError } from '@reading-habit/core/errors';
import { POINTS_BY_REASON } from '@reading-habit/core/rewards/rules';
import { listPhotoPaths } from '@reading-habit/production/diskPhotoStore';
import { createCsv, pullLog } from '../support/imports';
import { createEntryChange, createNoteChange, createSessionChange } from '../support/logRows';
import { createJpeg } from '../support/testPhotos';
import { waitUntil } from '../support/waitUntil';
import { runEntryPoint, startServerProcess } from './support/processes';
import { createStorage, POST, startServer } from './support/servers';
import { describeEachEngine } from './support/suite';
import { readAllTables } from './support/tables';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const TIMEOUT_MS = KILL_COUNT * 40_000;
const WRITES_PER_KILL = 12;
const BOOK_IDS = ['neverwhere', 'dune', 'the-hobbit'];
const IMPORT_ROW_COUNT = 150;
const IMPORT_FILE = createCsv(
  Array.from({ length: IMPORT_ROW_COUNT }, (_, index) => ({ Title: `Book ${index}` })),
);

/** Sends syncs that each would earn awards, and repeats an unacknowledged one as the app does. */
class SyncWriter {
  readonly acknowledgedNoteIds: string[] = [];
  private cursor = 0;
  private pendingRequest?: ApiInput<'syncLog'>;

  constructor(
    private readonly bookId: string,
    private readonly sessionTime: number,
  ) {}

  async sendNextRequest(api: ApiClient) {
    const { bookId, sessionTime } = this;
    const entry = createEntryChange({ bookId, status: 'finished', updatedAt: Date.now() });
    this.pendingRequest ??= {
      cursor: this.cursor,
      entries: [entry],
      sessions: [createSessionChange(sessionTime, { entryId: entry.id })],
      notes: [createNoteChange({ bookId })],
    };
    this.cursor = (await api.syncLog(this.pendingRequest)).cursor;
    this.acknowledgedNoteIds.push(this.pendingRequest.notes[0].id);
    this.pendingRequest = undefined;
  }

  async writeUntilDisconnected(api: ApiClient) {
    try {
      for (;;) await this.sendNextRequest(api);
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
    }
  }
}

describeEachEngine((engine) => {
  test(
    'repeated SIGKILL during syncs and an import loses and doubles nothing',
    async () => {
      const storage = await createStorage(engine);
      let server = await startServerProcess(storage);
      const reader = await server.createReader('ada');
      const importerEmails: string[] = [];
      const sessionTime = Date.now();
      const writers = BOOK_IDS.map((bookId) => new SyncWriter(bookId, sessionTime));
      const listNoteIds = () => writers.flatMap((writer) => writer.acknowledgedNoteIds);

      for (let killCount = 1; killCount <= KILL_COUNT; killCount++) {
        const importer = await server.createReader(`importer${killCount}`);
        importerEmails.push(importer.email);
        const api = server.createClient(reader.token);
        const writes = Promise.all(writers.map((writer) => writer.writeUntilDisconnected(api)));
        const targetCount = listNoteIds().length + WRITES_PER_KILL;
        await waitUntil(() => listNoteIds().length >= targetCount);
        const { id: importId } = await importer.api.startImport({}, { file: IMPORT_FILE });
        await waitUntil(async () => (await importer.api.getImport({ importId })).imported > 0);
        await Promise.all([server.stopProcess('SIGKILL'), writes]);
        if (killCount < KILL_COUNT) server = await startServerProcess(storage);
      }

      const recoveredServer = await startServer(storage);
      const phone = await recoveredServer.signIn(reader.email);
      await Promise.all(writers.map((writer) => writer.sendNextRequest(phone.api)));
      await recoveredServer.runJobs();

      const { notes, sessions } = await pullLog(phone);
      expect(notes.map(({ id }) => id).sort()).toEqual(listNoteIds().sort());
      expect(sessions).toHaveLength(notes.length);
      expect(await phone.api.getAccount()).toMatchObject({
        points: POINTS_BY_REASON.session + BOOK_IDS.length * POINTS_BY_REASON.finishBook,
      });
      for (const email of importerEmails) {
        const importer = await recoveredServer.signIn(email);
        const { items } = await importer.api.listImports();
        expect(items).toMatchObject([{ status: 'done', imported: IMPORT_ROW_COUNT }]);
        expect((await pullLog(importer)).entries).toHaveLength(IMPORT_ROW_COUNT);
      }
    },
    TIMEOUT_MS,
  );

  test('SIGKILL during an erasure changes nothing, and the next job run erases it all', async () => {
    const storage = await createStorage(engine);
    const { context, createReader, runJobs } = await startServer(storage);
    const { api, id } = await createReader();
    const photo = await api.uploadPhoto({}, { file: await createJpeg() });
    await api.createPost({ ...POST, photoIds: [photo.id] });
    await api.saveReview({ bookId: 'neverwhere', text: 'Mind the gap', rating: 4 });
    await api.syncLog({ cursor: 0, entries: [createEntryChange({ percent: 50 })] });
    await api.requestDeletion();
    const tablesBefore = await readAllTables(context.db);

    const { output } = await runEntryPoint(
      'test/faults/support/killDuringErasure.ts',
      [id],
      storage,
    );

    expect(output).toBe('Erased, not committed\n');
    expect(await readAllTables(context.db)).toEqual(tablesBefore);
    await runJobs();
    expect(JSON.stringify(await readAllTables(context.db))).not.toContain(id);
    expect(await listPhotoPaths(storage.DATA_DIR)).toEqual([]);
  });
});
