import { createHash } from 'node:crypto';

/** Returns a number in [0, 1) that depends on `seedParts` alone, so every seeding is the same. */
export function getSeededFraction(...seedParts: (string | number)[]): number {
  return createHash('sha256').update(seedParts.join(':')).digest().readUInt32BE() / 2 ** 32;
}
