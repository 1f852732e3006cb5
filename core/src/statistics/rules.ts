import { toTextKey } from '../books/text';
import { compareDatesDescending, countDaysBetween, type LocalDate } from '../dates';
import { getPageCount } from '../log/rules';
import { isPaceSample, sumNumbers } from '../pace/rules';
import { MAX_RATING, RATING_STEP } from '../records/fields';
import type { Read } from '../records/rules';
import { listActivities, sumTotals, type LoggedRead, type Totals } from './activity';
import { bucketByMonth, bucketByYear, isInPeriod, type Bucket, type Period } from './periods';
import { rankNames, type RankedName } from './ranking';

const RANKING_LENGTH = 5;
/** A book's later subjects are too general to say anything about its reader. */
const SUBJECTS_PER_BOOK = 3;

/** Each figure is null when the period has no data for it. */
export interface PaceFigures {
  pagesPerHour: number | null;
  minutesPerReadingDay: number | null;
  daysPerBook: number | null;
  pagesPerBook: number | null;
}

export interface Statistics {
  totals: Totals;
  /** The months of a year, or the years of all time. */
  buckets: Bucket[];
  /** Latest first. A re-read is one more. */
  finishedReads: Read[];
  /** Finished reads with no finish date. They are in no bucket. */
  undatedBookCount: number;
  minutesByDate: Map<LocalDate, number>;
  pace: PaceFigures;
  subjects: RankedName[];
  authors: RankedName[];
  /** From half a star to five. */
  ratingCounts: { rating: number; count: number }[];
  meanRating: number | null;
}

type Sessions = LoggedRead['sessions'];

function calculateMean(values: readonly number[]): number | null {
  return values.length > 0 ? sumNumbers(values) / values.length : null;
}

function calculatePagesPerHour(sessions: Sessions): number | null {
  const samples = sessions.filter(isPaceSample);
  if (samples.length === 0) return null;
  const hours = sumNumbers(samples.map(({ minutes }) => minutes)) / 60;
  return sumNumbers(samples.map(({ pagesRead }) => pagesRead)) / hours;
}

/** Counts both the first and the last day. Omits a read whose dates are unknown or reversed. */
function listReadDayCounts(reads: readonly Read[]): number[] {
  return reads.flatMap(({ entry: { startedAt, finishedAt } }) =>
    startedAt && finishedAt && startedAt <= finishedAt
      ? countDaysBetween(startedAt, finishedAt) + 1
      : [],
  );
}

function sumMinutesByDate(sessions: Sessions): Map<LocalDate, number> {
  const minutesByDate = new Map<LocalDate, number>();
  for (const { date, minutes } of sessions) {
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutes);
  }
  return minutesByDate;
}

function countRatings(ratings: readonly number[]): Statistics['ratingCounts'] {
  return Array.from({ length: MAX_RATING / RATING_STEP }, (_, index) => {
    const rating = (index + 1) * RATING_STEP;
    return { rating, count: ratings.filter((value) => value === rating).length };
  });
}

export function calculateStatistics(reads: readonly LoggedRead[], period: Period): Statistics {
  const activities = reads.flatMap(listActivities).filter(({ date }) => isInPeriod(date, period));
  const sessions = reads
    .flatMap((read) => read.sessions)
    .filter(({ date }) => isInPeriod(date, period));
  const finishedReads = reads
    .filter(({ entry }) => entry.status === 'finished' && isInPeriod(entry.finishedAt, period))
    .sort((a, b) => compareDatesDescending(a.entry.finishedAt, b.entry.finishedAt));
  const books = finishedReads.map(({ book }) => book);
  const subjects = books.flatMap((book) => book.subjects.slice(0, SUBJECTS_PER_BOOK));
  const authors = books.flatMap((book) => book.authors);
  const ratings = finishedReads.flatMap(({ entry }) => entry.rating ?? []);
  const pageCounts = finishedReads.flatMap(({ entry, book }) => getPageCount(entry, book) ?? []);
  const minutesByDate = sumMinutesByDate(sessions);

  return {
    totals: sumTotals(activities),
    buckets: period === 'all' ? bucketByYear(activities) : bucketByMonth(activities, period),
    finishedReads,
    undatedBookCount: finishedReads.filter(({ entry }) => entry.finishedAt === null).length,
    minutesByDate,
    pace: {
      pagesPerHour: calculatePagesPerHour(sessions),
      minutesPerReadingDay: calculateMean([...minutesByDate.values()]),
      daysPerBook: calculateMean(listReadDayCounts(finishedReads)),
      pagesPerBook: calculateMean(pageCounts),
    },
    subjects: rankNames(subjects, toTextKey).slice(0, RANKING_LENGTH),
    authors: rankNames(authors, toTextKey).slice(0, RANKING_LENGTH),
    ratingCounts: countRatings(ratings),
    meanRating: calculateMean(ratings),
  };
}
