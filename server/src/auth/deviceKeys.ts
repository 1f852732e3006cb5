import { timingSafeEqual } from 'node:crypto';
import { computeKeyedHash } from './keyedHash';

/** Proves that its holder has signed in with `email` before. It never authenticates a request. */
export function createDeviceKey(secret: string, email: string): string {
  return computeKeyedHash(secret, 'deviceKey', email);
}

export function isDeviceKeyValid(secret: string, email: string, deviceKey = ''): boolean {
  const expectedKey = Buffer.from(createDeviceKey(secret, email));
  const receivedKey = Buffer.from(deviceKey);
  return receivedKey.length === expectedKey.length && timingSafeEqual(receivedKey, expectedKey);
}
