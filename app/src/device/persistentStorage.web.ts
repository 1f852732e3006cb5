/** Asks the browser not to evict this origin's data, which can hold unsent edits. It may refuse. */
export function requestPersistentStorage(): void {
  // `storage` is undefined on an insecure origin, such as a dev server opened by its LAN address.
  void navigator.storage?.persist();
}
