import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStore } from '@reading-habit/server/ports';

export function getPhotoDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'photos');
}

export function createDiskPhotoStore(dataDirectory: string): PhotoStore {
  const photoDirectory = getPhotoDirectory(dataDirectory);
  return {
    async writeFile(fileName, content) {
      await mkdir(photoDirectory, { recursive: true });
      await writeFile(path.join(photoDirectory, fileName), content, { flush: true });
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
