/** A phone app's bundle is already on the device, so there is nothing to register. */
export function registerServiceWorker(): void {}
