/// <reference lib="webworker" />
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import type { Release } from './release';

declare const self: ServiceWorkerGlobalScope;
/** Defined by scripts/buildServiceWorker.ts. */
declare const RELEASE: Release;

/** An open tab keeps running its own release, and may yet load one of that release's chunks. */
const RETAINED_RELEASE_COUNT = 2;

async function deleteExpiredReleases(): Promise<void> {
  // `keys` returns the oldest cache first.
  const earlierNames = (await caches.keys()).filter((name) => name !== cacheNames.precache);
  const expiredNames = earlierNames.slice(0, -RETAINED_RELEASE_COUNT);
  await Promise.all(expiredNames.map((name) => caches.delete(name)));
}

setCacheNameDetails({ suffix: RELEASE.id });
precacheAndRoute(RELEASE.files);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: RELEASE.apiPathPatterns.map((pattern) => new RegExp(pattern, 'i')),
  }),
);
registerRoute(
  ({ url }) => url.pathname.startsWith('/_expo/static/'),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

// A worker that waited for every tab to close would keep serving the old release after a reload.
void self.skipWaiting();
clientsClaim();
self.addEventListener('activate', (event) => event.waitUntil(deleteExpiredReleases()));
