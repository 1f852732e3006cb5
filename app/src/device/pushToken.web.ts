import type { DeviceToken } from '@reading-habit/core/notifications/contract';

/** Expo's push service does not deliver to browsers. */
export function isPushSupported(): boolean {
  return false;
}

export async function fetchPushToken(): Promise<DeviceToken> {
  throw new Error('fetchPushToken requires isPushSupported() to be true');
}
