import { getMainTitle } from '../../titles';
import type { BookProfile } from '../profile';
import type { SubjectFacts } from './facts';

/** Everything that a reason may state about a suggested book. */
export interface ReasonFacts extends SubjectFacts {
  source: BookProfile;
  book: BookProfile;
  isBeforeSource: boolean;
  isCoFinished: boolean;
}

/** Returns part of a sentence, or a falsy value where that part would not be true. */
export type Clause = (facts: ReasonFacts) => string | false | null | undefined;

const SHORT_BOOK_PAGES = 220;
const NOTABLE_LENGTH_RATIO = 1.3;
const NOTABLE_PAGE_DIFFERENCE = 70;
const SIMILAR_LENGTH_TOLERANCE = 0.15;
const NOTABLE_YEAR_DIFFERENCE = 15;
const CENTURIES_YEAR_DIFFERENCE = 200;
const LONG_WORD_PATTERN = /\p{L}{6,}/gu;

function formatSeriesName(name: string): string {
  if (/^(the|an?) /i.test(name)) return name;
  const hasSeriesWord = /\b(series|trilogy|quartet|quintet|saga|cycle|chronicles)\b/i.test(name);
  return hasSeriesWord ? `the ${name}` : `the ${name} series`;
}

function joinTopics(topics: string[]): string {
  return topics.slice(0, 2).join(' and ');
}

/** Returns, for example, "a dystopia about politics". */
function describeBook(genre: string | undefined, topics: string[]): string | undefined {
  return topics.length > 0 ? `${genre ?? 'a book'} about ${joinTopics(topics)}` : genre;
}

/** A shared genre alone is unspecific, so the book's own topic completes it. */
function describeSimilarity({
  sharedGenre: genre,
  sharedTopics,
  ownTopics: [ownTopic],
}: ReasonFacts): string | undefined {
  return genre && ownTopic && sharedTopics.length === 0
    ? `${genre}, this time about ${ownTopic}`
    : describeBook(genre, sharedTopics);
}

function addPrefix(prefix: string, text: string | undefined): string | undefined {
  return text && `${prefix} ${text}`;
}

/** Openings that say what links a book to the source, most telling first. */
export const LINK_CLAUSES: Clause[] = [
  ({ source, book, ownGenre, sharedTopics, ownTopics }) => {
    if (source.firstAuthorKey !== book.firstAuthorKey) return false;
    const opening = `More from ${book.authors[0]}`;
    return (
      addPrefix(`${opening}:`, describeBook(ownGenre, [...sharedTopics, ...ownTopics])) ?? opening
    );
  },
  ({ source, isCoFinished }) =>
    isCoFinished && `A book that readers of ${getMainTitle(source.title)} also finish`,
  ({ source, book, isBeforeSource, sharedGenre, sharedTopics }) =>
    isBeforeSource &&
    isMuchLonger(source, book) &&
    addPrefix('Warm up with', describeBook(sharedGenre, sharedTopics)),
  (facts) => addPrefix(`Like ${getMainTitle(facts.source.title)},`, describeSimilarity(facts)),
  ({ book, sharedTopics }) =>
    sharedTopics.length > 1 && `${book.authors[0]}’s take on ${joinTopics(sharedTopics)}`,
  ({ sharedTopics: [sharedTopic], ownTopics: [ownTopic] }) =>
    sharedTopic && ownTopic && `Stays with ${sharedTopic} and turns to ${ownTopic} as well`,
  ({ sharedGenre: genre, sharedTopics, ownTopics: [ownTopic] }) =>
    sharedTopics.length === 0 && genre && ownTopic && `Also ${genre}, with ${ownTopic} as a theme`,
  ({ book, ownGenre, sharedTopics, ownTopics }) =>
    addPrefix(`From ${book.authors[0]},`, describeBook(ownGenre, [...sharedTopics, ...ownTopics])),
  (facts) => describeSimilarity(facts)?.replace(/^an?/, 'Another'),
];

function findSharedTitleWord({ source, book }: ReasonFacts): string | undefined {
  const getWords = ({ title }: BookProfile): string[] =>
    title.toLowerCase().match(LONG_WORD_PATTERN) ?? [];
  return getWords(book).find((word) => getWords(source).includes(word));
}

/** Openings for books of which the catalogue knows little. */
export const WEAK_LINK_CLAUSES: Clause[] = [
  (facts) => {
    const word = findSharedTitleWord(facts);
    return word && `From ${facts.book.authors[0]}, another book with “${word}” in its title`;
  },
  ({ source, book }) =>
    source.publishedYear !== null &&
    book.publishedYear !== null &&
    source.publishedYear !== book.publishedYear &&
    Math.abs(source.publishedYear - book.publishedYear) < NOTABLE_YEAR_DIFFERENCE &&
    `From ${book.authors[0]}, a book of the same period`,
];

/** The opening for a book that has no link to the source that could be named. */
export function describeAuthorChange({ book }: ReasonFacts): string {
  return `A change of voice with ${book.authors[0]}`;
}

function isMuchLonger(first: BookProfile, second: BookProfile): boolean {
  if (!first.pageCount || !second.pageCount) return false;
  return (
    first.pageCount >= second.pageCount * NOTABLE_LENGTH_RATIO &&
    first.pageCount >= second.pageCount + NOTABLE_PAGE_DIFFERENCE
  );
}

function describeYearDifference({ source, book }: ReasonFacts): string | false {
  if (source.publishedYear === null || book.publishedYear === null) return false;
  const yearDifference = Math.abs(book.publishedYear - source.publishedYear);
  const direction = book.publishedYear < source.publishedYear ? 'earlier' : 'later';
  // The years of very old books are estimates.
  if (yearDifference >= CENTURIES_YEAR_DIFFERENCE) return `, from centuries ${direction}`;
  return (
    yearDifference >= NOTABLE_YEAR_DIFFERENCE && `, published ${yearDifference} years ${direction}`
  );
}

/** Endings that say what sets a book apart, most useful first. */
export const DETAIL_CLAUSES: Clause[] = [
  ({ source, book }) =>
    isMuchLonger(source, book) &&
    (Number(book.pageCount) <= SHORT_BOOK_PAGES
      ? `, in just ${book.pageCount} pages`
      : `, in ${book.pageCount} pages rather than ${source.pageCount}`),
  ({ source, book }) => isMuchLonger(book, source) && `; a longer read, at ${book.pageCount} pages`,
  ({ book: { series, title } }) =>
    series &&
    `; it opens ${title.includes(series.name) ? 'a series' : formatSeriesName(series.name)}`,
  describeYearDifference,
  ({ source, book }) =>
    Number(book.publishedYear) > 0 &&
    book.publishedYear === source.publishedYear &&
    `, from the same year, ${book.publishedYear}`,
  ({ source, book }) =>
    Math.abs(Number(book.pageCount) / Number(source.pageCount) - 1) <= SIMILAR_LENGTH_TOLERANCE &&
    `, at a similar ${book.pageCount} pages`,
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
