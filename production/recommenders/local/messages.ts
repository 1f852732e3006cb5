import { getMainTitle } from './editions';
import { hasSharedAuthor, type BookProfile } from './profile';

/** Everything that a reason may state about a suggested book. */
export interface ReasonFacts {
  source: BookProfile;
  book: BookProfile;
  isBeforeSource: boolean;
  isCoFinished: boolean;
  /** Phrases for up to two subjects of both books. */
  sharedSubjects: string[];
  /** The phrase for a leading subject of `book` that `source` lacks. */
  newSubject: string | undefined;
}

/** A kind of clause. It returns false where it would not be true. */
export type Clause = (facts: ReasonFacts) => string | false;

const SHORT_BOOK_PAGES = 220;
const NOTABLE_LENGTH_RATIO = 1.3;
const NOTABLE_YEAR_GAP = 15;

const listFormat = new Intl.ListFormat('en');

function formatSeriesName(name: string): string {
  if (/^(the|an?) /i.test(name)) return name;
  const hasSeriesWord = /\b(series|trilogy|quartet|quintet|saga|cycle|chronicles)\b/i.test(name);
  return hasSeriesWord ? `the ${name}` : `the ${name} series`;
}

function withSubjects(describe: (subjects: string, facts: ReasonFacts) => string | false): Clause {
  return (facts) =>
    facts.sharedSubjects.length > 0 && describe(listFormat.format(facts.sharedSubjects), facts);
}

/** Openings that say what links a book to the source, most telling first. */
export const LINK_CLAUSES: Clause[] = [
  ({ source, book, sharedSubjects }) =>
    hasSharedAuthor(source, book) &&
    (sharedSubjects.length > 0
      ? `Also by ${book.authors[0]}, with ${listFormat.format(sharedSubjects)} in common`
      : `Another book by ${book.authors[0]}`),
  ({ source, isCoFinished }) =>
    isCoFinished && `A book that readers of ${getMainTitle(source.title)} also finish`,
  withSubjects((subjects, facts) => facts.isBeforeSource && `An easier way into ${subjects}`),
  withSubjects((subjects, { source }) => `Linked to ${getMainTitle(source.title)} by ${subjects}`),
  ({ sharedSubjects: [subject], newSubject }) =>
    Boolean(subject && newSubject) && `Stays with ${subject} and brings in ${newSubject}`,
  withSubjects((subjects, { book }) => `${book.authors[0]}’s take on ${subjects}`),
  withSubjects((subjects) => `Another angle on ${subjects}`),
];

/** The opening for a book that has no link to the source that could be named. */
export function describeAuthorChange({ book }: ReasonFacts): string {
  return `A change of voice with ${book.authors[0]}`;
}

function isMuchLonger(first: BookProfile, second: BookProfile): boolean {
  if (!first.pageCount || !second.pageCount) return false;
  return first.pageCount >= second.pageCount * NOTABLE_LENGTH_RATIO;
}

function describeYearGap({ source, book }: ReasonFacts): string | false {
  if (source.publishedYear === null || book.publishedYear === null) return false;
  const yearGap = Math.abs(book.publishedYear - source.publishedYear);
  const direction = book.publishedYear < source.publishedYear ? 'earlier' : 'later';
  return yearGap >= NOTABLE_YEAR_GAP && `, published ${yearGap} years ${direction}`;
}

/** Endings that say what sets a book apart, most useful first. */
export const DETAIL_CLAUSES: Clause[] = [
  ({ source, book }) =>
    isMuchLonger(source, book) &&
    (Number(book.pageCount) <= SHORT_BOOK_PAGES
      ? `, in just ${book.pageCount} pages`
      : `, in ${book.pageCount} pages rather than ${source.pageCount}`),
  ({ source, book }) =>
    isMuchLonger(book, source) && `, and a longer read at ${book.pageCount} pages`,
  ({ book }) => book.series !== null && `; it opens ${formatSeriesName(book.series.name)}`,
  describeYearGap,
  ({ source, book }) =>
    Number(book.publishedYear) > 0 &&
    book.publishedYear === source.publishedYear &&
    `, also from ${book.publishedYear}`,
];

/** Returns the reason for the source book or a volume of its series. */
export function describeSeriesStep(
  source: BookProfile,
  book: BookProfile,
  previousBook: BookProfile | undefined,
): string {
  const position = book.series?.position;
  if (!book.series || !position) return 'The book you chose, which this roadmap is built around.';
  const series = formatSeriesName(book.series.name);
  if (book.id === source.id) {
    return `The book you chose, and ${position === 1 ? 'the start' : `book ${position}`} of ${series}.`;
  }
  if (position === 1) return `Book 1 of ${series}, and the place to start it.`;
  const previousPosition = previousBook?.series?.position;
  if (!previousBook || !previousPosition) {
    return `Book ${position} of ${series}, the earliest in the catalogue.`;
  }
  const skippedCount = position - Math.floor(previousPosition) - 1;
  if (skippedCount === 0) return `Book ${position} of ${series}, following ${previousBook.title}.`;
  const skippedBooks =
    skippedCount === 1
      ? `book ${position - 1} comes`
      : `books ${position - skippedCount} to ${position - 1} come`;
  return `Book ${position} of ${series}; ${skippedBooks} first if you want the whole story.`;
}
