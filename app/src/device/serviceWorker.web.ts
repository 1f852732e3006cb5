/** Installs the worker that `npm run build` makes from web/serviceWorker.ts. */
export function registerServiceWorker(): void {
  // Some browsers have no service workers in private windows.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  // After `load`, so that precaching does not compete with the page's own downloads.
  window.addEventListener('load', () => {
    serviceWorker.register('/serviceWorker.js').catch(logWorkerError);
  });
  // The browser checks for a release only on a page load, and an installed app seldom has one.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden || !navigator.onLine) return;
    serviceWorker.ready.then((registration) => registration.update()).catch(logWorkerError);
  });
}

function logWorkerError(error: unknown): void {
  console.warn('The service worker could not be installed or updated:', error);
}
