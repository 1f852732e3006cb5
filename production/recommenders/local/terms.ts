import type { Book } from '@reading-habit/core/books/contract';
import { MAX_SUBJECTS } from '@reading-habit/core/books/rules';
import { TermIndex, type TermWeights } from './termIndex';

const MAX_TEXT_LENGTH = 1000;
const MAX_WORDS_PER_BOOK = 100;
/** A title alone is shorter than this, so one shared word does not make two books alike. */
const ONE_SENTENCE_VECTOR_LENGTH = 16;
const WORD_PATTERN = /\p{L}{3,}/gu;
/** Truncation is a stemmer that needs no dictionary: "detective" and "detection" share a stem. */
const STEM_LENGTH = 7;
/** A word in more than this share of the books is treated as a stop word. */
const MAX_WORD_SHARE = 0.1;
/** Keeps a tiny catalogue from treating every repeated word as a stop word. */
const MIN_STOP_WORD_COUNT = 10;

/** Subjects are listed most telling first, so the fifth counts half as much as the first. */
export function getSubjectWeight(subjectIndex: number): number {
  return 1 / (1 + subjectIndex / 4);
}

export function extractSubjectTerms({ subjects }: Pick<Book, 'subjects'>): TermWeights {
  return new Map(
    subjects.map((subject, index) => [subject.toLowerCase(), getSubjectWeight(index)]),
  );
}

export function extractWordTerms(book: Pick<Book, 'title' | 'description'>): TermWeights {
  const text = `${book.title} ${book.description ?? ''}`.slice(0, MAX_TEXT_LENGTH).toLowerCase();
  const terms: TermWeights = new Map();
  for (const word of text.match(WORD_PATTERN) ?? []) {
    const stem = (word.endsWith('s') ? word.slice(0, -1) : word).slice(0, STEM_LENGTH);
    // The weight is the square root of the number of occurrences.
    terms.set(stem, Math.sqrt((terms.get(stem) ?? 0) ** 2 + 1));
  }
  return terms;
}

export function sumTerms(documents: TermWeights[]): TermWeights {
  const sums: TermWeights = new Map();
  for (const terms of documents) {
    for (const [term, weight] of terms) sums.set(term, (sums.get(term) ?? 0) + weight);
  }
  return sums;
}

export function createSubjectIndex(maxDocumentCount: number): TermIndex {
  return new TermIndex({
    maxDocumentCount,
    maxTermsPerDocument: MAX_SUBJECTS,
    minVectorLength: 1,
    // Dampened, because a broad genre says nearly as much about a book as a rare subject does.
    computeIdf: (matchCount, documentCount) => Math.log(1 + documentCount / matchCount) ** 0.5,
  });
}

export function createWordIndex(maxDocumentCount: number): TermIndex {
  return new TermIndex({
    maxDocumentCount,
    maxTermsPerDocument: MAX_WORDS_PER_BOOK,
    minVectorLength: ONE_SENTENCE_VECTOR_LENGTH,
    computeIdf(matchCount, documentCount) {
      const isStopWord = matchCount > Math.max(MIN_STOP_WORD_COUNT, MAX_WORD_SHARE * documentCount);
      return matchCount === 1 || isStopWord ? 0 : Math.log(documentCount / matchCount);
    },
  });
}
