import type { BookSummary } from '@reading-habit/core/books/contract';
import { toSeriesKey } from '@reading-habit/core/books/text';

const SUBTITLE_PATTERN = /(?<=.)([:;] | \(|, or\b| or, | and other ).*/i;

export function getMainTitle(title: string): string {
  return title.replace(SUBTITLE_PATTERN, '').trim();
}

export function isSameSeries(
  { series: first }: Pick<BookSummary, 'series'>,
  { series: second }: Pick<BookSummary, 'series'>,
): boolean {
  return first !== null && second !== null && toSeriesKey(first.name) === toSeriesKey(second.name);
}
