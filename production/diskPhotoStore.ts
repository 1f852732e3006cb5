import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, opendir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@reading-habit/core/dates';
import type { PhotoStore } from '@reading-habit/server/ports';
import { syncPath } from './durableFiles';

export const PHOTO_DIRECTORY_NAME = 'photos';
/** Inside the photo directory, so that a rename never crosses file systems. */
const PARTIAL_DIRECTORY_NAME = 'partial';
/** A younger partial file may belong to a write in progress, possibly another server's. */
const ABANDONED_FILE_AGE_MS = HOUR_MS;

export function getPhotoDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, PHOTO_DIRECTORY_NAME);
}

/** Returns no names if `directory` does not exist. */
async function listFileNames(
  directory: string,
  isIncluded: (fileName: string) => boolean,
): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const fileNames: string[] = [];
  for await (const { name } of await opendir(directory)) {
    if (isIncluded(name)) fileNames.push(name);
  }
  return fileNames.sort();
}

/** Returns the path of each complete photo file, relative to `dataDirectory`. */
export async function listPhotoPaths(dataDirectory: string): Promise<string[]> {
  const fileNames = await listFileNames(getPhotoDirectory(dataDirectory), (fileName) =>
    /^[\w-]+\.jpg$/.test(fileName),
  );
  return fileNames.map((fileName) => `${PHOTO_DIRECTORY_NAME}/${fileName}`);
}

async function deleteAbandonedFilesIn(directory: string): Promise<void> {
  for (const fileName of await listFileNames(directory, (name) => name.endsWith('.tmp'))) {
    const filePath = path.join(directory, fileName);
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_FILE_AGE_MS) {
      await rm(filePath, { force: true });
    }
  }
}

export function createDiskPhotoStore(dataDirectory: string): PhotoStore {
  const photoDirectory = getPhotoDirectory(dataDirectory);
  const partialDirectory = path.join(photoDirectory, PARTIAL_DIRECTORY_NAME);
  return {
    // Renames a finished file into place, so that neither a reader nor a backup finds a partial one.
    async writeFile(fileName, content) {
      await mkdir(partialDirectory, { recursive: true });
      const partialPath = path.join(partialDirectory, `${fileName}.${randomUUID()}.tmp`);
      try {
        await writeFile(partialPath, content, { flush: true });
        await rename(partialPath, path.join(photoDirectory, fileName));
      } catch (error) {
        await rm(partialPath, { force: true });
        throw error;
      }
      await syncPath(photoDirectory);
    },

    async readFile(fileName) {
      try {
        return await readFile(path.join(photoDirectory, fileName));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteFile(fileName) {
      const isPartialCopy = (name: string): boolean => name.startsWith(`${fileName}.`);
      for (const partialName of await listFileNames(partialDirectory, isPartialCopy)) {
        await rm(path.join(partialDirectory, partialName), { force: true });
      }
      await rm(path.join(photoDirectory, fileName), { force: true });
    },

    async deleteAbandonedFiles() {
      await deleteAbandonedFilesIn(partialDirectory);
      // Stored format 1 has its partial files beside the photos.
      await deleteAbandonedFilesIn(photoDirectory);
    },
  };
}
