import type { Book, BookSummary } from '@reading-habit/core/books/contract';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '@reading-habit/core/books/rules';
import { includesName, toTextKey } from '@reading-habit/core/books/text';
import { findBooksByAuthor } from '@reading-habit/server/books/lists';
import type { Db } from '@reading-habit/server/db/database';
import type { Candidate } from '@reading-habit/server/recommender';
import * as v from 'valibot';
import { getMainTitle, isSameSeries } from '../titles';

const MAX_SUGGESTIONS = 20;
const MAX_AUTHOR_BOOKS = 100;

const suggestionSchema = v.object({
  title: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TITLE_LENGTH)),
  author: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH)),
  reason: v.string(),
});
type Suggestion = v.InferOutput<typeof suggestionSchema>;

/** Drops malformed suggestions. Throws if `reply` has no `books` array. */
export function parseSuggestions(reply: unknown): Suggestion[] {
  const { books } = v.parse(v.object({ books: v.array(v.unknown()) }), reply);
  return books.slice(0, MAX_SUGGESTIONS).filter((book) => v.is(suggestionSchema, book));
}

/** Models often omit a subtitle that the catalogue has, or add one that it lacks. */
function findByTitle(books: BookSummary[], title: string): BookSummary | undefined {
  const isEqual = (first: string, second: string): boolean =>
    toTextKey(first) === toTextKey(second);
  return (
    books.find((book) => isEqual(book.title, title)) ??
    books.find((book) => isEqual(getMainTitle(book.title), title)) ??
    books.find((book) => isEqual(book.title, getMainTitle(title)))
  );
}

/** A suggestion that is not among its author's best-known books is left to the server to match. */
export async function toCandidate(
  db: Db,
  source: Book,
  { title, author, reason }: Suggestion,
): Promise<Candidate> {
  const authorBooks = await findBooksByAuthor(db, author, MAX_AUTHOR_BOOKS);
  // A private source book is in no author's list.
  const isSourceAuthor = includesName(source.authors, author);
  const book = findByTitle(isSourceAuthor ? [source, ...authorBooks] : authorBooks, title);
  if (!book) return { book: { title, author }, reason, isRelated: true };
  const isRelated = book.id !== source.id && !isSameSeries(source, book);
  return { book: { id: book.id }, reason, isRelated };
}
