import { toIndexKey } from '../books/keys';
import type { CatalogueRecord } from '../catalogue/record';
import { listIndexWords } from './words';

const POPULARITY_LEVELS = 2 ** 16;
const LEVELS_PER_DOUBLING = 1024;
const RANKS_PER_LEVEL = 2 ** 36;

/** A book as the search index holds it. */
export interface SearchDocument {
  rank: number;
  words: string[];
  /** Terms for whole authors and subjects. They start with `_`, which no query word contains. */
  facets: string[];
}

/**
 * Returns a safe integer that sorts better-known books first, and is unique if `revision` is.
 * Unlike a position in a sorted list, it does not change when other books are added.
 */
export function computeSearchRank(popularity: number, revision: number): number {
  const level = Math.round(Math.log2(1 + popularity) * LEVELS_PER_DOUBLING);
  return (POPULARITY_LEVELS - level) * RANKS_PER_LEVEL + revision;
}

export function toAuthorFacet(author: string): string {
  return `_facet_author_${toIndexKey(author)}`;
}

export function toSubjectFacet(subject: string): string {
  return `_facet_subject_${toIndexKey(subject)}`;
}

export function toSearchDocument(book: CatalogueRecord, rank: number): SearchDocument {
  const texts = [book.title, ...book.otherTitles, ...book.authors, book.series?.name ?? ''];
  return {
    rank,
    words: [...new Set(texts.flatMap(listIndexWords))],
    facets: [...book.authors.map(toAuthorFacet), ...book.subjects.map(toSubjectFacet)],
  };
}
