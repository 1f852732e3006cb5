import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the sorted paths of the files in `directory` and its subdirectories. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
