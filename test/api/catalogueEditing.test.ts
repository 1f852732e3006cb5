import { loadCatalogue, searchBookIds, setUpServerWithBooks } from '../support/catalogue';
import { createPrivateBookChange } from '../support/logRows';
import type { TestReader } from '../support/testServer';

const RIVERS = {
  id: 'rivers',
  title: 'Quiet Rivers',
  authors: ['M. Holt'],
  isbn13: '9780000000019',
};
const HARBOUR = { id: 'harbour', title: 'Harbour Lights', authors: ['J. Orr'], pageCount: 100 };

const server = setUpServerWithBooks([RIVERS, HARBOUR]);
let editor: TestReader;

beforeAll(async () => {
  editor = await server.createReader({ role: 'editor' });
});

test('a guest finds an added book by its title and its ISBN', async () => {
  const fields = { title: 'Salt Roads', authors: ['A. Vane'], isbn13: '2-253-00269-0' };

  const { id } = await editor.api.addCatalogueBook(fields);

  expect(await searchBookIds(server, 'salt roads')).toEqual([id]);
  expect(await searchBookIds(server, '2253002690')).toEqual([id]);
});

test.each([
  ['title and author', { title: 'quiet rivers', authors: ['M Holt'] }],
  ['ISBN', { title: 'Another', authors: ['Someone'], isbn13: RIVERS.isbn13 }],
])('a book with a known %s is refused', async (_name, fields) => {
  await expect(editor.api.addCatalogueBook(fields)).rejects.toMatchObject({
    code: 'duplicate_book',
  });
});

test('two concurrent requests add one book', async () => {
  const fields = { title: 'Twice Told', authors: ['B. Lowe'] };

  await Promise.allSettled([fields, fields].map((input) => editor.api.addCatalogueBook(input)));

  expect(await searchBookIds(server, 'twice told')).toHaveLength(1);
});

test('a book needs an author', async () => {
  await expect(
    editor.api.addCatalogueBook({ title: 'Unsigned', authors: [] }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a correction outlasts a reload, which still updates other fields', async () => {
  await editor.api.correctCatalogueBook({ bookId: HARBOUR.id, pageCount: 320 });

  await loadCatalogue(server, [{ ...HARBOUR, publishedYear: 1999 }]);

  expect(await server.guest.getBook({ bookId: HARBOUR.id })).toMatchObject({
    pageCount: 320,
    publishedYear: 1999,
  });
});

test("a correction cannot take another book's ISBN", async () => {
  await expect(
    editor.api.correctCatalogueBook({ bookId: HARBOUR.id, isbn13: RIVERS.isbn13 }),
  ).rejects.toMatchObject({ code: 'duplicate_book' });
});

test('an editor cannot correct a private book', async () => {
  const owner = await server.createReader();
  const book = createPrivateBookChange(owner.id);
  await owner.api.syncLog({ cursor: 0, privateBooks: [book] });

  await expect(
    editor.api.correctCatalogueBook({ bookId: book.id, title: 'Overwritten' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
