import type { GoalStatus } from '@reading-habit/core/statistics/goal';
import { formatCount, formatNumber } from '../../ui/format';

const formatBooks = (count: number): string => formatCount(count, 'book');

export const messages = {
  period: 'Period',
  allTime: 'All time',
  emptyYearTitle: (year: number) => `Nothing in ${year} yet`,
  showAllTime: 'See all your reading',
  emptyTitle: 'Nothing to count yet',
  emptyMessage: 'Log a session or finish a book, and your charts appear here.',
  openLog: 'Go to your books',

  books: formatBooks,
  pages: (count: number): string => formatCount(count, 'page'),
  booksLabel: (count: number): string => (count === 1 ? 'book' : 'books'),
  pagesLabel: 'pages',
  timeLabel: 'read',
  speedLabel: 'pages an hour',
  noValue: '–',
  thousands: (count: number): string => `${formatNumber(count)}k`,
  hours: (count: number): string => `${formatNumber(count)} h`,
  allTimeTotal: (count: number): string => `All time: ${formatBooks(count)}`,
  yearTotal: (year: number, count: number): string => `${year}: ${formatBooks(count)}`,
  undated: (count: number): string => `Includes ${formatBooks(count)} with no finish date.`,

  goalTitle: (year: number, count: number, goal: number): string =>
    `${year} goal: ${formatNumber(count)} of ${formatBooks(goal)}`,
  goalName: (year: number): string => `Reading goal for ${year}`,
  percent: (percent: number): string => `${percent}%`,
  goalStatuses: {
    reached: () => 'Goal reached. Well read!',
    ahead: (count) => `${formatBooks(count)} ahead of schedule`,
    onTrack: () => 'Right on schedule',
    behind: (count) => `${formatBooks(count)} behind schedule`,
    ended: (count) => `The year ended ${formatBooks(count)} short`,
  } satisfies Record<GoalStatus, (count: number) => string>,
  setGoal: 'Set a yearly goal',
  editGoal: 'Edit goal',
  saveGoal: 'Save goal',
  removeGoal: 'Remove goal',
  goalField: 'Books to finish',
  goalHint: 'One a month is 12. You can change it at any time.',

  chartTitles: { bookCount: 'Books finished', pageCount: 'Pages read', minutes: 'Hours read' },
  chartSummary: (total: string, peakName: string, peak: string): string =>
    `${total} in all. Most in ${peakName}: ${peak}.`,
  shortYear: (year: number): string => `’${String(year).slice(-2)}`,
  upTo: (year: string): string => `≤${year}`,
  andEarlier: (year: number): string => `${year} and earlier`,

  heatMap: 'Minutes a day',
  heatMapAllTime: 'Minutes a day, last 12 months',
  heatMapSummary: (dayCount: number, date: string, duration: string): string =>
    `You read on ${formatCount(dayCount, 'day')}. Most on ${date}: ${duration}.`,
  less: 'Less',
  more: 'More',

  pace: 'Your pace',
  perReadingDay: 'a reading day',
  daysPerBook: 'days a book',
  pagesPerBook: 'pages a book',
  subjects: 'Top subjects',
  authors: 'Top authors',
  ratings: 'Your ratings',
  stars: (rating: number): string => formatCount(rating, 'star'),
  ratingSummary: (mean: number, count: number): string =>
    `${formatNumber(mean)} out of 5 on average, across ${formatBooks(count)}.`,

  review: (year: number): string => `${year} in review`,
  reviewTitle: 'Year in review',
  reviewTeaser: 'Your year of reading, as a picture to keep or share.',
  reviewHeading: 'My year in books',
  reviewEmptyTitle: 'No finished books in this year',
  reviewEmptyMessage: 'A year’s review starts with its first finished book.',
  favourite: 'Favourite',
  longest: 'Longest',
  topAuthor: 'Most read',
  topSubject: 'Top subject',
  bestMonth: 'Best month',
  readingDays: 'Days reading',
  goalReached: 'Goal reached',
  appName: 'Reading Habit Social',
  savePicture: 'Save or share picture',
  pictureFailed: 'Couldn’t make the picture. Try again.',
  pictureFileName: (year: number): string => `year-in-books-${year}.png`,
};
