import type { BookSummary } from '@reading-habit/core/books/contract';
import { parseIsbn } from '@reading-habit/core/books/isbn';
import { foldLetters, foldText } from '@reading-habit/core/books/text';

// Kana, Han and Hangul, in which a word need not follow a space.
const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/;

/** Holds each word both split at its punctuation and without it: "j k" and "jk" for "J.K.". */
function toSearchText({ title, authors, series }: BookSummary): string {
  const text = [title, ...authors, series?.name ?? ''].join(' ');
  return ` ${foldText(text)} ${foldLetters(text).replace(/\p{P}/gu, '')}`;
}

/** Returns the books with the query's ISBN, or else with a word starting with each of its words. */
export function searchPrivateBooks(books: readonly BookSummary[], query: string): BookSummary[] {
  const isbn13 = parseIsbn(query);
  if (isbn13) return books.filter((book) => book.isbn13 === isbn13);

  const foldedQuery = foldText(query);
  if (!foldedQuery) return books.filter((book) => book.title.includes(query));
  const terms = foldedQuery
    .split(' ')
    .map((word) => (UNSPACED_SCRIPT_PATTERN.test(word) ? word : ` ${word}`));
  const isExactTitle = (book: BookSummary): boolean => foldText(book.title) === foldedQuery;
  const matches = books.filter((book) => {
    const searchText = toSearchText(book);
    return terms.every((term) => searchText.includes(term));
  });
  return [...matches.filter(isExactTitle), ...matches.filter((book) => !isExactTitle(book))];
}
