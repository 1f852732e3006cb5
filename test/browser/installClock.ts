import type { Page } from '@playwright/test';
import type { TestServer } from '../support/testServer';

/** Gives the page the server's time. Returns a function that advances both clocks. */
export async function installClock(page: Page, server: TestServer) {
  // A sync between the two changes would store their difference as the device's clock offset.
  let pendingAdvance = Promise.resolve();
  await page.route('**/log/sync', (route) => pendingAdvance.then(() => route.continue()));
  await page.clock.install({ time: server.clock.now() });
  await page.reload();

  return function advanceClocks(durationMs: number) {
    pendingAdvance = page.clock
      .fastForward(durationMs)
      .then(() => server.clock.advanceBy(durationMs));
    return pendingAdvance;
  };
}
