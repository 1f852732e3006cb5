import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SQLITE_FILE_NAME } from '@reading-habit/server/db/sqlite';
import { OperatorError } from '@reading-habit/server/settings';
import * as v from 'valibot';

const MANIFEST_FILE_NAME = 'manifest.json';
const RELATIVE_PATH_PATTERN = /^(photos\/)?\w[\w.-]*$/;

const manifestSchema = v.object({
  createdAt: v.string(),
  /** Each file's SHA-256, by its path within the backup, which is also its path within DATA_DIR. */
  checksums: v.pipe(
    v.record(v.pipe(v.string(), v.regex(RELATIVE_PATH_PATTERN)), v.string()),
    v.check((checksums) => SQLITE_FILE_NAME in checksums, `${SQLITE_FILE_NAME} is not listed`),
  ),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export async function computeChecksum(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** Written last, so an interrupted backup has no manifest and cannot be restored. */
export async function writeManifest(directory: string, relativePaths: string[]): Promise<void> {
  const manifest: Manifest = { createdAt: new Date().toISOString(), checksums: {} };
  for (const relativePath of relativePaths) {
    manifest.checksums[relativePath] = await computeChecksum(path.join(directory, relativePath));
  }
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  await writeFile(manifestPath, JSON.stringify(manifest, null, 2), { flush: true });
}

export async function readManifest(directory: string): Promise<Manifest> {
  try {
    const text = await readFile(path.join(directory, MANIFEST_FILE_NAME), 'utf8');
    return v.parse(manifestSchema, JSON.parse(text));
  } catch (error) {
    throw new OperatorError(`${directory} is not a complete backup: ${(error as Error).message}`);
  }
}
