import { MIN_PACE_DATE_COUNT } from '@reading-habit/core/pace/rules';
import { formatCount } from '../../ui/format';

export const messages = {
  daysLeft: (count: number): string => `${formatCount(count, 'day')} left`,
  arrival: (date: string): string => `by ${date}`,
  completion: (date: string): string => `done by ${date} at your pace`,

  fit: {
    roadmapLabel: 'Roadmap to measure',
    title: (dayCount: number, roadmapTitle: string): string =>
      `${dayCount} days along “${roadmapTitle}”`,
    progressLabel: 'Share of the remaining pages that you would read',
    finished: 'At your pace you’ll finish the whole roadmap.',
    partway: (bookCount: number, title: string): string =>
      bookCount === 0
        ? `At your pace you’ll get partway through ${title}.`
        : `At your pace you’ll finish ${formatCount(bookCount, 'book')} and reach ${title}.`,
    minutesNeeded: (minutes: number, dayCount: number): string =>
      `Finishing it in ${dayCount} days takes about ${formatCount(minutes, 'minute')} a day.`,
    noPace: `Log minutes and pages on ${MIN_PACE_DATE_COUNT} different days, and we can tell how far you’d get.`,
    noPageCounts: 'Its books have no page counts, so we can’t tell how far you’d get.',
  },
};
