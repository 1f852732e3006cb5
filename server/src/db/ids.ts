import { v7 as createUuidV7 } from 'uuid';

/** Time-ordered, so inserts append to the index and equal timestamps sort in creation order. */
export function createId(): string {
  return createUuidV7();
}
