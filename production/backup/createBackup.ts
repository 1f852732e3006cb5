import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { SQLITE_FILE_NAME } from '@reading-habit/server/db/sqlite';
import { OperatorError } from '@reading-habit/server/settings';
import Sqlite from 'better-sqlite3';
import { getPhotoDirectory, listPhotoPaths } from '../diskPhotoStore';
import { copyFileDurably } from '../durableFiles';
import { writeManifest } from './manifest';

/** SQLite restarts a backup when another process writes between its steps, so it gets one step. */
const PAGES_PER_STEP = 2 ** 31 - 1;

async function copyDatabase(sourcePath: string, targetPath: string): Promise<void> {
  const connection = new Sqlite(sourcePath, { readonly: true });
  try {
    await connection.backup(targetPath, { progress: () => PAGES_PER_STEP });
  } finally {
    connection.close();
  }
}

/** Copies a snapshot of the database and its photo files, and returns the number of those. */
export async function createBackup(
  dataDirectory: string,
  backupDirectory: string,
): Promise<number> {
  const databasePath = path.join(dataDirectory, SQLITE_FILE_NAME);
  if (!existsSync(databasePath)) {
    throw new OperatorError(`DATA_DIR=${dataDirectory} holds no ${SQLITE_FILE_NAME}`);
  }
  if (existsSync(backupDirectory) && (await readdir(backupDirectory)).length > 0) {
    throw new OperatorError(`${backupDirectory} is not empty; each backup needs a new directory`);
  }
  await mkdir(getPhotoDirectory(backupDirectory), { recursive: true });
  await chmod(backupDirectory, 0o700);

  const copiedPaths = new Set<string>();
  async function copyNewPhotos(): Promise<void> {
    for (const photoPath of await listPhotoPaths(dataDirectory)) {
      if (copiedPaths.has(photoPath)) continue;
      const sourcePath = path.join(dataDirectory, photoPath);
      try {
        await copyFileDurably(sourcePath, path.join(backupDirectory, photoPath));
        copiedPaths.add(photoPath);
      } catch (error) {
        // The server may have deleted the photo since the listing.
        if (existsSync(sourcePath)) throw error;
      }
    }
  }

  // The first pass saves the photos that are deleted after the snapshot, and the second one
  // those that are uploaded during the first.
  await copyNewPhotos();
  await copyDatabase(databasePath, path.join(backupDirectory, SQLITE_FILE_NAME));
  await copyNewPhotos();
  await writeManifest(backupDirectory, [SQLITE_FILE_NAME, ...copiedPaths]);
  return copiedPaths.size;
}
