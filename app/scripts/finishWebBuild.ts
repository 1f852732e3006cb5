import path from 'node:path';
import { buildServiceWorker } from './buildServiceWorker';
import { compressFiles } from './compressFiles';

const BUILD_DIRECTORY = path.join(__dirname, '../dist');

async function finishWebBuild(): Promise<void> {
  await buildServiceWorker(BUILD_DIRECTORY);
  await compressFiles(BUILD_DIRECTORY);
}

void finishWebBuild();
