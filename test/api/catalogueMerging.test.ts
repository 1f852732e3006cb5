import { appendIsbn13CheckDigit } from '@reading-habit/core/books/isbn';
import {
  addCatalogueBook,
  correctCatalogueBook,
  type BookCorrection,
} from '@reading-habit/server/catalogue/corrections';
import { loadCatalogue, searchBookIds, setUpServerWithBooks } from '../support/catalogue';

const server = setUpServerWithBooks([]);

let sequenceNumber = 0;
const createIsbn = () => appendIsbn13CheckDigit(String(978_000_000_000 + ++sequenceNumber));

/** Returns a record that matches no other, except through `fields`. */
function createRecord<Fields extends object>(fields = {} as Fields) {
  const number = ++sequenceNumber;
  return { id: `record-${number}`, title: `Work ${number}`, authors: ['M. Holt'], ...fields };
}

const getBook = (bookId: string) => server.guest.getBook({ bookId });
const correctBook = (bookId: string, correction: BookCorrection) =>
  server.context.transaction((tx) => correctCatalogueBook(tx, bookId, correction));

describe('a record with a known id', () => {
  test('replaces the words that find the book', async () => {
    const record = createRecord({ title: 'Marmalade Skies' });
    await loadCatalogue(server, [record]);

    await loadCatalogue(server, [{ ...record, title: 'Tangerine Skies' }]);

    expect(await searchBookIds(server, 'marmalade')).toEqual([]);
    expect(await searchBookIds(server, 'tangerine')).toEqual([record.id]);
  });

  test('releases an ISBN that it no longer lists', async () => {
    const record = createRecord({ isbn13: createIsbn() });
    await loadCatalogue(server, [record]);

    await loadCatalogue(server, [{ ...record, isbn13: createIsbn() }]);

    expect(await searchBookIds(server, record.isbn13)).toEqual([]);
  });

  test('does not overwrite a private book', async () => {
    const owner = await server.createReader();
    const row = {
      id: 'diary',
      ownerId: owner.id,
      title: 'Diary',
      authors: '["Me"]',
      subjects: '[]',
    };
    await server.context.transaction(({ db }) => db.insertInto('books').values(row).execute());

    const { problems } = await loadCatalogue(server, [createRecord({ id: 'diary' })]);

    expect(problems).toEqual(['id "diary" belongs to a private book']);
    expect(await owner.api.getBook({ bookId: 'diary' })).toMatchObject({ title: 'Diary' });
  });
});

describe('records of one file', () => {
  test('are different books despite equal titles and ISBNs', async () => {
    const record = createRecord({ isbn13: createIsbn() });

    expect(await loadCatalogue(server, [record, { ...record, id: 'twin' }])).toMatchObject({
      added: 2,
    });
  });

  test('are different books when the new one precedes the known one by several batches', async () => {
    const record = createRecord();
    await loadCatalogue(server, [record]);
    const padding = Array.from({ length: 1100 }, () => createRecord());

    const result = await loadCatalogue(server, [
      { ...record, id: 'early-twin' },
      ...padding,
      record,
    ]);

    expect(result).toMatchObject({ added: padding.length + 1, merged: 0, unchanged: 1 });
  });

  test('are not both merged into one book of another source', async () => {
    const record = createRecord();
    await loadCatalogue(server, [record]);

    const result = await loadCatalogue(server, [
      { ...record, id: 'first' },
      { ...record, id: 'second' },
    ]);

    expect(result).toMatchObject({ merged: 1, added: 1 });
  });
});

