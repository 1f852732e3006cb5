import type { BookSummary } from '@reading-habit/core/books/contract';
import { hasNonFictionSubject } from '@reading-habit/core/books/subjects';
import { toTextKey } from '@reading-habit/core/books/text';
import {
  estimateDifficulty,
  getAudienceLevel,
  getFormId,
  hasSpeculativeSubject,
} from './readingLevel';

/** What the model keeps of a book. Its subjects are in lower case. */
export interface BookProfile extends Omit<BookSummary, 'isbn13' | 'coverUrl'> {
  firstAuthorKey: string;
  difficulty: number;
  audienceLevel: number;
  formId: number;
  isNonFiction: boolean;
  isSpeculative: boolean;
  hasLatinTitle: boolean;
}

const NON_LATIN_TITLE_PATTERN = /^\P{L}*(?!\p{Script=Latin})\p{L}/u;

export function createProfile(book: BookSummary): BookProfile {
  const { id, title, authors, series, publishedYear, pageCount } = book;
  const subjects = book.subjects.map((subject) => subject.toLowerCase());
  return {
    id,
    title,
    authors,
    series,
    publishedYear,
    pageCount,
    subjects,
    firstAuthorKey: toTextKey(authors[0] ?? ''),
    difficulty: estimateDifficulty({ pageCount, publishedYear, subjects }),
    audienceLevel: getAudienceLevel(subjects),
    formId: getFormId(subjects),
    isNonFiction: hasNonFictionSubject(subjects),
    isSpeculative: hasSpeculativeSubject(subjects),
    hasLatinTitle: !NON_LATIN_TITLE_PATTERN.test(title),
  };
}

export function hasSharedAuthor(first: BookProfile, second: BookProfile): boolean {
  const authorKeys = first.authors.map(toTextKey);
  return second.authors.some((author) => authorKeys.includes(toTextKey(author)));
}

export function getSharedSubjects(first: BookProfile, second: BookProfile): string[] {
  return first.subjects.filter((subject) => second.subjects.includes(subject));
}
