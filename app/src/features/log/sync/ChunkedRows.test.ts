import { createMemoryStorage } from '@reading-habit/test/support/memoryStorage';
import fc from 'fast-check';
import type { RecordStorage } from '../../../services/device';
import { ChunkedRows, MAX_CHUNK_ROWS } from './ChunkedRows';

const COLLECTION = 'rows';

function createRows(count: number, text: string, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) => ({ id: `row-${firstIndex + index}`, text }));
}

async function openTab(storage: RecordStorage) {
  const rows = new ChunkedRows<{ id: string; text: string }>(COLLECTION);
  (await rows.prepareLoad(storage)).apply?.();
  async function putRows(newRows: ReturnType<typeof createRows>, revision: number) {
    const { records, apply } = rows.preparePut(newRows, revision);
    await storage.writeRecords(records);
    apply?.();
  }
  return { rows, putRows };
}

test('rows that are added one at a time share records', async () => {
  const storage = createMemoryStorage();
  const { putRows } = await openTab(storage);

  for (const row of createRows(MAX_CHUNK_ROWS + 1, 'text')) await putRows([row], 1);

  expect((await storage.readCollection(COLLECTION)).size).toBe(2);
});

test('replacing a row removes its old text from storage', async () => {
  const storage = createMemoryStorage();
  const { putRows } = await openTab(storage);
  await putRows([...createRows(1, 'secret'), ...createRows(MAX_CHUNK_ROWS, 'text', 1)], 1);

  await putRows(createRows(1, ''), 2);

  expect(JSON.stringify([...(await storage.readCollection(COLLECTION))])).not.toContain('secret');
});

test('a lower revision from a restored server replaces the stored row', async () => {
  const storage = createMemoryStorage();
  const { putRows } = await openTab(storage);
  await putRows(createRows(1, 'lost'), 9);

  await putRows(createRows(1, 'restored'), 1);

  expect((await openTab(storage)).rows.listRows()).toEqual(createRows(1, 'restored'));
});

test('tabs that share storage keep the latest revision of every row', async () => {
  const writeArbitrary = fc.record({
    tabIndex: fc.nat(1),
    isReloaded: fc.boolean(),
    firstIndex: fc.nat(3 * MAX_CHUNK_ROWS),
    count: fc.nat(MAX_CHUNK_ROWS + 1),
  });
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 10 }), async (writes) => {
    const storage = createMemoryStorage();
    const tabs = [await openTab(storage), await openTab(storage)];
    const expectedTextById: Record<string, string> = {};
    for (const [revision, { tabIndex, isReloaded, firstIndex, count }] of writes.entries()) {
      if (isReloaded) tabs[tabIndex] = await openTab(storage);
      const rows = createRows(count, `revision ${revision}`, firstIndex);
      await tabs[tabIndex].putRows(rows, revision);
      for (const { id, text } of rows) expectedTextById[id] = text;
    }

    const storedRows = (await openTab(storage)).rows.listRows();
    expect(Object.fromEntries(storedRows.map(({ id, text }) => [id, text]))).toEqual(
      expectedTextById,
    );
  });
  await fc.assert(property, { seed: 1 });
});
