import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { SQLITE_FILE_NAME } from '@reading-habit/server/db/sqlite';
import { OperatorError } from '@reading-habit/server/settings';
import Sqlite from 'better-sqlite3';
import { getPhotoDirectory, PHOTO_DIRECTORY_NAME } from '../diskPhotoStore';
import { copyFileDurably, syncPath } from '../durableFiles';
import { computeChecksum, readManifest, type Manifest } from './manifest';

const DATA_ENTRY_NAMES = [
  PHOTO_DIRECTORY_NAME,
  `${SQLITE_FILE_NAME}-shm`,
  `${SQLITE_FILE_NAME}-wal`,
  SQLITE_FILE_NAME,
];

interface RestoreResult {
  backupCreatedAt: string;
  /** Where the previous database and photos now are. Null if there were none. */
  replacedDirectory: string | null;
}

/** In WAL mode every open connection holds a shared lock, so an exclusive one detects a server. */
function assertDatabaseUnused(databasePath: string): void {
  if (!existsSync(databasePath)) return;
  const connection = new Sqlite(databasePath, { timeout: 0 });
  try {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
  } catch (error) {
    // Any other error means a damaged database, which is a reason to restore.
    if ((error as NodeJS.ErrnoException).code?.startsWith('SQLITE_BUSY')) {
      throw new OperatorError(`${databasePath} is in use; stop the server before a restore`);
    }
  } finally {
    connection.close();
  }
}

async function copyVerifiedFiles(
  manifest: Manifest,
  backupDirectory: string,
  targetDirectory: string,
): Promise<void> {
  await mkdir(getPhotoDirectory(targetDirectory), { recursive: true, mode: 0o700 });
  for (const [relativePath, expectedChecksum] of Object.entries(manifest.checksums)) {
    const sourcePath = path.join(backupDirectory, relativePath);
    if (!existsSync(sourcePath) || (await computeChecksum(sourcePath)) !== expectedChecksum) {
      throw new OperatorError(`${sourcePath} is missing or damaged; nothing was restored`);
    }
    await copyFileDurably(sourcePath, path.join(targetDirectory, relativePath));
  }
}

/**
 * Devices hold sync cursors from after the backup, and would skip new rows that reused those
 * versions. The time in milliseconds exceeds them all, also those that follow an earlier restore.
 */
function advanceLogVersions(databasePath: string): void {
  const connection = new Sqlite(databasePath);
  try {
    connection.prepare('update users set logVersion = max(logVersion, ?)').run(BigInt(Date.now()));
  } finally {
    connection.close();
  }
}

/** Returns false if `sourceDirectory` holds no data. */
async function moveData(sourceDirectory: string, targetDirectory: string): Promise<boolean> {
  const names = DATA_ENTRY_NAMES.filter((name) => existsSync(path.join(sourceDirectory, name)));
  if (names.length === 0) return false;
  await mkdir(targetDirectory, { recursive: true });
  for (const name of names) {
    await rename(path.join(sourceDirectory, name), path.join(targetDirectory, name));
  }
  await syncPath(targetDirectory);
  return true;
}

/** Verifies and stages the whole backup before it moves the existing data, which it never deletes. */
export async function restoreBackup(
  dataDirectory: string,
  backupDirectory: string,
): Promise<RestoreResult> {
  const databasePath = path.join(dataDirectory, SQLITE_FILE_NAME);
  const timestamp = new Date().toISOString().replaceAll(':', '');
  const stagingDirectory = path.join(dataDirectory, `restoring-${timestamp}`);
  const replacedDirectory = path.join(dataDirectory, `replaced-${timestamp}`);

  const manifest = await readManifest(backupDirectory);
  assertDatabaseUnused(databasePath);
  try {
    await copyVerifiedFiles(manifest, backupDirectory, stagingDirectory);
    advanceLogVersions(path.join(stagingDirectory, SQLITE_FILE_NAME));
    // A supervisor may have restarted the server during the copy.
    assertDatabaseUnused(databasePath);
    const hasReplacedData = await moveData(dataDirectory, replacedDirectory);
    await moveData(stagingDirectory, dataDirectory);
    return {
      backupCreatedAt: manifest.createdAt,
      replacedDirectory: hasReplacedData ? replacedDirectory : null,
    };
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
