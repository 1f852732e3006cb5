import type { BookSummary } from '../books/contract';
import { BOOK_FIELD_DEFAULTS } from '../books/fields';
import { ENTRY_DEFAULTS, type LogEntry } from '../log/rows';
import type { Read } from './rules';

/** For unit tests: a read in progress of a book that has 300 pages, with no sessions. */
export function createRead(
  entryFields: Partial<LogEntry> = {},
  bookFields: Partial<BookSummary> = {},
): Read & { sessions: [] } {
  return {
    entry: {
      ...ENTRY_DEFAULTS,
      id: 'book:1',
      bookId: 'book',
      status: 'reading',
      currentPage: 0,
      percent: 0,
      updatedAt: 1,
      ...entryFields,
    },
    book: {
      ...BOOK_FIELD_DEFAULTS,
      id: 'book',
      title: 'Quiet Rivers',
      pageCount: 300,
      coverUrl: null,
      ...bookFields,
    },
    sessions: [],
  };
}
