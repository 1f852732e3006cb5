import { loadCatalogue, setUpServerWithBooks } from '../../support/catalogue';
import { createCsv, IMPORT_BOOKS, importFile, pullLog, undoImport } from '../../support/imports';
import { createEntryChange, createSessionChange } from '../../support/logRows';
import type { TestReader } from '../../support/testServer';

const RIVERS = { Title: 'Quiet Rivers', Author: 'Mara Holt' };
const READING = { ...RIVERS, Status: 'currently-reading' };
const FINISHED = {
  ...RIVERS,
  Status: 'read',
  'Date Read': '2020/10/25',
  Rating: 4,
  Review: 'Slow',
};
const PRIVATE = { Title: 'Loud Seas', Author: 'A. Writer', Status: 'read', Notes: 'A gift' };
const LIBRARY = [FINISHED, READING, PRIVATE, { ...PRIVATE, 'Read Count': 2 }];

const server = setUpServerWithBooks(IMPORT_BOOKS);
let reader: TestReader;

beforeEach(async () => {
  reader = await server.createReader();
});

const importRows = (rows: Parameters<typeof createCsv>[0]) =>
  importFile(server, reader, createCsv(rows));

async function editFirstRow(kind: 'entries' | 'notes' | 'privateBooks', fields: object) {
  const [row] = (await pullLog(reader))[kind];
  const change = { ...row, ...fields, updatedAt: server.clock.now() + 1000 };
  const { rejected } = await reader.api.syncLog({ cursor: 0, [kind]: [change] });
  expect(rejected).toEqual([]);
}

function finishRivers(finishedAt: string | null) {
  const entry = createEntryChange({ bookId: 'rivers', status: 'finished', finishedAt });
  return reader.api.syncLog({ cursor: 0, entries: [entry] });
}

test('equal rows are imported even if a row between them takes their ISBN', async () => {
  const rowWithIsbn = { ...PRIVATE, ISBN: '9791038704022' };
  const rows = [PRIVATE, rowWithIsbn, { ...rowWithIsbn, Title: 'Mers bruyantes' }, rowWithIsbn];

  expect(await importRows(rows)).toMatchObject({ status: 'done', imported: 4 });
});

describe('a second import', () => {
  test('changes nothing', async () => {
    await importRows(LIBRARY);
    const expectedLog = await pullLog(reader);

    const report = await importRows(LIBRARY);

    expect(await pullLog(reader)).toEqual(expectedLog);
    expect(report).toMatchObject({ imported: 4, unchangedRows: 4 });
  });

  test("does not bring back what the reader's edits replaced", async () => {
    await importRows([FINISHED]);
    await editFirstRow('entries', { finishedAt: '2020-11-01', rating: null });
    await editFirstRow('notes', { text: 'Gentle' });
    const expectedLog = await pullLog(reader);

    await importRows([FINISHED]);

    expect(await pullLog(reader)).toEqual(expectedLog);
  });

  test('keeps a private book that the catalogue has gained since', async () => {
    const row = { Title: 'Late Arrival', Author: 'A. Writer' };
    await importRows([row]);
    await loadCatalogue(server, [{ id: 'late', title: row.Title, authors: [row.Author] }]);

    expect(await importRows([row])).toMatchObject({ privateRows: 1, unchangedRows: 1 });
  });

  test('keeps a private book that the reader has renamed', async () => {
    await importRows([PRIVATE]);
    await editFirstRow('privateBooks', { title: 'Louder Seas' });
    const expectedLog = await pullLog(reader);

    await importRows([PRIVATE]);

    expect(await pullLog(reader)).toEqual(expectedLog);
  });

  test("keeps a catalogue book although the row's ISBN now leads to another", async () => {
    const row = { ...FINISHED, ISBN: '9781783303502' };
    await importRows([row]);
    const expectedLog = await pullLog(reader);
    await loadCatalogue(server, [
      { id: 'rivers-reissue', title: 'Still Waters', authors: ['M. Holt'], isbn13: row.ISBN },
    ]);

    await importRows([row]);

    expect(await pullLog(reader)).toEqual(expectedLog);
  });

  test('keeps a catalogue book that has been renamed', async () => {
    const book = { id: 'renamed', title: 'First Title', authors: ['A. Writer'] };
    const row = { Title: book.title, Author: 'A. Writer' };
    await loadCatalogue(server, [book]);
    await importRows([row]);
    await loadCatalogue(server, [{ ...book, title: 'Second Title' }]);

    await importRows([row]);

    expect((await pullLog(reader)).entries).toMatchObject([{ bookId: 'renamed' }]);
  });

  test('from a newer file finishes the read that the first began', async () => {
    await importRows([READING]);
    await importRows([FINISHED]);

    expect((await pullLog(reader)).entries).toMatchObject([
      { status: 'finished', finishedAt: '2020-10-25', percent: 100 },
    ]);
  });
});

