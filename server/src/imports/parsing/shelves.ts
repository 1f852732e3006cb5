import { toTextKey } from '@reading-habit/core/books/text';
import { ENTRY_STATUSES, type EntryStatus } from '@reading-habit/core/log/rows';

/** The shelves that mean each status. An export writes the first. */
export const SHELF_NAMES: Record<EntryStatus, [string, ...string[]]> = {
  reading: [
    'currently-reading',
    'reading',
    'rereading',
    'in progress',
    'started',
    'paused',
    'on hold',
  ],
  want: [
    'to-read',
    'want to read',
    'want',
    'to be read',
    'tbr',
    'unread',
    'not started',
    'plan to read',
    'wishlist',
  ],
  finished: ['read', 'finished', 'completed', 'done', 'read but unowned'],
  dropped: [
    'did-not-finish',
    "didn't finish",
    "couldn't finish",
    'not finished',
    'unfinished',
    'dnf',
    'dropped',
    'abandoned',
    'gave up',
    'gave up on',
    'stopped',
    'stopped reading',
    'quit',
  ],
};

const STATUS_BY_SHELF_KEY = new Map(
  ENTRY_STATUSES.flatMap((status) => SHELF_NAMES[status].map((name) => [toTextKey(name), status])),
);

export function getShelfStatus(shelf: string): EntryStatus | undefined {
  return STATUS_BY_SHELF_KEY.get(toTextKey(shelf));
}
