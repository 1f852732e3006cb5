import type { Book } from '@reading-habit/core/books/contract';
import type { CatalogueModel } from './model';
import type { BookProfile } from './profile';
import { extractSubjectTerms, extractWordTerms, sumTerms } from './terms';

/** Similarities from 0 to 1 between the source book and each book of the model, by rank. */
interface Similarities {
  subjects: Float32Array;
  words: Float32Array;
  /** The same two measures, between all the books of the two authors. */
  authorSubjects: Float32Array;
  authorWords: Float32Array;
}

/** Gaps that are assumed when a book's year or page count is unknown. */
const TYPICAL_ERA_DISTANCE = 0.6;
const TYPICAL_LENGTH_DISTANCE = 0.35;
/** The span of one era grows with age from this year back. */
const RECENT_YEAR = 2010;
const RECENT_ERA_YEARS = 20;
/** Books ranked within about this many of the top count as equally well known. */
const RANK_OFFSET = 400;
const TOLERATED_RANK_RATIO = 3;

function averageScoresByAuthor(model: CatalogueModel, scores: Float32Array): Float32Array {
  const averages = new Float32Array(scores.length);
  for (const ranks of model.ranksByAuthor.values()) {
    const scoreSum = ranks.reduce((sum, rank) => sum + (scores[rank] ?? 0), 0);
    for (const rank of ranks) averages[rank] = scoreSum / ranks.length;
  }
  return averages;
}

/** `authorBooks` are other books by the source's author. They stand in for its missing data. */
export async function computeSimilarities(
  model: CatalogueModel,
  source: Book,
  authorBooks: Book[],
): Promise<Similarities> {
  const { subjectIndex, wordIndex } = model;
  const authorSubjects = sumTerms([source, ...authorBooks].map(extractSubjectTerms));
  const authorWords = sumTerms([source, ...authorBooks].map(extractWordTerms));
  const subjects = source.subjects.length > 0 ? extractSubjectTerms(source) : authorSubjects;
  return {
    subjects: await subjectIndex.scoreDocuments(subjects),
    words: await wordIndex.scoreDocuments(extractWordTerms(source)),
    authorSubjects: averageScoresByAuthor(model, await subjectIndex.scoreDocuments(authorSubjects)),
    authorWords: averageScoresByAuthor(model, await wordIndex.scoreDocuments(authorWords)),
  };
}

/** Older eras are longer, so 1810 is nearer to 1850 than 1970 is to 2010. */
export function getEraDistance(first: BookProfile, second: BookProfile): number {
  if (first.publishedYear === null || second.publishedYear === null) return TYPICAL_ERA_DISTANCE;
  const laterYear = Math.max(first.publishedYear, second.publishedYear);
  const eraYears = RECENT_ERA_YEARS + Math.max(0, RECENT_YEAR - laterYear);
  return Math.sqrt(Math.log1p(Math.abs(first.publishedYear - second.publishedYear) / eraYears));
}

/**
 * Keeps a famous book from leading to obscure ones, and a niche book from leading to the bestsellers
 * that its reader already knows. A somewhat lesser-known book has distance 0.
 */
export function getPopularityDistance(sourceRank: number, rank: number): number {
  const rankRatio = (rank + RANK_OFFSET) / (sourceRank + RANK_OFFSET);
  return Math.log(Math.max(1, 1 / rankRatio, rankRatio / TOLERATED_RANK_RATIO));
}

export function getLengthDistance(first: BookProfile, second: BookProfile): number {
  if (!first.pageCount || !second.pageCount) return TYPICAL_LENGTH_DISTANCE;
  return Math.abs(Math.log(first.pageCount / second.pageCount));
}
