import type { Page } from '@playwright/test';
import type { TestReader } from '../support/testServer';

export type Session = Pick<TestReader, 'token' | 'api'>;

/** Writes what signing in leaves in the browser: see tokenStorage.web.ts and storage.web.ts. */
export async function storeSession(page: Page, { token, api }: Session) {
  const account = await api.getAccount();
  // Storage belongs to an origin, so an empty page is opened on the server's.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(
    ({ token, record }) =>
      new Promise<void>((resolve, reject) => {
        localStorage.setItem('sessionToken', token);
        const request = indexedDB.open('reading-habit', 1);
        request.onupgradeneeded = () =>
          request.result
            .createObjectStore('records', { keyPath: ['namespace', 'collection', 'key'] })
            .put(record);
        request.onsuccess = () => resolve(request.result.close());
        request.onerror = () => reject(request.error);
      }),
    {
      token,
      record: { namespace: account.id, collection: 'account', key: 'current', value: account },
    },
  );
}
