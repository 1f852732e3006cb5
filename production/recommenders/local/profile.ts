import type { BookSummary } from '@reading-habit/core/books/contract';
import { hasNonFictionSubject } from '@reading-habit/core/books/subjects';
import { toTextKey } from '@reading-habit/core/books/text';
import {
  estimateDifficulty,
  getAudienceLevel,
  getFormId,
  hasLiterarySubject,
  hasSpeculativeSubject,
} from './readingLevel';
import { isGenre } from './reasons/subjectPhrases';
import { listCredibleSubjects } from './subjects';

/** What the model keeps of a book. Its subjects are in lower case. */
export interface BookProfile extends Omit<BookSummary, 'isbn13' | 'coverUrl'> {
  firstAuthorKey: string;
  difficulty: number;
  audienceLevel: number;
  formId: number;
  isNonFiction: boolean;
  isSpeculative: boolean;
  isLiterary: boolean;
  /** The first subject, if that is a genre such as romance and the book is not literary. */
  popularGenre: string | null;
  hasLatinTitle: boolean;
}

const NON_LATIN_TITLE_PATTERN = /^\P{L}*(?!\p{Script=Latin})\p{L}/u;

export function createProfile(book: BookSummary): BookProfile {
  const { id, title, authors, series, publishedYear, pageCount } = book;
  const subjects = listCredibleSubjects(book.subjects);
  const [firstSubject = ''] = subjects;
  const isLiterary = hasLiterarySubject(subjects);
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
    isLiterary,
    popularGenre: !isLiterary && isGenre(firstSubject) ? firstSubject : null,
    hasLatinTitle: !NON_LATIN_TITLE_PATTERN.test(title),
  };
}

export function hasSharedAuthor(first: BookProfile, second: BookProfile): boolean {
  const authorKeys = first.authors.map(toTextKey);
  return second.authors.some((author) => authorKeys.includes(toTextKey(author)));
}

/** Returns false for a novel beside a play or a memoir, for example. */
export function isSameForm(first: BookProfile, second: BookProfile): boolean {
  return first.formId === second.formId && first.isNonFiction === second.isNonFiction;
}

export function getSharedSubjects(first: BookProfile, second: BookProfile): string[] {
  return first.subjects.filter((subject) => second.subjects.includes(subject));
}