describe('a book finished here', () => {
  test('stays finished when the file says currently-reading', async () => {
    await finishRivers('2026-05-01');

    await importRows([{ ...READING, 'Read Count': 1 }]);

    expect((await pullLog(reader)).entries).toMatchObject([{ status: 'finished' }]);
  });

  test('gains the date and rating that it lacked', async () => {
    await finishRivers(null);

    await importRows([FINISHED]);

    expect((await pullLog(reader)).entries).toMatchObject([
      { finishedAt: '2020-10-25', rating: 4 },
    ]);
  });

  test('gains a read with another date', async () => {
    await finishRivers('2026-05-01');

    await importRows([FINISHED]);

    expect((await pullLog(reader)).entries).toMatchObject([
      { finishedAt: '2026-05-01' },
      { finishedAt: '2020-10-25' },
    ]);
  });
});

describe('an undo', () => {
  test('removes all that the import added', async () => {
    const { id } = await importRows(LIBRARY);

    const report = await undoImport(server, reader, id);

    expect(report).toMatchObject({ status: 'undone', imported: 0, keptBooks: 0 });
    expect(await pullLog(reader)).toEqual({
      entries: [],
      notes: [],
      sessions: [],
      privateBooks: [],
    });
  });

  test.each([
    ['its entry was edited', () => editFirstRow('entries', { rating: 5 })],
    ['its note was edited', () => editFirstRow('notes', { text: 'From Jo' })],
    ['a note was added', () => editFirstRow('notes', { id: crypto.randomUUID() })],
    ['its title was edited', () => editFirstRow('privateBooks', { title: 'Louder Seas' })],
    [
      'a session was logged',
      async () => {
        const [{ id: entryId }] = (await pullLog(reader)).entries;
        const session = createSessionChange(server.clock.now(), { entryId });
        await reader.api.syncLog({ cursor: 0, sessions: [session] });
      },
    ],
  ])('spares a book after %s', async (_name, touchBook) => {
    const { id } = await importRows([PRIVATE]);
    await touchBook();
    const expectedLog = await pullLog(reader);

    const report = await undoImport(server, reader, id);

    expect(await pullLog(reader)).toEqual(expectedLog);
    expect(report.keptBooks).toBe(1);
  });

  test('restores an entry that the import had completed', async () => {
    await finishRivers(null);
    const { id } = await importRows([FINISHED]);

    await undoImport(server, reader, id);

    expect((await pullLog(reader)).entries).toMatchObject([{ finishedAt: null, rating: null }]);
  });

  test('of a later import leaves the earlier one undoable', async () => {
    const first = await importRows([READING]);
    const second = await importRows([FINISHED]);

    await undoImport(server, reader, second.id);
    await undoImport(server, reader, first.id);

    expect((await pullLog(reader)).entries).toEqual([]);
  });

  test('lets the next import use the books that the catalogue has gained', async () => {
    const row = { ...PRIVATE, Title: 'Later Arrival' };
    const { id } = await importRows([row]);
    await loadCatalogue(server, [{ id: 'later', title: row.Title, authors: [row.Author] }]);

    await undoImport(server, reader, id);
    await importRows([row]);

    expect(await pullLog(reader)).toMatchObject({
      privateBooks: [],
      entries: [{ bookId: 'later', status: 'finished' }],
      notes: [{ bookId: 'later', text: 'A gift' }],
    });
  });

  test('lets the same file be imported again', async () => {
    await undoImport(server, reader, (await importRows([PRIVATE])).id);

    await importRows([PRIVATE]);

    expect(await pullLog(reader)).toMatchObject({
      privateBooks: [{ title: 'Loud Seas' }],
      entries: [{ status: 'finished' }],
      notes: [{ text: 'A gift' }],
    });
  });
});
