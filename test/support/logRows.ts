import { randomUUID } from 'node:crypto';
import { toUtcDate } from '@reading-habit/core/dates';
import type {
  EntryChange,
  NoteChange,
  PrivateBookChange,
  SessionChange,
} from '@reading-habit/core/log/rows';
import { createPrivateBookId } from '@reading-habit/core/privateBooks/rules';

/** A book of the bundled catalogue that has 300 pages. */
export const LOG_BOOK_ID = 'neverwhere';

/** Returns an entry for `syncLog`, with only the required fields and `fields`. */
export function createEntryChange(fields: Partial<EntryChange> = {}): EntryChange {
  const { bookId = LOG_BOOK_ID } = fields;
  return {
    id: `${bookId}:1`,
    bookId,
    status: 'reading',
    currentPage: 0,
    percent: 0,
    updatedAt: 1,
    ...fields,
  };
}

/** Returns a session for `syncLog`, recorded at `time` and dated by it in UTC. */
export function createSessionChange(
  time: number,
  fields: Partial<SessionChange> = {},
): SessionChange {
  return {
    id: randomUUID(),
    entryId: `${LOG_BOOK_ID}:1`,
    date: toUtcDate(time),
    minutes: 15,
    pagesRead: 10,
    createdAt: time,
    updatedAt: time,
    ...fields,
  };
}

/** Returns a new note for `syncLog`. */
export function createNoteChange(fields: Partial<NoteChange> = {}): NoteChange {
  return {
    id: randomUUID(),
    bookId: LOG_BOOK_ID,
    type: 'note',
    text: 'Mind the gap',
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}

/** Returns a new private book of `ownerId` for `syncLog`. */
export function createPrivateBookChange(
  ownerId: string,
  fields: Partial<PrivateBookChange> = {},
): PrivateBookChange {
  return {
    id: createPrivateBookId(ownerId, randomUUID()),
    title: 'Letters from Zennor',
    authors: ['Ada Penhale'],
    updatedAt: 1,
    ...fields,
  };
}
