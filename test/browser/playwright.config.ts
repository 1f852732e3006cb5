import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../support/chromium';

export default defineConfig({
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    // `page.route` does not see the requests that a service worker answers.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
