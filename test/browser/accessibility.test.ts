import type { Page, Request } from '@playwright/test';
import axe from 'axe-core';
import { test as demoTest } from './demoFixtures';
import { createVisits, VIEWER_EMAILS, type Visit } from './demoScreens';
import { expect } from './fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];
const BACKGROUND_COLORS = { light: 'rgb(250, 246, 239)', dark: 'rgb(22, 20, 15)' };

const test = demoTest.extend<object, { visits: Visit[] }>({
  visits: [
    async ({ demoServer }, provide) => provide(await createVisits(demoServer)),
    { scope: 'worker' },
  ],
});

// One worker runs the whole file, so the demo is seeded once.
test.describe.configure({ mode: 'default', timeout: 400_000 });

const getScreen = (page: Page) => page.locator('main:visible');

async function findViolations(page: Page) {
  const descriptions: string[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(getScreen(page)).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme]);
    const { violations } = await page.evaluate<axe.AxeResults>(
      'axe.run({ resultTypes: ["violations"] }).then(({ violations }) => ({ violations }))',
    );
    for (const { id, impact, nodes } of violations) {
      if (!FAILING_IMPACTS.includes(impact)) continue;
      descriptions.push(...nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`));
    }
  }
  return descriptions;
}

/** Returns a function that navigates as the Forward button does, at a fraction of a load's cost. */
function createNavigator(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function openScreen(url: string) {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
    await expect(async () => {
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
      );
      expect(pendingRequests.size).toBe(0);
    }).toPass({ intervals: [50], timeout: 15_000 });
    await expect(page.locator('[aria-label=Loading]:visible')).toHaveCount(0);
  };
}

for (const [viewer, email] of Object.entries(VIEWER_EMAILS)) {
  test(`axe finds nothing serious on the ${viewer}'s screens and sheets`, async ({
    server,
    visits,
    openApp,
  }) => {
    const reader = email ? await server.signIn(email) : undefined;
    const page = await openApp({ reader });
    const openScreen = createNavigator(page);
    await expect(getScreen(page)).toBeVisible();
    await page.evaluate(axe.source);

    for (const { url, sheetButtons } of visits.filter((visit) => visit.viewer === viewer)) {
      await openScreen(url);
      expect.soft(await findViolations(page), url).toEqual([]);

      for (const name of sheetButtons) {
        await page.getByRole('button', { name, exact: true }).first().click();
        await expect(page.getByRole('dialog')).toBeVisible();
        expect.soft(await findViolations(page), `${url}, sheet "${name}"`).toEqual([]);
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
      }
    }
  });
}
