import type { BookSummary } from '@reading-habit/core/books/contract';
import type { BookFields } from '@reading-habit/core/books/fields';
import { hasNonFictionSubject } from '@reading-habit/core/books/subjects';

/** A subtitle of one or two words tends to name a sequel: "Mistborn: Secret History". */
const LONG_SUBTITLE_PATTERN = /^([^:]+): (\S+ \S+ .+)$/;
const DERIVED_WORK_PATTERN =
  /\b(graphic|manga|adapt\w+|abridged|young (readers?|adults?)|workbook|cookbook|journal|summary|companion|sequel|screenplay|study guide|(vol|volume|part|book)\.? (\d+|[ivx]+|one|two|three))\b/i;
/** Sources disagree by a year about when a book first appeared. */
const MAX_YEAR_DIFFERENCE = 1;

/** Returns null unless `title` has a subtitle that may only describe the book. */
export function removeDescriptiveSubtitle(title: string): string | null {
  const [, mainTitle, subtitle = ''] = LONG_SUBTITLE_PATTERN.exec(title) ?? [];
  return mainTitle && !DERIVED_WORK_PATTERN.test(subtitle) ? mainTitle : null;
}

/**
 * A shared main title and author are not enough, so the year must agree too. Without a year, `match`
 * must be non-fiction, whose subtitles rarely name another work.
 */
export function isSubtitledEdition(book: BookFields, match: BookSummary): boolean {
  if (match.series || (book.series && book.series.position !== 1)) return false;
  return book.publishedYear !== null && match.publishedYear !== null
    ? Math.abs(book.publishedYear - match.publishedYear) <= MAX_YEAR_DIFFERENCE
    : hasNonFictionSubject(match.subjects);
}
