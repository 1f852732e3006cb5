import { MIN_COUNTING_MINUTES } from '@reading-habit/core/challenges/streaks';
import { formatCount } from '../../ui/format';

export const messages = {
  title: 'Reading timer',
  start: 'Start timer',
  openWithStatus: (status: string, elapsed: string): string => `Open timer, ${status} ${elapsed}`,
  pause: 'Pause',
  resume: 'Resume',
  finish: 'Finish',
  running: 'Reading',
  paused: 'Paused',
  minutesToCount: (count: number): string =>
    `${formatCount(count, 'more minute')} to make the day count`,
  alreadyCounted: 'The day already counts. Enjoy your book.',
  thresholdReached: `${MIN_COUNTING_MINUTES} minutes reached. Finish when you like, and the day counts.`,
  unattended: (duration: string): string =>
    `This timer ran for ${duration}. How many minutes did you read?`,
  discard: 'Discard timer',
  discardConfirmation: {
    title: 'Discard this timer?',
    message: 'Its time won’t be added to your log.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    destructive: true,
  },
  emptyTitle: 'No timer running',
  emptyMessage: 'Start one from the book you’re reading.',
  openHome: 'Go to Home',
};
