import type { BookFormat, NoteType } from '@reading-habit/core/records/fields';
import type { LogSort } from '@reading-habit/core/records/query';
import { formatCount, formatNumber } from '../../ui/format';

export const messages = {
  save: 'Save',
  notSet: 'Not set',
  optional: 'Optional',
  privateHint: 'Only you can see it.',

  rating: 'Your rating',
  private: 'Private',
  halfStarHint: 'Tap again for ½',
  format: 'Format',
  formats: { paper: 'Paper', ebook: 'E-book', audiobook: 'Audiobook' } satisfies Record<
    BookFormat,
    string
  >,
  length: 'Length',
  audioLength: 'Audiobook length',
  audioLengthHint: 'Leave it empty to track a percent.',
  hoursOf: (label: string): string => `${label}, hours`,
  minutesOf: (label: string): string => `${label}, minutes`,
  hourUnit: 'h',
  minuteUnit: 'min',
  invalidDuration: 'Enter whole hours, and minutes from 0 to 59',

  dates: 'Dates',
  dateLabels: { startedAt: 'Started on', finishedAt: 'Finished on' },
  clearDateLabels: { startedAt: 'Clear the start date', finishedAt: 'Clear the finish date' },
  undatedHint: 'With no finish date, this book counts only in your all-time statistics.',

  tags: 'Tags',
  newTag: 'New tag',
  newTagPlaceholder: 'book club, signed copy',
  newTagHint: 'Separate tags with commas. Only you can see them.',

  notes: 'Notes and quotes',
  noNotes: 'Keep a thought, a favourite line or a longer review. Only you can see them.',
  addNote: 'Add note',
  noteType: 'Kind',
  noteTypes: { note: 'Note', quote: 'Quote', review: 'Long review' } satisfies Record<
    NoteType,
    string
  >,
  newNoteTitle: (type: string): string => `New ${type.toLowerCase()}`,
  editNote: (type: string): string => `Edit ${type.toLowerCase()}`,
  deleteNote: (type: string): string => `Delete ${type.toLowerCase()}`,
  noteOptions: (type: string): string => `${type} options`,
  deleteNoteTitle: (type: string): string => `Delete this ${type.toLowerCase()}?`,
  delete: 'Delete',
  noteText: 'Text',
  emptyNote: 'Write something first',
  page: 'Page',
  pageNumber: (page: number): string => `Page ${formatNumber(page)}`,
  readMore: 'Read more',
  showLess: 'Show less',
  showMoreNotes: (count: number): string => `Show more (${formatNumber(count)})`,

  search: 'Search your log',
  searchPlaceholder: 'Title, author, tag or note',
  showCovers: 'Show as covers',
  showList: 'Show as a list',
  sortAndFilter: 'Sort and filter',
  sortBy: 'Sort by',
  sorts: {
    recent: 'Most recent',
    title: 'Title',
    author: 'Author',
    rating: 'Highest rated',
    shortest: 'Shortest',
    longest: 'Longest',
  } satisfies Record<LogSort, string>,
  tag: 'Tag',
  finishYear: 'Finished in',
  minRating: (rating: number): string => (rating === 5 ? '5 stars' : `${rating} stars and up`),
  showBooks: (count: number): string => `Show ${formatCount(count, 'book')}`,
  removeFilter: (label: string): string => `Remove filter: ${label}`,
  noMatches: { title: 'No books match', message: 'Try other words, or fewer filters.' },
  showAllBooks: 'Show all books',
};
