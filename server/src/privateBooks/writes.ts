import { BOOK_FIELD_DEFAULTS } from '@reading-habit/core/books/fields';
import { ApiError } from '@reading-habit/core/errors';
import { privateBookChangeSchema, type PrivateBook } from '@reading-habit/core/log/rows';
import { createPrivateBookId, getPrivateBookOwnerId } from '@reading-habit/core/privateBooks/rules';
import { parseInput } from '../http/input';
import type { Push } from '../log/push';
import { findPrivateBooks } from './queries';

export async function applyPrivateBook({ writer, applied }: Push, row: unknown): Promise<void> {
  const change = parseInput(privateBookChangeSchema, row);
  if (getPrivateBookOwnerId(change.id) !== writer.owner.id) {
    const expectedId = createPrivateBookId(writer.owner.id, '<lowercase UUID>');
    throw new ApiError('invalid_input', `id: Expected "${expectedId}"`);
  }
  const [previous] = await findPrivateBooks(writer.tx.db, [change.id]);
  if (previous && change.updatedAt <= previous.updatedAt) return;

  const current: PrivateBook = { ...BOOK_FIELD_DEFAULTS, deleted: false, ...previous, ...change };
  if (previous) await writer.updatePrivateBook(current);
  else await writer.addPrivateBooks([current]);
  applied.privateBooks.push({ previous, current });
}
