/** A phone never evicts an app's database, so there is nothing to request. */
export function requestPersistentStorage(): void {}
