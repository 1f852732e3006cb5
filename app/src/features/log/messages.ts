import { MIN_COUNTING_MINUTES } from '@reading-habit/core/challenges/streaks';
import type { EntryStatus } from '@reading-habit/core/log/rows';
import { formatCount, formatNumber } from '../../ui/format';

export const messages = {
  title: 'Reading log',
  sections: {
    label: 'Reading log sections',
    books: 'Books',
    roadmaps: 'Roadmaps',
    statistics: 'Statistics',
  },
  guestTitle: 'Keep your reading in one place',
  guestMessage: 'Sign in to log your books, your progress and your reading time.',
  searchBooks: 'Search books',

  status: 'Status',
  statuses: {
    reading: 'Reading',
    want: 'Want to read',
    finished: 'Finished',
    dropped: 'Dropped',
  } satisfies Record<EntryStatus, string>,
  statusWithCount: (status: string, count: number): string => `${formatNumber(count)} ${status}`,
  emptyByStatus: {
    reading: { title: 'Nothing on the go', message: 'Find a book and tap “Start reading”.' },
    want: { title: 'Nothing saved for later', message: 'Tap the bookmark on any book’s page.' },
    finished: { title: 'No finished books yet', message: 'Each book you finish is kept here.' },
    dropped: { title: 'No dropped books', message: 'Not every book is for you, and that’s fine.' },
  } satisfies Record<EntryStatus, { title: string; message: string }>,

  startReading: 'Start reading',
  continueReading: 'Continue reading',
  resumeReading: 'Resume reading',
  readAgain: 'Read again',
  wantToRead: 'Want to read',
  removeFromWantToRead: 'Remove from Want to read',
  addedToWantToRead: 'Added to Want to read',
  openInLog: 'Open in your log',
  startOver: 'Start over',
  finishBook: 'Finish book',
  finishConfirmation: {
    title: 'Mark as finished?',
    message: 'You’ve reached the end of this book.',
    confirmLabel: 'Mark as finished',
    cancelLabel: 'Not yet',
  },
  bookFinished: 'Finished. Well read!',

  entryTitle: 'Log entry',
  entryMissingTitle: 'This book isn’t in your log',
  entryMissingMessage: 'It may have been removed, or it hasn’t reached this device yet.',
  openLog: 'Open reading log',
  entryOptions: 'Entry options',
  aboutBook: (title: string): string => `About ${title}`,
  moveTo: (status: string): string => `Move to ${status}`,
  removeEntry: 'Remove from log',
  removeEntryConfirmation: {
    title: 'Remove from your log?',
    message:
      'Its progress and sessions are deleted, and so are your notes unless you have another read of this book. Days logged only in this book leave your streak and any unfinished challenge. You keep your points.',
    confirmLabel: 'Remove',
    destructive: true,
  },
  startedOn: (date: string): string => `Started ${date}`,
  finishedOn: (date: string): string => `Finished ${date}`,
  droppedOn: (date: string): string => `Dropped ${date}`,
  dateRange: (startDate: string, endDate: string): string => `${startDate} – ${endDate}`,
  otherReads: 'Other reads',

  progressOf: (title: string): string => `Progress in ${title}`,
  percentValue: (percent: number): string => `${percent}%`,
  pageOf: (page: number, pageCount: number): string =>
    `Page ${formatNumber(page)} of ${formatNumber(pageCount)}`,
  pages: (count: number): string => formatCount(count, 'page'),
  timeOf: (position: string, length: string): string => `${position} of ${length}`,
  positionLabels: { page: 'Current page', percent: 'Percent read', audioMinutes: 'Listened up to' },
  enterUnit: { page: 'Enter a page', percent: 'Enter a percent', audioMinutes: 'Enter a time' },
  emptyAudioPosition: 'Enter hours, minutes or both',
  saveProgress: 'Save progress',
  progressSaved: 'Progress saved',
  pageOverflow: (page: number, pageCount: number): string =>
    `You entered page ${formatNumber(page)}, but this book ends at ${formatNumber(pageCount)}. Is your edition longer?`,
  editPageCount: 'Edit page count',
  pageCount: 'Pages in your edition',
  pageCountHint: (catalogueCount: number | null): string =>
    catalogueCount
      ? `Leave it empty to use ${formatNumber(catalogueCount)}, or enter 0 to track a percent.`
      : 'Leave it empty to track a percent.',
  save: 'Save',

  emptyQuickLog: 'Enter minutes, progress or both',
  pagesReadCount: (count: number): string => `${formatCount(count, 'page')} read`,
  loggedFor: (date: string): string => `This session is dated ${date}.`,
  countingRule: `Fill in either or both. One session of ${MIN_COUNTING_MINUTES} minutes makes the day count.`,

  sessions: 'Reading sessions',
  sessionTotals: (count: number, duration: string): string =>
    `${formatCount(count, 'session')} · ${duration}`,
  noSessionsTitle: 'No sessions yet',
  noSessionsMessage: 'Add one each time you read.',
  logMinutes: 'Log minutes',
  addSession: 'Add session',
  editSession: 'Edit session',
  saveSession: 'Save session',
  advanceToPage: (page: number): string => `Move my progress to page ${formatNumber(page)}`,
  sessionSaved: 'Session saved',
  editSessionOn: (date: string): string => `Edit session on ${date}`,
  deleteSessionOn: (date: string): string => `Delete session on ${date}`,
  deleteSessionConfirmation: {
    title: 'Delete this session?',
    message:
      'Its minutes and its note are deleted. If it alone made its day count, that day leaves your streak and any unfinished challenge.',
    confirmLabel: 'Delete session',
    destructive: true,
  },
  optional: 'Optional',
  date: 'Date',
  minutes: 'Minutes',
  pagesRead: 'Pages read',
  note: 'Note',
  noteHint: 'Only you can see it.',
  invalidDate: 'Choose a date',
  futureDate: 'That date hasn’t come yet',
  ineligibleDate: 'This date goes in your log, but earns no points or challenge day.',
  discard: 'Discard',
  discardConfirmation: {
    title: 'Discard your changes?',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep them',
    destructive: true,
  },

  synced: 'Synced',
  partlySynced: 'Some changes weren’t saved',
  syncing: 'Syncing…',
  offline: 'Offline. Changes are saved on this device.',
  syncFailing: 'Can’t reach the server. Trying again.',
  waitingToSync: (count: number): string =>
    `Saved on this device. ${formatCount(count, 'change')} waiting to sync.`,
  rejectionReasons: {
    future_date: 'Its date hasn’t come yet. Check this device’s clock.',
    not_found: 'Its book isn’t in your log, or is no longer available.',
  } as Partial<Record<string, string>>,
  rejectionFallback: 'This change wasn’t accepted.',
  correct: 'Correct',
  retry: 'Try again',
};
