import type { BookSummary } from '@reading-habit/core/books/contract';
import { findBooksByAuthor, findBooksBySubject, type ListedBook } from '../books/lists';
import { getVisibleBook } from '../books/queries';
import type { Db } from '../db/database';

const MAX_BOOKS_PER_GROUP = 5;
/** How many of the book's authors, and of its subjects, are looked up. */
const MAX_LOOKUPS_PER_GROUP = 3;
/** Still fills a group after the source book and the other group's books are removed. */
const LOOKUP_LIMIT = 2 * MAX_BOOKS_PER_GROUP + 1;

function mergeResults(results: ListedBook[][], excludedBooks: BookSummary[]): BookSummary[] {
  const booksById = new Map(results.flat().map(({ popularity, ...book }) => [book.id, book]));
  for (const { id } of excludedBooks) booksById.delete(id);
  return [...booksById.values()].slice(0, MAX_BOOKS_PER_GROUP);
}

/** Returns two groups with no book in common, from the first author and most specific subject on. */
export async function getRelatedBooks(
  db: Db,
  viewerId: string,
  bookId: string,
): Promise<{ sameAuthor: BookSummary[]; sameSubject: BookSummary[] }> {
  const source = await getVisibleBook(db, bookId, viewerId);
  const authors = source.authors.slice(0, MAX_LOOKUPS_PER_GROUP);
  const subjects = source.subjects.slice(0, MAX_LOOKUPS_PER_GROUP);
  const [authorResults, subjectResults] = await Promise.all([
    Promise.all(authors.map((author) => findBooksByAuthor(db, author, LOOKUP_LIMIT))),
    Promise.all(subjects.map((subject) => findBooksBySubject(db, subject, LOOKUP_LIMIT))),
  ]);
  const sameAuthor = mergeResults(authorResults, [source]);
  return { sameAuthor, sameSubject: mergeResults(subjectResults, [source, ...sameAuthor]) };
}
