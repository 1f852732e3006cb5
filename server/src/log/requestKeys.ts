import type { SyncRequest } from '@reading-habit/core/log/contract';
import { entrySchema, sessionSchema } from '@reading-habit/core/log/rows';
import { parseEntryId } from '@reading-habit/core/log/rules';
import * as v from 'valibot';
import type { LogKeys } from './LogCache';

const entryKeySchema = v.pick(entrySchema, ['bookId']);
const sessionKeySchema = v.pick(sessionSchema, ['id', 'entryId']);

/** Returns what applying the rows of `request` will read. A row with an invalid key adds nothing. */
export function getRequestKeys(request: SyncRequest): LogKeys {
  const entries = request.entries.filter((row) => v.is(entryKeySchema, row));
  const sessions = request.sessions.filter((row) => v.is(sessionKeySchema, row));
  const bookIds = entries.map(({ bookId }) => bookId);
  const sessionBookIds = sessions.flatMap(({ entryId }) => parseEntryId(entryId)?.bookId ?? []);
  return {
    bookIds,
    entryBookIds: [...bookIds, ...sessionBookIds],
    sessionIds: sessions.map(({ id }) => id),
  };
}
