import type { BookSummary } from './contract';
import { toSeriesKey } from './text';

/** Sorts an unknown year or position last. */
const UNKNOWN = Number.MAX_SAFE_INTEGER;

const getYear = (book: BookSummary): number => book.publishedYear ?? UNKNOWN;
const getPosition = (book: BookSummary): number => book.series?.position ?? UNKNOWN;

export function sortBySeriesPosition<Item extends BookSummary>(books: Item[]): Item[] {
  return [...books].sort((first, second) => getPosition(first) - getPosition(second));
}

/** Orders books by year, with each series together, by position, at the year in which it began. */
export function sortInReadingOrder<Item extends BookSummary>(books: Item[]): Item[] {
  const groups = new Map<string, Item[]>();
  for (const book of [...books].sort((first, second) => getYear(first) - getYear(second))) {
    const groupKey = book.series ? `series:${toSeriesKey(book.series.name)}` : `book:${book.id}`;
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), book]);
  }
  return [...groups.values()].flatMap(sortBySeriesPosition);
}
