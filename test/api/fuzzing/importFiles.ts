import fc from 'fast-check';
import { createCsv } from '../../support/imports';
import { mutateFile, STRINGS } from './arbitraries';

const DATES = [
  '2023/12/20',
  '2024-01-01',
  '31.12.99',
  '13/13/2020',
  'Jan 5, 2021',
  '0001',
  '45000',
];

/** Plausible cells for the columns of Goodreads, StoryGraph and LibraryThing. */
const CELLS_BY_COLUMN = {
  Title: ['Dune', 'Moth (Moth, #1)', 'Salt (Tides, #99999999999)', '(#)', 'Quiet Rivers: A Novel'],
  Author: ['Frank Herbert', ',', 'A, B, C'],
  'Primary Author': ['Herbert, Frank'],
  'Book Id': ['dune', '234225'],
  ISBN13: ['="9780306406157"', '=""', '9.78031E+12'],
  ISBNs: ['[0306406152, 9780306406157]'],
  'Number of Pages': ['312', '100001', '1,200'],
  'Year Published': ['1965', '-800', '99999999999'],
  Format: ['audio', 'Kindle Edition'],
  'Exclusive Shelf': ['read', 'to-read', 'currently-reading', 'did-not-finish'],
  Bookshelves: ['a, b, a', ','.repeat(50)],
  'My Rating': ['5', '3.75', '0.1', '11'],
  'Date Added': DATES,
  'Date Started': DATES,
  'Date Read': DATES,
  'Dates Read': ['2023/12/20-2024/01/01, 2020', '2024/01/01-2023/12/20', '-'],
  'Other Reads': ['[{}]', 'read;;', '2020/01/01-'],
  'Read Count': ['2', '0'],
  'My Review': ['<b>Good<br/>&#0;&#xd800;', '<div>'.repeat(2000)],
  'Private Notes': ['Line\r\nbreak', "'=1+1"],
};

const cellArbitraries = Object.entries(CELLS_BY_COLUMN).map(([column, cells]) => [
  column,
  fc.oneof({ weight: 3, arbitrary: fc.constantFrom(...cells) }, fc.constantFrom(...STRINGS)),
]);

const rowArbitrary = fc.record(Object.fromEntries(cellArbitraries), { requiredKeys: ['Title'] });
const csvArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 8 }).map(createCsv);

export const importFileArbitrary = fc.oneof(
  { weight: 3, arbitrary: csvArbitrary },
  { weight: 3, arbitrary: csvArbitrary.chain(mutateFile) },
  csvArbitrary.map((file) => Buffer.from(`\ufeff${file}`, 'utf16le')).chain(mutateFile),
  csvArbitrary.map((file) => Buffer.from(String(file).replaceAll('","', '\t'))),
  fc.uint8Array({ maxLength: 200 }).map((bytes) => Buffer.from(bytes)),
);
