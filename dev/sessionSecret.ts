import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns a random secret that is kept in `dataDirectory`, so that tokens survive restarts. */
export function loadOrCreateSessionSecret(dataDirectory: string): string {
  const filePath = path.join(dataDirectory, 'session-secret');
  if (!existsSync(filePath)) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(filePath, 'utf8');
}
