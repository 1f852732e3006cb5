import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildServiceWorker } from '@reading-habit/app/scripts/buildServiceWorker';
import { createStaticWebApp } from '@reading-habit/server/http/staticWebApp';
import { getLaunchOptions } from '../support/chromium';
import { startTestServer } from '../support/testServer';
import { measureScriptBytes, waitForServiceWorker, WEB_BUILD_DIRECTORY } from '../support/webBuild';
import { expect, test } from './fixtures';

const SCRIPT_BUDGET_BYTES = 900_000;
const SCRIPT_DIRECTORY = '/_expo/static/js/web';
const DARK_BACKGROUND = 'rgb(22, 20, 15)';

async function findScriptPath(namePrefix: string) {
  const fileNames = await readdir(path.join(WEB_BUILD_DIRECTORY, SCRIPT_DIRECTORY));
  const fileName = fileNames.find((name) => name.startsWith(namePrefix) && name.endsWith('.js'));
  return `${SCRIPT_DIRECTORY}/${fileName}`;
}

test('all scripts together fit the budget of a first visit', async ({ server }) => {
  expect(await measureScriptBytes(server.url, 'gzip, deflate, br')).toBeLessThanOrEqual(
    SCRIPT_BUDGET_BYTES,
  );
});

test('the bundle is precompressed and cached for a year', async ({ server }) => {
  const bundleUrl = server.url + (await findScriptPath('index'));
  for (const encoding of ['br', 'gzip']) {
    const response = await fetch(bundleUrl, { headers: { 'Accept-Encoding': encoding } });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'Accept-Encoding',
    });
    expect(await response.text()).toContain('Save progress');
  }
});

test('files without a content hash are revalidated', async ({ server }) => {
  for (const filePath of ['/', '/index.html', '/serviceWorker.js', '/manifest.webmanifest']) {
    const response = await fetch(server.url + filePath, { method: 'HEAD' });
    expect(response.headers.get('Cache-Control'), filePath).toBe('no-cache');
  }
});

test('Chromium finds the app installable', async ({ server }, testInfo) => {
  // An incognito context can install nothing.
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...getLaunchOptions(),
    serviceWorkers: 'allow',
  });
  try {
    const page = await context.newPage();
    await page.goto(server.url);
    const devTools = await context.newCDPSession(page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  } finally {
    await context.close();
  }
});

test('a new release spares an open tab, and starts on its next load', async ({
  openApp,
}, testInfo) => {
  const buildDirectory = testInfo.outputPath('build');
  await cp(WEB_BUILD_DIRECTORY, buildDirectory, {
    recursive: true,
    filter: (filePath) => !/\.(br|gz)$/.test(filePath),
  });
  const server = await startTestServer({ webApp: createStaticWebApp(buildDirectory) });
  const page = await openApp({ baseURL: server.url, path: '/sign-in', serviceWorkers: 'allow' });
  try {
    await page.getByRole('textbox', { name: 'Email' }).fill('typed@example.test');
    await waitForServiceWorker(page);

    const oldChunkPath = await findScriptPath('html2canvas');
    await rm(path.join(buildDirectory, oldChunkPath));
    const htmlPath = path.join(buildDirectory, 'index.html');
    const html = await readFile(htmlPath, 'utf8');
    await writeFile(htmlPath, html.replace('<body>', '<body data-release="next">'));
    await buildServiceWorker(buildDirectory);
    await page.evaluate(() => {
      document.dispatchEvent(new Event('visibilitychange'));
      return new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    });

    await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('typed@example.test');
    const chunkStatus = await page.evaluate(
      async (url) => (await fetch(url, { cache: 'no-store' })).status,
      oldChunkPath,
    );
    expect(chunkStatus).toBe(200);
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  } finally {
    await page.close();
    await server.close();
  }
});

test('the page is dark before the bundle runs on a dark device', async ({ openApp }) => {
  const page = await openApp({ colorScheme: 'dark' });
  await page.route(`**${SCRIPT_DIRECTORY}/*`, (route) =>
    route.fulfill({ contentType: 'text/javascript' }),
  );

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('the page is dark before the bundle runs once the dark theme is chosen', async ({
  openApp,
}) => {
  const page = await openApp({ colorScheme: 'light', path: '/settings' });
  await page.getByText('Dark', { exact: true }).click();
  await page.route(`**${SCRIPT_DIRECTORY}/*`, (route) =>
    route.fulfill({ contentType: 'text/javascript' }),
  );

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('persistent storage is requested for a reader, and not for a guest', async ({
  server,
  openApp,
}) => {
  for (const reader of [undefined, await server.createReader()]) {
    const page = await openApp({ reader });
    await page.addInitScript('navigator.storage.persist = async () => (window.isRequested = true)');

    await page.reload();

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    expect(await page.evaluate('window.isRequested === true')).toBe(reader !== undefined);
  }
});

test('a form works before the fonts load, and keeps its text when they do', async ({ openApp }) => {
  const page = await openApp();
  let releaseFonts = () => {};
  const fontsReleased = new Promise<void>((resolve) => (releaseFonts = resolve));
  await page.route('**/*.ttf', (route) => fontsReleased.then(() => route.continue()));
  await page.goto('/sign-in', { waitUntil: 'commit' });
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.fill('typed');

  releaseFonts();
  const loadedFamilies = await page.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter((font) => font.status === 'loaded')
      .map((font) => font.family),
  );
  await emailField.pressSequentially('@example.test');

  expect(loadedFamilies).toContain('Inter_400Regular');
  await expect(emailField).toHaveValue('typed@example.test');
});
