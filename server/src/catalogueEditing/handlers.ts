import type { BookSummary } from '@reading-habit/core/books/contract';
import type { catalogueEditingEndpoints } from '@reading-habit/core/catalogueEditing/contract';
import { ApiError } from '@reading-habit/core/errors';
import { matchBooks, matchBooksByIsbn } from '../books/matching';
import { getVisibleBook } from '../books/queries';
import { addCatalogueBook, correctCatalogueBook } from '../catalogue/corrections';
import { lockCatalogue } from '../catalogue/store';
import type { Handlers } from '../http/handler';

function createDuplicateError({ id, title }: BookSummary): ApiError {
  return new ApiError('duplicate_book', `The input matches catalogue book "${id}" (${title})`);
}

export const catalogueEditingHandlers: Handlers<typeof catalogueEditingEndpoints> = {
  addCatalogueBook: (context, { input }) =>
    context.transaction(async (tx) => {
      await lockCatalogue(tx);
      const isbns = input.isbn13 ? [input.isbn13] : [];
      const [duplicate] = await matchBooks(tx.db, [{ ...input, isbns }]);
      if (duplicate) throw createDuplicateError(duplicate);
      return getVisibleBook(tx.db, await addCatalogueBook(tx, input), null);
    }),

  correctCatalogueBook: (context, { input: { bookId, ...correction } }) =>
    context.transaction(async (tx) => {
      await lockCatalogue(tx);
      const book = await getVisibleBook(tx.db, bookId, null);
      const { isbn13 } = correction;
      if (isbn13 && isbn13 !== book.isbn13) {
        const match = (await matchBooksByIsbn(tx.db, [isbn13])).get(isbn13);
        if (match && match.id !== bookId) throw createDuplicateError(match);
      }
      await correctCatalogueBook(tx, bookId, correction);
      return getVisibleBook(tx.db, bookId, null);
    }),
};
