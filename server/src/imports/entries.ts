import { isDeepStrictEqual } from 'node:util';
import { ENTRY_DEFAULTS, type LogEntry } from '@reading-habit/core/log/rows';
import { getPageCount } from '@reading-habit/core/log/rules';
import { createId } from '../db/ids';
import { isReadAhead, type KnownEntry } from './pairReads';
import type { ImportedRead } from './parsing/record';
import { mergeTags, type ImportedWork } from './works';

function completeProgress(entry: LogEntry, { book }: ImportedWork): LogEntry {
  return entry.status === 'finished'
    ? { ...entry, percent: 100, currentPage: getPageCount(entry, book) ?? 0 }
    : entry;
}

export function createEntry(id: string, work: ImportedWork, read: ImportedRead): LogEntry {
  const { notes, pageCount, ...fields } = read;
  const entry: LogEntry = {
    ...ENTRY_DEFAULTS,
    ...fields,
    id,
    bookId: work.bookId,
    startId: createId(),
    currentPage: 0,
    percent: 0,
    pageCount: pageCount === work.book.pageCount ? null : pageCount,
  };
  return completeProgress(entry, work);
}

function fillDates(entry: LogEntry, read: ImportedRead): LogEntry {
  const startedAt = entry.startedAt ?? read.startedAt;
  const finishedAt = entry.finishedAt ?? read.finishedAt;
  const isReversed = startedAt && finishedAt && startedAt > finishedAt;
  return entry.status === read.status && !isReversed ? { ...entry, startedAt, finishedAt } : entry;
}

/** A file has one rating and one set of tags for a book, which the log may hold on any read. */
export function omitKnownValues(read: ImportedRead, bookEntries: LogEntry[]): ImportedRead {
  const entries = bookEntries.filter(({ deleted }) => !deleted);
  const knownTags = entries.flatMap(({ tags }) => tags).map((tag) => tag.toLowerCase());
  return {
    ...read,
    rating: entries.some(({ rating }) => rating === read.rating) ? null : read.rating,
    tags: read.tags.filter((tag) => !knownTags.includes(tag)),
  };
}

/** Fills the entry's empty fields from `read`. Returns null if nothing changes. */
export function mergeEntry(
  known: KnownEntry,
  work: ImportedWork,
  read: ImportedRead,
): LogEntry | null {
  const { sourceKeys, isUntouched, ...entry } = known;
  // An imported entry that the reader has edited may have empty fields on purpose.
  if (sourceKeys.length > 0 && !isUntouched) return null;

  const advanced = isReadAhead(read, known)
    ? completeProgress({ ...entry, status: read.status }, work)
    : entry;
  const merged: LogEntry = {
    ...fillDates(advanced, read),
    rating: entry.rating ?? read.rating,
    tags: mergeTags(entry.tags, read.tags),
  };
  // The smallest step, so that an edit which a device has yet to send still wins.
  return isDeepStrictEqual(merged, entry) ? null : { ...merged, updatedAt: entry.updatedAt + 1 };
}
