import { createHash } from 'node:crypto';
import { ApiError } from '@reading-habit/core/errors';
import {
  MAX_READ_NUMBER,
  NOTE_DEFAULTS,
  type LogEntry,
  type Note,
  type SyncedRow,
} from '@reading-habit/core/log/rows';
import { getNextEntryId, parseEntryId } from '@reading-habit/core/log/rules';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { createId } from '../db/ids';
import type { BookLog } from '../log/bookLogs';
import { createEntry, mergeEntry, omitKnownValues } from './entries';
import { pairReads } from './pairReads';
import type { ImportedNote } from './parsing/record';
import { splitList } from './parsing/text';
import type { ImportWrite } from './tables';
import type { ImportedWork } from './works';

/** The rows that importing one work writes, and the record of them. */
export interface WorkPlan extends BookLog {
  writes: ImportWrite[];
}

function splitLines({ text }: ImportedNote): string[] {
  return splitList(text, /\n/);
}

function getNoteKey({ text }: ImportedNote): string {
  return createHash('sha256').update(text).digest('base64url');
}

function createNote(note: ImportedNote, bookId: string, time: number): Note {
  return { ...NOTE_DEFAULTS, ...note, id: createId(), bookId, createdAt: time, updatedAt: time };
}

function allocateEntryId({ bookId, book }: ImportedWork, entries: LogEntry[]): string {
  const entryId = getNextEntryId(bookId, entries);
  if (parseEntryId(entryId)) return entryId;
  throw new ApiError('limit_exceeded', `"${book.title}" can have at most ${MAX_READ_NUMBER} reads`);
}

/** `history` holds what earlier imports wrote about the book. */
export function planWork(
  work: ImportedWork,
  log: BookLog,
  history: ImportWrite[],
  now: number,
): WorkPlan {
  const { bookId } = work;
  const plan: WorkPlan = { privateBook: undefined, entries: [], notes: [], writes: [] };
  function recordWrite(row: SyncedRow, sourceKey: string | null): void {
    const previous = log.entries.find(({ id }) => id === row.id);
    const previousEntry = previous ? JSON.stringify(previous) : null;
    plan.writes.push({ bookId, rowId: row.id, sourceKey, updatedAt: row.updatedAt, previousEntry });
  }

  if (isPrivateBookId(bookId) && log.privateBook?.deleted !== false) {
    const updatedAt = Math.max(now, (log.privateBook?.updatedAt ?? 0) + 1);
    plan.privateBook = { ...work.book, id: bookId, updatedAt, deleted: false };
    recordWrite(plan.privateBook, null);
  }

  // Notes are compared by line, because an export joins a book's notes into one cell.
  const knownLines = new Set(log.notes.filter(({ deleted }) => !deleted).flatMap(splitLines));
  const importedKeys = new Set(history.map(({ sourceKey }) => sourceKey));

  // Earliest first, because read numbers order the reads that have no date.
  for (const { read, sourceKey, entry: known } of pairReads(
    work.reads,
    log.entries,
    history,
  ).reverse()) {
    const entry = known
      ? (mergeEntry(known, work, omitKnownValues(read, log.entries)) ?? known)
      : createEntry(allocateEntryId(work, [...log.entries, ...plan.entries]), work, read);
    if (entry !== known) {
      plan.entries.push(entry);
      recordWrite(entry, sourceKey);
    }

    for (const importedNote of read.notes) {
      const lines = splitLines(importedNote);
      const noteKey = getNoteKey(importedNote);
      if ((known && importedKeys.has(noteKey)) || lines.every((line) => knownLines.has(line)))
        continue;
      for (const line of lines) knownLines.add(line);
      const note = createNote(importedNote, bookId, now);
      plan.notes.push(note);
      recordWrite(note, noteKey);
    }
  }
  return plan;
}
