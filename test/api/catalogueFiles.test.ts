import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { MAX_LINE_BYTES } from '@reading-habit/server/catalogue/lines';
import {
  loadCatalogueFile,
  loadConfiguredCatalogue,
} from '@reading-habit/server/catalogue/loadFile';
import { parseConfig } from '@reading-habit/server/config';
import { startServer } from '@reading-habit/server/server';
import {
  loadCatalogue,
  searchBookIds,
  setUpServerWithBooks,
  toJsonLines,
  writeCatalogueFile,
} from '../support/catalogue';
import { TEST_SETTINGS } from '../support/testServer';

const server = setUpServerWithBooks([]);

const createBook = (id: string, fields = {}) => ({
  id,
  title: id,
  authors: ['M. Holt'],
  ...fields,
});
const getBook = (bookId: string) => server.guest.getBook({ bookId });

function loadAtStart(catalogueFile: string) {
  return loadConfiguredCatalogue({
    ...server.context,
    config: { ...server.context.config, catalogueFile },
  });
}

test('the bundled catalogue loads without a problem', async () => {
  const onProblem = jest.fn();

  const counts = await loadCatalogueFile(server.context, parseConfig(TEST_SETTINGS).catalogueFile, {
    onProblem,
  });

  expect(counts.added).toBe(1000);
  expect(onProblem).not.toHaveBeenCalled();
});

test('gzip is recognized by content', async () => {
  expect(await loadCatalogue(server, gzipSync(toJsonLines([createBook('gzipped')])))).toMatchObject(
    { added: 1 },
  );
});

test('a truncated gzip file is an error', async () => {
  const truncatedFile = gzipSync(toJsonLines([createBook('truncated')])).subarray(0, 30);

  await expect(loadCatalogue(server, truncatedFile)).rejects.toThrow(
    /Cannot read .*unexpected end of file/,
  );
});

test('a byte order mark, CRLF and blank lines are accepted', async () => {
  const text = `\ufeff${toJsonLines([createBook('crlf-1'), '', createBook('crlf-2'), ''])}`;

  const result = await loadCatalogue(server, Buffer.from(text.replaceAll('\n', '\r\n')));

  expect(result).toMatchObject({ added: 2, problems: [] });
});

test.each([
  ['invalid JSON', '{"id": "cut'],
  ['record: ', '42'],
  ['title: ', { id: 'untitled', authors: ['M. Holt'] }],
  ['authors: ', createBook('no-list', { authors: 'M. Holt' })],
  ['pageCount: ', createBook('fraction', { pageCount: 1.5 })],
  ['description: ', createBook('nul', { description: 'a\0b' })],
  ['longer than', 'x'.repeat(MAX_LINE_BYTES * 2)],
])('a bad line is reported as "%s", and the other lines load', async (cause, line) => {
  const result = await loadCatalogue(server, [
    createBook(`before ${cause}`),
    line,
    createBook(`after ${cause}`),
  ]);

  expect(result).toMatchObject({
    added: 2,
    rejected: 1,
    problems: [expect.stringContaining(`line 2: ${cause}`)],
  });
});

test('a line that is not UTF-8 is rejected', async () => {
  const text = toJsonLines([createBook('ascii'), createBook('latin-1', { title: 'Misérables' })]);

  const result = await loadCatalogue(server, Buffer.from(text, 'latin1'));

  expect(result).toMatchObject({ added: 1, problems: ['line 2: invalid UTF-8'] });
});

test('a file with no valid line is an error', async () => {
  await expect(loadCatalogue(server, ['id,title', '1,Emma'])).rejects.toThrow(
    'has no valid record',
  );
});

test('an invalid ISBN is reported, and the book loads without it', async () => {
  const { problems } = await loadCatalogue(server, [
    createBook('misprint', { isbn13: '9780000000010' }),
  ]);

  expect(problems).toEqual(['line 1: "9780000000010" is not a valid ISBN']);
  expect(await getBook('misprint')).toMatchObject({ isbn13: null });
});

test('a page count of 0 is unknown', async () => {
  await loadCatalogue(server, [createBook('no-pages', { pageCount: 0 })]);

  expect(await getBook('no-pages')).toMatchObject({ pageCount: null });
});

test.each([
  'https://covers.example.test/1.jpg',
  '//covers.example.test/1.jpg',
  '/\\covers.example.test/1.jpg',
])('coverUrl %s never reaches a device', async (coverUrl) => {
  await loadCatalogue(server, [createBook('covered', { coverUrl })]);

  expect(JSON.stringify(await getBook('covered'))).not.toContain('covers.example.test');
});

test('the last line with a repeated id wins', async () => {
  await loadCatalogue(server, [
    createBook('repeated', { pageCount: 1 }),
    createBook('repeated', { pageCount: 2 }),
  ]);

  expect(await getBook('repeated')).toMatchObject({ pageCount: 2 });
});

test('a rerun completes an interrupted load', async () => {
  await loadCatalogue(server, [createBook('original', { title: 'Interruption' })]);
  const volumes = Array.from({ length: 1200 }, (_, index) => createBook(`volume-${index}`));
  const filePath = await writeCatalogueFile(server, [
    createBook('copy', { title: 'Interruption' }),
    ...volumes,
  ]);
  const interruptedLoad = loadCatalogueFile(server.context, filePath, {
    onProblem: jest.fn(),
    onProgress() {
      throw new Error('interrupted');
    },
  });
  await expect(interruptedLoad).rejects.toThrow('interrupted');

  const counts = await loadCatalogueFile(server.context, filePath, { onProblem: jest.fn() });

  expect(counts.unchanged).toBeGreaterThan(0);
  expect(counts).toMatchObject({ added: volumes.length - counts.unchanged, merged: 1 });
});

test('servers that start together store each book once', async () => {
  const filePath = await writeCatalogueFile(server, [createBook('simultaneous')]);

  await Promise.all([loadAtStart(filePath), loadAtStart(filePath), loadAtStart(filePath)]);

  expect(await searchBookIds(server, 'simultaneous')).toEqual(['simultaneous']);
});

test('an unchanged file is skipped at start', async () => {
  const filePath = await writeCatalogueFile(server, [createBook('skipped', { pageCount: 100 })]);
  await loadAtStart(filePath);
  await loadCatalogue(server, [createBook('skipped', { pageCount: 200 })]);

  await loadAtStart(filePath);

  expect(await getBook('skipped')).toMatchObject({ pageCount: 200 });
});

test('a changed file is loaded at start', async () => {
  const filePath = await writeCatalogueFile(server, [createBook('changed', { pageCount: 100 })]);
  await loadAtStart(filePath);
  await writeFile(filePath, toJsonLines([createBook('changed', { pageCount: 200 })]));

  await loadAtStart(filePath);

  expect(await getBook('changed')).toMatchObject({ pageCount: 200 });
});

test('a missing CATALOGUE_FILE stops the server with a line that names it', async () => {
  const settings = { ...server.settings, CATALOGUE_FILE: 'missing.jsonl' };

  await expect(startServer(parseConfig(settings), server.context)).rejects.toThrow(
    /^CATALOGUE_FILE: Cannot read .*missing\.jsonl/,
  );
});
