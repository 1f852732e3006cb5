import { EXCLUDED_TABLES, EXPORTED_TABLES } from '@reading-habit/server/exports/archiveTables';
import { downloadArchive } from '../../support/downloadArchive';
import { createCsv, importFile } from '../../support/imports';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createJpeg } from '../../support/testPhotos';

/** Each engine has its own tables for the catalogue's search index. */
const SEARCH_INDEX_PATTERN = /^search(Documents|Words)/;

const server = setUpTestServer();

test('every table is either in EXPORTED_TABLES or in EXCLUDED_TABLES', async () => {
  const tables = await server.context.db.introspection.getTables();
  const tableNames = tables
    .map(({ name }) => name)
    .filter((name) => !SEARCH_INDEX_PATTERN.test(name));

  const declaredNames = [...Object.keys(EXPORTED_TABLES), ...Object.keys(EXCLUDED_TABLES)];
  expect(declaredNames.sort()).toEqual(tableNames.sort());
});

test('the archive holds the profile, posts and photo files', async () => {
  const reader = await server.createReader();
  const photo = await reader.api.uploadPhoto({}, { file: await createJpeg() });
  await reader.api.createPost({ type: 'experience', text: 'My shelf', photoIds: [photo.id] });

  const { files, readRows } = await downloadArchive(reader);

  expect(readRows('users')).toMatchObject([{ email: reader.email }]);
  expect(readRows('posts')).toMatchObject([{ text: 'My shelf' }]);
  expect(Buffer.from(files[`photos/${photo.id}.jpg`])).toEqual(
    Buffer.from(await reader.api.getPhoto({ photoId: photo.id })),
  );
});

test('the archive holds every row of a log that takes several queries', async () => {
  const reader = await server.createReader();
  const rows = Array.from({ length: 600 }, (_item, index) => ({
    Title: `Book ${index}`,
    Tags: 'sea',
  }));
  await importFile(server, reader, createCsv(rows));

  const { readRows } = await downloadArchive(reader);

  expect(
    readRows('books')
      .map(({ title }) => title)
      .sort(),
  ).toEqual(rows.map(({ Title }) => Title).sort());
  expect(readRows('logEntries')).toMatchObject(rows.map(() => ({ tags: ['sea'] })));
});

test('the archive does not name a reader who reported and blocked its owner', async () => {
  const [reader, other] = [await server.createReader(), await server.createReader()];
  const post = await reader.api.createPost({ type: 'experience', text: 'My shelf' });
  await other.api.createReport({
    targetType: 'post',
    targetId: post.id,
    reason: 'A secret reason',
  });
  await other.api.blockReader({ userId: reader.id });

  const { allText } = await downloadArchive(reader);

  for (const text of [other.id, other.nickname, other.email, 'A secret reason']) {
    expect(allText).not.toContain(text);
  }
});
