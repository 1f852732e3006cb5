import { formatCount, formatNumber } from '../../ui/format';

export const messages = {
  book: 'Book',
  bookNotFound: 'We can’t find this book',
  bookNotFoundHint: 'The link may be out of date. Try its title or ISBN.',
  searchBooks: 'Search for a book',
  pageCount: (count: number): string => formatCount(count, 'page'),
  seriesPosition: (position: number): string => `Book ${formatNumber(position)}`,
  seriesLink: (name: string, position: number | null): string =>
    position === null ? `Part of ${name}` : `Book ${formatNumber(position)} of ${name}`,
  yearBce: (year: number): string => `${year} BCE`,
  noValue: '–',
  rating: 'rating',
  readers: (count: number | undefined): string => (count === 1 ? 'reader' : 'readers'),
  averageProgress: 'average progress',
  isbn: (isbn13: string): string => `ISBN ${isbn13}`,
  showMore: 'More about this book',
  showLess: 'Show less',
  privateBook: 'You added this book, so only you can see it.',
  share: 'Share this book',
  author: 'Author',
  authorOrder: 'Oldest first, with each series in order',
  series: 'Series',
  seriesOrder: 'In reading order',
  subject: 'Subject',
  subjectOrder: 'Best known first',
  noBooks: 'No books here',
  noBooksHint: 'The catalogue has nothing under this name.',
  finished: 'Finished',
  reading: 'Reading',
  finishedCount: (finishedCount: number, bookCount: number): string =>
    `You’ve finished ${formatNumber(finishedCount)} of ${formatCount(bookCount, 'book')}`,
};
