import { copyFile, open } from 'node:fs/promises';

/** Flushes a file's content, or a directory's entries, to the disk. */
export async function syncPath(targetPath: string): Promise<void> {
  // Windows cannot flush a directory, nor a file through a read-only handle.
  if (process.platform === 'win32') return;
  const handle = await open(targetPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function copyFileDurably(sourcePath: string, targetPath: string): Promise<void> {
  await copyFile(sourcePath, targetPath);
  await syncPath(targetPath);
}
