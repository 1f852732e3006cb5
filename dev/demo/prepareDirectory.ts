import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCommonPorts } from '@reading-habit/production/ports';
import { startServer } from '@reading-habit/server/server';
import { loadDevConfig } from '../config';
import { consoleMailer } from '../consoleMailer';
import { seedDemo } from './seedDemo';
import type { SettableClock } from './Timeline';

export const COMPLETION_MARKER_FILE = 'seeding-complete';

const SEEDING_SETTINGS = { PORT: '0', RATE_LIMIT_FACTOR: '1000' };

function createSettableClock(): SettableClock {
  let currentTime = Date.now();
  return {
    now: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
  };
}

/** Seeds `dataDirectory` once. Unless an earlier seeding completed, its content is deleted first. */
export async function prepareDemoDirectory(dataDirectory: string): Promise<void> {
  const markerPath = path.join(dataDirectory, COMPLETION_MARKER_FILE);
  if (existsSync(markerPath)) return;
  await rm(dataDirectory, { recursive: true, force: true });

  const config = loadDevConfig(SEEDING_SETTINGS, dataDirectory);
  const clock = createSettableClock();
  const commonPorts = createCommonPorts(config, SEEDING_SETTINGS);
  const server = await startServer(config, {
    ...commonPorts,
    clock,
    mailer: consoleMailer,
    push: null,
  });
  try {
    await seedDemo({ ...server, clock });
  } finally {
    await server.close();
  }
  await writeFile(markerPath, '');
}
