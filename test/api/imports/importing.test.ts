import { MAX_IMPORT_BYTES } from '@reading-habit/core/imports/rules';
import { setUpServerWithBooks } from '../../support/catalogue';
import { createCsv, IMPORT_BOOKS, importFile, pullLog } from '../../support/imports';
import type { ReaderOptions } from '../../support/testServer';

const RIVERS = { Title: 'Quiet Rivers', Author: 'Mara Holt' };
const SILT = { Title: 'Silt: A Brief History of Mud', Author: 'Ada Venn' };

const server = setUpServerWithBooks(IMPORT_BOOKS);

async function importRows(rows: Parameters<typeof createCsv>[0], options?: ReaderOptions) {
  const reader = await server.createReader(options);
  const report = await importFile(server, reader, createCsv(rows));
  return { reader, report, ...(await pullLog(reader)) };
}

describe('matching', () => {
  test.each([
    [{ Title: 'Stille Flüsse', Author: 'M. Holt', ISBN: '="0306406152"' }, 'rivers'],
    [{ Title: '', ISBN: '9780306406157' }, 'rivers'],
    [{ ...RIVERS, ISBN: '=""' }, 'rivers'],
    [{ ...RIVERS, ISBN13: '9.78E+12' }, 'rivers'],
    [{ Title: 'QUIET RIVERS: A Novel (Harbour Classics)', Author: 'Holt, Mara' }, 'rivers'],
    [{ Title: 'The Salt Road (Tides, #1)', Author: 'Ines Brandt' }, 'salt'],
    [{ Title: 'The Salt Road (Sea Stories, #3)', Author: 'Ines Brandt' }, 'salt'],
    [SILT, 'silt'],
    [{ ...SILT, 'Original Publication Year': 2012 }, 'silt'],
  ])('%j is the catalogue book %s', async (row, bookId) => {
    expect((await importRows([row])).entries).toMatchObject([{ bookId }]);
  });

  test.each([
    { Title: 'Quiet Rivers', Author: 'Someone Else', ISBN: '=""' },
    { Title: 'Quiet Rivers', Author: '' },
    { Title: 'Quiet Rivers: The Return', Author: 'Mara Holt' },
    { Title: 'Moth (Moth, #2)', Author: 'Jun Abe' },
    { Title: 'Moth (Moth Omnibus, #1)', Author: 'Jun Abe' },
    { Title: 'Loud Seas', Author: 'Mara Holt', 'Book Id': 'rivers' },
    { ...RIVERS, Title: 'Quiet Rivers: The Long Way Home' },
    { ...SILT, 'Original Publication Year': 2016 },
    { ...SILT, Title: 'Silt: A Graphic History' },
    { ...SILT, Title: 'Silt: The Later Years, Volume 2' },
    { ...SILT, Title: 'Silt: The Later Years (Silt, #2)' },
  ])('%j is a private book', async (row) => {
    const { entries, privateBooks } = await importRows([row]);

    expect(privateBooks).toMatchObject([{ id: entries[0].bookId }]);
  });

  test('two rows for one work share the book, and each keeps its finished read', async () => {
    const { report, entries, privateBooks } = await importRows([
      { Title: 'Loud Seas (Seas, #1)', Author: 'A. Writer', Status: 'to-read' },
      { Title: 'Loud Seas', Author: 'A Writer', Status: 'read' },
      { Title: 'loud seas', Author: 'A. Writer', Status: 'read' },
    ]);

    expect(report).toMatchObject({ rows: 3, imported: 3, privateRows: 3 });
    expect(privateBooks).toHaveLength(1);
    expect(entries).toMatchObject([{ status: 'finished' }, { status: 'finished' }]);
  });
});

