import type { BookSummary } from '@reading-habit/core/books/contract';
import { formatSeries, formatYear, joinDetails } from './bookText';
import { messages } from './messages';

export interface BookFact {
  label: string;
  value: string;
}

/** Returns the facts that are known about `book`. */
export function listBookFacts(book: BookSummary, otherTitles: string[] = []): BookFact[] {
  const { facts } = messages;
  const candidates = [
    { label: facts.published, value: formatYear(book.publishedYear) },
    { label: facts.length, value: book.pageCount && messages.pageCount(book.pageCount) },
    { label: facts.series, value: formatSeries(book) },
    { label: facts.otherTitles, value: joinDetails(otherTitles) },
    { label: facts.isbn, value: book.isbn13 },
  ];
  return candidates.flatMap(({ label, value }) => (value ? { label, value } : []));
}
