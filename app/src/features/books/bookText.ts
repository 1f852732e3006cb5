import type { BookSummary } from '@reading-habit/core/books/contract';
import { messages } from './messages';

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

/** Formats the catalogue's "science fiction" as "Science fiction". */
export function formatSubject(subject: string): string {
  return subject.charAt(0).toUpperCase() + subject.slice(1);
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