describe('what arrives', () => {
  const FULL_ROW = {
    ...RIVERS,
    'Exclusive Shelf': 'read',
    'Date Read': '2020/10/25',
    'My Rating': 4,
    Bookshelves: 'rivers, book-club',
    Binding: 'Kindle Edition',
    'Number of Pages': 290,
    'My Review': 'Slow.<br/>Worth it.',
    'Private Notes': 'Lent to Jo',
  };

  test("a row's fields become the entry and its notes", async () => {
    const { entries, notes } = await importRows([FULL_ROW]);

    expect(entries).toMatchObject([
      {
        status: 'finished',
        startedAt: null,
        finishedAt: '2020-10-25',
        percent: 100,
        pageCount: 290,
        rating: 4,
        tags: ['rivers', 'book-club'],
        format: 'ebook',
      },
    ]);
    expect(notes).toMatchObject([
      { type: 'review', text: 'Slow.\nWorth it.' },
      { type: 'note', text: 'Lent to Jo' },
    ]);
  });

  test('an imported review is not public', async () => {
    await importRows([FULL_ROW]);

    expect((await server.guest.listReviews({ bookId: 'rivers' })).items).toEqual([]);
  });

  test('an import earns no points or badges and adds no sessions', async () => {
    const { reader, sessions } = await importRows([FULL_ROW]);
    await server.runJobs();

    expect(await reader.api.getAccount()).toMatchObject({ points: 0, badges: [] });
    expect(sessions).toEqual([]);
  });

  test('shelf read with an empty date is finished on an unknown date', async () => {
    const { entries } = await importRows([
      { ...RIVERS, 'Exclusive Shelf': 'read', 'Date Read': '', 'Date Added': '2020/10/25' },
    ]);

    expect(entries).toMatchObject([{ status: 'finished', startedAt: null, finishedAt: null }]);
  });

  test.each([
    ['Yes', 'finished'],
    ['TRUE', 'finished'],
    ['no', 'want'],
    ['0', 'want'],
  ])('"%s" in a Read column gives status %s and no problem', async (cell, status) => {
    const { entries, report } = await importRows([{ ...RIVERS, 'Read?': cell }]);

    expect(entries).toMatchObject([{ status, finishedAt: null }]);
    expect(report.problems).toEqual([]);
  });

  test('a date range keeps its two dates for a reader in UTC-8', async () => {
    const { entries } = await importRows([{ ...RIVERS, 'Dates Read': '2023/12/20-2024/01/01' }], {
      timeZone: 'America/Los_Angeles',
    });

    expect(entries).toMatchObject([{ startedAt: '2023-12-20', finishedAt: '2024-01-01' }]);
  });

  test('with a bad date in row 2 of 900, all arrive and the report names row 2', async () => {
    const { report, entries } = await importRows(
      Array.from({ length: 900 }, (_item, index) => ({
        Title: `Book ${index + 1}`,
        'Date Read': index === 1 ? '2020/13/45' : '2020/10/25',
      })),
    );

    expect(entries).toHaveLength(900);
    expect(report).toMatchObject({
      status: 'done',
      imported: 900,
      problems: [{ row: 2, title: 'Book 2', message: expect.stringContaining('2020/13/45') }],
    });
  });

  test('a row without a title is counted and reported', async () => {
    const { report } = await importRows([RIVERS, { Author: 'A. Writer' }]);

    expect(report).toMatchObject({ rows: 2, imported: 1, problems: [{ row: 2 }] });
  });
});

describe('dates that could be either way round', () => {
  const ROW = { ...RIVERS, 'Date Read': '03/04/2021' };

  test('fail the import with a code, and change nothing', async () => {
    const { report, entries } = await importRows([ROW]);

    expect(report).toMatchObject({ status: 'failed', error: { code: 'ambiguous_dates' } });
    expect(entries).toEqual([]);
  });

  test.each([
    ['dmy', '2021-04-03'],
    ['mdy', '2021-03-04'],
  ] as const)('with dateOrder=%s give %s', async (dateOrder, finishedAt) => {
    const reader = await server.createReader();

    await importFile(server, reader, createCsv([ROW]), { dateOrder });

    expect((await pullLog(reader)).entries).toMatchObject([{ finishedAt }]);
  });
});

test('a file past the size limit is refused, and no import is recorded', async () => {
  const { api } = await server.createReader();

  await expect(
    api.startImport({}, { file: Buffer.alloc(MAX_IMPORT_BYTES + 1) }),
  ).rejects.toMatchObject({ code: 'payload_too_large' });
  expect((await api.listImports()).items).toEqual([]);
});
