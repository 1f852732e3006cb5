/* global indexedDB */
// The first use of each of these is slow, and the page is idle until the bundle has loaded.
new Intl.DateTimeFormat().format();
new Intl.NumberFormat().format(0);
// The app's own first read reports any error.
indexedDB.databases?.().catch(() => undefined);
