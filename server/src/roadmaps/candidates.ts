import type { Step } from '@reading-habit/core/roadmaps/contract';
import { sanitizeReason } from '@reading-habit/core/roadmaps/text';
import { idSchema, storableStringSchema } from '@reading-habit/core/schemas';
import * as v from 'valibot';
import { matchBooksByTitle } from '../books/matching';
import { findVisibleBooks } from '../books/queries';
import type { Db } from '../db/database';
import type { Candidate } from '../recommender';

/** Bounds the catalogue lookups that one recommender response can cause. */
const MAX_CANDIDATES = 50;

const candidateSchema: v.GenericSchema<Candidate> = v.object({
  book: v.union([
    v.object({ id: idSchema }),
    v.object({ title: storableStringSchema, author: storableStringSchema }),
  ]),
  reason: v.string(),
  isRelated: v.boolean(),
});

/** Drops malformed candidates. Throws if `response` is not a list. */
export function parseCandidates(response: unknown): Candidate[] {
  return v
    .parse(v.array(v.unknown()), response)
    .slice(0, MAX_CANDIDATES)
    .map((candidate) => v.safeParse(candidateSchema, candidate))
    .flatMap((result) => (result.success ? [result.output] : []));
}

async function findBookId(db: Db, book: Candidate['book']): Promise<string | undefined> {
  if ('id' in book) return book.id;
  const [match] = await matchBooksByTitle(db, [{ title: book.title, authors: [book.author] }]);
  return match?.id;
}

/** Keeps, in order, the first mention of each book that exists and that `viewerId` may see. */
export async function resolveCandidates(
  db: Db,
  viewerId: string,
  candidates: Candidate[],
): Promise<Step[]> {
  const candidatesByBookId = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const bookId = await findBookId(db, candidate.book);
    if (bookId && !candidatesByBookId.has(bookId)) candidatesByBookId.set(bookId, candidate);
  }

  const books = await findVisibleBooks(db, [...candidatesByBookId.keys()], viewerId);
  return [...candidatesByBookId].flatMap(([bookId, { reason, isRelated }]) => {
    const book = books.get(bookId);
    return book ? [{ bookId, reason: sanitizeReason(reason), isRelated, book }] : [];
  });
}
