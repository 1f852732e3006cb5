import { ENTRY_DEFAULTS, type LogEntry } from './rows';
import {
  calculatePercent,
  getAdvancedPage,
  countPagesRead,
  getCountedPercent,
  getNextEntryId,
  getPageCount,
  isFutureEverywhere,
  isSessionEligible,
  parseEntryId,
} from './rules';
import { getProgressFields, getRescaledProgressFields } from './transitions';

function createEntry(readNumber: number, fields: Partial<LogEntry> = {}): LogEntry {
  return {
    ...ENTRY_DEFAULTS,
    id: `book:${readNumber}`,
    bookId: 'book',
    status: 'reading',
    currentPage: 0,
    percent: 0,
    updatedAt: 1,
    ...fields,
  };
}

describe('progress', () => {
  test.each([
    [350, 100],
    [299, 99],
    [150, 50],
    [87, 29],
    [0, 0],
  ])('page %i of 300 is %i%%', (page, expectedPercent) => {
    expect(calculatePercent(page, 300)).toBe(expectedPercent);
  });

  test.each([
    [null, 300, 300],
    [412, 300, 412],
    [0, 300, null],
    [null, 0, null],
    [null, null, null],
  ])(
    'own page count %p with catalogue count %p gives %p',
    (ownCount, catalogueCount, expectedCount) => {
      expect(getPageCount({ pageCount: ownCount }, { pageCount: catalogueCount })).toBe(
        expectedCount,
      );
    },
  );

  test('a percent selects a page that gives the same percent back', () => {
    for (let percent = 0; percent <= 100; percent++) {
      const { currentPage = NaN } = getProgressFields({ percent }, 283);
      expect(calculatePercent(currentPage, 283)).toBe(percent);
    }
  });

  test('a new page count keeps the page', () => {
    const entry = createEntry(1, { currentPage: 150, percent: 50 });
    expect(getRescaledProgressFields(entry, 600)).toEqual({ currentPage: 150, percent: 25 });
  });

  test('a first page count keeps the percent', () => {
    const entry = createEntry(1, { percent: 50 });
    expect(getRescaledProgressFields(entry, 600)).toEqual({ currentPage: 300, percent: 50 });
  });
});

describe('entry ids', () => {
  test('a book id can contain a colon', () => {
    expect(parseEntryId('ol:12:3')).toEqual({ bookId: 'ol:12', readNumber: 3 });
  });

  test.each(['book', 'book:0', 'book:01', 'book:1000', ':1'])('%p is invalid', (entryId) => {
    expect(parseEntryId(entryId)).toBeNull();
  });

  test('the id of a deleted entry is not reused', () => {
    expect(getNextEntryId('book', [createEntry(1), createEntry(2, { deleted: true })])).toBe(
      'book:3',
    );
  });
});

describe('getCountedPercent', () => {
  test('prefers the read in progress to a finished one with a higher number', () => {
    const entries = [createEntry(1, { percent: 20 }), createEntry(2, { status: 'finished' })];
    expect(getCountedPercent(entries)).toBe(20);
  });

  test('counts a finished read as 100 when a later one was dropped', () => {
    const entries = [createEntry(1, { status: 'finished' }), createEntry(2, { status: 'dropped' })];
    expect(getCountedPercent(entries)).toBe(100);
  });

  test('ignores unstarted and deleted entries', () => {
    const entries = [createEntry(1, { deleted: true }), createEntry(2, { status: 'want' })];
    expect(getCountedPercent(entries)).toBeNull();
  });
});

test.each([
  ['2027-03-10', '2027-03-10T00:00+09:00', true],
  ['2027-03-10', '2027-03-11T23:59+09:00', true],
  ['2027-03-10', '2027-03-12T00:00+09:00', false],
  ['2027-03-10', '2027-03-09T23:59+09:00', false],
  ['2027-03-01', '2027-03-01T08:00+09:00', true],
  ['2027-02-28', '2027-03-01T08:00+09:00', false],
])(
  'after sign-up on 1 March in Tokyo, %s recorded at %s is eligible: %p',
  (date, time, expected) => {
    const session = { date, createdAt: Date.parse(time), timeZone: 'Asia/Tokyo' };
    expect(isSessionEligible(session, Date.parse('2027-03-01T07:00+09:00'))).toBe(expected);
  },
);

test('a date stops being in the future when it begins in UTC+14', () => {
  expect(isFutureEverywhere('2027-03-11', Date.parse('2027-03-10T09:59Z'))).toBe(true);
  expect(isFutureEverywhere('2027-03-11', Date.parse('2027-03-10T10:00Z'))).toBe(false);
});

test.each([
  [100, 125, 25],
  [100, 90, 0],
  [280, 350, 20],
  [350, 360, 0],
])('from page %d to page %d of 300, %d pages are read', (fromPage, toPage, expected) => {
  expect(countPagesRead(fromPage, toPage, 300)).toBe(expected);
});

describe('getAdvancedPage', () => {
  const entry = { status: 'reading', format: null, currentPage: 280 } as const;

  test.each([
    [15, 295],
    [50, 300],
    [0, null],
    [NaN, null],
  ])('%d pages from page 280 of 300 give %p', (pagesRead, expectedPage) => {
    expect(getAdvancedPage(entry, pagesRead, 300)).toBe(expectedPage);
  });

  test.each([{ status: 'finished' }, { format: 'audiobook' }] as const)(
    'does not advance an entry with %p',
    (fields) => {
      expect(getAdvancedPage({ ...entry, ...fields }, 15, 300)).toBeNull();
    },
  );
});
