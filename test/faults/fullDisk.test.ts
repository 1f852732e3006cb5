import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { getPhotoDirectory } from '@reading-habit/production/diskPhotoStore';
import { sql } from 'kysely';
import { pullLog } from '../support/imports';
import { createEntryChange, createNoteChange } from '../support/logRows';
import { createJpeg } from '../support/testPhotos';
import { waitUntil } from '../support/waitUntil';
import { startServerProcess } from './support/processes';
import {
  createStorage,
  getHealthStatus,
  POST,
  startReadingDevice,
  startServer,
} from './support/servers';

const DISK_ERROR = { status: 503, code: 'storage_unavailable' };

const testOnLinux = process.platform === 'linux' ? test : test.skip;

/** With a limit of 0, the process can write to no file: not its database, a photo or its log. */
function setFileSizeLimit(processId: number, softLimit: 0 | 'unlimited') {
  execFileSync('prlimit', [`--pid=${processId}`, `--fsize=${softLimit}:`]);
}

testOnLinux(
  'a server that can write no file answers 503, and recovers with no restart',
  async () => {
    const storage = await createStorage('sqlite');
    const server = await startServerProcess(storage);
    const reader = await server.createReader('ada');
    const { logStore, entryId } = await startReadingDevice(server.url, reader);
    const file = await createJpeg();

    setFileSizeLimit(server.child.pid, 0);
    await logStore.setProgress(entryId, { percent: 40 });
    await waitUntil(() => logStore.isSyncFailing);

    await expect(reader.api.createPost(POST)).rejects.toMatchObject(DISK_ERROR);
    await expect(reader.api.uploadPhoto({}, { file })).rejects.toMatchObject(DISK_ERROR);
    await expect(server.guest.getHealth()).rejects.toMatchObject(DISK_ERROR);
    expect(await reader.api.listPosts()).toMatchObject({ items: [] });

    setFileSizeLimit(server.child.pid, 'unlimited');
    await waitUntil(() => logStore.pendingCount === 0);

    expect(await getHealthStatus(server.url)).toBe(200);
    expect(await pullLog(reader)).toMatchObject({ entries: [{ percent: 40 }] });
    await reader.api.uploadPhoto({}, { file });
    const photoDirectory = getPhotoDirectory(storage.DATA_DIR);
    const photoEntries = readdirSync(photoDirectory, { recursive: true, withFileTypes: true });
    expect(photoEntries.filter((entry) => entry.isFile())).toHaveLength(2);
    expect(server.readOutput()).toContain('"endpoint":"getHealth","status":200');
  },
);

test('a sync that fills the database halfway through stores none of its rows', async () => {
  const server = await startServer();
  const reader = await server.createReader();
  const notes = Array.from({ length: 100 }, () => createNoteChange({ text: 'x'.repeat(2000) }));
  // SQLite raises a lower limit to the database's current size.
  await server.context.transaction(({ db }) => sql`pragma max_page_count = 1`.execute(db));

  const request = reader.api.syncLog({ cursor: 0, entries: [createEntryChange()], notes });

  await expect(request).rejects.toMatchObject(DISK_ERROR);
  expect(await pullLog(reader)).toMatchObject({ entries: [], notes: [] });
});