describe("a record that matches another source's book", () => {
  test('by ISBN fills only its empty fields', async () => {
    const known = createRecord({ isbn13: createIsbn(), pageCount: 300 });
    await loadCatalogue(server, [known]);

    await loadCatalogue(server, [
      createRecord({ otherIsbns: [known.isbn13], pageCount: 999, subjects: ['rivers'] }),
    ]);

    expect(await getBook(known.id)).toMatchObject({
      title: known.title,
      pageCount: 300,
      subjects: ['rivers'],
    });
  });

  test('by title and first author leads all its ISBNs to the known id', async () => {
    const known = createRecord({
      title: 'Ender’s Café',
      authors: ['O. S. Card'],
      isbn13: createIsbn(),
    });
    const other = createRecord({
      title: "ENDER'S CAFE",
      authors: ['OS Card', 'A Translator'],
      isbn13: createIsbn(),
    });
    await loadCatalogue(server, [known]);

    await loadCatalogue(server, [other]);

    expect(await searchBookIds(server, known.isbn13)).toEqual([known.id]);
    expect(await searchBookIds(server, other.isbn13)).toEqual([known.id]);
  });

  test.each([
    { name: 'Tides', position: 2 },
    { name: 'Embers', position: 1 },
  ])('by title is another book if its series is %j', async (series) => {
    const known = createRecord({ series: { name: 'Tides', position: 1 } });
    await loadCatalogue(server, [known]);

    const result = await loadCatalogue(server, [createRecord({ title: known.title, series })]);

    expect(result).toMatchObject({ added: 1, merged: 0 });
  });

  test('leaves nothing to change when either file is reloaded', async () => {
    const known = createRecord({ isbn13: createIsbn(), popularity: 5 });
    const other = createRecord({
      title: known.title,
      isbn13: createIsbn(),
      pageCount: 90,
      popularity: 900,
    });
    await loadCatalogue(server, [known]);
    await loadCatalogue(server, [other]);

    expect(await loadCatalogue(server, [known])).toMatchObject({ unchanged: 1 });
    expect(await loadCatalogue(server, [other])).toMatchObject({ unchanged: 1 });
  });

  test('stays merged when a later file changes both records', async () => {
    const known = createRecord({ isbn13: createIsbn() });
    const other = createRecord({ title: known.title });
    await loadCatalogue(server, [known]);
    await loadCatalogue(server, [other]);

    await loadCatalogue(server, [
      { ...known, pageCount: 120 },
      { ...other, publishedYear: 1999 },
    ]);

    expect(await getBook(known.id)).toMatchObject({ pageCount: 120, publishedYear: 1999 });
  });
});

describe("an editor's correction", () => {
  test('is searchable', async () => {
    const record = createRecord();
    await loadCatalogue(server, [record]);

    await correctBook(record.id, { title: 'Cormorant Winter' });

    expect(await searchBookIds(server, 'cormorant')).toEqual([record.id]);
  });

  test('outlasts a reload, which still updates the fields that it left alone', async () => {
    const record = createRecord({ pageCount: 100, publishedYear: 1990, description: 'Wrong' });
    await loadCatalogue(server, [record]);
    await correctBook(record.id, { pageCount: 111, publishedYear: 1990, description: null });

    await loadCatalogue(server, [{ ...record, pageCount: 200, publishedYear: 1991 }]);

    expect(await getBook(record.id)).toMatchObject({
      pageCount: 111,
      publishedYear: 1991,
      description: null,
    });
  });

  test('of an ISBN keeps the wrong ISBN from returning with a merged record', async () => {
    const known = createRecord({ isbn13: createIsbn() });
    const other = createRecord({ isbn13: known.isbn13 });
    await loadCatalogue(server, [known]);
    await loadCatalogue(server, [other]);
    await correctBook(known.id, { isbn13: createIsbn() });

    await loadCatalogue(server, [other]);

    expect(await searchBookIds(server, known.isbn13)).toEqual([]);
  });

  test('with an invalid ISBN is invalid input', async () => {
    const record = createRecord();
    await loadCatalogue(server, [record]);

    await expect(correctBook(record.id, { isbn13: '123' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('of an unknown book is not found', async () => {
    await expect(correctBook('unknown', { pageCount: 1 })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

test("a later file fills an editor's added book instead of duplicating it", async () => {
  const fields = { title: 'Heron Summer', authors: ['M. Holt'], pageCount: 80 };
  const bookId = await server.context.transaction((tx) => addCatalogueBook(tx, fields));

  await loadCatalogue(server, [createRecord({ ...fields, pageCount: 90, publishedYear: 2020 })]);

  const { items } = await server.guest.searchBooks({ q: 'heron' });
  expect(items).toMatchObject([{ id: bookId, pageCount: 80, publishedYear: 2020 }]);
});
