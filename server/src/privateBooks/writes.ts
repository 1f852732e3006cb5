import {
  BOOK_FIELD_DEFAULTS,
  bookFieldsSchema,
  type BookFields,
} from '@reading-habit/core/books/fields';
import { ApiError } from '@reading-habit/core/errors';
import { privateBookChangeSchema, type PrivateBook } from '@reading-habit/core/log/rows';
import { createPrivateBookId, getPrivateBookOwnerId } from '@reading-habit/core/privateBooks/rules';
import { createId } from '../db/ids';
import { parseInput } from '../http/input';
import type { LogWriter } from '../log/LogWriter';
import type { Push } from '../log/push';
import { findPrivateBook } from './queries';

export type NewPrivateBook = Pick<BookFields, 'title'> & Partial<BookFields>;

/**
 * Creates private books for the writer's owner, and returns them in the order of `newBooks`.
 * Throws `invalid_input` or `limit_exceeded` before any write.
 */
export async function createPrivateBooks(
  writer: LogWriter,
  newBooks: NewPrivateBook[],
): Promise<PrivateBook[]> {
  const books = newBooks.map((fields) => ({
    ...parseInput(bookFieldsSchema, { ...BOOK_FIELD_DEFAULTS, ...fields }),
    id: createPrivateBookId(writer.owner.id, createId()),
    updatedAt: writer.tx.now,
    deleted: false,
  }));
  await writer.addPrivateBooks(books);
  return books;
}

export async function applyPrivateBook({ writer, applied }: Push, row: unknown): Promise<void> {
  const change = parseInput(privateBookChangeSchema, row);
  if (getPrivateBookOwnerId(change.id) !== writer.owner.id) {
    const expectedId = createPrivateBookId(writer.owner.id, '<lowercase UUID>');
    throw new ApiError('invalid_input', `id: Expected "${expectedId}"`);
  }
  const previous = await findPrivateBook(writer.tx.db, change.id);
  if (previous && change.updatedAt <= previous.updatedAt) return;

  const current: PrivateBook = { ...BOOK_FIELD_DEFAULTS, deleted: false, ...previous, ...change };
  if (previous) await writer.updatePrivateBook(current);
  else await writer.addPrivateBooks([current]);
  applied.privateBooks.push({ previous, current });
}
