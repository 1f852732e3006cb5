import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

export const WEB_BUILD_DIRECTORY = path.join(__dirname, '../../app/dist');

/** Resolves once the worker has precached the app and controls `page`. */
export async function waitForServiceWorker(page: Page) {
  await page.evaluate(`
    navigator.serviceWorker.controller ??
      new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve))
  `);
}

/** Sums the transfer sizes of every script in the build, since a first visit precaches them all. */
export async function measureScriptBytes(serverUrl: string, encoding: string) {
  const filePaths = await readdir(WEB_BUILD_DIRECTORY, { recursive: true });
  let byteCount = 0;
  for (const scriptPath of filePaths.filter((filePath) => filePath.endsWith('.js'))) {
    const response = await fetch(new URL(scriptPath, serverUrl), {
      method: 'HEAD',
      headers: { 'Accept-Encoding': encoding },
    });
    if (!response.ok) throw new Error(`HEAD ${scriptPath} returned ${response.status}`);
    byteCount += Number(response.headers.get('Content-Length') ?? NaN);
  }
  return byteCount;
}
