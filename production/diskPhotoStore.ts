import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStore } from '@reading-habit/server/ports';
import { syncPath } from './durableFiles';

export const PHOTO_DIRECTORY_NAME = 'photos';

export function getPhotoDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, PHOTO_DIRECTORY_NAME);
}

/** Returns the path of each complete photo file, relative to `dataDirectory`. */
export async function listPhotoPaths(dataDirectory: string): Promise<string[]> {
  const photoDirectory = getPhotoDirectory(dataDirectory);
  const fileNames = existsSync(photoDirectory) ? await readdir(photoDirectory) : [];
  return fileNames
    .filter((fileName) => /^[\w-]+\.jpg$/.test(fileName))
    .map((fileName) => `${PHOTO_DIRECTORY_NAME}/${fileName}`);
}

/** Neither a reader, a backup, a crash nor a full disk finds or leaves a partial `filePath`. */
async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await syncPath(path.dirname(filePath));
}

export function createDiskPhotoStore(dataDirectory: string): PhotoStore {
  const photoDirectory = getPhotoDirectory(dataDirectory);
  return {
    async writeFile(fileName, content) {
      await mkdir(photoDirectory, { recursive: true });
      await writeFileAtomically(path.join(photoDirectory, fileName), content);
    },
    async readFile(fileName) {
      try {
        return await readFile(path.join(photoDirectory, fileName));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    deleteFile: (fileName) => rm(path.join(photoDirectory, fileName), { force: true }),
  };
}
