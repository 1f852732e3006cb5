import type { ApiInput } from '@reading-habit/core/client';
import type { TestReader, TestServer } from './testServer';

export const IMPORT_BOOKS = [
  {
    id: 'rivers',
    title: 'Quiet Rivers',
    authors: ['Mara Holt'],
    pageCount: 312,
    isbn13: '9780306406157',
  },
  {
    id: 'salt',
    title: 'The Salt Road',
    authors: ['Ines Brandt'],
    series: { name: 'Tides', position: 1 },
  },
  {
    id: 'silt',
    title: 'Silt',
    authors: ['Ada Venn'],
    publishedYear: 2011,
    subjects: ['non-fiction'],
  },
  { id: 'moth-1', title: 'Moth', authors: ['Jun Abe'], series: { name: 'Moth', position: 1 } },
];

/** Returns a file whose columns are the keys of `rows`. */
export function createCsv(rows: Record<string, string | number>[]) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))];
  const quoteCell = (cell: string | number) => `"${String(cell).replaceAll('"', '""')}"`;
  return Buffer.from(lines.map((cells) => cells.map(quoteCell).join()).join('\n'));
}

/** Imports `file`, and returns the report once the import has ended. */
export async function importFile(
  server: TestServer,
  reader: TestReader,
  file: Buffer | ArrayBuffer,
  input: ApiInput<'startImport'> = {},
) {
  const { id } = await reader.api.startImport(input, { file });
  await server.context.backgroundTasks.waitUntilIdle();
  return reader.api.getImport({ importId: id });
}

export async function undoImport(server: TestServer, reader: TestReader, importId: string) {
  await reader.api.undoImport({ importId });
  await server.context.backgroundTasks.waitUntilIdle();
  return reader.api.getImport({ importId });
}

/** Returns the undeleted rows that a new device would show. Each entry has its book's title. */
export async function pullLog({ api }: TestReader) {
  const pages = [await api.syncLog({ cursor: 0 })];
  while (pages.at(-1).hasMore) pages.push(await api.syncLog({ cursor: pages.at(-1).cursor }));
  const titles = new Map(pages.flatMap((page) => page.books).map(({ id, title }) => [id, title]));
  const isLive = (row: { deleted: boolean }) => !row.deleted;
  return {
    entries: pages
      .flatMap((page) => page.entries)
      .filter(isLive)
      .map((entry) => ({ ...entry, title: titles.get(entry.bookId) })),
    notes: pages.flatMap((page) => page.notes).filter(isLive),
    sessions: pages.flatMap((page) => page.sessions).filter(isLive),
    privateBooks: pages.flatMap((page) => page.privateBooks).filter(isLive),
  };
}
