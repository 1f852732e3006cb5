import { bookFieldsSchema, type BookFields } from '@reading-habit/core/books/fields';
import type { PrivateBook } from '@reading-habit/core/log/rows';
import { createPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import type { LogReplica } from '../log/sync/LogReplica';
import type { SyncScheduler } from '../log/sync/SyncScheduler';

/** The edits of private books, with the guarantees of `LogStore`, which also reads them. */
export class PrivateBookEditor {
  constructor(
    private readonly replica: LogReplica,
    private readonly scheduler: SyncScheduler,
    private readonly ownerId: string,
  ) {}

  /** Without `bookId` it adds a book. Returns the book's id. */
  async saveBook(
    fields: BookFields,
    bookId: string = createPrivateBookId(this.ownerId, createUuid()),
  ): Promise<string> {
    await this.commitEdit(() => ({
      ...v.parse(bookFieldsSchema, fields),
      id: bookId,
      deleted: false,
    }));
    return bookId;
  }

  /** Leaves the book's entries in the log. */
  deleteBook(bookId: string): Promise<void> {
    return this.commitEdit(() => {
      const book = this.replica.tables.privateBooks.peekRow(bookId);
      if (!book) throw new Error(`No private book has id "${bookId}"`);
      return { ...book, deleted: true };
    });
  }

  /** Syncs if `requestInput` holds the id of a book with an unsent edit. Never rejects. */
  async syncReferencedBooks(requestInput: unknown): Promise<void> {
    const pendingBooks = this.replica.tables.privateBooks.pending.listValues();
    if (pendingBooks.some(({ id }) => JSON.stringify([requestInput]).includes(id))) {
      await this.scheduler.syncNow();
    }
  }

  private async commitEdit(getBook: () => Omit<PrivateBook, 'updatedAt'>): Promise<void> {
    const { replica } = this;
    await replica.commit(() =>
      replica.tables.privateBooks.prepareEdit(getBook(), replica.getTime()),
    );
    void this.scheduler.syncNow();
  }
}
