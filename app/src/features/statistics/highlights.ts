import { getPageCount } from '@reading-habit/core/log/rules';
import { findMaxBy } from '@reading-habit/core/statistics/ranking';
import type { Statistics } from '@reading-habit/core/statistics/rules';
import { formatLocalDate, formatNumber } from '../../ui/format';
import { formatSubject } from '../books/bookText';
import { messages } from './messages';

export interface Highlight {
  label: string;
  value: string;
}

/** Returns the lines of a year in review, without those that the year has no data for. */
export function listHighlights(statistics: Statistics, goalCount: number | null): Highlight[] {
  const {
    finishedReads,
    buckets,
    minutesByDate,
    authors: [author],
    subjects: [subject],
  } = statistics;
  const favourite = findMaxBy(finishedReads, ({ entry }) => entry.rating);
  const longest = findMaxBy(finishedReads, ({ entry, book }) => getPageCount(entry, book));
  const bestMonth = findMaxBy(buckets, (bucket) => bucket.bookCount);
  const isGoalReached = goalCount !== null && finishedReads.length >= goalCount;

  const candidates = [
    { label: messages.favourite, value: favourite?.book.title },
    { label: messages.longest, value: longest?.book.title },
    { label: messages.topAuthor, value: author && author.count > 1 && author.name },
    { label: messages.topSubject, value: subject && formatSubject(subject.name) },
    {
      label: messages.bestMonth,
      value: bestMonth && formatLocalDate(bestMonth.startDate, 'month'),
    },
    {
      label: messages.readingDays,
      value: minutesByDate.size > 0 && formatNumber(minutesByDate.size),
    },
    { label: messages.goalReached, value: isGoalReached && messages.books(goalCount) },
  ];
  return candidates.flatMap(({ label, value }) => (value ? { label, value } : []));
}
