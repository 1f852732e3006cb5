import { isTimeZone } from '@reading-habit/core/dates';
import { createNotFoundError } from '@reading-habit/core/errors';
import {
  SESSION_DEFAULTS,
  sessionChangeSchema,
  type ReadingSession,
  type SessionChange,
} from '@reading-habit/core/log/rows';
import { isSessionEligible, parseEntryId } from '@reading-habit/core/log/rules';
import { parseInput } from '../http/input';
import type { LogOwner, LogWriter } from './LogWriter';
import { assertNotFuture, mergeChange, type Push } from './push';

type Eligibility = Pick<ReadingSession, 'createdAt' | 'timeZone' | 'isEligible'>;

/** Eligibility is decided when a date is recorded, and a changed date is recorded by its edit. */
function decideEligibility(
  change: SessionChange,
  previous: ReadingSession | undefined,
  owner: LogOwner,
): Eligibility {
  if (previous?.date === change.date) {
    const { createdAt, timeZone, isEligible } = previous;
    return { createdAt, timeZone, isEligible };
  }
  const createdAt = previous ? change.updatedAt : change.createdAt;
  const timeZone =
    change.timeZone && isTimeZone(change.timeZone) ? change.timeZone : owner.timeZone;
  const isEligible = isSessionEligible({ date: change.date, createdAt, timeZone }, owner.createdAt);
  return { createdAt, timeZone, isEligible };
}

/** `startId` takes precedence, because the device may not know yet that its read has a new id. */
async function resolveEntryId(
  writer: LogWriter,
  entryId: string,
  startId: string | null,
): Promise<string> {
  const bookId = parseEntryId(entryId)?.bookId;
  const bookEntries = bookId ? await writer.cache.listBookEntries(bookId) : [];
  const entry =
    bookEntries.find((candidate) => startId !== null && candidate.startId === startId) ??
    bookEntries.find((candidate) => candidate.id === entryId);
  if (!entry) throw createNotFoundError('entry', entryId);
  return entry.id;
}

export async function applySession(push: Push, row: unknown): Promise<void> {
  const { writer } = push;
  const { tx, owner } = writer;
  const change = parseInput(sessionChangeSchema, row);
  const previous = await writer.cache.findSession(change.id);
  if (previous && change.updatedAt <= previous.updatedAt) return;

  assertNotFuture('date', change.date, tx.now);
  const startId = previous
    ? previous.startId
    : (change.startId ?? push.inferredStartIds.get(change.entryId) ?? null);
  const entryId = await resolveEntryId(writer, change.entryId, startId);
  const serverFields = { startId, entryId, ...decideEligibility(change, previous, owner) };
  const current = mergeChange(mergeChange(previous ?? SESSION_DEFAULTS, change), serverFields);
  await writer.writeSession(current);
  push.applied.sessions.push({ previous, current });
}
