import type { bookEndpoints, BookSummary } from '@reading-habit/core/books/contract';
import { sortInReadingOrder } from '@reading-habit/core/books/readingOrder';
import { MAX_LISTED_BOOKS, MAX_SEARCH_RESULTS } from '@reading-habit/core/books/rules';
import { ApiError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { Handlers } from '../http/handler';
import { searchCatalogue } from '../search/searchCatalogue';
import { findBooksByAuthor, findBooksBySubject, findSeriesBooks, type ListedBook } from './lists';

/** These lists are bounded and ordered in code, so their cursor is an offset. */
function parseOffset({ cursor }: PageInput): number {
  if (!cursor) return 0;
  if (/^\d{1,4}$/.test(cursor)) return Number(cursor);
  throw new ApiError('invalid_input', `cursor: "${cursor}" is not a nextCursor of this list`);
}

function slicePage<Item>(items: Item[], input: PageInput): Page<Item> {
  const start = parseOffset(input);
  const end = start + input.limit;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

function omitPopularity({ popularity: _popularity, ...summary }: ListedBook): BookSummary {
  return summary;
}

export const bookHandlers: Handlers<typeof bookEndpoints> = {
  async searchBooks(context, { input }) {
    const resultLimit = Math.min(parseOffset(input) + input.limit + 1, MAX_SEARCH_RESULTS);
    return slicePage(await searchCatalogue(context.db, input.q, resultLimit), input);
  },

  async listAuthorBooks(context, { input }) {
    const books = await findBooksByAuthor(context.db, input.name, MAX_LISTED_BOOKS);
    return slicePage(sortInReadingOrder(books).map(omitPopularity), input);
  },

  async listSubjectBooks(context, { input }) {
    const bookLimit = Math.min(parseOffset(input) + input.limit + 1, MAX_LISTED_BOOKS);
    const books = await findBooksBySubject(context.db, input.name, bookLimit);
    return slicePage(books.map(omitPopularity), input);
  },

  async listSeriesBooks(context, { input }) {
    const books = await findSeriesBooks(context.db, input.name, input.author);
    return slicePage(books.map(omitPopularity), input);
  },
};
