import { readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createBackup } from '@reading-habit/production/backup/createBackup';
import { restoreBackup } from '@reading-habit/production/backup/restoreBackup';
import { backupCommand } from '@reading-habit/production/commands/backup';
import { listPhotoPaths } from '@reading-habit/production/diskPhotoStore';
import { createEntryChange, createNoteChange } from '../support/logRows';
import { createAuthoredContent } from '../support/moderation';
import { createJpeg } from '../support/testPhotos';
import type { TestReader, TestServer } from '../support/testServer';
import { runEntryPoint } from './support/processes';
import { createStorage, POST, startServer } from './support/servers';
import { readAllTables } from './support/tables';

let server: TestServer;
let reader: TestReader;
let dataDirectory: string;
let backupDirectory: string;

beforeEach(async () => {
  dataDirectory = (await createStorage('sqlite')).DATA_DIR;
  backupDirectory = path.join((await createStorage('sqlite')).DATA_DIR, 'backup');
  server = await startServer({ DATA_DIR: dataDirectory });
  reader = await server.createReader();
});

const runCommand = (name: string) =>
  runEntryPoint('production/admin.ts', [name, backupDirectory], { DATA_DIR: dataDirectory });

async function createPhotoPost() {
  const photo = await reader.api.uploadPhoto({}, { file: await createJpeg() });
  await reader.api.createPost({ ...POST, photoIds: [photo.id] });
  return photo.id;
}

async function restoreAndRestart() {
  await server.close();
  await restoreBackup(dataDirectory, backupDirectory);
  return startServer({ DATA_DIR: dataDirectory });
}

test('`backup` beside writes, then `restore`, gives every post up to one moment with its photo', async () => {
  const photoIds = [await createPhotoPost()];
  const expectedPhoto = Buffer.from(await reader.api.getPhoto({ photoId: photoIds[0] }));
  let isBackupRunning = true;
  const backup = runCommand('backup').finally(() => (isBackupRunning = false));
  while (isBackupRunning) {
    photoIds.push(await createPhotoPost());
    await setTimeout(20);
  }
  expect(await backup).toMatchObject({ exitCode: 0 });
  await server.close();
  await rm(dataDirectory, { recursive: true });

  expect(await runCommand('restore')).toMatchObject({ exitCode: 0 });

  const restored = await startServer({ DATA_DIR: dataDirectory });
  const { api } = await restored.signIn(reader.email);
  const { posts, photos } = await readAllTables(restored.context.db);
  const attachedIds = photos.filter(({ targetId }) => targetId).map(({ id }) => id);
  expect(posts.length).toBeGreaterThan(1);
  expect(attachedIds).toEqual(photoIds.slice(0, posts.length));
  for (const photoId of attachedIds) {
    expect(expectedPhoto.equals(Buffer.from(await api.getPhoto({ photoId })))).toBe(true);
  }
});

test('a restore gives back every row of every table', async () => {
  await createAuthoredContent(server);
  await server.context.backgroundTasks.waitUntilIdle();
  const tables = await readAllTables(server.context.db);
  await createBackup(dataDirectory, backupDirectory);
  await createPhotoPost();

  const restored = await restoreAndRestart();

  expect(await readAllTables(restored.context.db)).toEqual({
    ...tables,
    users: tables.users.map((user) => ({ ...user, logVersion: expect.any(Number) })),
  });
});

test('a device that synced after the backup receives every row written after the restore', async () => {
  const createNotes = (length: number) => Array.from({ length }, () => createNoteChange());
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  await createBackup(dataDirectory, backupDirectory);
  const { cursor } = await reader.api.syncLog({ cursor: 0, notes: createNotes(2) });
  const { api } = await (await restoreAndRestart()).signIn(reader.email);

  await api.syncLog({ cursor: 0, notes: createNotes(3) });

  expect((await api.syncLog({ cursor })).notes).toHaveLength(3);
});

test('a backup refuses a directory that is not empty', async () => {
  await createBackup(dataDirectory, backupDirectory);

  await expect(createBackup(dataDirectory, backupDirectory)).rejects.toThrow('is not empty');
});

test("a backup of PostgreSQL is referred to PostgreSQL's tools", async () => {
  const settings = { ...server.settings, DATABASE_URL: 'postgres://database.invalid/books' };

  await expect(backupCommand.run([backupDirectory], settings)).rejects.toThrow('use pg_dump');
});

describe('a restore', () => {
  beforeEach(async () => {
    await createPhotoPost();
    await createBackup(dataDirectory, backupDirectory);
  });

  test('is refused while the server runs', async () => {
    expect(await runCommand('restore')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('stop the server'),
    });
  });

  test('moves the existing data aside, even a damaged database', async () => {
    await server.close();
    await writeFile(path.join(dataDirectory, 'database.sqlite'), 'damaged');

    const { replacedDirectory } = await restoreBackup(dataDirectory, backupDirectory);

    expect(await readFile(path.join(replacedDirectory, 'database.sqlite'), 'utf8')).toBe('damaged');
    expect(await listPhotoPaths(replacedDirectory)).toHaveLength(2);
  });

  test('changes nothing if a file of the backup is damaged', async () => {
    await server.close();
    const [photoPath] = await listPhotoPaths(backupDirectory);
    await truncate(path.join(backupDirectory, photoPath), 10);

    await expect(restoreBackup(dataDirectory, backupDirectory)).rejects.toThrow(photoPath);

    expect(await readdir(dataDirectory)).toEqual(['database.sqlite', 'photos']);
  });

  test('refuses a backup that was interrupted', async () => {
    await rm(path.join(backupDirectory, 'manifest.json'));

    await expect(restoreAndRestart()).rejects.toThrow('is not a complete backup');
  });
});
