import { toTextKey } from '@reading-habit/core/books/text';

/** The header names of each column, most specific first. Case and punctuation are ignored. */
const COLUMN_NAMES = {
  bookId: ['Book Id'],
  title: ['Title', 'Book Title', 'Book Name', 'Titles', 'Book', 'Titel', 'Titre', 'Título'],
  author: ['Author', 'Author Name', 'Book Author', 'Writer', 'By', 'Autor', 'Auteur'],
  invertedAuthor: ['Primary Author', 'Author l-f', 'Author (Last, First)'],
  authorList: ['Authors', 'Additional Authors'],
  isbn13: ['ISBN13'],
  isbn: ['ISBN', 'ISBN/UID', 'ISBN10'],
  isbnList: ['ISBNs'],
  pageCount: ['Number of Pages', 'Page Count', 'Pages'],
  originalYear: ['Original Publication Year'],
  editionYear: ['Year Published', 'Publication Year', 'Published'],
  format: ['Binding', 'Format', 'Media'],
  status: ['Exclusive Shelf', 'Read Status', 'Reading Status', 'Status', 'Shelf'],
  collections: ['Collections'],
  tags: ['Bookshelves', 'Tags', 'Shelves'],
  rating: ['My Rating', 'Star Rating', 'Rating', 'Stars'],
  addedAt: ['Date Added', 'Entry Date'],
  startedAt: ['Date Started', 'Start Date', 'Started'],
  finishedAt: [
    'Date Read',
    'Last Date Read',
    'Date Finished',
    'Date Completed',
    'Finish Date',
    'Read Date',
    'End Date',
    'Finished',
    'Read',
  ],
  dateRanges: ['Dates Read'],
  otherReads: ['Other Reads'],
  readCount: ['Read Count', 'Times Read'],
  review: ['My Review', 'Review'],
  note: ['Private Notes', 'Private Comment', 'Notes', 'Note'],
  comment: ['Comment', 'Comments'],
};

export type Column = keyof typeof COLUMN_NAMES;

export const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];

const COLUMN_KEYS = COLUMNS.map((column) => [column, COLUMN_NAMES[column].map(toTextKey)] as const);

/** Returns the cell index of each column that `header` names. */
export function findColumns(header: string[]): Map<Column, number> {
  const headerKeys = header.map(toTextKey);
  const indexes = new Map<Column, number>();
  for (const [column, keys] of COLUMN_KEYS) {
    const key = keys.find((candidate) => headerKeys.includes(candidate));
    if (key) indexes.set(column, headerKeys.indexOf(key));
  }
  return indexes;
}
