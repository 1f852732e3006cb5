import { foldText, toSeriesKey } from '@reading-habit/core/books/text';
import { getMainTitle, isSameSeries } from '../titles';
import { hasSharedAuthor, type BookProfile } from './profile';

const BOX_SET_PATTERNS = [
  /\b(box(ed)? ?set|(book|volume) (set|collection)|bundle|collector's edition)\b/i,
  /\b(complete|collected) (works|novels)\b/i,
  /(#|\b(books|bks|volumes|vols)\.? )(\d+|one|i) ?(-|–|to|&|and) ?\w+/i,
  /\w \/ \w/,
];
/** These words also occur in the titles of numbered volumes, which are single books. */
const UNNUMBERED_BOX_SET_PATTERN = /\b(trilogy|omnibus)\b|^[^:]* collection$/i;
const TIE_IN_PATTERN =
  /\b((movie|visual|official|unofficial) (\w+ )?(companion|guide|movie)|study guide|sparknotes|cliffs ?notes|bookrags|free preview|sampler|colou?ring book|graphic novel)\b/i;
/** A guide to an invented world. */
const FAN_GUIDE_PATTERN = /\b(guide|companion|handbook)$|^the world of /i;
const LATER_VOLUME_PATTERN =
  /(#|\b(vol|volume|part|book)\.? )(0?[2-9]|[1-9]\d+|ii+|iv|vi*|two|three|four|five)\b/i;
const LEADING_ARTICLE_PATTERN = /^(the|an?) /;

export function isBoxSetOrTieIn({ title, series, isSpeculative }: BookProfile): boolean {
  return (
    BOX_SET_PATTERNS.some((pattern) => pattern.test(title)) ||
    TIE_IN_PATTERN.test(title) ||
    (!series && isSpeculative && FAN_GUIDE_PATTERN.test(title)) ||
    (!series?.position && UNNUMBERED_BOX_SET_PATTERN.test(title))
  );
}

/** Returns true for a stand-alone book or the first of a series. */
export function isFirstVolume({ title, series }: BookProfile): boolean {
  return series ? series.position === 1 : !LATER_VOLUME_PATTERN.test(title);
}

/** Recognizes an omnibus such as "The Lord of the Rings", which is named after its series. */
export function isOmnibusOf(book: BookProfile, volume: BookProfile): boolean {
  if (book.series || !volume.series || book.firstAuthorKey !== volume.firstAuthorKey) return false;
  return toSeriesKey(book.title).includes(toSeriesKey(volume.series.name));
}

/** The surrounding spaces make `includes` match whole words. */
function getTitleWords(title: string): string {
  return ` ${foldText(title).replace(LEADING_ARTICLE_PATTERN, '')} `;
}

function containsBook(container: BookProfile, book: BookProfile): boolean {
  const mainTitle = getTitleWords(getMainTitle(book.title));
  return (
    isOmnibusOf(container, book) ||
    getTitleWords(getMainTitle(container.title)) === mainTitle ||
    (getTitleWords(container.title).includes(mainTitle) && hasSharedAuthor(container, book))
  );
}

/** Returns true for two editions or adaptations of one work, and for two parts of one series. */
export function isSameWorkOrSeries(first: BookProfile, second: BookProfile): boolean {
  return isSameSeries(first, second) || containsBook(first, second) || containsBook(second, first);
}
