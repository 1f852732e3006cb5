import { MAX_IMPORT_MEGABYTES, type ImportStatus } from '@reading-habit/core/imports/rules';
import { formatCount, formatNumber } from '../../ui/format';

export const messages = {
  title: 'Import',
  open: 'Import my library',
  openSubtitle: 'Goodreads, StoryGraph or a sheet',
  guestMessage: 'Sign in to import your library from another app.',

  heading: 'Bring your books over',
  introduction:
    'Shelves, dates, re-reads and ratings come along. Reviews and notes stay private, and you can undo an import at any time.',
  sourcesLabel: 'Where your books are now',
  sources: [
    {
      name: 'Goodreads',
      instructions:
        'On the Goodreads website, open My Books, then Import and export, and choose Export Library.',
    },
    {
      name: 'StoryGraph',
      instructions: 'In StoryGraph, open Manage Account and choose Export StoryGraph Library.',
    },
    {
      name: 'LibraryThing',
      instructions:
        'On LibraryThing, open More, then Import/Export, and export as tab-delimited text. Books with no reading dates go to Want to read.',
    },
    {
      name: 'My own sheet',
      instructions:
        'Save it as CSV UTF-8, with Title and Author columns. ISBN, Status, Date started, Date read, Rating, Tags and Notes are read too.',
    },
  ],
  chooseFile: 'Choose a file',
  uploading: (fileName: string) => `Reading ${fileName}`,
  offline: 'Import needs a connection',
  fileTooLarge: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
  pickFailed: "Couldn't open the file, try again",
  uploadFailed: "Couldn't send the file, try again",

  dateOrderTitle: 'Which date is this?',
  dateOrderQuestion: (dateText: string) =>
    `Your file has the date ${dateText}, which can be read two ways. Your answer applies to all its dates.`,

  pastImports: 'Past imports',
  noImportsTitle: 'No imports yet',
  noImportsMessage: 'Each import is listed here with its report.',
  unnamedFile: 'Imported file',
  summary: (date: string, rowCount: number) => `${date} · ${formatCount(rowCount, 'row')}`,
  statusLabels: {
    running: 'Importing',
    done: 'Imported',
    failed: 'Failed',
    undoing: 'Undoing',
    undone: 'Undone',
  } satisfies Record<ImportStatus, string>,

  reportTitle: 'Import report',
  notFound: "This import doesn't exist",
  headings: {
    running: 'Importing your books',
    done: 'Your books have arrived',
    failed: 'Nothing was imported',
    undoing: 'Undoing the import',
    undone: 'The import was undone',
  } satisfies Record<ImportStatus, string>,
  progress: (importedCount: number, rowCount: number) =>
    `${formatNumber(importedCount)} of ${formatCount(rowCount, 'row')} imported`,
  continuesInBackground: 'You can leave this screen. It carries on without you.',
  catalogueRows: 'in the catalogue',
  privateRows: 'as private books',
  unchangedRows: (count: number) =>
    `${formatNumber(count)} of these ${count === 1 ? 'was' : 'were'} already in your log.`,
  privateHint: "Books that aren't in the catalogue work like any other, and only you can see them.",
  keptBooks: (bookCount: number) =>
    bookCount === 0
      ? 'Everything that it added has been removed.'
      : `${formatCount(bookCount, 'book')} that you changed since stayed in your log.`,
  problemsTitle: (problemCount: number) => `${formatCount(problemCount, 'thing')} to check`,
  problemRow: (row: number, title: string) => (title ? `Row ${row} · ${title}` : `Row ${row}`),
  unlistedProblems: (count: number) => `${formatNumber(count)} more are not listed.`,
  noProblemsTitle: 'Nothing to check',
  noProblemsMessage: 'Every row was read without a problem.',
  openLog: 'Open my log',
  undo: 'Undo import',
  undoTitle: 'Undo this import?',
  undoMessage:
    'The books, reads and notes that it added are removed. Books that you have changed since stay as they are.',
};
