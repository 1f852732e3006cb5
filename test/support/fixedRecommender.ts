import type { Candidate, Recommender } from '@reading-habit/server/recommender';

/**
 * Returns a recommender whose path is the source book followed by `books`, and whose alternatives
 * are `books`. A string is a book id. Nothing is filtered, so the server's own checks are exercised.
 */
export function createFixedRecommender(books: (string | Candidate['book'])[]): Recommender {
  const candidates = books.map((book, index) => ({
    book: typeof book === 'string' ? { id: book } : book,
    reason: `Suggestion ${index + 1}.`,
    isRelated: true,
  }));
  return {
    start: async () => {},
    recommendPath: async ({ source }) => [
      { book: { id: source.id }, reason: 'The book you chose.', isRelated: false },
      ...candidates,
    ],
    recommendAlternatives: async () => candidates,
  };
}
