import type { Book } from '@reading-habit/core/books/contract';
import type { Db } from '@reading-habit/server/db/database';
import { scoreCoFinishedBooks, type CoFinishingModel } from './coFinishing';
import {
  computeSimilarities,
  getEraDistance,
  getLengthDistance,
  getPopularityDistance,
} from './features';
import type { CatalogueModel } from './model';
import { createProfile, type BookProfile } from './profile';
import { findBooks } from './queries';

/** docs/recommenders.md says how these were chosen. Check a change with bench/roadmapQuality.ts. */
const WEIGHTS = {
  subjects: 4.2,
  words: 5.8,
  authorSubjects: 3.3,
  authorWords: 7,
  coFinishing: 15,
  eraDistance: -2.5,
  lengthDistance: -0.5,
  popularityDistance: -0.85,
  audienceDistance: -0.5,
  firstSubjectMismatch: -0.4,
  seriesMismatch: -0.4,
  fictionMismatch: -1,
  speculativeMismatch: -0.5,
  literaryMismatch: -1,
  formMismatch: -0.7,
  scriptMismatch: -3,
};

const MAX_AUTHOR_BOOKS = 8;

export interface Models {
  catalogue: CatalogueModel;
  coFinishing: CoFinishingModel;
}

export interface Match {
  book: BookProfile;
  score: number;
  isCoFinished: boolean;
}

/** The model's books, scored against one source book. */
export interface Ranking {
  source: BookProfile;
  /** Returns the highest-scoring book that `accepts` allows. A tie goes to the better known. */
  findBestMatch(accepts: (book: BookProfile) => boolean, minScore?: number): Match | undefined;
}

function getAuthorBookIds(model: CatalogueModel, source: BookProfile): string[] {
  return (model.ranksByAuthor.get(source.firstAuthorKey) ?? [])
    .flatMap((rank) => model.books[rank]?.id ?? [])
    .filter((bookId) => bookId !== source.id)
    .slice(0, MAX_AUTHOR_BOOKS);
}

/** Shared themes do not make a literary novel and a genre romance alike, unless both are romances. */
function isLiteraryMismatch(
  { isLiterary, subjects }: BookProfile,
  { popularGenre }: BookProfile,
): boolean {
  return isLiterary && popularGenre !== null && !subjects.includes(popularGenre);
}

/** Returns the part of the score, at most 0, that measures how two books differ in kind. */
function scoreDifferences(source: BookProfile, book: BookProfile): number {
  const score =
    WEIGHTS.eraDistance * getEraDistance(source, book) +
    WEIGHTS.lengthDistance * getLengthDistance(source, book) +
    WEIGHTS.seriesMismatch * Number(Boolean(source.series) !== Boolean(book.series)) +
    WEIGHTS.scriptMismatch * Number(source.hasLatinTitle !== book.hasLatinTitle);
  if (source.subjects.length === 0) return score;
  return (
    score +
    WEIGHTS.audienceDistance * Math.abs(source.audienceLevel - book.audienceLevel) +
    WEIGHTS.firstSubjectMismatch * Number(source.subjects[0] !== book.subjects[0]) +
    WEIGHTS.speculativeMismatch * Number(source.isSpeculative !== book.isSpeculative) +
    WEIGHTS.literaryMismatch *
      Number(isLiteraryMismatch(source, book) || isLiteraryMismatch(book, source)) +
    WEIGHTS.formMismatch * Number(source.formId !== book.formId) +
    WEIGHTS.fictionMismatch * Number(source.isNonFiction !== book.isNonFiction)
  );
}

export async function rankBooks(db: Db, models: Models, sourceBook: Book): Promise<Ranking> {
  const { catalogue, coFinishing } = models;
  const source = createProfile(sourceBook);
  const sourceRank = catalogue.ranksById.get(source.id);
  const authorBooks = await findBooks(db, getAuthorBookIds(catalogue, source));
  const similarities = await computeSimilarities(catalogue, sourceBook, authorBooks);
  const coFinishingScores = scoreCoFinishedBooks(coFinishing, sourceRank);

  const scores = new Float32Array(catalogue.books.length);
  for (const rank of catalogue.eligibleRanks) {
    const book = catalogue.books[rank];
    if (!book) continue;
    scores[rank] =
      WEIGHTS.subjects * (similarities.subjects[rank] ?? 0) +
      WEIGHTS.words * (similarities.words[rank] ?? 0) +
      WEIGHTS.authorSubjects * (similarities.authorSubjects[rank] ?? 0) +
      WEIGHTS.authorWords * (similarities.authorWords[rank] ?? 0) +
      WEIGHTS.coFinishing * (coFinishingScores.get(rank) ?? 0) +
      // A source outside the model is matched with well-known books.
      WEIGHTS.popularityDistance * getPopularityDistance(sourceRank ?? 0, rank) +
      scoreDifferences(source, book);
  }

  return {
    source,
    findBestMatch(accepts, minScore = -Infinity) {
      let bestMatch: Match | undefined;
      for (const rank of catalogue.eligibleRanks) {
        const score = scores[rank] ?? -Infinity;
        if (score <= (bestMatch?.score ?? minScore)) continue;
        const book = catalogue.books[rank];
        if (book && accepts(book)) {
          bestMatch = { book, score, isCoFinished: coFinishingScores.has(rank) };
        }
      }
      return bestMatch;
    },
  };
}
