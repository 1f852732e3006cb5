import { bookSummarySchema, type BookSummary } from '@reading-habit/core/books/contract';
import { ENTRY_DEFAULTS, type EntryStatus, type LogEntry } from '@reading-habit/core/log/rows';
import { getNextEntryId, getPageCount, isOpenRead } from '@reading-habit/core/log/rules';
import {
  getClampedDateFields,
  getRescaledProgressFields,
  getStatusFields,
  type EntryFields,
} from '@reading-habit/core/log/transitions';
import { getPositionFields, type Position } from '@reading-habit/core/records/audio';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import type { LogView } from '../LogView';
import type { LogReplica } from '../sync/LogReplica';
import type { Mutation } from '../sync/RevisionedRecords';

type UnstampedEntry = Omit<LogEntry, 'updatedAt'>;

/** Prepares the edits of entries and their books, for `LogStore` to commit. */
export class EntryEdits {
  constructor(
    private readonly replica: LogReplica,
    private readonly view: LogView,
  ) {}

  /** Returns the book's open entry, or else a new one that is not stored yet. */
  findOrCreateEntry(bookId: string): UnstampedEntry {
    return this.view.listReads(bookId).find(isOpenRead) ?? this.createEntry(bookId);
  }

  prepareBook(book: BookSummary): Mutation[] {
    // Parsing drops the other fields of a full book.
    return this.replica.prepareBooks([v.parse(bookSummarySchema, book)]);
  }

  prepareUpdate(entry: UnstampedEntry, fields: EntryFields): Mutation[] {
    return this.prepareEntry({ ...entry, ...fields });
  }

  prepareStatus(entry: UnstampedEntry, status: EntryStatus): Mutation[] {
    const isStart = entry.status === 'want' && status !== 'want';
    return this.prepareEntry({
      ...entry,
      ...getStatusFields(entry, status, this.replica.getToday()),
      startId: isStart ? createUuid() : entry.startId,
    });
  }

  prepareProgress(entry: LogEntry, progress: Position): Mutation[] {
    return this.prepareUpdate(entry, getPositionFields(entry, progress, this.getPageCount(entry)));
  }

  preparePageCount(entry: LogEntry, pageCount: number | null): Mutation[] {
    return this.prepareUpdate(entry, {
      pageCount,
      ...getRescaledProgressFields(entry, this.getPageCount({ ...entry, pageCount })),
    });
  }

  prepareClampedDates(entry: LogEntry): Mutation[] {
    return this.prepareUpdate(entry, getClampedDateFields(entry, this.replica.getToday()));
  }

  prepareDeletion(entry: LogEntry): Mutation[] {
    return this.prepareEntry({ ...entry, tags: [], deleted: true });
  }

  private prepareEntry(entry: UnstampedEntry): Mutation[] {
    return this.replica.tables.entries.prepareEdit(entry, this.replica.getTime());
  }

  private getPageCount(entry: LogEntry): number | null {
    return getPageCount(entry, this.view.getBook(entry.bookId));
  }

  private createEntry(bookId: string): UnstampedEntry {
    // A re-read is most likely of the same copy.
    const { pageCount, format, audioLengthMinutes, tags } =
      this.view.getLatestEntry(bookId) ?? ENTRY_DEFAULTS;
    return {
      ...ENTRY_DEFAULTS,
      id: getNextEntryId(bookId, this.replica.tables.entries.listByParent(bookId)),
      bookId,
      startId: createUuid(),
      status: 'want',
      currentPage: 0,
      percent: 0,
      pageCount,
      format,
      audioLengthMinutes,
      tags,
    };
  }
}
