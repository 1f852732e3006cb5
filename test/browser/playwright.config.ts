import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../support/chromium';

export default defineConfig({
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Keeps two cores busy while a worker waits for a retry or a debounce.
  workers: 3,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    // Each action waits for the animation before it. The files that test motion turn it on.
    reducedMotion: 'reduce',
    // `page.route` does not see the requests that a service worker answers.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
