import { findSeriesBooks } from '@reading-habit/server/books/lists';
import type { Db } from '@reading-habit/server/db/database';
import { isBoxSetOrTieIn } from './editions';
import { createProfile, getSharedSubjects, hasSharedAuthor, type BookProfile } from './profile';

/** Reserves three steps of a ten-step path for other authors. */
const MAX_SERIES_STEPS = 7;
/** A series of at most this many books is included whole. */
const SHORT_SERIES_LENGTH = 5;
const MAX_SEQUELS = 2;

const getPosition = (book: BookProfile): number => book.series?.position ?? Infinity;

/** Returns the series' other main volumes in order, one for each position. */
async function findOtherVolumes(db: Db, source: BookProfile): Promise<BookProfile[]> {
  if (!source.series) return [];
  const volumes = (await findSeriesBooks(db, source.series.name))
    .map(createProfile)
    .filter((book) => Number.isInteger(getPosition(book)) && getPosition(book) >= 1)
    .filter((book) => !isBoxSetOrTieIn(book));

  // Unrelated series can share a name, but an author can also continue another's series.
  const authorVolumes = volumes.filter((book) => hasSharedAuthor(source, book));
  const isContinuation = ![source, ...authorVolumes].some((book) => getPosition(book) === 1);
  const continuedVolumes = isContinuation
    ? volumes.filter((book) => getSharedSubjects(source, book).length > 0)
    : [];

  const volumesByPosition = new Map<number, BookProfile>();
  for (const book of [...authorVolumes, ...continuedVolumes]) {
    if (!volumesByPosition.has(getPosition(book))) volumesByPosition.set(getPosition(book), book);
  }
  volumesByPosition.delete(getPosition(source));
  return [...volumesByPosition.values()].sort(
    (first, second) => getPosition(first) - getPosition(second),
  );
}

/**
 * Returns `source` within its series, in order: the earlier volumes and the next sequels. Where the
 * earlier volumes do not fit, only the first and the one before `source` are kept.
 */
export async function findSeriesSteps(db: Db, source: BookProfile): Promise<BookProfile[]> {
  const volumes = await findOtherVolumes(db, source);
  const earlierVolumes = volumes
    .filter((book) => getPosition(book) < getPosition(source))
    .filter(
      (_book, index, { length }) => length < MAX_SERIES_STEPS || [0, length - 1].includes(index),
    );
  const consecutiveSequels = volumes
    .filter((book) => getPosition(book) > getPosition(source))
    .filter((book, index) => getPosition(book) === Math.floor(getPosition(source)) + index + 1);
  const sequelCount = volumes.length < SHORT_SERIES_LENGTH ? volumes.length : MAX_SEQUELS;
  const steps = [...earlierVolumes, source, ...consecutiveSequels.slice(0, sequelCount)];
  return steps.slice(0, MAX_SERIES_STEPS);
}
