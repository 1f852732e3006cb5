import { HOUR_MS } from '@reading-habit/core/dates';
import { MAX_READ_NUMBER } from '@reading-habit/core/log/rows';
import { createImport } from '@reading-habit/server/imports/createImport';
import { runImport } from '@reading-habit/server/imports/runner';
import { writeNextBatch } from '@reading-habit/server/imports/writeBatch';
import { setUpServerWithBooks } from '../../support/catalogue';
import { createCsv, IMPORT_BOOKS, importFile, pullLog, undoImport } from '../../support/imports';
import { createEntryChange } from '../../support/logRows';

const ROWS = Array.from({ length: 250 }, (_item, index) => ({ Title: `Book ${index}` }));

const server = setUpServerWithBooks(IMPORT_BOOKS);

/** Leaves the database as a server does that is killed after the import's first batch. */
async function createInterruptedImport() {
  const reader = await server.createReader();
  const key = await createImport(server.context, reader.id, { file: createCsv(ROWS) });
  await server.context.transaction((tx) => writeNextBatch(tx, key));
  return { reader, key, getReport: () => reader.api.getImport({ importId: key.id }) };
}

test('a running import reports its progress', async () => {
  const { getReport } = await createInterruptedImport();

  expect(await getReport()).toMatchObject({ status: 'running', rows: 250, imported: 100 });
});

test('the next job run completes an interrupted import', async () => {
  const { getReport } = await createInterruptedImport();

  await server.runJobs();

  expect(await getReport()).toMatchObject({ status: 'done', imported: 250 });
});

test('an import that was interrupted hours ago keeps its batches', async () => {
  const { getReport } = await createInterruptedImport();
  server.clock.advanceBy(2 * HOUR_MS);

  await server.runJobs();

  expect(await getReport()).toMatchObject({ status: 'done', imported: 250 });
});

describe('of two simultaneous uploads', () => {
  async function uploadTwice() {
    const reader = await server.createReader();
    const results = await Promise.allSettled(
      ['A', 'B'].map((Author) => {
        const file = createCsv(ROWS.map((row) => ({ ...row, Author })));
        return createImport(server.context, reader.id, { file });
      }),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    return reader;
  }

  test('only one reaches the log', async () => {
    const reader = await uploadTwice();

    await server.runJobs();

    expect((await pullLog(reader)).entries).toHaveLength(250);
  });

  test("the refused one's batches are deleted after an hour", async () => {
    const reader = await uploadTwice();
    server.clock.advanceBy(HOUR_MS);

    await server.runJobs();

    const batchQuery = server.context.db.selectFrom('importBatches').select('position');
    expect(await batchQuery.where('userId', '=', reader.id).execute()).toEqual([]);
  });
});

test('concurrent runners write each row once', async () => {
  const { reader, key, getReport } = await createInterruptedImport();

  await Promise.all([1, 2, 3].map(() => runImport(server.context, key)));

  expect(await getReport()).toMatchObject({ status: 'done', imported: 250 });
  expect((await pullLog(reader)).entries).toHaveLength(250);
});

test('a reader cannot start an import while another is running', async () => {
  const { reader } = await createInterruptedImport();

  await expect(importFile(server, reader, createCsv(ROWS))).rejects.toMatchObject({
    code: 'import_active',
  });
});

test('a running import can be undone', async () => {
  const { reader, key } = await createInterruptedImport();

  await undoImport(server, reader, key.id);
  await server.runJobs();

  expect((await pullLog(reader)).entries).toEqual([]);
  expect((await reader.api.listImports()).items).toMatchObject([{ id: key.id, status: 'undone' }]);
});

test('an import that fails in its last batch is rolled back', async () => {
  const reader = await server.createReader();
  const lastRead = createEntryChange({ bookId: 'rivers', id: `rivers:${MAX_READ_NUMBER}` });
  await reader.api.syncLog({ cursor: 0, entries: [lastRead] });
  const file = createCsv([...ROWS, { Title: 'Quiet Rivers', Author: 'Mara Holt', Status: 'read' }]);

  const report = await importFile(server, reader, file);

  expect(report).toMatchObject({
    status: 'failed',
    imported: 0,
    error: { code: 'limit_exceeded' },
  });
  expect(await pullLog(reader)).toMatchObject({ entries: [lastRead], privateBooks: [] });
});
