import type { BookSummary } from '@reading-habit/core/books/contract';
import { createAtom } from 'mobx';
import type { RecordStorage } from '../../../services/device';
import { ChunkedRows } from './ChunkedRows';
import type { Mutation } from './RevisionedRecords';

/** The device's copies of the books in the log. */
export class BookTable {
  private readonly books = new ChunkedRows<BookSummary>('log.books.chunks');
  private snapshotBooksById = new Map<string, BookSummary>();
  private readonly atom = createAtom('books');
  private readonly notification: Mutation = { records: [], apply: () => this.atom.reportChanged() };

  getBook(bookId: string): BookSummary | undefined {
    this.atom.reportObserved();
    return this.books.getRow(bookId) ?? this.snapshotBooksById.get(bookId);
  }

  /** `books` are visible until the stored ones are loaded. */
  showSnapshotBooks(books: BookSummary[]): void {
    this.snapshotBooksById = new Map(books.map((book) => [book.id, book]));
    this.atom.reportChanged();
  }

  async prepareLoad(storage: RecordStorage): Promise<Mutation[]> {
    const clearSnapshot = { records: [], apply: () => this.snapshotBooksById.clear() };
    return [await this.books.prepareLoad(storage), clearSnapshot, this.notification];
  }

  /** Skips the unchanged books. Of two browser tabs' copies, the one with the later `now` is kept. */
  preparePut(books: BookSummary[], now: number): Mutation[] {
    const changedBooks = books.filter(
      (book) => JSON.stringify(book) !== JSON.stringify(this.books.getRow(book.id)),
    );
    if (changedBooks.length === 0) return [];
    return [this.books.preparePut(changedBooks, now), this.notification];
  }
}
