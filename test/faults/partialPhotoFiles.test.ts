import { readdirSync, renameSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS } from '@reading-habit/core/dates';
import { getPhotoDirectory } from '@reading-habit/production/diskPhotoStore';
import { getPhotoFileName } from '@reading-habit/server/photos/fileNames';
import { createJpeg } from '../support/testPhotos';
import { runEntryPoint } from './support/processes';
import { createStorage, startServer } from './support/servers';

/** Uploads a photo, and then kills a process while it writes one of that photo's files. */
async function createPartialFile() {
  const storage = await createStorage('sqlite');
  const { createReader, runJobs } = await startServer(storage);
  const { api } = await createReader();
  const photo = await api.uploadPhoto({}, { file: await createJpeg() });
  const photoDirectory = getPhotoDirectory(storage.DATA_DIR);
  const listFilePaths = () =>
    readdirSync(photoDirectory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.includes(photo.id))
      .map((relativePath) => path.join(photoDirectory, relativePath));
  const completePaths = listFilePaths();

  const fileName = getPhotoFileName(photo.id, 'full');
  const result = await runEntryPoint(
    'test/faults/support/killDuringPhotoWrite.ts',
    [fileName],
    storage,
  );
  expect(result).toEqual({ exitCode: null, output: '' });

  const partialPath = listFilePaths().find((filePath) => !completePaths.includes(filePath));
  expect(partialPath).toBeDefined();
  return { api, runJobs, listFilePaths, photoDirectory, completePaths, partialPath };
}

function backdateFiles(filePaths: string[]) {
  const modifiedAt = new Date(Date.now() - DAY_MS);
  for (const filePath of filePaths) utimesSync(filePath, modifiedAt, modifiedAt);
}

describe('the partial file that SIGKILL leaves', () => {
  test("is deleted with its owner's account", async () => {
    const { api, runJobs, listFilePaths } = await createPartialFile();

    await api.requestDeletion();
    await runJobs();

    expect(listFilePaths()).toEqual([]);
  });

  test('is kept while it could belong to a write in progress', async () => {
    const { runJobs, listFilePaths, partialPath } = await createPartialFile();

    await runJobs();

    expect(listFilePaths()).toContain(partialPath);
  });

  test('is deleted once it is old, unlike the complete files', async () => {
    const { runJobs, listFilePaths, completePaths } = await createPartialFile();
    backdateFiles(listFilePaths());

    await runJobs();

    expect(listFilePaths()).toEqual(completePaths);
  });

  test('is deleted from the photo directory too, where stored format 1 has it', async () => {
    const { runJobs, listFilePaths, photoDirectory, completePaths, partialPath } =
      await createPartialFile();
    renameSync(partialPath, path.join(photoDirectory, path.basename(partialPath)));
    backdateFiles(listFilePaths());

    await runJobs();

    expect(listFilePaths()).toEqual(completePaths);
  });
});
