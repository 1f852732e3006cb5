import { randomUUID } from 'node:crypto';
import type { BookRow } from '@reading-habit/server/books/tables';
import type { TestServer } from './testServer';

/** Inserts a book that no other test uses, and returns its id. Search does not index it. */
export async function insertBook(server: TestServer, columns: Partial<BookRow> = {}) {
  const book = {
    id: randomUUID(),
    title: 'Quiet Rivers',
    authors: '["M. Holt"]',
    subjects: '[]',
    ...columns,
  };
  await server.context.transaction((tx) => tx.db.insertInto('books').values(book).execute());
  return book.id;
}
