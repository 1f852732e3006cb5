import type { BookSummary } from '@reading-habit/core/books/contract';
import { truncateText } from '@reading-habit/core/roadmaps/text';
import { getCoverTitle } from '../../ui/coverText';
import { messages } from './messages';

const SUBJECT_WORD_PATTERN = /[^\s\-/().,]+/g;
const MINOR_WORD_PATTERN = /^(a|an|and|as|at|by|for|from|in|into|of|on|or|the|to|with)$/;
const UPPERCASE_WORD_PATTERN = /^(ii|iii|iv|vi{1,3}|ai|lgbtq?|uk|usa|wwii?)$/;

const MAX_SHORT_TITLE_LENGTH = 32;
const TRUNCATED_WORD_PATTERN = /,? \S*…$/;

/** Returns a title that fits in a button or a sentence. */
export function formatShortTitle(title: string): string {
  const mainTitle = getCoverTitle(title);
  const shortTitle = truncateText(mainTitle, MAX_SHORT_TITLE_LENGTH);
  return shortTitle === mainTitle ? mainTitle : shortTitle.replace(TRUNCATED_WORD_PATTERN, '…');
}

/** Formats 1818 as "1818" and -700 as "700 BCE". Returns null for an unknown year. */
export function formatYear(year: number | null | undefined): string | null {
  if (!year) return null;
  return year < 0 ? messages.yearBce(-year) : String(year);
}

/** Joins the non-empty `details` as "Mary Shelley · 1818". */
export function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns text such as "1818 · 280 pages", without the parts that are unknown. */
export function formatYearAndLength({ publishedYear, pageCount }: BookSummary): string {
  return joinDetails([formatYear(publishedYear), pageCount ? messages.pageCount(pageCount) : null]);
}

/**
 * Formats "the second world war" as "The Second World War". The catalogue's subjects are lowercase,
 * so only title case gives every proper noun its capital.
 */
export function formatSubject(subject: string): string {
  return subject.replace(SUBJECT_WORD_PATTERN, (word, offset: number) => {
    if (UPPERCASE_WORD_PATTERN.test(word)) return word.toUpperCase();
    if (offset > 0 && MINOR_WORD_PATTERN.test(word)) return word;
    return word.charAt(0).toUpperCase() + word.slice(1);
  });
}

/** Returns "Book 2", or undefined for a book that has no position in a series. */
export function formatSeriesPosition({ series }: BookSummary): string | undefined {
  if (!series || series.position === null) return undefined;
  return messages.seriesPosition(series.position);
}

/** Returns "Earthsea · Book 2", or an empty string for a book in no series. */
export function formatSeries(book: BookSummary): string {
  return joinDetails([book.series?.name, formatSeriesPosition(book)]);
}
