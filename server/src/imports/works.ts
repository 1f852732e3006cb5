import type { BookFields } from '@reading-habit/core/books/fields';
import type { ImportProblem } from '@reading-habit/core/imports/contract';
import { MAX_READS_PER_BOOK } from '@reading-habit/core/imports/rules';
import { isOpenRead } from '@reading-habit/core/log/rules';
import { MAX_TAGS } from '@reading-habit/core/records/fields';
import { messages } from './messages';
import type { ImportedRead, ImportRecord } from './parsing/record';

/** All that a file's rows say about one book. */
export interface ImportedWork {
  bookId: string;
  /** The catalogue's fields, or those from which a private book is created. */
  book: BookFields;
  rowCount: number;
  /** The distinct keys of its first rows. Absent from a batch of stored format 1. */
  rowKeys?: string[];
  reads: ImportedRead[];
}

export function mergeTags(tags: string[], addedTags: string[]): string[] {
  const tagKeys = new Set(tags.map((tag) => tag.toLowerCase()));
  const newTags = addedTags.filter((tag) => !tagKeys.has(tag.toLowerCase()));
  return [...tags, ...newTags].slice(0, MAX_TAGS);
}

function mergeRead(target: ImportedRead, source: ImportedRead): void {
  target.rating ??= source.rating;
  target.tags = mergeTags(target.tags, source.tags);
  target.notes.push(...source.notes);
}

function hasOnlyWantStatus(reads: ImportedRead[]): boolean {
  return reads.every(({ status }) => status === 'want');
}

/**
 * Adds a further row to `work`. Each finished or dropped read stays a read of its own. An open read
 * merges into one with the same status, and a row with status `want` into any other row.
 */
export function addRecord(work: ImportedWork, record: ImportRecord): ImportProblem | null {
  work.rowCount++;
  work.rowKeys = [...new Set(work.rowKeys).add(record.rowKey)].slice(0, MAX_READS_PER_BOOK);
  if (countLogRows(work) >= MAX_READS_PER_BOOK) {
    return { row: record.rowNumber, title: work.book.title, message: messages.tooManyRowsForBook };
  }
  const isSuperseded = hasOnlyWantStatus(work.reads) && !hasOnlyWantStatus(record.reads);
  const [keptReads, addedReads] = isSuperseded
    ? [record.reads, work.reads]
    : [work.reads, record.reads];
  work.reads = [...keptReads];
  for (const read of addedReads) {
    const target = hasOnlyWantStatus(addedReads)
      ? keptReads[0]
      : keptReads.find(({ status }) => isOpenRead(read) && status === read.status);
    if (target) mergeRead(target, read);
    else work.reads.push(read);
  }
  return null;
}

/** Counts the entries and notes that importing `work` can write. */
export function countLogRows(work: ImportedWork): number {
  return work.reads.reduce((count, read) => count + 1 + read.notes.length, 0);
}
