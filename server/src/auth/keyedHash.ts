import { createHmac } from 'node:crypto';

/** Keyed, because a plain hash of a six-digit code or an address is reversed by enumeration. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
