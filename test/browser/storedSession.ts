import type { Page } from '@playwright/test';
import type { ApiClient } from '@reading-habit/core/client';

export interface Session {
  token: string;
  api: ApiClient;
}

/** Writes what signing in leaves in the browser: see tokenStorage.web.ts and storage.web.ts. */
export async function storeSession(page: Page, { token, api }: Session) {
  const account = await api.getAccount();
  // Storage belongs to an origin, so an empty page is opened on the server's.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/blank');
  const json = JSON.stringify(account);
  const record = { namespace: account.id, collection: 'account', key: 'current', json };
  // Source text, because bench/ imports this file and is type-checked without the DOM's types.
  await page.evaluate(`new Promise((resolve, reject) => {
    localStorage.setItem('sessionToken', ${JSON.stringify(token)});
    const request = indexedDB.open('reading-habit', 1);
    request.onupgradeneeded = () =>
      request.result
        .createObjectStore('records', { keyPath: ['namespace', 'collection', 'key'] })
        .put(${JSON.stringify(record)});
    request.onsuccess = () => resolve(request.result.close());
    request.onerror = () => reject(request.error);
  })`);
}
