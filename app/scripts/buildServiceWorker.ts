import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { contract } from '@reading-habit/core/contract';
import type { Endpoint } from '@reading-habit/core/endpoint';
import { hasContentHash } from '@reading-habit/core/webBuild';
import { build } from 'esbuild';
import type { Release, ReleaseFile } from '../web/release';
import { listFiles } from './listFiles';

const WORKER_SOURCE_PATH = path.join(__dirname, '../web/serviceWorker.ts');
const UNCACHED_FILE_PATTERN = /(\.br|\.gz|\.map|metadata\.json|serviceWorker\.js)$/;

function hashContent(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

async function describeFile(buildDirectory: string, filePath: string): Promise<ReleaseFile> {
  return {
    url: `/${path.relative(buildDirectory, filePath).replaceAll(path.sep, '/')}`,
    revision: hasContentHash(path.basename(filePath))
      ? null
      : hashContent(await readFile(filePath)),
  };
}

function listApiPathPatterns(): string[] {
  return Object.values<Endpoint>(contract)
    .filter((endpoint) => endpoint.method === 'GET')
    .map((endpoint) => endpoint.path.replaceAll('.', '\\.').replaceAll(/:\w+/g, '[^/]+'))
    .map((pathPattern) => `^${pathPattern}/?(\\?|$)`);
}

/** Writes a serviceWorker.js that precaches the files in `buildDirectory`. */
export async function buildServiceWorker(buildDirectory: string): Promise<void> {
  const filePaths = await listFiles(buildDirectory);
  const files = await Promise.all(
    filePaths
      .filter((filePath) => !UNCACHED_FILE_PATTERN.test(filePath))
      .map((filePath) => describeFile(buildDirectory, filePath)),
  );
  const release: Release = {
    id: hashContent(JSON.stringify(files)),
    files,
    apiPathPatterns: listApiPathPatterns(),
  };
  await build({
    entryPoints: [WORKER_SOURCE_PATH],
    outdir: buildDirectory,
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify(release), 'process.env.NODE_ENV': '"production"' },
  });
}
